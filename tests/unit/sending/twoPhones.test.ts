import fc from "fast-check";
import { expect, test } from "vitest";
import { waitingSends } from "@/logic/sending/history";
import { carryOverEdits } from "@/logic/sending/doNotText";
import { currentPosition, sheetPositions } from "@/logic/sending/queue";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";
import { aPhone, crowd, idle, numberOf, queueOn } from "../../support/sendingRig";
import { memoryBackend } from "../../support/syncBackends";
import { syncingPhone } from "../../support/syncingPhone";

const PEOPLE = 4;
const NUMBERS = 6;
const MESSAGES = ["Open house, {First Name}", "New price, {First Name}", "Party"];
const MOVES =
  `start start start send send send send cancel cancel answer answer answer resume resume
  stop kill retry retry correct end renumber delete list list sync sync`.split(/\s+/);

const pick = (list, n) => list[n % list.length];
const messageIn = (body) => MESSAGES.find((message) => message[0] === body[0]);

/** One phone and its user, who keeps a separate account of what really went. */
async function player(backend, session, isAndroid, seen) {
  const phone = aPhone(crowd(PEOPLE));
  /** By number and message: how often it went, and how many more times the user asked for. */
  const went = new Map();
  const allowed = new Map();
  const add = (counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1);
  const audiences = new Map();
  /** The items whose sheet the user sent, as "batch/position". */
  const sentItems = new Set();
  let app, rig;

  async function launch(stored = []) {
    app = await syncingPhone(backend, session, memoryKeyValueStore(Object.fromEntries(stored)));
    const launched = (rig = queueOn(phone, app.storage, app.records));
    launched.sheets.push = (sheet) => {
      if (rig !== launched) return 0;
      const batch = rig.batches.find(rig.state().awaited.batchId);
      const listed = app.records.live("doNotText").map(({ id }) => id);
      const items = sheetPositions(batch).map((position) => `${batch.id}/${position}`);
      const problems = [
        sheet.numbers.some((number) => listed.includes(number)) && "listed",
        app.records.cursor.getState().missing.length > 0 && "before the first sync",
        rig.sheets.length > 0 && "two sheets"
      ];
      return Array.prototype.push.call(rig.sheets, { ...sheet, items, problems });
    };
  }

  function closeSheet(sends) {
    const sheet = rig.sheets.shift();
    if (!sheet) return;
    for (const number of sends ? sheet.numbers : []) add(went, number + messageIn(sheet.body));
    for (const item of sends ? sheet.items : []) sentItems.add(item);
    sheet.close(isAndroid ? "unknown" : sends ? "sent" : "cancelled");
  }

  const onBatch = (act) => (n) => rig.all().length > 0 && act(pick(rig.all(), n), n);
  const moves = {
    // Preview's own checks are left out on purpose, so that the gate alone has to hold.
    start(n) {
      const message = pick(MESSAGES, n);
      const people = phone.contacts.filter((_, at) => ((n >> 2) & (1 << at)) === 0);
      const putBack = n % 7 === 0;
      const mode = message === "Party" ? "group" : "individual";
      const id = rig.start(message, { people, mode, card: () => ({ putBack }) });
      if (id) audiences.set(id, people.length);
      if (putBack) for (const { phones } of people) add(allowed, phones[0].number + message);
    },
    send: () => closeSheet(true),
    cancel: () => closeSheet(false),
    answer(n) {
      const { question } = rig.state();
      const yes = question?.newNumber ? "newNumber" : "oldNumber";
      if (question) return rig.queue.answerNumber(question, n % 3 === 1 ? "skip" : yes);
      const batch = rig.all().find((each) => each.sheetOpened);
      if (!batch) return;
      const position = currentPosition(batch);
      const no = batch.status === "paused" ? "keep" : "cancelled";
      // Now and then the user taps Sent by mistake.
      const saysSent = sentItems.has(`${batch.id}/${position}`) || n % 5 === 1;
      rig.queue.answer(batch.id, position, saysSent ? "sent" : no);
    },
    resume: onBatch(({ id }) => rig.queue.resume(id)),
    stop: onBatch(({ id }) => rig.queue.stop(id)),
    end: onBatch(({ sendId }) => rig.queue.cancelRest(sendId)),
    retry: onBatch(({ id }) => rig.batches.step(id, { type: "retryUnsent" })),
    correct: onBatch(({ id, results }) => {
      results.forEach((_, position) => {
        const result = sentItems.has(`${id}/${position}`) ? "sent" : "cancelled";
        if (results[position] === "sent")
          rig.batches.step(id, { type: "correct", position, result });
      });
    }),
    kill: () => launch([...app.disk.values]),
    renumber(n) {
      const edited = pick(phone.contacts, n);
      const number = numberOf((n >> 2) % NUMBERS);
      app.edit(carryOverEdits(rig.list(), edited, [number]));
      const phones = [{ label: "mobile", number }];
      phone.contacts = phone.contacts.map((each) => (each === edited ? { ...each, phones } : each));
      return rig.addressBook.refresh();
    },
    delete(n) {
      if (phone.contacts.length > 2) phone.contacts = phone.contacts.toSpliced(n % 3, 1);
      return rig.addressBook.refresh();
    },
    list: (n) => rig.setListed([numberOf(n % NUMBERS)], n % 5 < 3),
    sync: () => app.sync()
  };

  async function move(name, n = 0) {
    // The app can't be touched behind an open sheet, but a sync or a kill can still come.
    const isBehindSheet = !["send", "cancel", "kill", "sync"].includes(name);
    if (rig.sheets.length > 0 && isBehindSheet) return;
    await moves[name](n);
  }

  function check() {
    for (const sheet of rig.sheets) expect(sheet.problems.filter(Boolean)).toEqual([]);
    for (const [key, count] of went) expect(count).toBeLessThanOrEqual(1 + (allowed.get(key) ?? 0));
  }

  async function finish() {
    for (let round = 0; round < 200 && waitingSends(rig.all()).length > 0; round += 1) {
      await move("resume", rig.all().indexOf(waitingSends(rig.all())[0].next));
      for (const name of ["send", "answer"]) {
        await idle();
        check();
        await move(name);
      }
    }
    expect(waitingSends(rig.all())).toEqual([]);
    for (const [at, { id, results }] of rig.all().entries()) {
      await move("correct", at);
      expect(results).toHaveLength(audiences.get(id));
      rig.batches.find(id).results.forEach((result, position) => {
        expect(result === "sent").toBe(sentItems.has(`${id}/${position}`));
        seen.add(result);
      });
    }
  }

  await launch();
  return { move, check, finish, listed: () => rig.list().numbers.toSorted() };
}

