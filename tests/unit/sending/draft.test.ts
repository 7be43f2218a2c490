import { describe, expect, test } from "vitest";
import { buildDirectory } from "@/logic/contacts/directory";
import { buildTagIndex } from "@/logic/filter/tagIndex";
import { resolveAudience } from "@/logic/sending/audience";
import * as drafts from "@/logic/sending/draft";
import { markOf } from "@/logic/sending/personMarks";
import { fixNearMisses } from "@/logic/sending/nearMisses";
import { chooseNumber } from "@/logic/sending/previewCards";
import { buildTagTree } from "@/logic/tags/tagTree";
import { openDraftStore } from "@/services/sending/draftStore";
import { openScopedStorage } from "@/services/storage/scopedStorage";
import { NO_FILTER } from "@/types/tagFilter";
import { aContact, aTemplate } from "../../support/builders";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";
import { aDraft, preview } from "../../support/preview";

const ana = aContact("Ana", "202-555-0101");
const bob = aContact("Bob", "202-555-0102");
const cy = aContact("Cy", "202-555-0103");
const inTags = (...tagIds) => ({ ...NO_FILTER, tagIds });
const audienceIn = (people, draft) =>
  resolveAudience(buildTagIndex(buildTagTree([]), buildDirectory(people), []), draft);

describe("the audience", () => {
  const picked = drafts.draftForPeople(aDraft(), [ana]);
  const stranger = aContact("Zed", "202-555-0199", { deviceContactId: "Ana" });
  const moved = { ...ana, deviceContactId: "91" };

  test("is nobody for an emptied filter, a deleted tag, or a filter that narrows nothing", () => {
    const untagged = [{ untagged: true }, { untagged: true, tagIds: ["a"], match: "any" }];
    for (const part of [{}, { tagIds: ["gone"] }, { withoutIds: ["gone"] }, ...untagged]) {
      const draft = aDraft({ filter: { ...NO_FILTER, ...part } });
      expect(audienceIn([ana, bob], draft).people).toEqual([]);
    }
  });

  test("follows a pick to a new id, and never takes in the stranger who has the old one", () => {
    expect(audienceIn([stranger, bob], picked)).toMatchObject({ people: [], lost: 1 });
    expect(audienceIn([stranger, moved], picked).people).toEqual([moved]);
  });

  test("keeps a filter's left-out tags when its people are picked", () => {
    const filter = { ...inTags("buyers"), withoutIds: ["closed"] };
    expect(drafts.leftOutTagIds(drafts.draftForPeople(aDraft(), [ana], filter))).toEqual([
      "closed"
    ]);
    expect(drafts.leftOutTagIds(drafts.adjustPicks(aDraft({ filter }), [ana]))).toEqual(["closed"]);
    expect(drafts.leftOutTagIds(drafts.draftForPeople(aDraft({ filter }), [ana]))).toEqual([]);
  });

  test("changes to a card follow the person, not the id", () => {
    const edited = preview([ana]).edit("Ana", "Just for Ana").draft;
    expect(preview([moved, stranger], edited).texts).toEqual(["Just for Ana", "Hi Zed"]);
    expect(preview([moved, stranger], preview([ana]).leaveOut("Ana").draft).texts).toEqual([
      "Hi Zed"
    ]);
  });

  test("someone with her id and her landline gets the ordinary text, but not past a Leave out", () => {
    const housemate = { ...ana, firstName: "Bob" };
    const edited = preview([ana]).edit("Ana", "Just for Ana").draft;
    expect(preview([housemate], edited).texts).toEqual(["Hi Bob"]);
    const leftOut = preview([housemate], preview([ana], edited).leaveOut("Ana").draft);
    expect(leftOut.texts).toEqual([]);
    expect(leftOut.putBack("Ana").texts).toEqual(["Hi Bob"]);
  });

  test("a contact edited from Preview keeps their pick and their hand edit", () => {
    const edited = { ...ana, firstName: "Anna", phones: bob.phones };
    const draft = drafts.followEdit(preview([ana], picked).edit("Ana", "Mine").draft, ana, edited);
    expect(audienceIn([edited], draft).people).toEqual([edited]);
    expect(preview([edited], draft).texts).toEqual(["Mine"]);
  });
});

