import { exec, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { promisify } from "node:util";
import { vi } from "vitest";

/** A newcomer's environment: nothing of the test runner's, this checkout's or a real server's. */
function plainEnvironment() {
  const ours =
    /^(NODE_ENV|NODE_PATH|VITEST.*|EXPO_.*|CI|DATABASE_URL|SMTP_URL|DATA_DIR|PUBLIC_URL|HOST)$/;
  const kept = Object.entries(process.env).filter(([name]) => !ours.test(name));
  const folders = process.env.PATH.split(delimiter).filter(
    (path) => !path.includes("node_modules")
  );
  return { ...Object.fromEntries(kept), PATH: folders.join(delimiter) };
}

export const run = (command, cwd) => promisify(exec)(command, { cwd, env: plainEnvironment() });

/** An empty folder outside the checkout. It goes, with what was started in it, when the test ends. */
export function emptyFolder(onTestFinished) {
  const path = mkdtempSync(join(tmpdir(), "group-texting-install-"));
  onTestFinished(() => rmSync(path, { recursive: true, force: true }));

  return {
    path,
    run: (command) => run(command, path),

    /** Starts a command that keeps running, as a job of its own. */
    start(command, env) {
      const options = { cwd: path, shell: true, detached: true };
      const job = spawn(command, { ...options, env: { ...plainEnvironment(), ...env } });
      const closed = once(job, "close");
      let output = "";
      for (const stream of [job.stdout, job.stderr]) stream.on("data", (text) => (output += text));

      /** Ctrl+C. It returns once no process of the job is left holding the terminal. */
      async function interrupt() {
        if (!job.stdout.closed) process.kill(-job.pid, "SIGINT");
        await closed;
      }
      onTestFinished(interrupt);

      async function printed(pattern) {
        const isSettled = () => pattern.test(output) || job.exitCode !== null;
        await vi.waitUntil(isSettled, { timeout: 800_000, interval: 100 }).catch(() => {});
        if (!pattern.test(output))
          throw new Error(`${command} never printed ${pattern}:\n${output}`);
        return pattern.exec(output)[1];
      }
      return { printed, interrupt };
    }
  };
}
