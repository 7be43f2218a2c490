import { createStore, type StoreApi } from "zustand/vanilla";
import { buildTagIndex, withPeopleTags, withTree, type TagIndex } from "@/logic/filter/tagIndex";
import { indexClaims, type Reach, type Remembering } from "@/logic/matching/claimIndex";
import { nameDigester } from "@/logic/matching/digests";
import { copiesOf, planTagging, type TagChange } from "@/logic/matching/linkEdits";
import { beforeEditing } from "@/logic/matching/linkRepairs";
import { numberReader } from "@/logic/numbers/numberReader";
import { peopleIn } from "@/logic/matching/people";
import { buildTagTree } from "@/logic/tags/tagTree";
import type { UndoStep } from "@/logic/tags/undoRules";
import type { AddressBookState } from "@/services/addressBook/addressBookStore";
import type { RecordEvent, RecordStore } from "@/services/records/recordStore";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { RecordEdits } from "@/types/recordEdits";
import { openLinkUpkeep, type LooseEnds } from "./linkUpkeep";
import { openMatchMemory } from "./matchMemory";

interface TaggingState extends LooseEnds {
  index: TagIndex;
}

type Book = Pick<AddressBookState, "status" | "access" | "region" | "directory">;

export type TaggingEngine = ReturnType<typeof openTaggingEngine>;

/** Keeps the tag index in step with the stored links, the tags and the address book. */
export function openTaggingEngine(
  records: RecordStore,
  storage: ScopedStorage,
  bookStore: Pick<StoreApi<Book>, "getState" | "subscribe">
) {
  const digestName = nameDigester(records.userId);
  const settleListeners = new Set<() => void>();
  let book = bookStore.getState();
  let readNumber = numberReader(book.region);

  const claims = indexClaims(
    Array.from(records.entries("contactTags").values(), ({ record }) => record),
    openMatchMemory(storage),
    peopleIn(book.directory, readNumber, digestName)
  );

  function matchEveryone(tree: TagIndex["tree"]): TagIndex {
    claims.matchAll(peopleIn(book.directory, readNumber, digestName));
    const tagsByPerson = book.directory.contacts.map((_, person) => claims.tagsOf(person));
    return buildTagIndex(tree, book.directory, tagsByPerson);
  }

  const store = createStore<TaggingState>(() => ({
    index: matchEveryone(buildTagTree(records.live("tags"))),
    unmatchedCount: 0,
    missingCount: 0
  }));
  const currentIndex = () => store.getState().index;

  const upkeep = openLinkUpkeep({
    claims,
    records,
    remember,
    tree: () => currentIndex().tree,
    book: () => book,
    onLooseEnds: (looseEnds) => store.setState(looseEnds),
    onSettleDue: () => settleListeners.forEach((listener) => listener())
  });

  function publish(index: TagIndex, { claims: changed, people, hasUnmatched }: Reach) {
    upkeep.queue(changed, hasUnmatched);
    const tags = Array.from(people, (person) => [person, claims.tagsOf(person)] as const);
    const next = tags.length > 0 ? withPeopleTags(index, tags) : index;
    if (next !== currentIndex()) store.setState({ index: next });
  }

  function remember(matches: readonly Remembering[]) {
    claims.note(matches);
    publish(currentIndex(), claims.matchAgain(matches.map(([identity]) => identity)));
  }

  function followRecords({ tags, contactTags }: RecordEvent) {
    let index = currentIndex();
    if (tags.length > 0) index = withTree(index, buildTagTree(records.live("tags")));
    const reach = claims.changeLinks(contactTags);
    reach.hasUnmatched ||= tags.some(({ before, after }) => before?.deleted !== after?.deleted);
    publish(index, reach);
  }

  function followBook(next: Book) {
    const hasNewRegion = next.region !== book.region;
    const mustMatch = hasNewRegion || next.directory !== book.directory;
    // Who was matched until now is what tells an edited contact from a stranger.
    if (mustMatch) upkeep.finishReview();
    book = next;
    if (hasNewRegion) readNumber = numberReader(book.region);
    if (mustMatch) store.setState({ index: matchEveryone(currentIndex().tree) });
    upkeep.queue(mustMatch ? claims.all : [], true);
  }

  return {
    store,

    /** Call before anything else can change the records. Returns what stops it. */
    start() {
      const stops = [records.subscribe(followRecords), bookStore.subscribe(followBook)];
      followBook(bookStore.getState());
      if (book.directory.contacts.length > 0) upkeep.queue(claims.all, true);
      return () => [...stops, upkeep.stop].forEach((stop) => stop());
    },

    /** The edits that add and remove these people's tags. The caller commits them. */
    linkEdits(contactIds: Iterable<string>, change: TagChange): RecordEdits {
      const { links, matches } = planTagging(claims, contactIds, change);
      claims.note(matches);
      return { contactTags: links };
    },

    /** The step, with any links that have followed its own to a new number since it was taken. */
    withCopies(step: UndoStep, takenAt: string): UndoStep {
      const { made, previous } = step;
      const copies = copiesOf(claims, made.contactTags ?? [], takenAt);
      const undone = copies.map((link) => ({ ...link, deleted: true }));
      return {
        ...step,
        made: { ...made, contactTags: [...(made.contactTags ?? []), ...copies] },
        previous: { ...previous, contactTags: [...(previous.contactTags ?? []), ...undone] }
      };
    },

    /** Keeps a contact's tags through an edit that leaves nothing to recognise them by. */
    async whileEditing<Result>(contactId: string, saveAndReread: () => Promise<Result>) {
      const planKeeping = beforeEditing(claims, contactId);
      const result = await saveAndReread();
      const { links, matches } = planKeeping();
      if (links.length > 0) records.commit({ contactTags: links });
      remember(matches);
      return result;
    },

    /** Writes the links that the address book's changes call for. Only after a complete pull. */
    settleBeforePush: upkeep.settle,

    /** `listener` should start a sync. */
    onSettleDue(listener: () => void) {
      settleListeners.add(listener);
      return () => void settleListeners.delete(listener);
    },

    answerMissing: upkeep.answerMissing
  };
}
