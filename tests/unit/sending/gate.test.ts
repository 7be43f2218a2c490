import { describe, expect, test } from "vitest";
import { buildDirectory } from "@/logic/contacts/directory";
import { describeResults } from "@/logic/sending/batchSummary";
import {
  carryOverEdits,
  doNotTextEdits,
  doNotTextList,
  listedRows,
  numbersOf,
  planTakingOff,
  removalEdits
} from "@/logic/sending/doNotText";
import { aContact, DAY } from "../../support/builders";
import { aPhone, idle, sendingRig } from "../../support/sendingRig";

const [ANA, BOB, NEW] = ["+12025550101", "+12025550102", "+12025550199"];
const ana = aContact("Ana Diaz", ANA);
const bob = aContact("Bob Ek", BOB);
const withNumbers = (contact, ...numbers) => ({
  ...contact,
  phones: numbers.map((number) => ({ label: "mobile", number }))
});

/** Each way of reaching Ana's sheet, with `meanwhile` done after Preview. */
const WAYS = {
  async Send(rig, meanwhile) {
    const id = rig.start(undefined, { people: [rig.phone.contacts[0]] });
    // The batch is being stored, and its sheet has not opened yet.
    meanwhile(rig);
    await rig.addressBook.refresh();
    return { rig, id };
  },
  async Resume(before, meanwhile) {
    const id = before.start(undefined, { people: [before.phone.contacts[0]] });
    await idle();
    before.queue.stop(id);
    await before.close("cancelled");
    const rig = await before.kill();
    meanwhile(rig);
    rig.queue.resume(id);
    return { rig, id };
  },
  async "Try again"(before, meanwhile) {
    const id = before.start(undefined, { people: [before.phone.contacts[0]] });
    await before.close("cancelled");
    const rig = await before.kill();
    meanwhile(rig);
    rig.batches.step(id, { type: "retryUnsent" });
    rig.queue.resume(id);
    return { rig, id };
  }
};

describe.each(Object.keys(WAYS))("on %s", (way) => {
  async function reach(meanwhile, first = ana) {
    const { rig, id } = await WAYS[way](await sendingRig(aPhone([first, bob])), meanwhile);
    await idle();
    async function say(answer) {
      rig.queue.answerNumber(rig.state().question, answer);
      await idle();
    }
    return { ...rig, id, say, result: () => rig.batches.find(id).results[0] };
  }
  const bookBecomes =
    (...contacts) =>
    (rig) =>
      void (rig.phone.contacts = contacts);

  test("a number that has joined Do not text is skipped, however it is written", async () => {
    const rig = await reach((rig) => rig.setListed(["(202) 555-0101"]));
    expect([rig.texted(), rig.result()]).toEqual([[], "doNotText"]);
  });

  test("a contact with another number on the list is skipped", async () => {
    const rig = await reach((rig) => rig.setListed([NEW]), withNumbers(ana, ANA, NEW));
    expect([rig.texted(), rig.result()]).toEqual([[], "doNotText"]);
  });

  test("a corrected number is asked about, and only the new one is texted", async () => {
    const rig = await reach(bookBecomes(withNumbers(ana, NEW)));
    expect(rig.texted()).toEqual([]);
    await rig.say("newNumber");
    expect(rig.sheets).toMatchObject([{ numbers: [NEW], body: "Hi Ana" }]);
    await rig.close("sent");
    const later = await rig.kill();
    expect(later.batches.itemsOf(rig.id)[0].phone).toBe(NEW);
    expect(later.lookup("").lastAt(NEW)).toBeDefined();
    expect(later.lookup("").lastAt(ANA)).toBeUndefined();
  });

  test.each([
    ["a duplicate entry still has", [withNumbers(ana, NEW), { ...ana, deviceContactId: "77" }]],
    [
      "turns out to be a fax",
      [{ ...ana, phones: [{ label: "home fax", number: ANA }, ...withNumbers(ana, NEW).phones] }]
    ]
  ])("an old number that %s is asked about too", async (_, contacts) => {
    const rig = await reach(bookBecomes(...contacts));
    expect([rig.texted(), rig.state().question?.newNumber.dialable]).toEqual([[], NEW]);
  });

  test("a corrected number can be skipped", async () => {
    const rig = await reach(bookBecomes(withNumbers(ana, NEW)));
    await rig.say("skip");
    expect([rig.texted(), rig.result()]).toEqual([[], "numberChanged"]);
  });

  test("an added area code is a correction, and an added +1 is not", async () => {
    const corrected = await reach(bookBecomes(ana), withNumbers(ana, "555-0101"));
    expect(corrected.state().question.newNumber.dialable).toBe(ANA);
    const respelled = await reach(bookBecomes(ana), withNumbers(ana, "202-555-0101"));
    expect(respelled.texted()).toEqual(["2025550101"]);
  });

  test.each([
    ["is deleted", bob],
    ["is deleted, and a new contact has her number", aContact("Carl", ANA)],
    ["has lost her id to a stranger", { ...bob, deviceContactId: ana.deviceContactId }],
    ["has lost her id and number to another name", { ...ana, firstName: "Tom" }]
  ])("a contact who %s is asked about, with no new number offered", async (_, only) => {
    const rig = await reach(bookBecomes(only));
    expect(rig.texted()).toEqual([]);
    expect(rig.state().question.reason).toBe("contactGone");
    expect(rig.state().question.newNumber).toBeUndefined();
    await rig.say("oldNumber");
    expect(rig.texted()).toEqual([ANA]);
  });

  test("a contact that only has a new id is texted", async () => {
    const rig = await reach(bookBecomes({ ...ana, deviceContactId: "77" }));
    expect(rig.texted()).toEqual([ANA]);
  });

  test.each([
    ["notSynced", (rig) => rig.records.cursor.setState({ missing: ["doNotText"] })],
    ["noContacts", (rig) => (rig.phone.access = "denied")]
  ])("%s pauses the batch with nobody texted", async (cause, meanwhile) => {
    const rig = await reach(meanwhile);
    expect([rig.texted(), rig.state().problem.cause]).toEqual([[], cause]);
    expect(rig.batches.find(rig.id)).toMatchObject({ status: "paused", results: ["pending"] });
  });
});

