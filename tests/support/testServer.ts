import { createThrowawayDatabase } from "../../scripts/throwawayDatabase";
import { readSettings } from "../../server/src/settings";
import { startServer } from "../../server/src/startServer";

/** The real server, in this process, on a free port and an empty database. */
export async function startTestServer(env = {}) {
  const database = await createThrowawayDatabase(process.env.TEST_DATABASE_URL);
  const settings = readSettings({
    PORT: "0",
    AUTH_TRIES_PER_HOUR: "100000",
    REQUESTS_PER_MINUTE: "1000000",
    ...database.env,
    ...env
  });
  const server = await startServer(settings);
  return {
    url: server.url,
    dataDir: settings.DATA_DIR,
    settings,
    async stop() {
      await server.stop();
      await database.remove();
    }
  };
}
