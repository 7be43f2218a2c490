import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { describeResults } from "@/logic/sending/batchSummary";
import { encodeItems, itemsDecoder, sharedRuns } from "@/services/sending/batchFormat";
import fixture from "../../fixtures/device-1.json";
import { DAY } from "../../support/builders";
import { aPhone, crowd, idle, numberOf, sendingRig } from "../../support/sendingRig";

const LONG = `Hi {First Name}, ${"привет ".repeat(84)}`;
const noText = () => "";

const sizes = ({ disk }) => [...disk.values].map(([key, text]) => key.length + text.length);
const total = (rig) => sizes(rig).reduce((sum, size) => sum + size, 0);

/** A send that went to all but `missed` people, with none of its sheets played out. */
function finish(rig, message, missed = 0) {
  const id = rig.start(message);
  for (const batch of rig.all().filter(({ sendId }) => sendId === id)) {
    const positions = [...batch.results.keys()].slice(missed);
    rig.queue.stop(batch.id);
    rig.batches.step(batch.id, { type: "didNotOpen" });
    rig.batches.step(batch.id, { type: "result", positions, result: "sent" });
  }
  rig.queue.cancelRest(id);
  return id;
}

describe("history", () => {
  test("keeps two batches of 200 with 600 characters each, and who missed the first", async () => {
    const rig = await sendingRig(aPhone(crowd(200)));
    finish(rig, LONG, 2);
    finish(rig, `${LONG}!`);
    await idle();
    const later = await rig.kill();
    expect(later.all().map(describeResults)).toEqual(["200 sent", "198 sent, 2 cancelled"]);
    expect(later.batches.itemsOf("b1")[1].renderedText).toBe(`Hi P1, ${LONG.slice(17).trim()}`);
  });

  test("holds 30 days of 450 long texts a day in a third of a browser's 5 MB", async () => {
    const rig = await sendingRig(aPhone(crowd(450)));
    for (let day = 0; day < 34; day += 1) {
      rig.phone.now += DAY;
      finish(rig, `${day} ${LONG}`);
    }
    await idle();
    expect(rig.all()).toHaveLength(30 * 3);
    expect(total(rig)).toBeLessThan(5_000_000 / 3);
  });

  test("beyond 30 days keeps 50 batches, any unfinished send, and who was texted", async () => {
    const rig = await sendingRig(aPhone(crowd(201)));
    const unfinished = rig.start();
    await rig.sendAll();
    rig.phone.contacts = crowd(300).slice(299);
    await rig.addressBook.refresh();
    const oldest = finish(rig, "Only once");
    rig.phone.contacts = crowd(1);
    await rig.addressBook.refresh();
    for (let n = 0; n < 55; n += 1) {
      rig.phone.now += 10 * DAY;
      finish(rig, `Number ${n}`);
    }
    await idle();

    const later = await rig.kill();
    expect(later.all()).toHaveLength(52);
    expect(later.batches.itemsOf(unfinished)).toHaveLength(200);
    expect([...later.disk.values.keys()].filter((key) => key.includes(`/${oldest}/`))).toEqual([]);
    expect(later.batches.loadTextedRecord().textsTo(numberOf(299))).toHaveLength(1);
    expect(later.batches.loadTextedRecord().textsTo(numberOf(0)).length).toBeLessThan(7);
    expect(later.lookup("Hi {First Name}").repeatAt(numberOf(0), noText)).toBeDefined();
  });

  test("the longest hand edits are stored in values far under 500 KB, and read back", async () => {
    const rig = await sendingRig(aPhone(crowd(200)));
    const id = rig.start("Hi", { card: (_, n) => ({ text: n + "🎉".repeat(1597), edited: true }) });
    await idle();
    expect(Math.max(...sizes(rig))).toBeLessThan(75_000);
    expect((await rig.kill()).batches.itemsOf(id)).toEqual(rig.batches.itemsOf(id));
  });

  test("any text reads back letter for letter, whatever its message was", () => {
    const words = fc.constantFrom(
      "Hello ",
      "{First Name}",
      ", ",
      "see you",
      "\n",
      "7",
      "🎉🎉",
      "{"
    );
    const text = fc.array(words).map((pieces) => pieces.join(""));
    const readsBack = (message, renderedText) => {
      const items = [{ mark: "m", phone: "1", renderedText, edited: true, putBack: false }];
      const runs = sharedRuns(message);
      expect(itemsDecoder(runs).parse(encodeItems(items, runs))).toEqual(items);
    };
    fc.assert(fc.property(text, text, readsBack), { seed: 3, numRuns: 500 });
  });

  test("one step of the queue writes a few KB, however much history there is", async () => {
    const rig = await sendingRig(aPhone(crowd(450)));
    finish(rig, LONG);
    rig.start();
    await idle();
    rig.disk.bytesWritten = 0;
    await rig.close("sent");
    expect(rig.sheets).toHaveLength(2);
    expect(rig.disk.bytesWritten).toBeLessThan(5000);
  });

  test.each(["0", "message"])("a batch whose value %s is damaged opens no sheet", async (name) => {
    const before = await sendingRig(aPhone(crowd(45)));
    const id = before.start(LONG);
    before.queue.stop(id);
    await idle();
    before.disk.values.set(`groupTexting/user/1/batchItems/${id}/${name}`, "{");
    const rig = await before.kill();
    rig.queue.resume(id);
    await idle();
    expect([rig.sheets, rig.state().problem.cause]).toEqual([[], "unreadable"]);
  });

  test("a damaged record of who was texted is filled again from the batches", async () => {
    const before = await sendingRig();
    finish(before, "Hello", 1);
    await idle();
    before.disk.values.set("groupTexting/user/1/texted/0", "{");
    const { repeatAt } = (await before.kill()).lookup("Hello");
    const isRepeat = (n) => repeatAt(numberOf(n), noText) !== undefined;
    expect([0, 1, 2, 3].map(isRepeat)).toEqual([false, true, true, true]);
  });
});