test("on two phones, no listed number reaches a sheet, nobody gets a repeat unasked, and all are accounted for", async () => {
  const seen = new Set();
  const step = fc.record({
    onSecond: fc.boolean(),
    name: fc.constantFrom(...MOVES),
    n: fc.nat(63),
    // How far the app gets before the next thing happens.
    ticks: fc.nat(40)
  });

  async function play(steps) {
    const backend = memoryBackend();
    const session = await backend.newAccount();
    const phones = [
      await player(backend, session, false, seen),
      await player(backend, session, true, seen)
    ];
    await phones[0].move("sync");
    for (const { onSecond, name, n, ticks } of steps) {
      await phones[Number(onSecond)].move(name, n);
      for (let tick = 0; tick < ticks; tick += 1) await undefined;
      for (const phone of phones) phone.check();
    }
    for (const phone of [...phones, ...phones]) await phone.move("sync");
    expect(phones[0].listed()).toEqual(phones[1].listed());
    for (const phone of phones) await phone.finish();
  }

  const steps = fc.array(fc.noBias(step), { maxLength: 140, size: "max" });
  await fc.assert(fc.asyncProperty(steps, play), { seed: 11, numRuns: 250, endOnFailure: true });
  expect([...seen].sort().join(" ")).toBe(
    "cancelled contactGone doNotText numberChanged repeat sent"
  );
});
