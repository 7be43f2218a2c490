import type { Settings } from "./settings";
import { startServer, type RunningServer } from "./startServer";

/** Runs the server until the process is asked to end. */
export async function serveUntilSignal(settings: Settings): Promise<RunningServer> {
  const server = await startServer(settings);
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= server.stop());
  // Under npm, Ctrl+C arrives twice, and the second must not cut the first short.
  process.on("SIGTERM", stop).on("SIGINT", stop);
  return { url: server.url, stop };
}

/** Ends a command with one readable line in place of a stack trace. */
export function exitWithReason(error: NodeJS.ErrnoException): never {
  const advice = error.code === "EADDRINUSE" ? "\nSet PORT to a free port." : "";
  console.error(`${error.message || error.code}${advice}`);
  process.exit(1);
}
