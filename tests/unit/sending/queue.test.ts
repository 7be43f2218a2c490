import fc from "fast-check";
import { expect, test } from "vitest";
import { describeResults, describeTurn } from "@/logic/sending/batchSummary";
import { currentPosition } from "@/logic/sending/queue";
import { idle, numberOf, sendingRig } from "../../support/sendingRig";

async function started(count, options?) {
  const rig = await sendingRig();
  rig.add("b", count, options);
  rig.queue.resume("b");
  await idle();
  return rig;
}

test("three people get three sheets of one number each, and each result is recorded", async () => {
  const rig = await started(3);
  await rig.close("sent");
  expect(describeTurn(rig.batches.find("b"))).toBe("2 of 3");
  await rig.close("cancelled");
  await rig.close("failed");

  expect(rig.sheets).toMatchObject(
    [0, 1, 2].map((n) => ({ numbers: [numberOf(n)], body: `Hi ${n}` }))
  );
  expect(rig.batches.find("b").status).toBe("done");
  expect(describeResults(rig.batches.find("b"))).toBe("1 sent, 1 cancelled, 1 failed");
});

test("a group is one sheet with one result", async () => {
  const rig = await started(4, { mode: "group", text: () => "Hi all" });
  await rig.close("sent");
  expect(rig.sheets).toMatchObject([{ numbers: [0, 1, 2, 3].map(numberOf), body: "Hi all" }]);
  expect(describeResults(rig.batches.find("b"))).toBe("4 sent");
});

test("resuming twice opens one sheet", async () => {
  const rig = await started(2);
  rig.queue.resume("b");
  await idle();
  expect(rig.sheets).toHaveLength(1);
});

test("a kill during the second sheet comes back paused, asking about that one", async () => {
  const before = await started(3);
  await before.close("sent");
  const rig = await before.kill();
  expect(rig.batches.find("b")).toMatchObject({
    status: "paused",
    sheetOpened: true,
    results: ["sent", "pending", "pending"]
  });

  rig.queue.resume("b");
  await idle();
  expect(rig.sheets).toEqual([]);
  rig.queue.answer("b", 1, "sent");
  await idle();
  expect(rig.sheets).toMatchObject([{ numbers: [numberOf(2)] }]);
});

test("an unknown result waits for the user, whose double tap answers for one text only", async () => {
  const rig = await started(3);
  await rig.close("unknown");
  expect(rig.sheets).toHaveLength(1);

  rig.queue.answer("b", 0, "sent");
  rig.queue.answer("b", 0, "sent");
  rig.queue.answer("b", 1, "sent");
  await idle();
  expect(rig.batches.find("b").results).toEqual(["sent", "pending", "pending"]);
  expect(rig.sheets).toHaveLength(2);
});

test("a sheet that reports after Stop is recorded, and no other opens", async () => {
  const rig = await started(2);
  rig.queue.stop("b");
  await rig.close("sent");
  expect(rig.batches.find("b")).toMatchObject({ status: "paused", results: ["sent", "pending"] });
  expect(rig.sheets).toHaveLength(1);
});

test("cancelling the sheet after Stop keeps that person in the queue", async () => {
  const rig = await started(2);
  rig.queue.stop("b");
  await rig.close("cancelled");
  rig.queue.resume("b");
  await idle();
  expect(rig.sheets.map((sheet) => sheet.body)).toEqual(["Hi 0", "Hi 0"]);
});

test("the phone's late word that a text went overrules the user's guess that it did not", async () => {
  const rig = await started(2);
  rig.queue.stop("b");
  rig.queue.answer("b", 0, "keep");
  await rig.close("sent");
  expect(rig.batches.find("b").results).toEqual(["sent", "pending"]);
});

test.each(["busy", "unavailable"])(
  "a %s sheet pauses the batch and fails nobody",
  async (cause) => {
    const rig = await started(2);
    await rig.close(cause);
    expect(rig.batches.find("b")).toMatchObject({
      status: "paused",
      sheetOpened: false,
      results: ["pending", "pending"]
    });
    expect(rig.queue.state.getState().problem.cause).toBe(cause);
  }
);

test("no sheet opens while progress can't be stored", async () => {
  const rig = await started(2);
  rig.disk.failWrites = true;
  await rig.close("sent");
  expect(rig.sheets).toHaveLength(1);
  expect(rig.queue.state.getState().problem.cause).toBe("notStored");

  rig.disk.failWrites = false;
  rig.queue.resume("b");
  await idle();
  expect(rig.sheets[1].numbers).toEqual([numberOf(1)]);
});

test("trying again takes only those who were not sent to", async () => {
  const rig = await started(3);
  await rig.close("failed");
  rig.queue.stop("b");
  await rig.close("sent");
  rig.batches.step("b", { type: "cancelRest" });
  expect(rig.batches.find("b").results).toEqual(["failed", "sent", "cancelled"]);
  rig.batches.step("b", { type: "retryUnsent" });
  expect(rig.batches.find("b")).toMatchObject({
    status: "paused",
    results: ["pending", "sent", "pending"]
  });
  expect(describeTurn(rig.batches.find("b"))).toBe("2 of 3");
});

test("under random kills, stops and full disks, everyone is texted exactly once", async () => {
  const COUNT = 4;
  const step = fc.record({
    move: fc.constantFrom(
      ..."resume resume stop kill send send cancel answer answer disk end retry".split(" ")
    ),
    // How far the app gets before the next thing happens.
    ticks: fc.nat(12)
  });

  async function play(steps, isAndroid) {
    let rig = await sendingRig();
    rig.add("b", COUNT);
    await rig.storage.flush();
    const delivered = [];
    const batch = () => rig.batches.find("b");
    const closeSheet = (sends) => {
      const sheet = rig.sheets.shift();
      if (sheet && sends) delivered.push(`${sheet.numbers} ${sheet.body}`);
      sheet?.close(isAndroid ? "unknown" : sends ? "sent" : "cancelled");
    };
    const textAt = (position) => `${numberOf(position)} Hi ${position}`;
    const moves = {
      resume: () => rig.queue.resume("b"),
      stop: () => rig.queue.stop("b"),
      kill: async () => (rig = await rig.kill()),
      send: () => closeSheet(true),
      cancel: () => closeSheet(false),
      disk: () => (rig.disk.failWrites = !rig.disk.failWrites),
      end: () => rig.batches.step("b", { type: "cancelRest" }),
      retry: () => rig.batches.step("b", { type: "retryUnsent" }),
      // The user tells the truth, and can't reach the app behind an open sheet.
      answer() {
        const position = currentPosition(batch());
        const went = delivered.includes(textAt(position));
        if (rig.sheets.length === 0) rig.queue.answer("b", position, went ? "sent" : "keep");
      }
    };

    for (const { move, ticks } of steps) {
      await moves[move]();
      for (let tick = 0; tick < ticks; tick += 1) await undefined;
      expect(rig.sheets.length).toBeLessThanOrEqual(1);
      batch().results.forEach((result, position) => {
        if (result === "sent") expect(delivered).toContain(textAt(position));
      });
    }

    rig.disk.failWrites = false;
    for (let round = 0; round < 3 * COUNT; round += 1) {
      for (const move of ["send", "answer", "retry", "resume"]) {
        await idle();
        moves[move]();
      }
    }
    expect(delivered.sort()).toEqual(Array.from({ length: COUNT }, (_, n) => textAt(n)));
    expect(describeResults(batch())).toBe(`${COUNT} sent`);
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 60, size: "max" }), fc.boolean(), play),
    { seed: 7, numRuns: 400 }
  );
});