describe("format 1", () => {
  const [ana, bob, cy] = fixture.addressBook.map((contact) => contact.phones[0]?.number);
  const open = (contacts = fixture.addressBook) =>
    sendingRig(aPhone(contacts), fixture.values, `user/${fixture.user.id}`);

  test("its batches say who was texted", async () => {
    const { repeatAt } = (await open()).lookup("Hi {First Name}");
    const isRepeat = (number) => repeatAt(number, noText) !== undefined;
    expect([ana, bob, cy].map(isRepeat)).toEqual([true, true, false]);
  });

  test("a waiting text is never offered to a stranger who has its contact's id", async () => {
    const { deviceContactId } = fixture.addressBook[2];
    const stranger = { ...crowd(1)[0], deviceContactId };
    const rig = await open([...fixture.addressBook.slice(0, 2), stranger]);
    rig.queue.answer(rig.all()[0].id, 1, "sent");
    await idle();
    expect(rig.state().question).toMatchObject({ reason: "contactGone", contact: undefined });
  });

  test("a paused batch opens whole, and finishes through the gate", async () => {
    const moved = { ...fixture.addressBook[2], phones: [{ label: "mobile", number: numberOf(9) }] };
    const rig = await open([...fixture.addressBook.slice(0, 2), moved]);
    const [{ id }] = rig.all();
    rig.queue.answer(id, 1, "keep");
    rig.queue.resume(id);
    await rig.close("sent");
    rig.queue.answerNumber(rig.state().question, "newNumber");
    await rig.close("sent");

    const later = await rig.kill();
    expect(rig.texted()).toEqual([bob, numberOf(9)]);
    expect(describeResults(later.batches.find(id))).toBe("3 sent");
    const texts = later.batches.itemsOf(id).map((item) => item.renderedText);
    expect(texts).toEqual(["Hi Ana", "Hi Bob", "Hi Cy"]);
    expect(later.storage.health.getState().setAside).toEqual([]);
  });
});