test("choosing an old number in one send doesn't answer for anyone in the next", async () => {
  const rig = await sendingRig(aPhone([withNumbers(ana, NEW), withNumbers(bob, "+12025550198")]));
  rig.start(undefined, { people: [ana] });
  rig.queue.answerNumber(rig.state().question, "oldNumber");
  await rig.sendAll();
  rig.start(undefined, { people: [bob] });
  await idle();
  expect([rig.texted(), rig.state().question?.reason]).toEqual([[ANA], "numberChanged"]);
});

describe("a repeat", () => {
  const putBack = { card: () => ({ putBack: true }) };

  test.each([{}, putBack])("that came after Preview is skipped, however long ago", async (send) => {
    const rig = await sendingRig(aPhone([ana]));
    const first = rig.start(undefined, send);
    await rig.close("cancelled");
    rig.start();
    await rig.close("sent");
    rig.phone.now += 20 * DAY;
    rig.batches.step(first, { type: "retryUnsent" });
    rig.queue.resume(first);
    await idle();
    expect([rig.sheets.length, rig.batches.find(first).results]).toEqual([2, ["repeat"]]);
  });

  test("that came before Preview goes only if it was put back", async () => {
    const rig = await sendingRig(aPhone([ana]));
    for (const send of [{}, {}, putBack]) {
      rig.start(undefined, send);
      await rig.sendAll();
    }
    expect(rig.all().map(describeResults)).toEqual(["1 sent", "0 sent, 1 skipped", "1 sent"]);
  });

  test("of a shared number that was put back goes in either order", async () => {
    const rig = await sendingRig(aPhone([ana, withNumbers(bob, ANA)]));
    const id = rig.start(undefined, { card: (_, at) => ({ putBack: at === 1 }) });
    await rig.close("cancelled");
    await rig.close("sent");
    rig.batches.step(id, { type: "retryUnsent" });
    rig.queue.resume(id);
    await rig.sendAll();
    expect(describeResults(rig.batches.find(id))).toBe("2 sent");
  });

  test("is found in a corrected number too", async () => {
    const rig = await sendingRig(aPhone([ana, bob]));
    const id = rig.start();
    await idle();
    rig.phone.contacts = [ana, withNumbers(bob, ANA)];
    await rig.addressBook.refresh();
    await rig.close("sent");
    rig.queue.answerNumber(rig.state().question, "newNumber");
    await idle();
    expect([rig.texted(), rig.batches.find(id).results]).toEqual([[ANA], ["sent", "repeat"]]);
  });
});

