import type { ItemStatus, QueueState, SheetResult, SkipReason } from "@/types/sendBatch";

type Positions = readonly number[];

export type QueueEvent =
  | { type: "resume" | "stop" | "open" | "didNotOpen" | "cancelRest" | "retryUnsent" }
  /** What the phone or the user says came of the sheet that held these items. */
  | { type: "result"; positions: Positions; result: SheetResult }
  | { type: "skip"; positions: Positions; reason: SkipReason }
  /** The user takes back an earlier "Sent" or "Not sent". */
  | { type: "correct"; position: number; result: "sent" | "cancelled" };

/** The item whose turn it is, or -1. */
export function currentPosition({ results }: QueueState): number {
  return results.indexOf("pending");
}

export function positionsWith({ results }: QueueState, ...wanted: ItemStatus[]): number[] {
  return results.flatMap((result, position) => (wanted.includes(result) ? [position] : []));
}

/** The items of the sheet that is open, or opens next. */
export function sheetPositions(state: QueueState): number[] {
  const pending = positionsWith(state, "pending");
  return state.mode === "group" ? pending : pending.slice(0, 1);
}

function withResult<State extends QueueState>(state: State, positions: Positions, to: ItemStatus) {
  if (positions.length === 0) return state;
  const results = [...state.results];
  for (const position of positions) results[position] = to;
  const unfinished = state.status === "done" ? "paused" : state.status;
  return { ...state, results, status: results.includes("pending") ? unfinished : "done" } as State;
}

/** The next state, or the same object when `event` makes no sense now. */
export function stepQueue<State extends QueueState>(state: State, event: QueueEvent): State {
  const { status, sheetOpened, results } = state;

  switch (event.type) {
    case "resume":
      return status === "draft" || status === "paused" ? { ...state, status: "sending" } : state;
    case "stop":
      return status === "sending" ? { ...state, status: "paused" } : state;
    case "open":
      return status === "sending" && !sheetOpened ? { ...state, sheetOpened: true } : state;
    case "didNotOpen":
      return sheetOpened ? { ...state, sheetOpened: false, status: "paused" } : state;
    case "result": {
      const awaited = sheetOpened && event.positions.includes(currentPosition(state));
      // A late "sent" always counts, or that person could be texted again.
      if (!awaited && event.result !== "sent") return state;
      const closed = { ...state, sheetOpened: sheetOpened && !awaited };
      return withResult(closed, event.positions, event.result);
    }
    case "skip":
      return withResult(state, waitingAmong(state, event.positions), event.reason);
    case "cancelRest":
      return withResult(state, waitingAmong(state, [...results.keys()]), "cancelled");
    case "retryUnsent":
      if (status !== "done") return state;
      return withResult(state, positionsWith(state, "cancelled", "failed"), "pending");
    case "correct": {
      const wrong = event.result === "sent" ? "cancelled" : "sent";
      if (results[event.position] !== wrong) return state;
      const positions = state.mode === "group" ? positionsWith(state, wrong) : [event.position];
      return withResult(state, positions, event.result);
    }
  }
}

/** An item whose sheet was opened may have gone, so only an answer can settle it. */
function waitingAmong(state: QueueState, positions: Positions): number[] {
  const opened = state.sheetOpened ? sheetPositions(state) : [];
  return positions.filter((at) => state.results[at] === "pending" && !opened.includes(at));
}

/** The items that went, or may have. */
export function textedPositions(state: QueueState): number[] {
  return [...positionsWith(state, "sent"), ...(state.sheetOpened ? sheetPositions(state) : [])];
}
