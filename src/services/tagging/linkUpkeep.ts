import { z } from "zod";
import type { ContactTag } from "@protocol/records";
import type { Entry } from "@/logic/matching/cardFile";
import { shortHash } from "@/logic/matching/digests";
import { planUpkeep, reviveMergeTargets, underOwnKey } from "@/logic/matching/linkEdits";
import type { Matcher } from "@/logic/matching/matcher";
import {
  compareWithSeen,
  findDeleted,
  isWorthKeeping,
  joinsForEdit,
  namingJoins,
  seenRow,
  withoutId,
  type SeenEdit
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
  /** How much of the address book the last read holds. */
  read(): "all" | "some" | "none";
  onCompared(touched: Entry[]): void;
  onSyncDue(): void;
}

/** Everything that matching writes without a tap: joins for edits, and parking and reviving. */
export function openLinkUpkeep(parts: UpkeepParts) {
  const { matcher, records, storage, seen, tree, read } = parts;
  let editedId = storage.read(EDITING, z.string());
  let isEditing = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** What the latest read changed. Undefined until it has been compared. */
  let news: { edits: SeenEdit[]; gone: string[] } | undefined;
  let mayOweLinks = true;
  let overwritten: ContactTag[] = [];

  function rowOf(entry: Entry): string {
    const { contact, numbers } = entry;
    return (entry.seenAs ??= seenRow(
      shortHash(contact.deviceContactId),
      matcher.digestOf(entry),
      numbers.map(matcher.readNumber)
    ));
  }

  function commitJoins(ids: readonly string[]) {
    // A join that the user took back stays so, unless they make that edit again in the app.
    const joins = ids.flatMap((id) => {
      const stored = records.entries("joins").get(id)?.record;
      return !stored || (stored.deleted && isEditing) ? { id, deleted: false } : [];
    });
    if (joins.length > 0) records.commit({ joins });
  }

  function endEditing() {
    isEditing = false;
    editedId = undefined;
    storage.remove(EDITING);
  }

  /** Writes a join for each edit since the last read, and only then remembers the new read. */
  function compare() {
    if (news || read() === "none") return;
    const now = new Map<string, Entry>();
    matcher.everyone().forEach((entry) => now.set(rowOf(entry), entry));
    const touched = matcher.checkNames();
    const { added, edits, gone, replaced, carried } = compareWithSeen(
      matcher,
      seen.rows(),
      now,
      editedId
    );
    commitJoins(replaced.flatMap((row) => namingJoins(matcher, row)));
    const isNew = ([, entry]: SeenEdit) => !seen.rows().has(rowOf(entry));
    commitJoins(edits.flatMap((edit) => joinsForEdit(matcher, edit, isNew(edit))));
    const kept = [...added, ...carried.map(([row]) => row)];
    seen.update([...kept, ...replaced.map(withoutId)], [...replaced, ...kept.map(withoutId)]);
    if (!isEditing) endEditing();
    news = { edits: [...edits, ...carried], gone: read() === "all" && now.size > 0 ? gone : [] };
    parts.onCompared(touched);
  }

  /** A tag's deletion that is still to be pushed may yet lose to another phone's later edit. */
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
      return;
    }
    compare();
    mayOweLinks = owedLinks().length > 0;
    if (news?.gone.length || mayOweLinks) parts.onSyncDue();
  }

  return {
    compare,
    compareSoon: () =>
      compareInTurns(
        matcher.everyone().filter((entry) => !entry.seenAs),
        AFTER_PAINT_MS
      ),
    forgetRead: () => void (news = undefined),
    stop: () => clearTimeout(timer),
    /** The cards that the next sync will park. Undefined until the read has been compared. */
    deletedCards: () => news && findDeleted(matcher, news.gone).flatMap(({ cards }) => cards),

    /** `lost` are links whose place on the server was taken by someone else's with the same key. */
    noteChange(lost: readonly ContactTag[]) {
      mayOweLinks = true;
      overwritten.push(...lost);
      if (lost.length > 0) parts.onSyncDue();
    },

    /** Keeps a contact's tags through an edit that leaves nothing to recognize them by. */
    async whileEditing<Result>(contactId: string, saveAndReread: () => Promise<Result>) {
      compare();
      isEditing = true;
      storage.write(EDITING, (editedId = shortHash(contactId)));
      await storage.flush().catch(() => {});
      return saveAndReread().finally(() => {
        compare();
        endEditing();
      });
    },

    /** Only after a complete pull, since an earlier write could undo another phone's untagging. */
    settleBeforePush() {
      const tags = reviveMergeTargets(tree());
      if (tags.length > 0) records.commit({ tags });
      if (!news && read() !== "none") return;
      const { edits = [], gone = [] } = news ?? {};
      commitJoins(edits.flatMap((edit) => joinsForEdit(matcher, edit)));
      const deleted = findDeleted(matcher, gone);
      const parked = deleted
        .flatMap(({ cards }) => cards)
        .flatMap(({ links }) => links.filter((link) => !link.deleted));
      commitJoins(deleted.flatMap(({ row }) => namingJoins(matcher, row)));
      const contactTags = [
        ...overwritten.map(underOwnKey).filter(({ id }) => !records.entries("contactTags").get(id)),
        ...(mayOweLinks ? owedLinks() : []),
        ...parked.map((link) => ({ ...link, deleted: true, parked: true }))
      ];
      overwritten = [];
      mayOweLinks = false;
      if (contactTags.length > 0) records.commit({ contactTags });

      const finished = [
        ...gone,
        ...edits.filter((edit) => !isWorthKeeping(edit)).map(([row]) => row)
      ];
      seen.update(finished.map(withoutId), finished);
      news &&= { edits: edits.filter(isWorthKeeping), gone: [] };
    }
  };
}
