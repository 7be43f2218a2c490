import { z } from "zod";
import type { LastMatch, MatchMemory } from "@/logic/matching/claim";
import { SHORT_HASH_LENGTH } from "@/logic/matching/digests";
import { openChunkedTable, type ChunkedTable } from "@/services/storage/chunkedTable";
import type { ScopedStorage } from "@/services/storage/scopedStorage";

// There is a row for each tagged contact, so a row is one short text: the key, the id's hash, the
// name's digest, a digit of sharers and one of flags. After a removal, its time and tags follow.
const KEY_END = 2 * SHORT_HASH_LENGTH;
const ID_END = KEY_END + SHORT_HASH_LENGTH;
const NAME_END = ID_END + 2 * SHORT_HASH_LENGTH;
const ROW = new RegExp(`^\\w{${NAME_END}}[0-9a-z][0-9a-f](,[0-9a-z]{1,9}(,\\w+)+)?$`);
const FLAGS = ["numberless", "renamed", "followed", "excused"] as const;

function pack(key: string, match: LastMatch): string {
  const flags = FLAGS.reduce((sum, flag, bit) => sum + (match[flag] ? 1 << bit : 0), 0);
  const row = key + match.idHash + match.name + match.sharers.toString(36) + flags.toString(16);
  const { removed } = match;
  return removed ? [row, Date.parse(removed.at).toString(36), ...removed.tagHashes].join() : row;
}

function unpack(row: string): LastMatch {
  const flags = parseInt(row.charAt(NAME_END + 1), 16);
  const has = (flag: (typeof FLAGS)[number]) => (flags & (1 << FLAGS.indexOf(flag))) !== 0;
  const match: LastMatch = {
    idHash: row.slice(KEY_END, ID_END),
    name: row.slice(ID_END, NAME_END),
    sharers: parseInt(row.charAt(NAME_END), 36),
    numberless: has("numberless"),
    renamed: has("renamed"),
    followed: has("followed"),
    excused: has("excused")
  };
  if (row.length === NAME_END + 2) return match;
  const [, time = "", ...tagHashes] = row.split(",");
  return { ...match, removed: { at: new Date(parseInt(time, 36)).toISOString(), tagHashes } };
}

/** Read on first use, since most starts show the list without it. */
export function openMatchMemory(storage: ScopedStorage): MatchMemory {
  let opened: ChunkedTable<string> | undefined;
  const table = () =>
    (opened ??= openChunkedTable<string>(storage, {
      name: "matches",
      rowsPerChunk: 50,
      keyOf: (row) => row.slice(0, KEY_END),
      encode: (rows) => rows.join(" "),
      decoder: z
        .string()
        .transform((text) => text.split(" "))
        .refine((rows) => rows.every((row) => ROW.test(row)))
    }));

  return {
    recall(key) {
      const row = table().rows.get(key);
      return row === undefined ? undefined : unpack(row);
    },
    update(matches) {
      const rows: string[] = [];
      const forgotten: string[] = [];
      matches.forEach((match, key) => (match ? rows.push(pack(key, match)) : forgotten.push(key)));
      table().update(rows, forgotten);
    }
  };
}
