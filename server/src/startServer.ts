import { getRequestListener } from "@hono/node-server";
import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";
import { openDatabase } from "./database/openDatabase";
import { purge } from "./database/purge";
import { HOUR } from "./durations";
import { createApp } from "./http/createApp";
import { logFailure } from "./logFailure";
import { chooseDelivery } from "./mail/delivery";
import { createProofMailer } from "./mail/proofMailer";
import type { Settings } from "./settings";

/** The app stops waiting for a reply after this long. */
const STOP_GRACE_MS = 15_000;

export interface RunningServer {
  url: string;
  /** Takes no more requests, finishes those in flight and their mail, and closes the database. */
  stop(): Promise<void>;
}

export async function startServer(settings: Settings): Promise<RunningServer> {
  const db = await openDatabase(settings);
  // Longer than a proxy keeps an idle connection, or it could reuse one just as it closes.
  const server = createServer({ keepAliveTimeout: 125_000 });
  await once(server.listen(settings.PORT, settings.HOST), "listening").catch(async (error) => {
    await db.destroy();
    throw error;
  });

  const url = localUrl(settings.HOST, (server.address() as AddressInfo).port);
  const publicUrl = settings.PUBLIC_URL ?? url;
  const mailer = createProofMailer(db, publicUrl, chooseDelivery(settings, publicUrl));
  const { fetch } = createApp(db, settings, mailer);
  server.on("request", getRequestListener(fetch));

  const runPurge = () => purge(db, Date.now()).catch((error) => logFailure("The purge", error));
  let purging = runPurge();
  await purging;
  const purgeTimer = setInterval(() => (purging = purging.then(runPurge)), HOUR);

  return {
    url,
    async stop() {
      clearInterval(purgeTimer);
      mailer.stopWaiting();
      await drain(server);
      await Promise.all([purging, mailer.finish()]);
      await db.destroy();
    }
  };
}

function localUrl(host: string, port: number): string {
  if (host === "0.0.0.0" || host === "::") return `http://127.0.0.1:${port}`;
  return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
}

async function drain(server: Server): Promise<void> {
  // A connection kept alive after its last reply would hold the server open.
  const sweep = setInterval(() => server.closeIdleConnections(), 20);
  const deadline = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(deadline);
}