test("a group's sheet leaves off those who were skipped, who don't count as sent", async () => {
  const cy = aContact("Cy", "+12025550103");
  const rig = await sendingRig(aPhone([ana, bob, cy]));
  const id = rig.start("Party", { mode: "group" });
  await rig.close("cancelled");
  rig.setListed([ANA]);
  rig.phone.contacts = [ana, withNumbers(bob, NEW), cy];
  rig.batches.step(id, { type: "retryUnsent" });
  rig.queue.resume(id);
  await idle();
  rig.queue.answerNumber(rig.state().question, "newNumber");
  await rig.close("sent");
  expect(rig.sheets[1].numbers).toEqual([NEW, "+12025550103"]);
  expect(rig.batches.find(id).results).toEqual(["doNotText", "sent", "sent"]);
});

test("two people of a group who share a number are one number on its sheet", async () => {
  const rig = await sendingRig(aPhone([ana, withNumbers(bob, ANA)]));
  rig.start("Party", { mode: "group" });
  await idle();
  expect(rig.texted()).toEqual([ANA]);
});

describe("Do not text", () => {
  const idsIn = ({ doNotText }) => doNotText.map(({ id, deleted }) => (deleted ? `-${id}` : id));
  const twoNumbers = withNumbers(ana, "(202) 555-0101", NEW, "ask her");

  test("lists all of a contact's numbers, and so covers any duplicate", () => {
    const ids = idsIn(doNotTextEdits(doNotTextList([]), numbersOf([twoNumbers]), true));
    expect(ids).toEqual(["2025550101", NEW]);
    expect([aContact("Ana (work)", ANA), bob].map(doNotTextList(ids).hasContact)).toEqual([
      true,
      false
    ]);
  });

  test("turning it off takes off every spelling, and nobody else", () => {
    const list = doNotTextList([ANA, "2025550101", BOB]);
    expect(idsIn(doNotTextEdits(list, [ANA], false))).toEqual([`-${ANA}`, "-2025550101"]);
  });

  test.each([
    ["keeps the number of someone who has no other", [BOB], [bob], []],
    ["takes it off if he stays listed by another", [BOB, NEW], [withNumbers(bob, BOB, NEW)], [BOB]],
    ["takes it off if it was listed for her", [ANA, BOB], [bob], [ANA, BOB]],
    [
      "takes it off her own duplicate",
      [BOB],
      [{ ...withNumbers(ana, BOB), deviceContactId: "7" }],
      [BOB]
    ]
  ])("turning it off for someone with a shared number %s", (_, listed, others, lifted) => {
    const sharer = withNumbers(ana, ANA, BOB);
    const book = buildDirectory([sharer, ...others]);
    const { edits, staying } = planTakingOff(doNotTextList(listed), [sharer], book);
    expect(idsIn(edits)).toEqual(lifted.map((number) => `-${number}`));
    expect(staying).toEqual(lifted.length > 0 ? [] : [sharer]);
  });

  test("removing a number with no area code leaves the full numbers that end like it", () => {
    expect(idsIn(removalEdits(doNotTextList(["5550101", ANA]), "5550101"))).toEqual(["-5550101"]);
  });

  test("an edit carries it to the new number, only for someone who is listed", () => {
    const list = doNotTextList([ANA]);
    expect(idsIn(carryOverEdits(list, ana, ["+1 202 555 0199", ""]))).toEqual([NEW]);
    expect(idsIn(carryOverEdits(list, bob, [NEW]))).toEqual([]);
  });

  test("Settings names each number's contacts, and says who would stay listed", () => {
    const list = doNotTextList(["+13015550000", BOB, "2025550101", NEW]);
    expect(listedRows(list, buildDirectory([twoNumbers, bob]))).toEqual([
      { number: NEW, written: NEW, names: "Ana Diaz", hasOthers: true },
      { number: "2025550101", written: "(202) 555-0101", names: "Ana Diaz", hasOthers: true },
      { number: BOB, written: BOB, names: "Bob Ek", hasOthers: false },
      { number: "+13015550000", written: "+13015550000", names: "", hasOthers: false }
    ]);
  });
});
