import { z } from "zod";
import { Refusal } from "../refusal";

const positionSchema = z.object({
  receipt: z.int(),
  /** Stands for the record's kind and id. */
  key: z.string().regex(/^[\w-]+$/),
  /** Settled by a pull's first page and carried through the rest. */
  reset: z.boolean()
});

/** The last record of the page before. Unlike an offset, it stays true while others push. */
export type PagePosition = z.output<typeof positionSchema>;

export function encodePosition({ receipt, key, reset }: PagePosition): string {
  return Buffer.from(JSON.stringify({ receipt, key, reset })).toString("base64url");
}

export function decodePosition(page: string): PagePosition {
  try {
    return positionSchema.parse(JSON.parse(Buffer.from(page, "base64url").toString()));
  } catch {
    throw new Refusal(400, "`page` must be the `nextPage` of an earlier reply.");
  }
}
