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

/** A full push has 1,007. Parsing a body of nothing but brackets takes 60 times its size in memory. */
const MAX_LISTS_AND_OBJECTS = 10_000;

function hasTooManyParts(json: string): boolean {
  // Nearly every body passes this quick count, which takes in the brackets inside strings too.
  const countOf = (bracket: string) => json.split(bracket, MAX_LISTS_AND_OBJECTS + 2).length - 1;
  if (countOf("[") + countOf("{") <= MAX_LISTS_AND_OBJECTS) return false;

  let count = 0;
  let isInString = false;
  for (let at = 0; at < json.length && count <= MAX_LISTS_AND_OBJECTS; at++) {
    const character = json[at];
    if (character === "\\") at++;
    else if (character === '"') isInString = !isInString;
    else if (!isInString && (character === "[" || character === "{")) count++;
  }
  return count > MAX_LISTS_AND_OBJECTS;
}

export async function readJson<Schema extends z.ZodType>(c: Context, schema: Schema) {
  const text = await c.req.text().catch(() => "");
  if (hasTooManyParts(text)) throw new Refusal(413, "The request has too many lists and objects.");
  let body: unknown;
  try {
    body = JSON.parse(text);
  } catch {
    throw new Refusal(400, "The request's body must be JSON.");
  }
  return parseInput(schema, body);
}
