import { z } from "zod";
import { SOFT_DELETE_LIFETIME_MS } from "@protocol/limits";
import { groupBy } from "@/logic/groupBy";
import { cardOfLink, joinId, makeCard } from "@/logic/matching/cards";
import { shortHash } from "@/logic/matching/digests";
import { seenRow, withoutId } from "@/logic/matching/seenContacts";
import type { RecordStore } from "@/services/records/recordStore";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { SeenTable } from "./seenTable";

// A row is a link's hashed key and hint, then its contact's hashed id and name, how many shared
// the number, and flags. After a deletion, its time and the hashes of the tags follow.
const ROW = /^\w{30}[0-9a-z][0-9a-f](,[0-9a-z]{1,9}(,\w+)+)?$/;
const chunkSchema = z
  .string()
  .transform((text) => text.split(" "))
  .refine((rows) => rows.every((row) => ROW.test(row)));

function unpack(row: string) {
  const [fixed = "", removedAt = "0", ...removedTags] = row.split(",");
  const flags = parseInt(fixed.charAt(31), 16);
  return {
    idHash: fixed.slice(12, 18),
    name: fixed.slice(18, 30),
    isShared: parseInt(fixed.charAt(30), 36) > 1,
    isNumberless: (flags & 1) !== 0,
    hasNewKey: (flags & 4) !== 0,
    isGone: (flags & 8) !== 0,
    removedAt: parseInt(removedAt, 36),
    removedTags
  };
}

/**
 * Turns format 1's memory of matches into joins, parked links and seen contacts. The memory is
 * removed last, so after a kill this runs again. It says whether there was anything to do.
 */
export function upgradeFromFormat1(storage: ScopedStorage, records: RecordStore, seen: SeenTable) {
  const chunks = storage.names("matches/");
  if (chunks.length === 0) return false;
  const rows = chunks.flatMap((name) => storage.read(name, chunkSchema) ?? []);
  const memory = new Map(rows.map((row) => [row.slice(0, 12), unpack(row)]));
  const oldestRestorable = Date.parse(records.now()) - SOFT_DELETE_LIFETIME_MS;

  const matched = records.all("contactTags").flatMap((link) => {
    const card = cardOfLink(link);
    const idHash = shortHash(card.deviceId);
    const last = memory.get(idHash + shortHash(`${card.number}|${link.nameHint ?? ""}`));
    if (!last || (card.number === "" && !last.isNumberless)) return [];
    const wentWithContact =
      last.removedAt >= Math.max(oldestRestorable, Date.parse(link.updatedAt)) &&
      last.removedTags.includes(shortHash(link.tagId));
    const isSure = link.nameHint !== null || idHash === last.idHash || !last.isShared;
    return link.deleted && !wentWithContact ? [] : { link, card, last, isSure };
  });

  const current = groupBy(matched, ({ last }) => (last.hasNewKey ? [] : [last.idHash]));
  const joinIds = matched.flatMap(({ card, last, isSure }) => {
    const newer = (last.hasNewKey && current.get(last.idHash)?.slice(0, 1)) || [];
    return [...(isSure ? [{ card, last }] : []), ...newer]
      .map((other) => makeCard(other.card.number, other.last.name))
      .filter(({ number, name }) => number !== card.number || name !== card.name)
      .map((other) => joinId(card, other));
  });
  records.commit({
    joins: [...new Set(joinIds)].flatMap((id) =>
      records.entries("joins").get(id) ? [] : { id, deleted: false }
    ),
    contactTags: matched.flatMap(({ link }) =>
      link.deleted && !link.parked ? { ...link, parked: true } : []
    )
  });
  seen.update(
    matched.map(({ card, last }) => {
      const row = seenRow(last.idHash, last.name, card.number === "" ? [] : [card.number]);
      return last.isGone ? withoutId(row) : row;
    })
  );
  chunks.forEach(storage.remove);
  return true;
}
