import { createStore, type StoreApi } from "zustand/vanilla";
import type { Join } from "@protocol/records";
import { buildTagIndex, withPeopleTags, withTree, type TagIndex } from "@/logic/filter/tagIndex";
import type { Entry } from "@/logic/matching/cardFile";
import { cardOfLink, joinId, type Card } from "@/logic/matching/cards";
import { nameDigester } from "@/logic/matching/digests";
import { findSharing, planTagging, tagsOfEntry, type TagChange } from "@/logic/matching/linkEdits";
import { createMatcher } from "@/logic/matching/matcher";
import { leftOutByNumber, listNotFound, type NotFoundPerson } from "@/logic/matching/notFound";
import { numberReader } from "@/logic/numbers/numberReader";
import { buildTagTree, liveTagId, type TagTree } from "@/logic/tags/tagTree";
import type { AddressBookState } from "@/services/addressBook/addressBookStore";
import type { RecordEvent, RecordStore } from "@/services/records/recordStore";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { RecordEdits } from "@/types/recordEdits";
import { openLinkUpkeep } from "./linkUpkeep";
import { openSeenTable } from "./seenTable";
import { upgradeFromFormat1 } from "./upgradeFromFormat1";

type Book = Pick<AddressBookState, "status" | "access" | "region" | "directory">;

const READ_WITH = {
  granted: "all",
  limited: "some",
  denied: "none",
  undetermined: "none"
} as const;

interface TaggingState {
  index: TagIndex;
  /** These are new functions after each change, and do their work only when called. */
  notFound(): readonly NotFoundPerson[];
  leftOutBy(withoutIds: readonly string[]): (number: string) => string | undefined;
  findSharing(contactId: string): ReturnType<typeof findSharing>;
}

const forgetTags = (entry: Entry) => void (entry.tagIds = undefined);

export type TaggingEngine = ReturnType<typeof openTaggingEngine>;

