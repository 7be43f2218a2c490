import type { RefusalReason } from "@protocol/api";
import type { ContentfulStatusCode } from "hono/utils/http-status";

/** A request that the server declines, with a message that the app can show as it is. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    message: string,
    readonly details: { retryAfterMs?: number; reason?: RefusalReason } = {}
  ) {
    super(message);
  }
}