describe("leave-outs and hand edits", () => {
  const OPEN_HOUSE = "Open house on Sunday, {First Name}";
  const start = preview([ana, bob, cy], aDraft({ body: OPEN_HOUSE, filter: inTags("a") }));
  const withoutCy = start.leaveOut("Cy");
  const changed = withoutCy.edit("Ana", "Mine");
  const withFields = (shown, fields) => shown.redraft((draft) => ({ ...draft, ...fields }));

  test.each([
    ["another tag from Contacts", (draft) => drafts.draftForFilter(draft, inTags("b"))],
    ["more tags from Contacts", (draft) => drafts.draftForFilter(draft, inTags("a", "b"))],
    ["a selection", (draft) => drafts.draftForPeople(draft, [ana, bob, cy])],
    ["another tag on Send", (draft) => ({ ...draft, filter: inTags("b") })],
    ["a batch's people", (draft) => drafts.draftAgain(draft, { people: [cy], mode: "individual" })]
  ])("don't pass to %s", (_, address) => {
    expect(changed.redraft(address).texts).toEqual(start.texts);
  });

  test.each([
    ["the same tag from Contacts", (draft) => drafts.draftForFilter(draft, inTags("a"))],
    ["one more condition", (draft) => ({ ...draft, filter: inTags("a", "b") })],
    ["ticking people on Send", (draft) => drafts.adjustPicks(draft, [ana, bob, cy])]
  ])("stay through %s", (_, address) => {
    expect(changed.redraft(address).texts).toEqual(changed.texts);
  });

  test("survive a slip on a pill, but not a change made for the other audience", () => {
    const elsewhere = withFields(changed, { filter: inTags("b") });
    expect(withFields(elsewhere, { filter: inTags("a") }).texts).toEqual(changed.texts);
    expect(withFields(elsewhere.leaveOut("Bob"), { filter: inTags("a") }).texts).toEqual(
      start.texts
    );
  });

  test("a leave-out holds through a correction, and is offered again after a rewrite", () => {
    expect(withFields(withoutCy, { body: "Open house on Saturday at 2" }).texts).toHaveLength(2);
    const rewritten = withFields(withoutCy, { body: "Rates dropped again" });
    expect([rewritten.texts.length, drafts.countEarlierLeaveOuts(rewritten.draft)]).toEqual([3, 1]);
    expect(rewritten.redraft(drafts.keepChanges).texts).toHaveLength(2);
  });

  test("hand edits are never rendered again until the user discards them", () => {
    expect(drafts.editsAreBehind(changed.draft)).toBe(false);
    const reworded = withFields(changed, { body: `${OPEN_HOUSE}!` });
    expect(drafts.editsAreBehind(reworded.draft)).toBe(true);
    expect(reworded.texts).toEqual(["Mine", "Open house on Sunday, Bob!"]);
    expect(drafts.editsAreBehind(drafts.keepChanges(reworded.draft))).toBe(false);
    expect(reworded.redraft(drafts.dropHandEdits).texts).toEqual([
      "Open house on Sunday, Ana!",
      "Open house on Sunday, Bob!"
    ]);
  });

  test("fixing a placeholder in Preview asks nothing and loses nothing", () => {
    const fixed = preview([ana, bob, cy], aDraft({ body: "Hi [First Name]" }))
      .leaveOut("Cy")
      .edit("Ana", "Mine")
      .redraft((draft) => drafts.correctMessage(draft, fixNearMisses));
    expect([fixed.texts, drafts.editsAreBehind(fixed.draft)]).toEqual([["Mine", "Hi Bob"], false]);
  });

  test("a template asks first only when something unsaved would go", () => {
    const templates = [aTemplate("Old", "Saved text"), aTemplate("New", "Other text")];
    const lost = (draft) => drafts.lostByUsing(draft, templates[1], templates);
    expect(lost(aDraft({ body: " " }))).toBeUndefined();
    expect(lost(aDraft({ body: "Saved text" }))).toBeUndefined();
    expect(lost(aDraft({ body: "Half writ" }))).toBe("message");
    expect(lost(changed.draft)).toBe("edits");
    expect(lost({ ...changed.draft, body: "Other text" })).toBe("edits");
  });

  test("a changed message replaces a waiting send only while it is for the same people", () => {
    const choices = new Map([[ana, { text: "Mine" }]]);
    const send = { people: [ana, bob], mode: "individual", body: "Yo", choices, replaces: "old" };
    const draft = drafts.draftAgain(changed.draft, send);
    expect(preview([ana, bob], draft).texts).toEqual(["Mine", "Yo"]);
    expect(drafts.currentDraft({ ...draft, body: "Quite another" }).replaces).toBe("old");
    expect(drafts.currentDraft({ ...draft, source: "filter" }).replaces).toBeNull();
    expect(drafts.draftForPeople(draft, [cy]).replaces).toBeNull();
  });
});

