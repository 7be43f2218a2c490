import { openChunkedTable } from "@/services/storage/chunkedTable";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { RecordTable } from "@/types/recordEdits";
import { packedLinksSchema, packLinks, unpackLinks, type LinkGroup } from "./linkPacking";

/** Finds a link through its contact key, since indexing every link by id would slow each start. */
export function openLinkTable(
  storage: ScopedStorage,
  userId: string,
  onDamaged?: () => void
): RecordTable<"contactTags"> {
  const groups = openChunkedTable<LinkGroup>(storage, {
    name: "contactTags",
    rowsPerChunk: 80,
    keyOf: (group) => group.contactKey,
    encode: packLinks,
    decoder: packedLinksSchema.transform((packed) => unpackLinks(packed, userId)),
    onDamaged
  });

  const find = ({ tagId, contactKey }: { tagId: string; contactKey: string }) =>
    groups.rows.get(contactKey)?.entries.find(({ record }) => record.tagId === tagId);

  function get(id: string) {
    const colon = id.indexOf(":");
    return find({ tagId: id.slice(0, colon), contactKey: id.slice(colon + 1) });
  }

  function values() {
    const all: LinkGroup["entries"] = [];
    groups.rows.forEach(({ entries }) => all.push(...entries));
    return all;
  }

  return {
    rows: { get, find, values },
    update(put, drop) {
      const changed = new Set<LinkGroup>();
      const emptied: string[] = [];
      const added = new Map<string, LinkGroup>();

      function groupToChange(contactKey: string) {
        let group = groups.rows.get(contactKey) ?? added.get(contactKey);
        if (!group) added.set(contactKey, (group = { contactKey, entries: [] }));
        changed.add(group);
        return group;
      }

      for (const entry of drop.flatMap((id) => get(id) ?? [])) {
        const group = groupToChange(entry.record.contactKey);
        group.entries = group.entries.filter((other) => other !== entry);
      }
      const replaced = put.map((entry) => {
        const { tagId, contactKey } = entry.record;
        const group = groupToChange(contactKey);
        const place = group.entries.findIndex(({ record }) => record.tagId === tagId);
        if (place < 0) return void group.entries.push(entry);
        const before = group.entries[place];
        group.entries[place] = entry;
        return before;
      });
      for (const group of changed) {
        if (group.entries.length === 0 && changed.delete(group)) emptied.push(group.contactKey);
      }
      groups.update(changed, emptied);
      return replaced;
    }
  };
}
