import type { Context } from "hono";
import { bodyLimit } from "hono/body-limit";
import type { z } from "zod";
import { Refusal } from "../refusal";

export function limitBody(kilobytes: number) {
  return bodyLimit({
    maxSize: kilobytes * 1024,
    onError() {
      throw new Refusal(413, `The request is too large. The limit is ${kilobytes} KB.`);
    }
  });
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw new Refusal(400, result.error.issues[0]?.message ?? "The request is not valid.");
}

export async function readJson<Schema extends z.ZodType>(c: Context, schema: Schema) {
  const body: unknown = await c.req.json().catch(() => {
    throw new Refusal(400, "The request's body must be JSON.");
  });
  return parseInput(schema, body);
}
