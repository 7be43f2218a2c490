import { describe, expect, test } from "vitest";
import { deleteTag, mergeTag } from "@/logic/tags/tagRemoval";
import { planUndo } from "@/logic/tags/undoRules";
import { idOf } from "../../support/builders";
import { person, withFirstTagged } from "./account";

const ana = person(7, "Ana Diaz", "+12025550101");
const withNewNumber = person(7, "Ana Diaz", "+12025550199");
const BUYERS = idOf("Buyers");

const ACTIONS = {
  tagging: ({ engine }) => engine.linkEdits(["7"], { add: [idOf("Gym")] }),
  untagging: ({ engine }) => engine.linkEdits(["7"], { remove: [BUYERS] }),
  deleting: (phone, tree) =>
    deleteTag(tree, phone.records.live("contactTags"), BUYERS, "delete").edits,
  merging: (phone, tree) =>
    mergeTag(tree, phone.records.live("contactTags"), BUYERS, idOf("Gym")).edits
};

describe("once a person's tags have followed them to a new number", () => {
  test.each(Object.keys(ACTIONS))("Undo still takes back the earlier %s", async (action) => {
    const { account, phone } = await withFirstTagged(ana);
    const { records, engine } = phone;
    phone.tag(7, "Family");
    const made = ACTIONS[action](phone, phone.state().index.tree);
    const step = { made, tagsBefore: records.live("tags"), previous: records.commit(made) };
    const takenAt = records.now();
    phone.setContacts([withNewNumber]);
    await phone.sync();

    records.commit(planUndo(engine.withCopies(step, takenAt), records).edits);
    for (let round = 0; round < 2; round++) await phone.sync();

    for (const each of [phone, await account.phoneWith([withNewNumber])]) {
      expect(each.shown()[7].sort()).toEqual(["Buyers", "Family"]);
    }
  });
});

test("undoing a merge keeps the link that another phone made to its target before", async () => {
  const { account, phone } = await withFirstTagged(ana);
  const other = await account.phoneWith([{ ...ana, deviceContactId: "91" }]);
  other.tag(91, "Gym");
  for (const each of [other, phone]) await each.sync();
  const { records, engine } = phone;
  const made = ACTIONS.merging(phone, phone.state().index.tree);
  const step = { made, tagsBefore: records.live("tags"), previous: records.commit(made) };

  records.commit(planUndo(engine.withCopies(step, records.now()), records).edits);

  expect(phone.shown()[7].sort()).toEqual(["Buyers", "Gym"]);
});
