import { expect, test, vi } from "vitest";
import { noAnswer, RequestFailure } from "@/services/session/requestFailure";
import { aTag, aTemplate, DAY } from "../../support/builders";
import {
  backend,
  methods,
  openPhoneForEachTest,
  phone,
  requests,
  server,
  status,
  tagsOnServer,
  watchLine
} from "./watchedPhone";

openPhoneForEachTest();

test("syncs at launch, and once for a burst of edits", async () => {
  phone.engine.start();
  await vi.advanceTimersByTimeAsync(0);
  for (const name of ["A", "B", "C"]) phone.edit({ tags: [aTag(name)] });
  expect(status().queued).toBe(3);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(methods()).toBe("pull pull push");
  expect(status()).toMatchObject({ queued: 0, isOffline: false, isSyncing: false });
});

test("runs one sync at a time, and one more for all who asked meanwhile", async () => {
  await Promise.all([phone.sync(), phone.sync(), phone.sync()]);
  expect(methods()).toBe("pull pull");
});

test("keeps an edit made during a push, and pushes it next", async () => {
  phone.edit({ tags: [aTag("A")] });
  watchLine((method) => {
    if (method === "push" && requests.length === 2)
      phone.edit({ tags: [aTag("A", { name: "B" })] });
  });
  phone.engine.start();
  await vi.advanceTimersByTimeAsync(1000);
  expect([phone.tagNames(), await tagsOnServer()]).toEqual([["B"], ["B"]]);
});

test("settles links only after a whole pull, and pushes what that changed", async () => {
  await server.push({ tags: [aTag("A"), aTag("B"), aTag("C")] });
  phone.settleBeforePush = vi.fn(() => phone.edit({ tags: [aTag(phone.tagNames().join(""))] }));
  watchLine((_, { page }) => page && Promise.reject(new Error("The line dropped")));
  await phone.sync();
  expect(phone.settleBeforePush).not.toHaveBeenCalled();
  watchLine();
  await phone.sync();
  expect(await tagsOnServer()).toContain("ABC");
});

test("shows offline after a timeout, retries less and less often, and recovers", async () => {
  backend.faults.timesOut = true;
  phone.edit({ tags: [aTag("A")] });
  phone.engine.start();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(status()).toMatchObject({ isOffline: true, queued: 1, refused: 0 });
  expect(requests).toHaveLength(5);
  backend.faults.timesOut = false;
  await vi.advanceTimersByTimeAsync(60_000);
  expect(status()).toMatchObject({ isOffline: false, problem: undefined, queued: 0 });
});

test("waits as long as a 429 asks", async () => {
  watchLine(() => Promise.reject(new RequestFailure("Slow down.", 429, 50_000)));
  await phone.sync();
  await vi.advanceTimersByTimeAsync(49_000);
  expect([methods(), status().problem]).toEqual(["pull", "Slow down."]);
  await vi.advanceTimersByTimeAsync(2000);
  expect(methods()).toBe("pull pull");
});

test("keeps a refused record and its reason across a restart, until Retry", async () => {
  backend.faults.refuse = (record) => (record.name === "Mine" ? "Not that one." : undefined);
  await server.push({ tags: [aTag("A")] });
  phone.edit({ tags: [aTag("A", { name: "Mine" }), aTag("Fine")] });
  await phone.sync();
  await phone.launch();
  watchLine();
  await phone.sync();
  expect(methods()).not.toContain("push");
  expect(phone.tagNames()).toEqual(["Fine", "Mine"]);
  expect(status().firstRefusals).toMatchObject([{ kind: "tags", reason: "Not that one." }]);

  backend.faults.refuse = undefined;
  await phone.engine.retryRefused();
  expect(await tagsOnServer()).toEqual(["Fine", "Mine"]);
  expect(phone.records.unsent().refused).toBe(0);
});

test.each(["pull", "push"])("drops the reply to a %s from an earlier session", async (step) => {
  if (step === "pull") await server.push({ tags: [aTag("Theirs")] });
  phone.edit({ tags: [aTag("Mine")] });
  watchLine((method) => method === step && phone.engine.stop());
  await phone.sync();
  await vi.advanceTimersByTimeAsync(DAY);
  expect(requests.at(-1).method).toBe(step);
  expect(phone.tagNames()).toEqual(["Mine"]);
  expect(phone.records.unsent().queued).toBe(1);
});

test.each([
  ["no answer", noAnswer(), true],
  ["a proxy that can't reach the server", new RequestFailure("Bad gateway.", 502), true],
  ["a server error", new RequestFailure("Something broke.", 500), false],
  ["a full server", new RequestFailure("Out of space.", 507), false],
  ["a bug in the app", new TypeError("undefined is not a function"), false]
])("says whether it is offline after %s", async (_, failure, isOffline) => {
  watchLine(() => Promise.reject(failure));
  await phone.sync();
  expect(status()).toMatchObject({ isOffline, problem: expect.stringMatching(/\w/) });
});

test("forgets a deleted tag after 30 days, but never a merged one", async () => {
  const merged = aTag("Merged", { deleted: true, mergedInto: aTag("Kept").id });
  phone.edit({ tags: [aTag("Gone", { deleted: true }), merged] });
  await phone.sync();
  vi.setSystemTime(Date.now() + 31 * DAY);
  backend.purge();
  await phone.sync();
  const held = [...phone.records.entries("tags").values()].map(({ record }) => record.name);
  expect([held, await tagsOnServer()]).toEqual([["Merged"], ["Merged"]]);
});

test("splits a big queue into pushes that the server and a slow line can take", async () => {
  const templates = Array.from({ length: 400 }, (_, n) => aTemplate(`T${n}`, "é".repeat(1600)));
  phone.edit({ templates, tags: Array.from({ length: 2500 }, (_, n) => aTag(`T${n}`)) });
  await phone.sync();
  expect(phone.records.unsent()).toMatchObject({ queued: 0, refused: 0 });
  const sizes = requests.map(({ request }) => Buffer.byteLength(JSON.stringify(request)));
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
});

test("tells no screen when its own push comes back unchanged", async () => {
  phone.edit({ tags: [aTag("A")] });
  await phone.sync();
  const listener = vi.fn();
  phone.records.subscribe(listener);
  await phone.sync();
  expect(listener).not.toHaveBeenCalled();
});
