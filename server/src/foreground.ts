import { setTimeout } from "node:timers/promises";
import type { Settings } from "./settings";
import { startServer, type RunningServer } from "./startServer";

/** The process ends within 20 seconds of a signal, whatever the database or mail server does. */
const STOP_DEADLINE_MS = 19_000;

/** Runs the server until the process is asked to end. */
export async function serveUntilSignal(settings: Settings): Promise<RunningServer> {
  const server = await startServer(settings);
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= server.stop());
  function stopInTime() {
    const giveUp = () => exitWithReason(new Error("Stopped before all work had finished."));
    void setTimeout(STOP_DEADLINE_MS, undefined, { ref: false }).then(giveUp);
    void stop();
  }
  // Under npm, Ctrl+C arrives twice, and the second must not cut the first short.
  process.on("SIGTERM", stopInTime).on("SIGINT", stopInTime);
  return { url: server.url, stop };
}

/** Ends a command with one readable line in place of a stack trace. */
export function exitWithReason(error: NodeJS.ErrnoException): never {
  const advice = error.code === "EADDRINUSE" ? "\nSet PORT to a free port." : "";
  console.error(`${error.message || error.code}${advice}`);
  process.exit(1);
}
