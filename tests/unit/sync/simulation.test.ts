import fc from "fast-check";
import { afterEach, expect, test, vi } from "vitest";
import { RECORD_KINDS } from "@protocol/records";
import { aCategory, aContact, aLink, aTag, aTemplate, DAY } from "../../support/builders";
import { httpBackend, memoryBackend, pullAll } from "../../support/syncBackends";
import { syncingPhone } from "../../support/syncingPhone";

const ana = aContact("Ana", "+12025550101");

// Few records, so that the phones keep colliding. Each edit writes a `mark` of its own.
const RECORDS = [
  ["tags", (mark) => aTag("A", { name: mark })],
  ["tags", (mark) => aTag("B", { name: mark })],
  ["contactTags", (mark) => aLink("A", ana, { nameHint: mark })],
  ["categories", (mark) => aCategory("C", { name: mark })],
  ["templates", (mark) => aTemplate("T", mark)]
];
const markOf = (record) => record.nameHint ?? record.body ?? record.name;

const step = (action, fields = {}) =>
  fc.record({ action: fc.constant(action), phone: fc.nat(2), ...fields });
const editStep = step("edit", { record: fc.nat(RECORDS.length - 1), deletes: fc.nat(3) });
const mishap = fc.constantFrom("none", "none", "none", "lostRequest", "lostReply", "repeated");
const steps = fc.array(
  fc.oneof(
    { weight: 8, arbitrary: editStep },
    {
      weight: 8,
      arbitrary: step("sync", {
        pull: mishap,
        push: mishap,
        during: fc.option(editStep, { freq: 2 })
      })
    },
    { weight: 3, arbitrary: step("wait", { time: fc.constantFrom(1, 40, 60_000) }) },
    step("skew", { time: fc.constantFrom(0, 5000, -5000, 365 * DAY, -365 * DAY) }),
    step("toggleOffline"),
    step("restart"),
    step("replay"),
    step("monthAndPurge")
  ),
  { minLength: 20, maxLength: 70, size: "max" }
);

async function simulate(backend, script) {
  vi.setSystemTime(new Date("2027-01-01"));
  const session = await backend.newAccount();
  const server = backend.connect(session.token);
  const phones = await Promise.all([0, 1, 2].map(() => syncingPhone(backend, session)));
  const onServer = async () => {
    const lists = await pullAll(server);
    return RECORD_KINDS.flatMap((kind) => lists[kind]);
  };
  const edits = [];
  const purged = [];
  const repeats = [];

  const actions = {
    edit(phone, { record, deletes }) {
      const [kind, build] = RECORDS[record];
      const draft = { ...build(`edit ${edits.length}`), deleted: deletes === 0 };
      phone.edit({ [kind]: [draft] });
      const { updatedAt } = phone.records.entries(kind).get(draft.id).record;
      // A stamp from the future is lowered, but never to before the edit was made.
      const leastStamp = [updatedAt, new Date().toISOString()].sort()[0];
      edits.push({ id: draft.id, mark: markOf(draft), updatedAt, leastStamp });
    },
    async sync(phone, plan) {
      phone.line = async (send, method) => {
        if (plan[method] === "lostRequest") throw new Error("lost");
        const reply = await send();
        if (plan[method] === "repeated") repeats.push(send);
        if (plan.during) actions.edit(phones[plan.during.phone], plan.during);
        if (plan[method] === "lostReply") throw new Error("lost");
        return reply;
      };
      await phone.sync();
    },
    wait: (_, { time }) => vi.setSystemTime(Date.now() + time),
    skew: (phone, { time }) => (phone.skew = time),
    toggleOffline: (phone) => (phone.isOffline = !phone.isOffline),
    restart: (phone) => phone.launch(),
    replay: () => repeats.shift()?.(),
    async monthAndPurge() {
      const before = await onServer();
      vi.setSystemTime(Date.now() + 31 * DAY);
      await backend.purge();
      const left = new Set((await onServer()).map((record) => record.id));
      purged.push(...before.filter((record) => !left.has(record.id)));
    }
  };
  for (const next of script) await actions[next.action](phones[next.phone], next);

  for (const phone of [...phones, ...phones]) {
    phone.isOffline = false;
    await actions.sync(phone, {});
  }
  for (const phone of phones) await phone.launch();
  return { phones, edits, purged, final: await onServer() };
}

function expectConvergedWithNothingLost({ phones, edits, purged, final }) {
  const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));
  for (const { records } of phones) {
    expect(byId(RECORD_KINDS.flatMap(records.live))).toEqual(byId(final.filter((r) => !r.deleted)));
    expect(records.unsent()).toMatchObject({ queued: 0, refused: 0 });
  }

  const winners = [...final, ...purged];
  const inflated = winners.filter(
    (record) => !(edits.find((edit) => edit.mark === markOf(record)).updatedAt >= record.updatedAt)
  );
  const lost = edits.filter(
    (edit) => !winners.some(({ id, updatedAt }) => id === edit.id && updatedAt >= edit.leastStamp)
  );
  expect({ inflated, lost }).toEqual({ inflated: [], lost: [] });
}

afterEach(() => vi.useRealTimers());

const seed = Number(process.env.SEED ?? 2027);

test("three phones converge, and an edit loses only to a later one", async () => {
  vi.useFakeTimers();
  const property = fc.asyncProperty(steps, async (script) => {
    expectConvergedWithNothingLost(await simulate(memoryBackend({ pageSize: 2 }), script));
    vi.clearAllTimers();
  });
  await fc.assert(property, { seed, numRuns: Number(process.env.RUNS ?? 200) });
});

test("the same holds against the real server", async () => {
  const backend = await httpBackend();
  vi.useFakeTimers({ toFake: ["Date", "setTimeout", "clearTimeout"] });
  const property = fc.asyncProperty(steps, async (script) => {
    expectConvergedWithNothingLost(await simulate(backend, script));
  });
  await fc.assert(property, { seed, numRuns: 4, endOnFailure: true }).finally(() => {
    vi.useRealTimers();
    return backend.stop();
  });
});
