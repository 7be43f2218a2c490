import { z } from "zod";
import type { ContactTag } from "@protocol/records";
import { cardOfLink } from "@/logic/matching/cards";
import { shortHash } from "@/logic/matching/digests";
import { tagOfLink, underOwnKey } from "@/logic/matching/linkEdits";
import type { BookChanges, Matcher } from "@/logic/matching/matcher";
import type { Entry } from "@/logic/matching/people";
import {
  areOnePerson,
  findDeleted,
  isWorthKeeping,
  joinsForEdit,
  namingJoins,
  withoutId,
  type SeenEdit,
  type SeenRow
} from "@/logic/matching/seenContacts";
import { moveLateLink, reviveMergeTargets } from "@/logic/tags/lateChanges";
import type { TagTree } from "@/logic/tags/tagTree";
import type { RecordEvent, RecordStore } from "@/services/records/recordStore";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { ContactsAccess } from "@/types/contact";
import { followReads } from "./bookReads";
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
  /** The access that the last read had, unless it failed or is still going on. */
  read(): ContactsAccess | undefined;
  onCompared(touched: Entry[]): void;
  onSyncDue(): void;
}

/** Everything that matching writes without a tap: joins for edits, and parking and reviving. */
export function openLinkUpkeep(parts: UpkeepParts) {
  const { matcher, records, storage, seen, tree, read } = parts;
  const reads = followReads(matcher, seen);
  let editedId = storage.read(EDITING, z.string());
  let isEditing = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** What the latest read changed. Undefined until it has been compared. */
  let news: { edits: SeenEdit[]; gone: SeenRow[] } | undefined;
  let mayOweLinks = true;
  /** Links whose place on the server was taken by someone else's with the same key. */
  let overwritten: ContactTag[] = [];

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
    if (news || !read()) return;
    const { edits, gone, replaced, isNew, remember } = reads.compare(editedId);
    const touched = matcher.checkNames();
    commitJoins(replaced.flatMap((row) => namingJoins(matcher, row)));
    commitJoins(edits.flatMap((edit) => joinsForEdit(matcher, edit, isNew(edit))));
    remember();
    if (!isEditing) endEditing();
    news = { edits, gone: read() === "granted" && matcher.everyone().length > 0 ? gone : [] };
    parts.onCompared(touched);
  }

  /** Revives parked links, and follows up links made on one phone while another removed their tag. */
  function owedLinks() {
    const [current, tags] = [tree(), records.entries("tags")];
    const isOwed = (link: ContactTag, isSure: boolean) => {
      if (link.deleted) return tagOfLink(current, link, isSure);
      const tag = current.nodes.has(link.tagId) ? undefined : tags.get(link.tagId);
      // A deletion that is still to be pushed may yet lose to another phone's later edit.
      return tag?.pushState === "pushed" && tag.record.deleted;
    };
    return matcher.people
      .flatMap(({ links, isSure }) => links.filter((link) => isOwed(link, isSure)))
      .flatMap((link) =>
        link.deleted ? { ...link, deleted: false, parked: undefined } : moveLateLink(current, link)
      );
  }

  function compareSoon() {
    clearTimeout(timer);
    if (!read()) return;
    if (reads.unreadCount() <= CONTACTS_PER_TURN) compare();
    timer = setTimeout(function takeTurn() {
      // A first read can show no edits, so it lets the first download finish.
      const isDownloading = records.cursor.getState().missing.includes("contactTags");
      if (isDownloading && seen.rows().size === 0) return;
      reads.readSome(CONTACTS_PER_TURN);
      if (reads.unreadCount() > 0) return void (timer = setTimeout(takeTurn));
      compare();
      mayOweLinks = owedLinks().length > 0;
      if (news?.gone.length || mayOweLinks) parts.onSyncDue();
    }, AFTER_PAINT_MS);
  }

  return {
    compare,
    compareSoon,
    noteRead(changes: BookChanges) {
      news = undefined;
      reads.note(changes);
    },
    stop: () => clearTimeout(timer),
    /** The people whom the next sync will park. Undefined until the read has been compared. */
    deletedPeople: () => news && findDeleted(matcher, news.gone).flatMap(({ people }) => people),

    noteChange({ origin, tags, joins, contactTags }: RecordEvent) {
      if (origin === "local" && tags.length + joins.length === 0) return;
      mayOweLinks = true;
      for (const { before, after } of contactTags) {
        if (!before?.nameHint || before.deleted || !after?.nameHint) continue;
        if (!areOnePerson(matcher, cardOfLink(before), cardOfLink(after))) overwritten.push(before);
      }
      if (overwritten.length > 0) parts.onSyncDue();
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
      if (!news && read()) return compareSoon();
      const { edits = [], gone = [] } = news ?? {};
      commitJoins(edits.flatMap((edit) => joinsForEdit(matcher, edit)));
      const deleted = findDeleted(matcher, gone);
      const parked = deleted
        .flatMap(({ people }) => people)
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
