import { z } from "zod";
import { digestText } from "@/logic/sending/texted";
import {
  LEFT_OUT_REASONS,
  type ItemStatus,
  type SendBatch,
  type SendItem
} from "@/types/sendBatch";

/** `bytes` is about what the batch and its items take up in storage. */
export type StoredBatch = SendBatch & { bytes: number };

// A batch is rewritten at every step, so each item's result is one letter.
const LETTERS: Record<ItemStatus, string> = {
  pending: "p",
  sent: "s",
  cancelled: "c",
  failed: "f",
  excluded: "e",
  noNumber: "n",
  doNotText: "d",
  repeat: "r",
  numberChanged: "h",
  contactGone: "g",
  replaced: "m"
};
const RESULT_BY_LETTER = new Map(Object.entries(LETTERS).map(([result, to]) => [to, result]));

const format1Batch = z.object({
  id: z.string(),
  mode: z.enum(["individual", "group"]),
  templateId: z.string().nullable(),
  createdAt: z.iso.datetime(),
  status: z.enum(["draft", "sending", "paused", "done"]),
  excerpt: z.string(),
  sheetOpened: z.boolean(),
  bytes: z.int(),
  results: z.string()
});

export const batchDecoder: z.ZodType<StoredBatch> = format1Batch.extend({
  sendId: z.string(),
  part: z.int().positive(),
  parts: z.int().positive(),
  activeAt: z.iso.datetime(),
  messageDigest: z.string(),
  audience: z.string(),
  results: z
    .string()
    .regex(new RegExp(`^[${Object.values(LETTERS).join("")}]+$`))
    .transform((letters) => [...letters].map((each) => RESULT_BY_LETTER.get(each) as ItemStatus))
});

/** Each batch was a send of its own, and kept only the start of its message. */
export function batchFromFormat1(data: unknown) {
  const batch = format1Batch.parse(data);
  return {
    ...batch,
    status: batch.status === "draft" ? "paused" : batch.status,
    sendId: batch.id,
    part: 1,
    parts: 1,
    activeAt: batch.createdAt,
    messageDigest: digestText(batch.excerpt),
    audience: ""
  };
}

export function encodeBatch(batch: StoredBatch) {
  return { ...batch, results: batch.results.map((result) => LETTERS[result]).join("") };
}

/** The runs of a message that every text made from it shares. */
export function sharedRuns(message: string): string[] {
  return message
    .split(/\{[^{}\n]*\}/)
    .map((run) => run.replace(/^[\s,]+/, "").trimEnd())
    .filter((run) => run.length > 3);
}

/** A text as pieces: a number stands for that shared run, so a long message is stored once. */
function splitText(text: string, runs: readonly string[]): (string | number)[] {
  const pieces: (string | number)[] = [];
  let from = 0;
  runs.forEach((run, index) => {
    const start = text.indexOf(run, from);
    if (start < 0) return;
    pieces.push(text.slice(from, start), index);
    from = start + run.length;
  });
  return [...pieces, text.slice(from)].filter((piece) => piece !== "");
}

const EDITED = 1;
const PUT_BACK = 2;

export function encodeItems(items: readonly SendItem[], runs: readonly string[]) {
  return items.map(({ mark, contactId, phone, renderedText, edited, putBack, leftOut }) => [
    mark ?? [contactId],
    phone,
    leftOut ?? splitText(renderedText, runs),
    (edited ? EDITED : 0) + (putBack ? PUT_BACK : 0)
  ]);
}

const itemRow = z.tuple([
  z.union([z.string(), z.tuple([z.string()])]),
  z.string(),
  z.union([z.array(z.union([z.string(), z.int()])), z.enum(LEFT_OUT_REASONS)]),
  z.int()
]);

export function itemsDecoder(runs: readonly string[]): z.ZodType<SendItem[]> {
  const joinText = (pieces: (string | number)[]) =>
    pieces.map((piece) => (typeof piece === "string" ? piece : z.string().parse(runs[piece])));
  return z.array(itemRow).transform((rows) =>
    rows.map(([who, phone, text, flags]) => ({
      ...(typeof who === "string" ? { mark: who } : { contactId: who[0] }),
      ...(typeof text === "string"
        ? { renderedText: "", leftOut: text }
        : { renderedText: joinText(text).join("") }),
      phone,
      edited: (flags & EDITED) !== 0,
      putBack: (flags & PUT_BACK) !== 0
    }))
  );
}

/** A row was [contact key, number, text, edited], with null for the same text as the row before. */
export function itemsFromFormat1(data: unknown) {
  const rows = z.array(z.tuple([z.string(), z.string(), z.string().nullable(), z.boolean()]));
  let lastText = "";
  return rows.parse(data).map(([contactKey, phone, text, edited]) => {
    lastText = text ?? lastText;
    return [[contactKey.replace(/\|[^|]*$/, "")], phone, [lastText], edited ? EDITED : 0];
  });
}