/** Keeps the tag index in step with the links, the joins, the tags and the address book. */
export function openTaggingEngine(
  records: RecordStore,
  storage: ScopedStorage,
  bookStore: Pick<StoreApi<Book>, "getState" | "subscribe">
) {
  const seen = openSeenTable(storage);
  const syncListeners = new Set<() => void>();
  let book = bookStore.getState();
  let reader: ReturnType<typeof numberReader> | undefined;

  const matcher = createMatcher({
    digestName: nameDigester(records.userId),
    readNumber: (number) => (reader ??= numberReader(book.region))(number),
    namesSeenWith: seen.namesWith
  });
  matcher.addLinks(Array.from(records.entries("contactTags").values(), ({ record }) => record));
  records.live("joins").forEach((join) => matcher.setJoin(join, true));
  matcher.setContacts(book.directory);

  const upkeep = openLinkUpkeep({
    ...{ matcher, records, storage, seen },
    tree: () => currentIndex().tree,
    read: () => (book.status === "ready" ? READ_WITH[book.access] : "none"),
    onCompared: (touched) => publish(touched),
    onSyncDue: () => syncListeners.forEach((listener) => listener())
  });
  const readTree = () =>
    buildTagTree(Array.from(records.entries("tags").values(), ({ record }) => record));
  const store = createStore(() => stateWith(indexEveryone(readTree())));
  const currentIndex = (): TagIndex => store.getState().index;

  function indexEveryone(tree: TagTree): TagIndex {
    const tagsByPerson = matcher
      .everyone()
      .map((entry) => (entry.tagIds ??= tagsOfEntry(tree, entry)));
    return buildTagIndex(tree, book.directory, tagsByPerson);
  }

  function stateWith(index: TagIndex): TaggingState {
    const deleted = upkeep.deletedCards();
    let list: NotFoundPerson[] | undefined;
    return {
      index,
      notFound: () => (list ??= deleted ? listNotFound(matcher, index.tree, deleted) : []),
      leftOutBy: (withoutIds) => leftOutByNumber(matcher, index.tree, withoutIds),
      findSharing: (contactId) => findSharing(matcher, contactId, () => records.live("joins"))
    };
  }

  function publish(touched: readonly Entry[], index = currentIndex()) {
    const tags = new Map<number, readonly string[]>();
    touched.forEach(forgetTags);
    touched.forEach((entry) => {
      if (entry.tagIds) return;
      const position = book.directory.positionOf.get(entry.contact.deviceContactId) ?? -1;
      if (matcher.everyone()[position] === entry)
        tags.set(position, (entry.tagIds = tagsOfEntry(index.tree, entry)));
    });
    store.setState(stateWith(tags.size > 0 ? withPeopleTags(index, tags) : index));
  }

  /** The cards with a link to a tag that has just arrived, gone or been merged. */
  function cardsOfChangedTags(before: TagTree, after: TagTree) {
    const ids = [before, after].flatMap(({ nodes, forwards }) => [
      ...nodes.keys(),
      ...forwards.keys()
    ]);
    const changed = new Set(ids.filter((id) => liveTagId(before, id) !== liveTagId(after, id)));
    if (changed.size === 0) return [];
    return matcher.cards.filter(({ links }) => links.some((link) => changed.has(link.tagId)));
  }

  function followRecords({ origin, tags, contactTags, joins }: RecordEvent) {
    if (tags.length + contactTags.length + joins.length === 0) return;
    const last = currentIndex();
    const index = tags.length > 0 ? withTree(last, readTree()) : last;
    const joined = joins.flatMap(({ before, after }) => {
      const isLive = after?.deleted === false;
      const join = (after ?? before) as Join;
      return isLive === (before?.deleted === false) ? [] : matcher.setJoin(join, isLive);
    });
    const changed = [
      ...contactTags.flatMap(({ before }) => (before ? matcher.removeLink(before) : [])),
      ...matcher.addLinks(contactTags.flatMap(({ after }) => after ?? [])),
      ...(index === last ? [] : cardsOfChangedTags(last.tree, index.tree))
    ];
    if (origin === "sync" || tags.length + joins.length > 0) {
      upkeep.noteChange(
        contactTags.flatMap(({ before, after }) =>
          before?.nameHint &&
          !before.deleted &&
          after?.nameHint &&
          !matcher.areOnePerson(cardOfLink(before), cardOfLink(after))
            ? before
            : []
        )
      );
    }
    publish([...matcher.match(changed), ...matcher.matchAround(joined)], index);
  }

  function followBook(next: Book) {
    const last = book;
    // Who was there until now is what tells an edited contact from a stranger.
    upkeep.compare();
    upkeep.forgetRead();
    book = next;
    if (next.region !== last.region) {
      reader = undefined;
      matcher.setContacts({ contacts: [], positionOf: new Map() });
    }
    const touched = matcher.setContacts(next.directory);
    const hasSameOrder = next.directory.positionOf === last.directory.positionOf;
    if (hasSameOrder) publish(touched, { ...currentIndex(), directory: next.directory });
    else {
      touched.forEach(forgetTags);
      store.setState(stateWith(indexEveryone(currentIndex().tree)));
    }
    upkeep.compareSoon();
  }

  return {
    store,
    whileEditing: upkeep.whileEditing,
    settleBeforePush: upkeep.settleBeforePush,

    /** Call before anything else can change the records. Returns what stops it. */
    start() {
      const stops = [records.subscribe(followRecords), bookStore.subscribe(followBook)];
      if (upgradeFromFormat1(storage, records, seen)) publish(matcher.match(matcher.cards));
      if (bookStore.getState() === book) upkeep.compareSoon();
      else followBook(bookStore.getState());
      return () => [...stops, upkeep.stop].forEach((stop) => stop());
    },

    /** The edits that add and remove these people's tags. The caller commits them. */
    linkEdits(contactIds: Iterable<string>, change: TagChange): RecordEdits {
      upkeep.compare();
      const parts = { matcher, tree: currentIndex().tree, links: records.entries("contactTags") };
      const entries = [...new Set(contactIds)].flatMap((id) => matcher.entryWithId(id) ?? []);
      return { contactTags: entries.flatMap((entry) => planTagging(parts, entry, change)) };
    },

    /** The edits that say that a card's person is this contact. */
    joinEdits(card: Card, contactId: string): RecordEdits {
      const entry = matcher.entryWithId(contactId);
      const id = entry && joinId(card, matcher.cardOf(entry, card.number));
      return { joins: id ? [{ id, deleted: false }] : [] };
    },

    /** `listener` should start a sync. */
    onSettleDue(listener: () => void) {
      syncListeners.add(listener);
      return () => void syncListeners.delete(listener);
    }
  };
}
