import { z } from "zod";
import type { ContactTag } from "@protocol/records";
import { shortHash } from "@/logic/matching/digests";
import { planUpkeep, underOwnKey } from "@/logic/matching/linkEdits";
import type { Entry, Matcher, SyncedCard } from "@/logic/matching/matcher";
import {
  compareWithSeen,
  findDeleted,
  seenRow,
  withoutId,
  type SeenRow
} from "@/logic/matching/seenContacts";
import type { TagTree } from "@/logic/tags/tagTree";
import type { RecordStore } from "@/services/records/recordStore";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { SeenTable } from "./seenTable";

const CONTACTS_PER_TURN = 400;
/** A long address book lets the screen show its list before it is compared with the last one. */
const AFTER_PAINT_MS = 500;
const EDITING = "editingContact";

interface UpkeepParts {
  matcher: Matcher;
  records: RecordStore;
  storage: ScopedStorage;
  seen: SeenTable;
  tree(): TagTree;
  /** Undefined while there is no read to go by. */
  access(): "granted" | "limited" | undefined;
  onCompared(touched: Entry[]): void;
  onSyncDue(): void;
}

/** Everything that matching writes without a tap: joins for edits, and parking and reviving. */
export function openLinkUpkeep(parts: UpkeepParts) {
  const { matcher, records, storage, seen, tree, access } = parts;
  let editedId = storage.read(EDITING, z.string());
  let isEditing = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let deleted: ReadonlySet<SyncedCard> | undefined;
  let isSettled = false;
  let overwritten: ContactTag[] = [];

  const rowOf = (entry: Entry): SeenRow =>
    (entry.seenAs ??= seenRow(
      shortHash(entry.contact.deviceContactId),
      matcher.digestOf(entry),
      entry.numbers.map(matcher.readNumber)
    ));

  function commitJoins(ids: readonly string[]) {
    // A join that the user took back stays so, unless they make that edit again in the app.
    const isNew = (id: string) => {
      const stored = records.entries("joins").get(id)?.record;
      return !stored || (stored.deleted && isEditing);
    };
    const joins = ids.filter(isNew).map((id) => ({ id, deleted: false }));
    if (joins.length > 0) records.commit({ joins });
  }

  /** Writes a join for each edit since the last read, and only then remembers the new read. */
  function compare() {
    if (!access()) return undefined;
    const now = new Map<SeenRow, Entry>();
    matcher.entries().forEach((entry) => now.set(rowOf(entry), entry));
    const touched = matcher.checkNames();
    const news = compareWithSeen({ matcher, before: seen.rows(), now, editedId });
    commitJoins(news.joins);
    seen.update(news.add, news.remove);
    if (!isEditing) endEditing();

    const gone = access() === "granted" && now.size > 0 ? news.gone : [];
    const { cards, joins } = findDeleted(matcher, gone, now.keys());
    deleted = cards;
    parts.onCompared(touched);
    return { gone, joins, cards, finished: [...news.finished, ...gone] };
  }

  function endEditing() {
    isEditing = false;
    editedId = undefined;
    storage.remove(EDITING);
  }

  const finishComparing = () => void (deleted ?? compare());

  /** A deletion that is still to be pushed may yet lose to another phone's later edit. */
  const owedLinks = () =>
    planUpkeep(matcher.cards, tree(), (tagId) => {
      const tag = records.entries("tags").get(tagId);
      return tag?.pushState === "pushed" && tag.record.deleted;
    });

  function compareInTurns(unread: Entry[], delay = 0) {
    clearTimeout(timer);
    if (unread.length > CONTACTS_PER_TURN) {
      timer = setTimeout(() => {
        unread.splice(-CONTACTS_PER_TURN).forEach(rowOf);
        compareInTurns(unread);
      }, delay);
    } else if (compare()?.gone.length || owedLinks().length > 0) parts.onSyncDue();
  }

  return {
    finishComparing,
    /** The cards that the next sync will park. Undefined until the read has been compared. */
    deleted: () => deleted,
    stop: () => clearTimeout(timer),

    forgetRead() {
      deleted = undefined;
      isSettled = false;
    },
    compareRead: () =>
      compareInTurns(
        matcher.entries().filter((entry) => !entry.seenAs),
        AFTER_PAINT_MS
      ),

    /** `lost` are links whose place on the server was taken by someone else's with the same key. */
    noteChange(lost: readonly ContactTag[]) {
      isSettled = false;
      overwritten.push(...lost);
    },

    /** Keeps a contact's tags through an edit that leaves nothing to recognize them by. */
    async whileEditing<Result>(contactId: string, saveAndReread: () => Promise<Result>) {
      finishComparing();
      isEditing = true;
      storage.write(EDITING, (editedId = shortHash(contactId)));
      await storage.flush().catch(() => {});
      return saveAndReread().finally(() => {
        finishComparing();
        endEditing();
      });
    },

    /** Only after a complete pull, since an earlier write could undo another phone's untagging. */
    settleBeforePush() {
      if (isSettled) return;
      const news = deleted && compare();
      const parked = [...(news?.cards ?? [])].flatMap(({ links }) =>
        links.filter((link) => !link.deleted)
      );
      const contactTags = [
        ...overwritten.map(underOwnKey).filter(({ id }) => !records.entries("contactTags").get(id)),
        ...(news || !access() ? owedLinks() : []),
        ...parked.map((link) => ({ ...link, deleted: true, parked: true }))
      ];
      overwritten = [];
      commitJoins(news?.joins ?? []);
      if (contactTags.length > 0) records.commit({ contactTags });
      if (!news) return;
      seen.update(news.finished.map(withoutId), news.finished);
      deleted = new Set();
      isSettled = true;
    }
  };
}
