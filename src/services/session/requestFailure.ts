import type { RefusalReason } from "@protocol/api";

/** A request that was turned down or went unanswered. The message is for the user. */
export class RequestFailure extends Error {
  constructor(
    message: string,
    /** Absent when no answer came. */
    readonly status?: number,
    readonly retryAfterMs = 0,
    readonly reason?: RefusalReason
  ) {
    super(message);
  }
}

export function noAnswer(): RequestFailure {
  return new RequestFailure("Can't reach the server. Check your connection and try again.");
}

export function explainFailure(error: unknown): string {
  return error instanceof RequestFailure
    ? error.message
    : "Something went wrong on this phone. Check that it has free space, then try again.";
}
