import { resolve } from "node:path";
import { z } from "zod";

const count = (fallback: number, least = 1) =>
  z.coerce.number("must be a number").int().min(least).default(fallback);
const folder = z.string().transform((path) => resolve(path));
const webOrigin = z
  .url({ protocol: /^https?$/, error: "must be an address like https://texts.example.com" })
  .transform((address) => new URL(address).origin);

const settingsSchema = z
  .object({
    NODE_ENV: z.string().default("development"),
    HOST: z.string().default("127.0.0.1"),
    PORT: count(3000, 0).pipe(z.number().max(65535)),
    PUBLIC_URL: webOrigin.optional(),
    CORS_ORIGINS: z
      .string()
      .transform((list) => list.split(",").map((origin) => origin.trim()))
      .pipe(z.array(webOrigin))
      .default([]),
    TRUSTED_PROXIES: count(0, 0),
    WEB_DIR: folder.optional(),
    DATA_DIR: folder.prefault("data"),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, "must start with postgres://")
      .optional(),
    SMTP_URL: z
      .string()
      .regex(/^smtps?:\/\//, "must start with smtp:// or smtps://")
      .optional(),
    MAIL_FROM: z.string().optional(),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_ADDRESS: z.string().optional(),
    TIMEOUT_MS: count(10_000),
    AUTH_TRIES_PER_HOUR: count(120),
    REQUESTS_PER_MINUTE: count(1200),
    RECORDS_PER_ACCOUNT: count(250_000)
  })
  .refine((env) => env.NODE_ENV !== "production" || !env.SMTP_URL || env.PUBLIC_URL, {
    path: ["PUBLIC_URL"],
    error: "must be set along with SMTP_URL, because mailed links point to it"
  });

export type Settings = z.output<typeof settingsSchema>;

/** Reads environment variables. An empty one counts as not set. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settingsSchema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`);
  throw new Error(problems.join("\n"));
}
