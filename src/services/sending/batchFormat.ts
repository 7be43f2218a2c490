import { z } from "zod";
import type { ItemContent, SendBatch } from "@/types/sendBatch";

/** `bytes` is about what the batch and its items take up in storage. */
export type StoredBatch = SendBatch & { bytes: number };

// A batch is rewritten at every step, so each item's result is one letter.
const RESULT_BY_LETTER = {
  p: "pending",
  s: "sent",
  c: "cancelled",
  f: "failed",
  e: "excluded"
} as const;

export const batchDecoder: z.ZodType<StoredBatch> = z.object({
  id: z.string(),
  mode: z.enum(["individual", "group"]),
  templateId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  status: z.enum(["draft", "sending", "paused", "done"]),
  excerpt: z.string(),
  sheetOpened: z.boolean(),
  bytes: z.int(),
  results: z
    .string()
    .regex(/^[pscfe]+$/)
    .transform((letters) =>
      [...letters].map((letter) => RESULT_BY_LETTER[letter as keyof typeof RESULT_BY_LETTER])
    )
});

export function encodeBatch(batch: StoredBatch) {
  return { ...batch, results: batch.results.map((result) => result[0]).join("") };
}

// A text that is the same as the one before it is stored as null.
export const itemsDecoder: z.ZodType<ItemContent[]> = z
  .array(z.tuple([z.string(), z.string(), z.string().nullable(), z.boolean()]))
  .transform((rows) => {
    let renderedText = "";
    return rows.map(([contactKey, phone, text, edited]) => {
      renderedText = text ?? renderedText;
      return { contactKey, phone, renderedText, edited };
    });
  });

export function encodeItems(items: readonly ItemContent[]) {
  return items.map(({ contactKey, phone, renderedText, edited }, index) => {
    const repeats = renderedText === items[index - 1]?.renderedText;
    return [contactKey, phone, repeats ? null : renderedText, edited];
  });
}
