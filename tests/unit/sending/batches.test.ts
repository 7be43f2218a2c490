import { describe, expect, test } from "vitest";
import {
  describeBatch,
  describeResults,
  explainResult,
  summaryOrder
} from "@/logic/sending/batchSummary";
import { waitingSends } from "@/logic/sending/history";
import { aContact, DAY } from "../../support/builders";
import { aPhone, crowd, idle, numberOf, sendingRig } from "../../support/sendingRig";

const HELLO = "Hi {First Name}";
const noText = () => "";

describe("a large send", () => {
  test("texts 450 people once each, in three batches, over sittings a week apart", async () => {
    let rig = await sendingRig(aPhone(crowd(450)));
    rig.start();
    const texted = [];
    for (const left of [250, 50, undefined]) {
      await rig.sendAll();
      texted.push(...rig.texted());
      rig = await rig.kill();
      rig.phone.now += 7 * DAY;
      const [waiting] = waitingSends(rig.all());
      expect(waiting?.left).toBe(left);
      // Those whom it has reached stay repeats for as long as it is unfinished.
      expect(rig.lookup(HELLO).repeatAt(numberOf(0), noText) !== undefined).toBe(!!waiting);
      if (waiting) rig.queue.resume(waiting.next.id);
    }
    expect(texted).toEqual(crowd(450).map((_, n) => numberOf(n)));
    expect(rig.all().map(describeResults)).toEqual(["200 sent", "200 sent", "50 sent"]);
    expect(describeBatch(rig.all()[1])).toMatch(/^In Buyers · Batch 2 of 3 · Jan 6, 2027/);
  });

  test("those left out take no place in a batch, and come first in its summary", async () => {
    const rig = await sendingRig(aPhone([...crowd(201), aContact("Noor")]));
    rig.start(HELLO, { card: (_, at) => (at === 5 ? { leftOut: "leftOutTag" } : {}) });
    await rig.close("sent");
    await rig.close("cancelled");
    await rig.sendAll();

    const later = await rig.kill();
    expect(later.all().map(describeResults)).toEqual([
      "199 sent, 1 cancelled, 1 with no number, 1 left out"
    ]);
    const [batch] = later.all();
    const items = later.batches.itemsOf(batch.id);
    const rows = summaryOrder(batch).map((at) => explainResult(batch.results[at], items[at]));
    expect(rows).toHaveLength(202);
    expect(rows.slice(0, 4)).toEqual([
      { word: "cancelled" },
      { word: "with no number", reason: "No number to text" },
      { word: "left out", reason: "Their number is in a tag that was left out" },
      { word: "sent" }
    ]);
  });

  test("cancelling the rest cancels the waiting batches too", async () => {
    const rig = await sendingRig(aPhone(crowd(203)));
    const id = rig.start();
    await idle();
    rig.queue.stop(id);
    await rig.close("sent");
    rig.queue.cancelRest(id);
    expect(rig.all().map(describeResults)).toEqual([
      "1 sent, 199 cancelled",
      "0 sent, 3 cancelled"
    ]);
    expect(waitingSends(rig.all())).toEqual([]);
  });

  test("a changed message takes over only the waiting texts of its own people", async () => {
    const rig = await sendingRig();
    const old = rig.start();
    await idle();
    rig.queue.stop(old);
    await rig.close("sent");
    expect(rig.lookup("New", old).repeatAt(numberOf(0), noText)).toBeDefined();
    expect(rig.lookup("New").repeatAt(numberOf(0), noText)).toBeUndefined();

    rig.start("New", { people: rig.phone.contacts.slice(1, 3), replaces: old });
    await rig.sendAll();
    rig.queue.resume(old);
    await rig.sendAll();
    expect(rig.sheets.map((sheet) => sheet.body)).toEqual(["Hi P0", "New", "New", "Hi P3"]);
    expect(rig.batches.find(old).results).toEqual(["sent", "replaced", "replaced", "sent"]);
  });
});

describe("the record of who was texted", () => {
  async function afterOne(days) {
    const rig = await sendingRig(aPhone(crowd(1)));
    rig.start(HELLO, { card: () => ({ text: "By hand", edited: true }) });
    await rig.sendAll();
    rig.phone.now += days * DAY;
    return rig.kill();
  }

  test.each([
    [2.9, HELLO, "", true],
    [3.1, HELLO, "", false],
    [0, "  hi\n{first name} ", "", true],
    [0, "Something else", "By hand", true],
    [0, "Hi {First Name}!", "Hi P0!", false]
  ])("after %d days, %j read as %j is a repeat: %s", async (days, message, text, isRepeat) => {
    const lookup = (await afterOne(days)).lookup(message);
    expect(lookup.repeatAt("(202) 555-1000", () => text) !== undefined).toBe(isRepeat);
    expect(lookup.repeatAt(numberOf(1), () => text)).toBeUndefined();
  });

  test.each([
    [0, "today"],
    [1, "yesterday"],
    [6, "6 days ago"],
    [8, undefined]
  ])("after %d days, the last text was %s", async (days, words) => {
    const { lastAt, describe, isToday } = (await afterOne(days)).lookup("Other");
    const time = lastAt(numberOf(0));
    expect(time && describe(time)).toBe(words);
    expect(isToday(time ?? 0)).toBe(days === 0);
  });

  test("counts a sheet that was open at a kill, until the user says that it didn't go", async () => {
    const before = await sendingRig();
    const id = before.start();
    await idle();
    const rig = await before.kill();
    expect(rig.lookup(HELLO).repeatAt(numberOf(0), noText)).toBeDefined();
    rig.queue.answer(id, 0, "keep");
    expect(rig.lookup(HELLO).repeatAt(numberOf(0), noText)).toBeUndefined();
  });
});
