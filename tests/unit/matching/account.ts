import { afterEach, beforeEach, vi } from "vitest";
import { createStore } from "zustand/vanilla";
import { buildDirectory } from "@/logic/contacts/directory";
import { tagsOfPerson } from "@/logic/filter/tagIndex";
import { openRecordStore } from "@/services/records/recordStore";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { createMemoryServer } from "@/services/sync/memorySyncApi";
import { syncOnce } from "@/services/sync/syncOnce";
import { openTaggingEngine } from "@/services/tagging/taggingEngine";
import { aContact, idOf, someTags } from "../../support/builders";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";
import { commitUndoably } from "../../support/undoable";

export const TAG_NAMES = ["Buyers", "Closed", "Family", "Gym"];
export const LANDLINE = "+12025550100";

beforeEach(() => vi.useFakeTimers({ now: Date.parse("2026-06-01T00:00:00Z") }));
afterEach(() => vi.useRealTimers());

const nameOf = (tagId) => TAG_NAMES.find((name) => idOf(name) === tagId);

/** `person(7, "Ana Diaz", number)` has the id "7". */
export const person = (id, name, number?, fields = {}) =>
  aContact(name, number, { deviceContactId: String(id), ...fields });

/** An account with four tags, whose phones run the real storage, sync and tagging. */
export async function anAccount() {
  const server = createMemoryServer();
  const { token, user } = server.signUp({ email: "me@example.com", password: "password" });
  const api = server.connect(token);
  await api.push({ tags: someTags(...TAG_NAMES) });

  const allLinks = async () => (await api.pull({})).contactTags;
  return {
    api,
    userId: user.id,
    allLinks,
    allJoins: async () => (await api.pull({})).joins,
    /** The server's live links, as "Buyers 7|+12025550101". */
    async links() {
      return (await allLinks())
        .filter((link) => !link.deleted)
        .map((link) => `${nameOf(link.tagId)} ${link.contactKey}`)
        .sort();
    },
    /** Signs in on a new phone, or starts the app on `disk`. */
    async phoneWith(contacts, book = {}, disk = memoryKeyValueStore()) {
      const phone = await startApp({ api, userId: user.id, disk }, contacts, book);
      await phone.sync();
      return phone;
    }
  };
}

export async function startApp({ api, userId, disk }, contacts, firstState = {}) {
  const ready = { status: "ready", access: "granted", region: "US" };
  const book = createStore(() => ({
    ...ready,
    directory: buildDirectory(contacts),
    ...firstState
  }));
  let storage;
  let stop;
  const pause = () => vi.advanceTimersByTime(1000);

  const phone = {
    disk,
    records: undefined,
    engine: undefined,
    /** Whether the engine has asked for a sync since the last one. */
    wantsSync: false,
    state: () => phone.engine.store.getState(),
    flush: () => storage.flush(),

    /** Starts the app, which reads the address book afterwards. */
    async restart(newContacts?) {
      stop?.();
      await storage?.flush();
      const { status, directory } = book.getState();
      book.setState({ status: "loading", directory: buildDirectory([]) });
      storage = await openScopedStorage(disk, `user/${userId}`);
      phone.records = openRecordStore(storage, userId);
      phone.engine = openTaggingEngine(phone.records, storage, book);
      phone.engine.onSettleDue(() => (phone.wantsSync = true));
      stop = phone.engine.start();
      pause();
      phone.setContacts(newContacts ?? directory.contacts, { status });
    },
    setContacts(newContacts, state = {}) {
      book.setState({ directory: buildDirectory(newContacts), ...state });
      pause();
    },
    editInApp: (id, newContacts) =>
      phone.engine.whileEditing(String(id), async () => phone.setContacts(newContacts)),
    async sync() {
      phone.wantsSync = false;
      const run = {
        api,
        records: phone.records,
        letScreenDraw: async () => {},
        flush: async () => true
      };
      await syncOnce(run, phone.engine.settleBeforePush);
      pause();
    },
    change(ids, { add = [], remove = [] }) {
      const change = { add: add.map(idOf), remove: remove.map(idOf) };
      const undo = commitUndoably(
        phone.records,
        phone.engine.linkEdits([ids].flat().map(String), change)
      );
      pause();
      return undo;
    },
    tag: (ids, ...add) => phone.change(ids, { add }),
    untag: (ids, ...remove) => phone.change(ids, { remove }),
    /** Who is listed as not found. */
    notFound: () =>
      phone
        .state()
        .notFound()
        .map(({ numbers, tagIds }) => ({ numbers, tags: tagIds.map(nameOf) })),
    /** Whether Preview leaves a number out of a send that leaves this tag out. */
    leavesOut(tag) {
      const reasonFor = phone.state().leftOutBy([idOf(tag)]);
      return (number) => reasonFor(number) !== undefined;
    },
    /** Each tagged contact's tags, by id. */
    shown() {
      const { index } = phone.state();
      const rows = index.directory.contacts.map(({ deviceContactId }, at) => [
        deviceContactId,
        tagsOfPerson(index, at).map((id) => index.tree.nodes.get(id).name)
      ]);
      return Object.fromEntries(rows.filter(([, names]) => names.length > 0));
    }
  };
  await phone.restart();
  return phone;
}

/** A phone on which the first of `contacts` is tagged Buyers, and synced. */
export async function withFirstTagged(...contacts) {
  const account = await anAccount();
  const phone = await account.phoneWith(contacts);
  phone.tag(contacts[0].deviceContactId, "Buyers");
  await phone.sync();
  return { account, phone };
}

export async function syncInTurn(...phones) {
  for (const phone of phones) await phone.sync();
}
