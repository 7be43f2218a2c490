import { spawn } from "node:child_process";
import { once } from "node:events";
import { createThrowawayDatabase } from "./throwawayDatabase";
import { ensureWebBuild } from "./webBuild";

export interface ServerProcess {
  url: string;
  pid: number;
  /** All that it has printed so far. */
  output(): string;
  /** Gives the exit code, which is null if the signal ended the process outright. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a Node script, and waits until it prints the address that it listens on. */
export async function startServerProcess(
  args: string[],
  env: Record<string, string>
): Promise<ServerProcess> {
  // Nothing is inherited, so a developer's own DATABASE_URL or SMTP_URL is never used.
  const child = spawn(process.execPath, args, { env: { NODE_ENV: "test", PORT: "0", ...env } });
  const closed = once(child, "close");
  let output = "";

  const url = await new Promise<string>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding("utf8").on("data", (text: string) => {
        output += text;
        const address = /listening on (http:\S+)/.exec(output)?.[1];
        if (address) resolve(address);
      });
    }
    closed.then(() => reject(new Error(`The server did not start:\n${output}`)), reject);
  });

  return {
    url,
    pid: child.pid ?? NaN,
    output: () => output,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await closed;
      return child.exitCode;
    }
  };
}

/** Serves what `npm run preview` serves, on a free port and with throwaway data. */
export async function startThrowawayPreview(): Promise<{ url: string; stop(): Promise<void> }> {
  const WEB_DIR = await ensureWebBuild();
  const { env, remove } = await createThrowawayDatabase(undefined);
  const { url, stop } = await startServerProcess(["--import", "tsx", "server/src/main.ts"], {
    ...env,
    WEB_DIR,
    AUTH_TRIES_PER_HOUR: "100000"
  });
  return { url, stop: () => stop().then(remove) };
}
