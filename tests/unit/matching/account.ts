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

export const TAG_NAMES = ["Buyers", "Family", "Gym"];
export const LANDLINE = "+12025550100";

beforeEach(() => vi.useFakeTimers({ now: Date.parse("2026-06-01T00:00:00Z") }));
afterEach(() => vi.useRealTimers());

/** `person(7, "Ana Diaz", number)` has the id "7". */
export const person = (id, name, number?, fields = {}) =>
  aContact(name, number, { deviceContactId: String(id), ...fields });

/** An account with three tags, whose phones run the real storage, sync and tagging. */
export async function anAccount() {
  const server = createMemoryServer();
  const { token, user } = server.signUp({ email: "me@example.com", password: "password" });
  const api = server.connect(token);
  await api.push({ tags: someTags(...TAG_NAMES) });

  const allLinks = async () => (await api.pull({})).contactTags;
  return {
    api,
    allLinks,
    /** The server's live links, as "Buyers 7|+12025550101", with "*" after one that has a hint. */
    async links() {
      const nameOf = (link) => TAG_NAMES.find((name) => idOf(name) === link.tagId);
      return (await allLinks())
        .filter((link) => !link.deleted)
        .map((link) => `${nameOf(link)} ${link.contactKey}${link.nameHint ? "*" : ""}`)
        .sort();
    },
    phoneWith: (contacts, book = {}) => signIn(api, user.id, contacts, book)
  };
}

async function signIn(api, userId, contacts, firstState) {
  const disk = memoryKeyValueStore();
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

    /** Starts the app, which reads the address book afterwards. */
    async restart(newContacts?) {
      stop?.();
      await storage?.flush();
      const { status, directory } = book.getState();
      book.setState({ status: "loading", directory: buildDirectory([]) });
      storage = await openScopedStorage(disk, "user");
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
      const undo = phone.records.commit(phone.engine.linkEdits([ids].flat().map(String), change));
      pause();
      return undo;
    },
    tag: (ids, ...add) => phone.change(ids, { add }),
    untag: (ids, ...remove) => phone.change(ids, { remove }),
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
  await phone.sync();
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
