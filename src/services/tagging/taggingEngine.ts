import { createStore, type StoreApi } from "zustand/vanilla";
import { buildTagIndex, withPeopleTags, withTree, type TagIndex } from "@/logic/filter/tagIndex";
import { joinId, type Card } from "@/logic/matching/cards";
import { nameDigester } from "@/logic/matching/digests";
import { findSharing, planTagging, tagsOfEntry, type TagChange } from "@/logic/matching/linkEdits";
import { createMatcher } from "@/logic/matching/matcher";
import { leftOutByNumber, listNotFound, type NotFoundPerson } from "@/logic/matching/notFound";
import type { Entry } from "@/logic/matching/people";
import { numberReader } from "@/logic/numbers/numberReader";
import { buildTagTree, liveTagId, type TagTree } from "@/logic/tags/tagTree";
import { canRead, type AddressBookState } from "@/services/addressBook/addressBookStore";
import type { RecordEvent, RecordStore } from "@/services/records/recordStore";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { RecordEdits } from "@/types/recordEdits";
import { openLinkUpkeep } from "./linkUpkeep";
import { openSeenTable } from "./seenTable";
import { upgradeFromFormat1 } from "./upgradeFromFormat1";

type Book = Pick<AddressBookState, "status" | "access" | "region" | "directory">;

interface TaggingState {
  index: TagIndex;
  /** These are new functions after each change, and do their work only when called. */
  notFound(): readonly NotFoundPerson[];
  leftOutBy(withoutIds: readonly string[]): (number: string) => string | undefined;
  findSharing(contactId: string): ReturnType<typeof findSharing>;
}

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
  matcher.addLinks(records.all("contactTags"));
  records.live("joins").forEach(matcher.addJoin);
  matcher.setContacts(book.directory);

  const upkeep = openLinkUpkeep({
    ...{ matcher, records, storage, seen },
    tree: () => currentIndex().tree,
    read: () => (book.status === "ready" && canRead(book.access) ? book.access : undefined),
    onCompared: (touched) => publish(touched),
    onSyncDue: () => syncListeners.forEach((listener) => listener())
  });
  const store = createStore(() => stateWith(indexEveryone(buildTagTree(records.all("tags")))));
  const currentIndex = (): TagIndex => store.getState().index;

  function indexEveryone(tree: TagTree): TagIndex {
    const tags = matcher.everyone().map((entry) => (entry.tagIds ??= tagsOfEntry(tree, entry)));
    return buildTagIndex(tree, book.directory, tags);
  }

  function stateWith(index: TagIndex): TaggingState {
    const deleted = upkeep.deletedPeople();
    let list: NotFoundPerson[] | undefined;
    return {
      index,
      notFound: () => (list ??= deleted ? listNotFound(matcher, index.tree, deleted) : []),
      leftOutBy: (withoutIds) => leftOutByNumber(matcher, index.tree, withoutIds),
      findSharing: (contactId) => findSharing(matcher, contactId)
    };
  }

  /** Updates the index for these entries, or builds it again where that is less work. */
  function publish(touched: readonly Entry[], tree = currentIndex().tree) {
    const [last, { directory }] = [currentIndex(), book];
    touched.forEach((entry) => (entry.tagIds = undefined));
    const isReordered = last.directory.positionOf !== directory.positionOf;
    if (isReordered || touched.length > directory.contacts.length) {
      return store.setState(stateWith(indexEveryone(tree)));
    }
    const changes = touched.flatMap((entry) => {
      const position = directory.positionOf.get(entry.contact.deviceContactId) ?? -1;
      if (entry.tagIds || matcher.everyone()[position] !== entry) return [];
      return [[position, (entry.tagIds = tagsOfEntry(tree, entry))] as const];
    });
    const index = tree === last.tree ? last : withTree(last, tree);
    const isSame = changes.length === 0 && directory === last.directory;
    store.setState(stateWith(isSame ? index : withPeopleTags({ ...index, directory }, changes)));
  }

  /** The people with a link to a tag that has just arrived, gone or been merged. */
  function peopleOfChangedTags(before: TagTree, after: TagTree) {
    const ids = [before, after].flatMap((tree) => [...tree.nodes.keys(), ...tree.forwards.keys()]);
    const changed = new Set(ids.filter((id) => liveTagId(before, id) !== liveTagId(after, id)));
    if (changed.size === 0) return [];
    return matcher.people.filter(({ links }) => links.some((link) => changed.has(link.tagId)));
  }

  function followRecords(event: RecordEvent) {
    const { tags, contactTags, joins } = event;
    if (tags.length + contactTags.length + joins.length === 0) return;
    const last = currentIndex().tree;
    const tree = tags.length > 0 ? buildTagTree(records.all("tags")) : last;
    const joined = joins.flatMap(({ before, after }) => [
      ...(before?.deleted === false ? matcher.removeJoin(before) : []),
      ...(after?.deleted === false ? matcher.addJoin(after) : [])
    ]);
    const changed = [
      ...contactTags.flatMap(({ before }) => (before ? matcher.removeLink(before) : [])),
      ...matcher.addLinks(contactTags.flatMap(({ after }) => after ?? [])),
      ...(tree === last ? [] : peopleOfChangedTags(last, tree))
    ];
    publish(matcher.matchRelinked(changed).concat(matcher.matchAround(joined)), tree);
    upkeep.noteChange(event);
  }

  function followBook(next: Book) {
    // Who was there until now is what tells an edited contact from a stranger.
    upkeep.compare();
    if (next.region !== book.region) {
      reader = undefined;
      upkeep.noteRead(matcher.setContacts({ contacts: [], positionOf: new Map() }));
    }
    book = next;
    const changes = matcher.setContacts(next.directory);
    upkeep.noteRead(changes);
    publish(changes.touched);
    upkeep.compareSoon();
  }

  return {
    store,
    whileEditing: upkeep.whileEditing,
    settleBeforePush: upkeep.settleBeforePush,

    /** Call before anything else can change the records. Returns what stops it. */
    start() {
      const stops = [records.subscribe(followRecords), bookStore.subscribe(followBook)];
      if (upgradeFromFormat1(storage, records, seen)) publish(matcher.match(matcher.people));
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
