import { countPeople, formatNumber } from "@/logic/counting";
import type { QueueState, SendBatch } from "@/types/sendBatch";

type Tally = Record<QueueState["results"][number], number>;

export const RESULT_WORDS = {
  sent: "sent",
  cancelled: "cancelled",
  failed: "failed",
  pending: "pending",
  excluded: "left out"
} as const;

export function tallyResults(results: QueueState["results"]): Tally {
  const tally = { sent: 0, cancelled: 0, failed: 0, pending: 0, excluded: 0 };
  for (const result of results) tally[result] += 1;
  return tally;
}

/** "2 sent, 1 cancelled". */
export function describeResults({ results }: QueueState): string {
  const tally = tallyResults(results);
  return (Object.keys(RESULT_WORDS) as (keyof Tally)[])
    .filter((result) => result === "sent" || tally[result] > 0)
    .map((result) => `${formatNumber(tally[result])} ${RESULT_WORDS[result]}`)
    .join(", ");
}

export function countIncluded(results: QueueState["results"]): number {
  return results.length - tallyResults(results).excluded;
}

/** "4 of 12". */
export function describeTurn(state: QueueState): string {
  const total = countIncluded(state.results);
  if (state.mode === "group") return `One text to ${countPeople(total)}`;
  return `${total - tallyResults(state.results).pending + 1} of ${total}`;
}

export function isUnfinished({ status }: QueueState): boolean {
  return status !== "done";
}

export function describeStart({ createdAt }: SendBatch): string {
  return new Date(createdAt).toLocaleString("en-US", { dateStyle: "medium", timeStyle: "short" });
}

/** "asking" follows a sheet that gave no result; "pausedAsking" also follows a stop or a restart. */
export type QueuePhase = "waiting" | "asking" | "pausedAsking" | "paused" | "done";

export function phaseOf({ status, sheetOpened }: QueueState, isSheetAwaited: boolean): QueuePhase {
  if (status === "done") return "done";
  if (status === "paused") return sheetOpened ? "pausedAsking" : "paused";
  return sheetOpened && !isSheetAwaited ? "asking" : "waiting";
}
