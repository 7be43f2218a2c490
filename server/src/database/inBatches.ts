import { setTimeout } from "node:timers/promises";

const BATCH_SIZE = 1000;
const PAUSE_MS = 5;

/**
 * Repeats `removeSome` until it removes fewer rows than it may. SQLite runs on the server's one
 * thread, so other requests are served only in the pauses.
 */
export async function inBatches(removeSome: (size: number) => Promise<number>): Promise<void> {
  while ((await removeSome(BATCH_SIZE)) === BATCH_SIZE) await setTimeout(PAUSE_MS);
}
