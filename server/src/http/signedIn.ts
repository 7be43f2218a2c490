import { createMiddleware } from "hono/factory";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";
import { notSignedIn, resumeSession } from "../accounts/sessions";
import type { User } from "../accounts/users";
import type { Database } from "../database/tables";
import { Refusal } from "../refusal";

export type SignedInGuard = ReturnType<typeof requireSession>;

/** Admits a Bearer token's user. The request rate guards no secret, so it is kept in memory. */
export function requireSession(db: Database, requestsPerMinute: number) {
  const rate = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });

  return createMiddleware<{ Variables: { user: User; token: string } }>(async (c, next) => {
    const token = /^Bearer +(\S+)$/i.exec(c.req.header("authorization") ?? "")?.[1];
    if (!token) throw notSignedIn();

    const user = await resumeSession(db, token);
    await rate.consume(user.id).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new Refusal(429, "Too many requests. Try again in a minute.", {
        retryAfterMs: msBeforeNext
      });
    });
    c.set("user", user);
    c.set("token", token);
    await next();
  });
}
