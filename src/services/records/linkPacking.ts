import { z } from "zod";
import { contactTagId } from "@protocol/records";
import type { PushState, RecordEntry } from "@/types/recordEdits";

type LinkEntry = RecordEntry<"contactTags">;

const DELETED = 1;
const QUEUED = 2;

/**
 * Links are most of what the app stores, so each text is written once, in `texts`, and each link
 * is a row of numbers in base 36: tag, contact key, time, flags, then any hint and refusal.
 */
export const packedLinksSchema = z.object({
  texts: z.array(z.string()),
  rows: z.array(z.string().regex(/^\w+,\w+,-?\w+,[0-3](,\w*,\w*)?$/))
});

type PackedLinks = z.output<typeof packedLinksSchema>;

export function packLinks(entries: LinkEntry[]): PackedLinks {
  const positions = new Map<string, string>();
  const refer = (text: string | null) => {
    if (text === null) return "";
    if (!positions.has(text)) positions.set(text, positions.size.toString(36));
    return positions.get(text);
  };

  const rows = entries.map(({ record, pushState }) => {
    const time = Date.parse(record.updatedAt).toString(36);
    const flags = (record.deleted ? DELETED : 0) | (pushState === "queued" ? QUEUED : 0);
    const refusal = typeof pushState === "string" ? null : pushState.refused;
    const row = `${refer(record.tagId)},${refer(record.contactKey)},${time},${flags}`;
    const isPlain = record.nameHint === null && refusal === null;
    return isPlain ? row : `${row},${refer(record.nameHint)},${refer(refusal)}`;
  });
  return { texts: [...positions.keys()], rows };
}

export function unpackLinks({ texts, rows }: PackedLinks, userId: string): LinkEntry[] {
  const textAt = (position: string) => {
    const text = texts[parseInt(position, 36)];
    if (text === undefined) throw new Error("A stored link refers to a text that is missing");
    return text;
  };

  return rows.map((row) => {
    const [tag = "", key = "", time = "", flags, hint, refusal] = row.split(",");
    const tagId = textAt(tag);
    const contactKey = textAt(key);
    const unrefused: PushState = Number(flags) & QUEUED ? "queued" : "pushed";
    return {
      pushState: refusal ? { refused: textAt(refusal) } : unrefused,
      record: {
        id: contactTagId(tagId, contactKey),
        tagId,
        contactKey,
        nameHint: hint ? textAt(hint) : null,
        userId,
        updatedAt: new Date(parseInt(time, 36)).toISOString(),
        deleted: (Number(flags) & DELETED) !== 0
      }
    };
  });
}
