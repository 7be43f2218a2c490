import { describe, expect, test } from "vitest";
import { changeCard, EMPTY_DRAFT, pickOnly } from "@/logic/sending/draft";
import { markOf } from "@/logic/sending/personMarks";
import { openDraftStore } from "@/services/sending/draftStore";
import { aContact } from "../../support/builders";
import { idle, sendingRig } from "../../support/sendingRig";

const sizes = ({ disk }) => [...disk.values.values()].map((text) => Buffer.byteLength(text));
const total = (rig) => sizes(rig).reduce((sum, size) => sum + size, 0);
const idsIn = ({ batches }) => batches.history.getState().batches.map((batch) => batch.id);

describe("history", () => {
  test("keeps the last 50 finished batches, and an unfinished one however old", async () => {
    const rig = await sendingRig();
    rig.add("unfinished", 2);
    for (let n = 0; n < 60; n += 1) rig.addFinished(`done${n}`, 2);
    await idle();

    const newest = Array.from({ length: 50 }, (_, n) => `done${59 - n}`);
    expect(idsIn(rig)).toEqual([...newest, "unfinished"]);
    expect(rig.disk.values.size).toBe(2 * 51);
    expect((await rig.kill()).batches.contentsOf("unfinished")).toHaveLength(2);
  });

  test("stays under 300 KB when full of the largest batches", async () => {
    const rig = await sendingRig();
    const text = (n) => `${n} ${"привет ".repeat(40)}`;
    for (let n = 0; n < 12; n += 1) rig.addFinished(`done${n}`, 200, { text });
    await idle();
    expect(total(rig)).toBeLessThan(300_000);
    expect(idsIn(rig)[0]).toBe("done11");
  });

  test("the longest possible texts are stored in values far under 500 KB, and read back", async () => {
    const rig = await sendingRig();
    const text = (n) => `${n % 3 === 0 ? n : ""}${"🎉".repeat(1597)}`;
    rig.addFinished("huge", 200, { text });
    await idle();
    expect(Math.max(...sizes(rig))).toBeLessThan(150_000);
    expect((await rig.kill()).batches.contentsOf("huge")).toEqual(rig.batches.contentsOf("huge"));
  });

  test("one queue step writes under 500 bytes, with 200 recipients and a full history", async () => {
    const rig = await sendingRig();
    for (let n = 0; n < 50; n += 1) rig.addFinished(`done${n}`, 10);
    rig.add("b", 200);
    rig.queue.resume("b");
    await idle();
    rig.disk.bytesWritten = 0;
    await rig.close("sent");
    expect(rig.sheets).toHaveLength(2);
    expect(rig.disk.bytesWritten).toBeLessThan(500);
  });

  test("a batch with damaged texts opens no sheet", async () => {
    const before = await sendingRig();
    before.add("b", 45);
    await idle();
    before.disk.values.set("groupTexting/user/1/batchItems/b/0", "{");
    const rig = await before.kill();
    rig.queue.resume("b");
    await idle();
    expect(rig.sheets).toEqual([]);
    expect(rig.queue.state.getState().problem.cause).toBe("unreadable");
  });
});

describe("the draft", () => {
  const people = Array.from({ length: 3000 }, (_, n) =>
    aContact(`Zoltan${n} Quill`, `+1202555${1000 + n}`, { deviceContactId: String(n) })
  );

  async function halfWritten() {
    const rig = await sendingRig();
    const draft = openDraftStore(rig.storage);
    draft.setState({ body: "Half writ", mode: "group", ...pickOnly(people) });
    draft.setState((state) => changeCard(state, markOf(people[1]), { text: "Mine" }));
    await idle();
    return { rig, draft };
  }

  test("survives a restart whole, without storing a name or a number", async () => {
    const { rig, draft } = await halfWritten();
    expect(openDraftStore((await rig.kill()).storage).getState()).toEqual(draft.getState());
    expect([...rig.disk.values.values()].join()).not.toMatch(/Zoltan|Quill|202555/);
  });

  test("a keystroke writes little however many are picked, and emptying it frees the space", async () => {
    const { rig, draft } = await halfWritten();
    rig.disk.bytesWritten = 0;
    draft.setState({ body: "Half writt" });
    await idle();
    expect(rig.disk.bytesWritten).toBeLessThan(400);

    draft.setState(EMPTY_DRAFT);
    await idle();
    expect(total(rig)).toBeLessThan(400);
  });
});
