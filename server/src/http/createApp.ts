import { Hono, type Context } from "hono";
import { cors } from "hono/cors";
import { secureHeaders } from "hono/secure-headers";
import type { Database } from "../database/tables";
import { logFailure } from "../logFailure";
import type { ProofMailer } from "../mail/proofMailer";
import { Refusal } from "../refusal";
import type { Settings } from "../settings";
import { accountRoutes } from "./accountRoutes";
import { requireSession } from "./signedIn";
import { syncRoutes } from "./syncRoutes";
import { webRoutes } from "./webRoutes";

export function createApp(db: Database, settings: Settings, mailer: ProofMailer): Hono {
  const signedIn = requireSession(db, settings.REQUESTS_PER_MINUTE);
  const app = new Hono()
    .use(secureHeaders({ xFrameOptions: "DENY", strictTransportSecurity: "max-age=15552000" }))
    .use(cors({ origin: settings.CORS_ORIGINS, exposeHeaders: ["Retry-After"], maxAge: 7200 }))
    .use((c, next) => {
      c.header("cache-control", "no-store");
      return next();
    })
    .get("/health", async (c) => {
      const answer = db.selectFrom("epoch").select("slot").execute();
      await answer.catch(() => {
        throw new Refusal(503, "The database is not answering.");
      });
      return c.json({ status: "ok" });
    })
    .route("/", accountRoutes(db, settings, mailer, signedIn))
    .route("/", syncRoutes(db, settings, signedIn))
    .notFound((c) => c.json({ message: "There is nothing at this address." }, 404))
    .onError(answerError);

  if (settings.WEB_DIR) app.route("/", webRoutes(settings.WEB_DIR));
  return app;
}

function answerError(error: Error, c: Context): Response {
  if (!(error instanceof Refusal)) {
    logFailure("A request", error);
    return c.json({ message: "Something went wrong on the server. Try again." }, 500);
  }
  if (error.retryAfterMs !== undefined) {
    c.header("retry-after", String(Math.max(1, Math.ceil(error.retryAfterMs / 1000))));
  }
  return c.json({ message: error.message }, error.status);
}
