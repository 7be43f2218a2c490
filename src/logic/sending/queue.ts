import type { ItemStatus, QueueState } from "@/types/sendBatch";

export type QueueEvent =
  | { type: "resume" | "stop" | "open" | "didNotOpen" | "cancelRest" | "retryUnsent" }
  /** What the phone or the user says came of the sheet for the item at `position`. */
  | { type: "result"; position: number; result: Exclude<ItemStatus, "pending"> };

type Results = QueueState["results"];

/** The item whose turn it is, or -1. */
export function currentPosition({ results }: QueueState): number {
  return results.indexOf("pending");
}

/** The items that share one sheet with the item at `position`. */
export function sheetPositions({ mode, results }: QueueState, position: number): number[] {
  if (mode === "individual") return [position];
  return results.flatMap((result, at) => (result === "excluded" ? [] : [at]));
}

function withResults<State extends QueueState>(state: State, results: Results): State {
  const unfinished = state.status === "done" ? "paused" : state.status;
  return { ...state, results, status: results.includes("pending") ? unfinished : "done" };
}

function replaceResults(results: Results, from: Results, to: ItemStatus): Results {
  return results.map((result) => (from.includes(result) ? to : result));
}

/** The next state, or the same object when `event` makes no sense now. */
export function stepQueue<State extends QueueState>(state: State, event: QueueEvent): State {
  const { status, sheetOpened, results } = state;

  switch (event.type) {
    case "resume":
      return status === "draft" || status === "paused" ? { ...state, status: "sending" } : state;
    case "stop":
      return status === "draft" || status === "sending" ? { ...state, status: "paused" } : state;
    case "open":
      return status === "sending" && !sheetOpened ? { ...state, sheetOpened: true } : state;
    case "didNotOpen":
      return sheetOpened ? { ...state, sheetOpened: false, status: "paused" } : state;
    case "result": {
      const awaited = sheetOpened && event.position === currentPosition(state);
      // A late "sent" always counts, or that person could be texted again.
      if (!awaited && event.result !== "sent") return state;
      const next = [...results];
      for (const position of sheetPositions(state, event.position)) next[position] = event.result;
      return withResults({ ...state, sheetOpened: sheetOpened && !awaited }, next);
    }
    case "cancelRest":
      if (status !== "paused" || sheetOpened) return state;
      return withResults(state, replaceResults(results, ["pending"], "cancelled"));
    case "retryUnsent":
      if (status !== "done") return state;
      return withResults(state, replaceResults(results, ["cancelled", "failed"], "pending"));
  }
}
