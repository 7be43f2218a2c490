import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";
import { describeResults, describeTurn } from "@/logic/sending/batchSummary";
import { currentPosition } from "@/logic/sending/queue";
import { STOP_WINDOW_MS } from "@/services/sending/queueRunner";
import { aPhone, crowd, idle, numberOf, sendingRig } from "../../support/sendingRig";

async function started(count, message?, options?) {
  const rig = await sendingRig(aPhone(crowd(count)));
  rig.start(message, options);
  await idle();
  return rig;
}

test("three people get three sheets of one number each, and each result is recorded", async () => {
  const rig = await started(3);
  await rig.close("sent");
  expect(describeTurn(rig.batches.find("b1"))).toBe("2 of 3");
  await rig.close("cancelled");
  await rig.close("failed");

  expect(rig.sheets).toMatchObject(
    [0, 1, 2].map((n) => ({ numbers: [numberOf(n)], body: `Hi P${n}` }))
  );
  expect(rig.batches.find("b1").status).toBe("done");
  expect(describeResults(rig.batches.find("b1"))).toBe("1 sent, 1 cancelled, 1 failed");
});

test("a group is one sheet with one result", async () => {
  const rig = await started(4, "Hi all", { mode: "group" });
  await rig.close("sent");
  expect(rig.sheets).toMatchObject([{ numbers: [0, 1, 2, 3].map(numberOf), body: "Hi all" }]);
  expect(describeResults(rig.batches.find("b1"))).toBe("4 sent");
});

test("resuming twice opens one sheet", async () => {
  const rig = await started(2);
  rig.queue.resume("b1");
  await idle();
  expect(rig.sheets).toHaveLength(1);
});

test("a kill during the second sheet comes back paused, asking about that one", async () => {
  const before = await started(3);
  await before.close("sent");
  const rig = await before.kill();
  expect(rig.batches.find("b1")).toMatchObject({
    status: "paused",
    sheetOpened: true,
    results: ["sent", "pending", "pending"]
  });

  rig.queue.resume("b1");
  await idle();
  expect(rig.sheets).toEqual([]);
  rig.queue.answer("b1", 1, "sent");
  await idle();
  expect(rig.sheets).toMatchObject([{ numbers: [numberOf(2)] }]);
});

test("an unknown result waits for the user, whose double tap answers for one text only", async () => {
  const rig = await started(3);
  await rig.close("unknown");
  expect(rig.sheets).toHaveLength(1);

  rig.queue.answer("b1", 0, "sent");
  rig.queue.answer("b1", 0, "sent");
  rig.queue.answer("b1", 1, "sent");
  await idle();
  expect(rig.batches.find("b1").results).toEqual(["sent", "pending", "pending"]);
  expect(rig.sheets).toHaveLength(2);
});

test("a sheet that reports after Stop is recorded, and no other opens", async () => {
  const rig = await started(2);
  rig.queue.stop("b1");
  await rig.close("sent");
  expect(rig.batches.find("b1")).toMatchObject({ status: "paused", results: ["sent", "pending"] });
  expect(rig.sheets).toHaveLength(1);
});

test("cancelling the sheet after Stop keeps that person in the queue", async () => {
  const rig = await started(2);
  rig.queue.stop("b1");
  await rig.close("cancelled");
  rig.queue.resume("b1");
  await idle();
  expect(rig.sheets.map((sheet) => sheet.body)).toEqual(["Hi P0", "Hi P0"]);
});

test("the phone's late word that a text went overrules the user's guess that it did not", async () => {
  const rig = await started(2);
  rig.queue.stop("b1");
  rig.queue.answer("b1", 0, "keep");
  await rig.close("sent");
  expect(rig.batches.find("b1").results).toEqual(["sent", "pending"]);
});

test("a late Sent that comes while Resume is being stored opens no second sheet for them", async () => {
  const rig = await started(2);
  rig.queue.stop("b1");
  rig.queue.answer("b1", 0, "keep");
  const { setItem } = rig.disk;
  let finishWriting;
  const slowWrite = new Promise((resolve) => (finishWriting = resolve));
  rig.disk.setItem = (key, text) => slowWrite.then(() => setItem(key, text));
  rig.queue.resume("b1");
  await rig.close("sent");
  finishWriting();
  await idle();
  expect(rig.texted()).toEqual([numberOf(0), numberOf(1)]);
});