describe("the stored draft", () => {
  const people = Array.from({ length: 2000 }, (_, n) =>
    aContact(`Zoltan${n} Quill`, `+1202555${1000 + n}`, { deviceContactId: String(n) })
  );
  people[1].phones.push({ label: "home", number: "+12025559999" });

  async function open(disk) {
    const storage = await openScopedStorage(disk, "user/a");
    return { storage, store: openDraftStore(storage) };
  }

  async function halfWritten() {
    const disk = memoryKeyValueStore();
    const { storage, store } = await open(disk);
    const { draft } = preview(people.slice(0, 3), drafts.draftForPeople(aDraft(), people))
      .edit("0", "Mine")
      .change("1", (card) => chooseNumber(card, card.numbers[1]))
      .leaveOut("2");
    store.setState(draft);
    await storage.flush();
    return { disk, storage, store };
  }

  test("survives a restart whole, without storing a name or a number", async () => {
    const { disk, store } = await halfWritten();
    expect((await open(disk)).store.getState()).toEqual(store.getState());
    expect([...disk.values.values()].join()).not.toMatch(/Zoltan|Quill|202555/);
  });

  test("a keystroke writes little however many are picked, and emptying it frees the space", async () => {
    const { disk, storage, store } = await halfWritten();
    disk.bytesWritten = 0;
    store.setState({ body: "Half writ" });
    await storage.flush();
    expect(disk.bytesWritten).toBeLessThan(400);

    store.setState(drafts.EMPTY_DRAFT);
    await storage.flush();
    expect([...disk.values.values()].join().length).toBeLessThan(400);
  });

  test.each(["filter", "everyone"])(
    "format 1's, for %s, keeps its text and cards",
    async (source) => {
      const twin = aContact("Bo", "202-555-0102", { deviceContactId: "Bo" });
      const message = { source, filter: source === "filter" ? inTags("a") : NO_FILTER };
      const values = {
        message: {
          ...message,
          body: "Hi {First Name}",
          templateId: null,
          mode: "individual",
          groupText: null,
          editedFrom: "Older words"
        },
        "cards/0": [
          [markOf(cy), { excluded: true }],
          [markOf(bob), { excluded: false }]
        ]
      };
      const entries = Object.entries(values).map(([name, data]) => [
        `groupTexting/user/a/draft/${name}`,
        JSON.stringify({ format: 1, data })
      ]);
      const draft = (await open(memoryKeyValueStore(Object.fromEntries(entries)))).store.getState();
      expect(preview([twin, bob, cy], draft).texts).toEqual(["Hi Bo", "Hi Bob"]);
      expect(audienceIn([twin, bob, cy], draft).people).toEqual([]);
    }
  );
});
