import { describe, expect, test } from "vitest";
import { buildDirectory } from "@/logic/contacts/directory";
import { listRecipients } from "@/logic/sending/audience";
import * as drafts from "@/logic/sending/draft";
import { locateMarks, markOf } from "@/logic/sending/personMarks";
import { buildCards } from "@/logic/sending/previewCards";
import { positionsWith } from "@/logic/sending/queue";
import { earlierChoices, peopleOf } from "@/logic/sending/sendItems";
import { aContact } from "../../support/builders";
import { disksIfKilled } from "../../support/memoryKeyValueStore";
import { aDraft, preview } from "../../support/preview";
import { aPhone, idle, sendingRig } from "../../support/sendingRig";

const [HERS, SECOND, NEW] = ["+12025550101", "+12025550102", "+12025550199"];
const entry = (deviceContactId, name, ...numbers) =>
  aContact(name, undefined, {
    deviceContactId,
    phones: numbers.map((number) => ({ label: "mobile", number }))
  });

describe("someone with two entries", () => {
  const [ana, twin] = [entry("1", "Ana", HERS), entry("2", "Ana", HERS)];
  const corrected = entry("1", "Ana", NEW);
  const leftOut = preview([ana, twin]).leaveOut("1").draft;

  test("stays picked at the entry whose number was corrected", () => {
    const directory = buildDirectory([corrected, twin]);
    const [position] = locateMarks(directory, [markOf(ana)]).found.keys();
    expect(directory.contacts[position]).toBe(corrected);
  });

  test.each([
    ["elsewhere", leftOut],
    ["from Preview", drafts.followEdit(leftOut, ana, corrected)]
  ])("stays left out when one number is corrected %s, until put back", (_, draft) => {
    const shown = preview([corrected, twin], draft);
    expect(shown.numbers).toEqual([]);
    expect(shown.putBack("1").numbers).toContain(NEW);
  });

  test("stays left out when they are merged, whatever the other card had", () => {
    const likely = () => ({ likelyName: true });
    const { draft } = preview([ana, twin]).change("1", likely).change("2", likely).leaveOut("1");
    expect(preview([twin], draft).numbers).toEqual([]);
    expect(preview([twin], draft).putBack("2").numbers).toEqual([HERS]);
  });
});

describe("after a card was given her second number", () => {
  const ana = entry("1", "Ana", HERS, SECOND);

  test("the same message is a repeat for her, and not for someone who shares that number", async () => {
    const rig = await sendingRig(aPhone([ana]));
    rig.start("Hi {First Name}", { card: () => ({ number: SECOND }) });
    await rig.sendAll();
    const cards = buildCards(listRecipients([entry("2", "Bob", NEW, SECOND), ana], "US"), {
      wording: aDraft(),
      doNotText: rig.list(),
      texted: rig.lookup("Hi {First Name}"),
      leftOutTagOf: () => undefined
    });
    expect(cards.map((card) => card.leftOut)).toEqual([undefined, "repeat"]);
  });

  test.each([
    ["the changed message keeps it, and her hand edit", ana, true, [SECOND, "Just for Ana"]],
    ["a new message keeps only the number", ana, false, [SECOND, "Yo"]],
    ["someone who has taken her id gets neither", { ...ana, firstName: "Bob" }, true, [HERS, "Yo"]]
  ])("%s", async (_, now, withEdits, expected) => {
    const rig = await sendingRig(aPhone([ana]));
    const id = rig.start("Hi", {
      card: () => ({ number: SECOND, text: "Just for Ana", edited: true })
    });
    const directory = buildDirectory([now]);
    const people = peopleOf(directory, rig.batches.find(id), rig.batches.itemsOf(id), () => true);
    const choices = earlierChoices({ directory, homeCountry: "US" }, people, { withEdits });
    const send = { people: [now], mode: "individual", body: "Yo", choices };
    const { numbers, texts } = preview([now], drafts.draftAgain(aDraft(), send));
    expect([...numbers, ...texts]).toEqual(expected);
  });
});

test("no kill leaves someone waiting for both a message and its changed version", async () => {
  const rig = await sendingRig(aPhone([entry("1", "Ana", HERS)]));
  const old = rig.start("Old");
  rig.queue.stop(old);
  await idle();
  const disks = await disksIfKilled(rig.disk, async () => {
    rig.start("New", { replaces: old });
    await idle();
  });
  for (const disk of disks) {
    const later = await sendingRig(rig.phone, Object.fromEntries(disk.values));
    expect(later.all().flatMap((batch) => positionsWith(batch, "pending")).length).toBeLessThan(2);
  }
});
