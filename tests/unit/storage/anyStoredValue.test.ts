import fc from "fast-check";
import { expect, test, vi } from "vitest";
import { RECORD_KINDS } from "@protocol/records";
import { openTagsOf } from "@/services/openTags";
import { openFirstSeenTimes } from "@/services/addressBook/firstSeenTimes";
import { openBatchStore } from "@/services/sending/batchStore";
import { openDraftStore } from "@/services/sending/draftStore";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import format1 from "../../fixtures/device-1.json";
import format2 from "../../fixtures/device-2.json";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";
import { startApp } from "../matching/account";

const junk = fc.oneof(
  fc.jsonValue({ stringUnit: "binary", maxDepth: 2 }),
  fc.constantFrom("", "0", "__proto__", "\ud800", "z".repeat(500), -1, 1e300, [], {})
);

/** `value` with the part that `path` leads to replaced, or spliced into if it is a text. */
function spoil(value, [step, ...rest], replacement) {
  if (step === undefined) return replacement;
  if (typeof value === "string") {
    const at = step % (value.length + 1);
    const inserted = typeof replacement === "string" ? replacement : "";
    return value.slice(0, at) + inserted + value.slice(at + 1);
  }
  const keys = Object.keys(value ?? {});
  if (keys.length === 0) return replacement;
  const key = keys[step % keys.length];
  const copy = Array.isArray(value) ? [...value] : { ...value };
  return Object.assign(copy, { [key]: spoil(value[key], rest, replacement) });
}

/** Opens every store and reads all that it holds, then stores an edit. */
async function useEverything({ user, addressBook }, disk) {
  const device = await openScopedStorage(disk, "device");
  openFirstSeenTimes(device).noteRead(addressBook, { whole: true, now: Date.now() });

  const storage = await openScopedStorage(disk, `user/${user.id}`);
  openTagsOf(storage);
  openDraftStore(storage).setState({ body: "Hello" });
  const batches = openBatchStore(storage);
  for (const { id } of batches.history.getState().batches) batches.itemsOf(id);
  batches.loadTextedRecord().textsTo("+12025550101");
  await storage.flush();

  const phone = await startApp({ userId: user.id, disk }, addressBook);
  phone.state().notFound();
  phone.engine.settleBeforePush();
  for (const kind of RECORD_KINDS) phone.records.commit({ [kind]: phone.records.live(kind) });
  await phone.flush();
  vi.clearAllTimers();
}

test.each([
  [1, format1],
  [2, format2]
])("the app opens whatever one value of format %i holds", async (_, fixture) => {
  const keys = Object.keys(fixture.values).filter((key) => !key.endsWith("/contents"));
  const path = fc.array(fc.nat(), { maxLength: 5 });
  const property = fc.asyncProperty(fc.constantFrom(...keys), path, junk, async (key, at, part) => {
    const { format, data } = JSON.parse(fixture.values[key]);
    const spoiled = JSON.stringify({ format, data: spoil(data, at, part) });
    const disk = memoryKeyValueStore({ ...fixture.values, [key]: spoiled });

    await useEverything(fixture, disk);

    const setAside = [...disk.values].filter(([name]) => name.includes("/setAside/"));
    // A batch's texts can't be read without its message, so they may go aside with it.
    if (!key.endsWith("/message")) for (const [, text] of setAside) expect(text).toBe(spoiled);
  });
  await fc.assert(property, { seed: 1, numRuns: Number(process.env.RUNS ?? 500) });
});