test.each(["busy", "unavailable"])(
  "a %s sheet pauses the batch and fails nobody",
  async (cause) => {
    const rig = await started(2);
    await rig.close(cause);
    expect(rig.batches.find("b1")).toMatchObject({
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
  rig.queue.resume("b1");
  await idle();
  expect(rig.sheets[1].numbers).toEqual([numberOf(1)]);
});

test("trying again takes only those who were not sent to", async () => {
  const rig = await started(3);
  await rig.close("failed");
  rig.queue.stop("b1");
  await rig.close("sent");
  rig.batches.step("b1", { type: "cancelRest" });
  expect(rig.batches.find("b1").results).toEqual(["failed", "sent", "cancelled"]);
  rig.batches.step("b1", { type: "retryUnsent" });
  expect(rig.batches.find("b1")).toMatchObject({
    status: "paused",
    results: ["pending", "sent", "pending"]
  });
  expect(describeTurn(rig.batches.find("b1"))).toBe("2 of 3");
});

describe("after a cancelled sheet", () => {
  afterEach(() => vi.useRealTimers());

  async function cancelled(hasScreenReader = false) {
    vi.useFakeTimers({ toFake: ["setTimeout"] });
    const rig = await started(3);
    rig.phone.hasScreenReader = hasScreenReader;
    rig.sheets[0].close("cancelled");
    await idle();
    return rig;
  }

  async function wait(milliseconds) {
    vi.advanceTimersByTime(milliseconds);
    await idle();
  }

  test("the queue waits 3 seconds, then goes on by itself", async () => {
    const rig = await cancelled();
    await wait(2900);
    expect(rig.sheets).toHaveLength(1);
    await wait(100);
    expect(rig.sheets).toHaveLength(2);
  });

  test("Stop pauses it, and the wait that it cut short opens nothing later", async () => {
    const rig = await cancelled();
    await wait(2000);
    rig.queue.stop("b1");
    expect(rig.batches.find("b1").status).toBe("paused");
    rig.queue.resume("b1");
    await idle();
    rig.sheets[1].close("cancelled");
    await idle();
    await wait(2000);
    expect(rig.sheets).toHaveLength(2);
  });

  test("with a screen reader on, it waits for a tap", async () => {
    const rig = await cancelled(true);
    await wait(20 * STOP_WINDOW_MS);
    expect(rig.sheets).toHaveLength(1);
    rig.queue.resume("b1");
    await idle();
    expect(rig.sheets).toHaveLength(2);
  });
});

test("a wrong Sent or Not sent is corrected, in the batch and in the record", async () => {
  const rig = await started(2);
  await rig.close("sent");
  await rig.close("cancelled");
  rig.batches.step("b1", { type: "correct", position: 0, result: "cancelled" });
  rig.batches.step("b1", { type: "correct", position: 1, result: "sent" });
  await idle();

  const later = await rig.kill();
  expect(later.batches.find("b1").results).toEqual(["cancelled", "sent"]);
  const lastAt = later.lookup("").lastAt;
  expect([lastAt(numberOf(0)), lastAt(numberOf(1))]).toEqual([undefined, expect.any(Number)]);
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
    rig.start();
    rig.queue.stop("b1");
    await rig.storage.flush();
    const delivered = [];
    const batch = () => rig.batches.find("b1");
    const closeSheet = (sends) => {
      const sheet = rig.sheets.shift();
      if (sheet && sends) delivered.push(`${sheet.numbers} ${sheet.body}`);
      sheet?.close(isAndroid ? "unknown" : sends ? "sent" : "cancelled");
    };
    const textAt = (position) => `${numberOf(position)} Hi P${position}`;
    const moves = {
      resume: () => rig.queue.resume("b1"),
      stop: () => rig.queue.stop("b1"),
      kill: async () => (rig = await rig.kill()),
      send: () => closeSheet(true),
      cancel: () => closeSheet(false),
      disk: () => (rig.disk.failWrites = !rig.disk.failWrites),
      end: () => rig.batches.step("b1", { type: "cancelRest" }),
      retry: () => rig.batches.step("b1", { type: "retryUnsent" }),
      // The user tells the truth, and can't reach the app behind an open sheet.
      answer() {
        const position = currentPosition(batch());
        const went = delivered.includes(textAt(position));
        if (rig.sheets.length === 0) rig.queue.answer("b1", position, went ? "sent" : "keep");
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
