import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

/** Runs what `npm run preview` runs, on a free port and with throwaway data. */
export async function startThrowawayPreview(): Promise<{ url: string; stop(): Promise<void> }> {
  const { default: getPort } = await import("get-port");
  const port = await getPort({ host: "127.0.0.1" });
  const url = `http://127.0.0.1:${port}`;
  const dataDir = mkdtempSync(join(tmpdir(), "group-texting-"));
  const preview = spawn(process.execPath, ["--import", "tsx", "scripts/preview.ts"], {
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      PORT: String(port),
      DATA_DIR: dataDir,
      DATABASE_URL: undefined,
      SMTP_URL: undefined,
      AUTH_TRIES_PER_HOUR: "100000"
    }
  });
  const exited = once(preview, "exit");

  const isUp = () =>
    fetch(`${url}/health`).then(
      (reply) => reply.ok,
      () => false
    );
  while (!(await isUp())) {
    if (preview.exitCode !== null) throw new Error("The preview server did not start.");
    await sleep(200);
  }

  return {
    url,
    async stop() {
      preview.kill();
      await exited;
      rmSync(dataDir, { recursive: true });
    }
  };
}
