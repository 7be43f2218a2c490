import { z } from "zod";
import { contactTagId } from "@protocol/records";
import type { PushState, RecordEntry } from "@/types/recordEdits";

export type LinkEntry = RecordEntry<"contactTags">;

/** The links under one contact key. */
export interface LinkGroup {
  contactKey: string;
  entries: LinkEntry[];
}

const DELETED = 1;
const QUEUED = 2;
const SOLE = 4;
const PARKED = 8;
const LINK = /^(\w+),(-?\w+)(?:,([\da-f])(?:,(\w*),(\w*))?)?$/;
const FOUR_DIGITS = 36 ** 4;
const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ESCAPED = "=";
const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, "0"));

/**
 * Links are most of what the app stores, so each text is written once. `links` has a part for each
 * of `keys`, and a link is numbers in base 36: its place in `tags` and its time, then any flags,
 * then the places in `notes` of any hint and refusal.
 */
export const packedLinksSchema = z.object({
  keys: z.array(z.string()),
  links: z.string(),
  tags: z.string(),
  notes: z.array(z.string())
});

type PackedLinks = z.output<typeof packedLinksSchema>;

/** The same few ids come up thousands of times, and this way they also share one string. */
function remembering(convert: (text: string) => string) {
  const known = new Map<string, string>();
  return (text: string) => {
    let converted = known.get(text);
    if (converted === undefined) known.set(text, (converted = convert(text)));
    return converted;
  };
}

/** A UUID's 36 characters as 22, in base 64. Any other text is marked and escaped. */
const packId = remembering((id) => {
  if (!UUID.test(id)) return ESCAPED + encodeURIComponent(id);
  const hex = id.replaceAll("-", "");
  let bytes = "";
  for (let at = 0; at < 32; at += 2)
    bytes += String.fromCharCode(parseInt(hex.slice(at, at + 2), 16));
  return btoa(bytes).slice(0, 22);
});

const unpackId = remembering((packed) => {
  if (packed.startsWith(ESCAPED)) return decodeURIComponent(packed.slice(1));
  const bytes = atob(`${packed}==`);
  if (bytes.length !== 16) throw new Error("A stored id is cut short");
  let hex = "";
  for (let at = 0; at < 16; at++) hex += HEX[bytes.charCodeAt(at)];
  return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
});

function placeIn(places: Map<string, string>, text: string | null): string {
  if (text === null) return "";
  let place = places.get(text);
  if (place === undefined) places.set(text, (place = places.size.toString(36)));
  return place;
}

function textAt(texts: readonly string[], place: string): string {
  const text = texts[parseInt(place, 36)];
  if (text === undefined) throw new Error("A stored link refers to a text that is missing");
  return text;
}

/** In two parts, because small whole numbers turn into text much faster than large ones. */
function packTime(time: string): string {
  const ms = Date.parse(time);
  if (ms < FOUR_DIGITS) return ms.toString(36);
  return (
    Math.floor(ms / FOUR_DIGITS).toString(36) + (ms % FOUR_DIGITS).toString(36).padStart(4, "0")
  );
}

export function packLinks(groups: LinkGroup[]): PackedLinks {
  const tags = new Map<string, string>();
  const notes = new Map<string, string>();

  function pack({ record, pushState }: LinkEntry): string {
    const link = `${placeIn(tags, record.tagId)},${packTime(record.updatedAt)}`;
    const flags = (
      (record.deleted ? DELETED : 0) |
      (pushState === "queued" ? QUEUED : 0) |
      (record.sole ? SOLE : 0) |
      (record.parked ? PARKED : 0)
    ).toString(36);
    const refusal = typeof pushState === "string" ? null : pushState.refused;
    if (record.nameHint === null && refusal === null)
      return flags === "0" ? link : `${link},${flags}`;
    return `${link},${flags},${placeIn(notes, record.nameHint)},${placeIn(notes, refusal)}`;
  }

  return {
    keys: groups.map((group) => group.contactKey),
    links: groups.map((group) => group.entries.map(pack).join(" ")).join(";"),
    tags: Array.from(tags.keys(), packId).join(" "),
    notes: [...notes.keys()]
  };
}

export function unpackLinks(packed: PackedLinks, userId: string): LinkGroup[] {
  const { keys, notes } = packed;
  const links = packed.links.split(";");
  const tagIds = packed.tags.split(" ").map(unpackId);
  if (keys.length !== links.length) throw new Error("Some stored links are missing");

  function unpack(link: string, contactKey: string): LinkEntry {
    const parts = LINK.exec(link);
    if (!parts) throw new Error("A stored link is cut short");
    // By place, because array destructuring runs an iterator, which is slow with no JIT.
    const { 1: tag = "", 2: time = "", 3: flagDigit = "0", 4: hint, 5: refusal } = parts;
    const tagId = textAt(tagIds, tag);
    const flags = parseInt(flagDigit, 36);
    const unrefused: PushState = flags & QUEUED ? "queued" : "pushed";
    return {
      pushState: refusal ? { refused: textAt(notes, refusal) } : unrefused,
      record: {
        id: contactTagId(tagId, contactKey),
        tagId,
        contactKey,
        nameHint: hint ? textAt(notes, hint) : null,
        sole: flags & SOLE ? true : undefined,
        parked: flags & PARKED ? true : undefined,
        userId,
        updatedAt: new Date(parseInt(time, 36)).toISOString(),
        deleted: (flags & DELETED) !== 0
      }
    };
  }

  return keys.map((contactKey, index) => ({
    contactKey,
    entries: (links[index] as string).split(" ").map((link) => unpack(link, contactKey))
  }));
}
