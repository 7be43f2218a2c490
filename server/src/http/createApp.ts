import { Hono, type Context, type MiddlewareHandler } from "hono";
import { cors } from "hono/cors";
import { secureHeaders } from "hono/secure-headers";
import { setImmediate } from "node:timers/promises";
import { watchHealth } from "../database/health";
import type { Database } from "../database/tables";
import { logFailure } from "../logFailure";
import type { ProofMailer } from "../mail/proofMailer";
import { Refusal } from "../refusal";
import type { Settings } from "../settings";
import { accountRoutes } from "./accountRoutes";
import { publicPages } from "./publicPages";
import { requireSession } from "./signedIn";
import { syncRoutes } from "./syncRoutes";
import { webRoutes } from "./webRoutes";

export function createApp(db: Database, settings: Settings, mailer: ProofMailer): Hono {
  const signedIn = requireSession(db, settings.REQUESTS_PER_MINUTE);
  const health = watchHealth(db, settings);
  const app = new Hono()
    .use(secureHeaders({ xFrameOptions: "DENY", strictTransportSecurity: "max-age=15552000" }))
    .use(cors({ origin: settings.CORS_ORIGINS, exposeHeaders: ["Retry-After"], maxAge: 7200 }))
    .use((c, next) => {
      c.header("cache-control", "no-store");
      return next();
    })
    .use("/sync", oneForEachTurn())
    .get("/health", async (c) => {
      await health.check();
      return c.json({ status: "ok" });
    })
    .route("/", accountRoutes(db, settings, mailer, signedIn))
    .route("/", syncRoutes(db, settings, signedIn))
    .route("/", publicPages(db, settings))
    .notFound((c) => c.json({ message: "There is nothing at this address." }, 404))
    .onError((error, c) => {
      if (error instanceof Refusal) return refuse(c, error);
      logFailure("A request", error);
      const unexplained = new Refusal(500, "Something went wrong on the server. Try again.");
      return refuse(c, health.noteFailure(error) ?? unexplained);
    });

  if (settings.WEB_DIR) app.route("/", webRoutes(settings.WEB_DIR));
  return app;
}

/**
 * Starts one request on each turn of the event loop, in the order of arrival. Node accepts one new
 * connection a turn, so if a turn served every waiting request, newcomers would wait for seconds.
 */
function oneForEachTurn(): MiddlewareHandler {
  let lastTurn = Promise.resolve();
  return async (_c, next) => {
    await (lastTurn = lastTurn.then(() => setImmediate()));
    await next();
  };
}

function refuse(c: Context, { status, message, details }: Refusal): Response {
  if (details.retryAfterMs !== undefined) {
    c.header("retry-after", String(Math.max(1, Math.ceil(details.retryAfterMs / 1000))));
  }
  return c.json({ message, reason: details.reason }, status);
}
