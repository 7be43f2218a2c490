import { createStore } from "zustand/vanilla";
import { buildDirectory } from "@/logic/contacts/directory";
import { numberToText } from "@/logic/numbers/numberToText";
import { doNotTextEdits, doNotTextList } from "@/logic/sending/doNotText";
import { renderMessage } from "@/logic/sending/rendering";
import { textedLookup } from "@/logic/sending/texted";
import { openRecordStore } from "@/services/records/recordStore";
import { openBatchStore } from "@/services/sending/batchStore";
import { createQueueRunner } from "@/services/sending/queueRunner";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { aContact } from "./builders";
import { memoryKeyValueStore } from "./memoryKeyValueStore";

export const idle = () => new Promise((resolve) => setImmediate(resolve));

export const numberOf = (position) => `+1202555${1000 + position}`;

export const crowd = (count) =>
  Array.from({ length: count }, (_, n) =>
    aContact(`P${n}`, numberOf(n), { deviceContactId: `${n}` })
  );

/** What outlasts a restart of the app. */
export const aPhone = (contacts = crowd(4)) => ({
  contacts,
  access: "granted",
  now: Date.parse("2027-01-06T12:00:00Z"),
  hasScreenReader: false,
  ids: 0
});

/** The queue on real storage code, with sheets that stay open until a test closes them. */
export function queueOn(phone, storage, records) {
  const clock = () => (phone.now += 1);
  const batches = openBatchStore(storage, clock);
  const read = () => ({ access: phone.access, directory: buildDirectory(phone.contacts) });
  const book = createStore(() => ({ status: "ready", homeCountry: "US", ...read() }));
  const addressBook = { store: book, refresh: async () => book.setState(read()) };
  const sheets = [];
  const queue = createQueueRunner({
    batches,
    records,
    addressBook,
    clock,
    flush: storage.flush,
    newId: () => `b${(phone.ids += 1)}`,
    isScreenReaderOn: async () => phone.hasScreenReader,
    openSheet: (numbers, body) => new Promise((close) => sheets.push({ numbers, body, close }))
  });
  const list = () => doNotTextList(records.live("doNotText").map(({ id }) => id));

  const rig = {
    phone,
    storage,
    records,
    batches,
    queue,
    sheets,
    addressBook,
    list,
    all: () => batches.history.getState().batches,
    state: () => queue.state.getState(),
    lookup: (message, replaces?) =>
      textedLookup(batches.loadTextedRecord(), phone.now, message, replaces),
    setListed: (numbers, on = true) => records.commit(doNotTextEdits(list(), numbers, on)),
    /** Sends to everyone, unless `people` says who. `card` changes what Preview made of each. */
    start(message = "Hi {First Name}", options = {}) {
      const { people = phone.contacts, card = () => ({}), ...send } = options;
      return queue.start({
        mode: "individual",
        templateId: null,
        audience: "In Buyers",
        message,
        ...send,
        people: people.map((contact, position) => {
          const number = numberToText(contact, "US")?.dialable ?? "";
          const text = renderMessage(message, contact);
          const made = { contact, number, text, edited: false };
          return { ...made, leftOut: number ? undefined : "noNumber", ...card(made, position) };
        })
      });
    },
    /** Closes the newest sheet, and does not wait out the gap after a cancelled one. */
    async close(outcome) {
      await idle();
      sheets.at(-1).close(outcome);
      await idle();
      const { gap } = rig.state();
      if (gap) queue.resume(gap.batchId);
      await idle();
    },
    async sendAll() {
      await idle();
      while (rig.state().awaited) await rig.close("sent");
    },
    texted: () => sheets.map((sheet) => sheet.numbers.join())
  };
  return rig;
}

/** A phone whose first sync is over. */
export async function sendingRig(phone = aPhone(), stored = {}, scope = "user/1") {
  const disk = memoryKeyValueStore(stored);
  const storage = await openScopedStorage(disk, scope);
  const records = openRecordStore(storage, "1");
  records.cursor.setState({ missing: [] });
  return {
    ...queueOn(phone, storage, records),
    disk,
    /** A new launch with only what had reached the disk. */
    kill: () => sendingRig(phone, Object.fromEntries(disk.values), scope)
  };
}
