import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { nameCategory, placeCategory, removeCategory } from "@/logic/templates/categoryRules";
import { groupTemplates, landingPlace, templateListRows } from "@/logic/templates/templateGroups";
import { placeTemplate, saveTemplateForm } from "@/logic/templates/templateRules";
import { aCategory, aTemplate, idOf } from "../../support/builders";

const categories = ["Events", "Leads", "Empty"].map((name, n) => aCategory(name, { sortIndex: n }));
const filed = (title, category, sortIndex) =>
  aTemplate(title, "Hi", { categoryId: category && idOf(category), sortIndex });
const templates = [
  filed("Invite", "Events", 1),
  filed("Thanks", "Events", 2),
  filed("Intro", "Leads", 1),
  filed("Loose", null, 5),
  filed("Orphan", "Gone", 6),
  filed("Stray", "Gone", 7)
];
const groups = groupTemplates(categories, templates);

function after(edits) {
  const apply = (records, changes = []) =>
    [...new Map([...records, ...changes].map((one) => [one.id, one])).values()].filter(
      (one) => !one.deleted
    );
  return groupTemplates(apply(categories, edits.categories), apply(templates, edits.templates));
}

const outline = (someGroups) =>
  someGroups.map((group) => `${group.name}: ${group.templates.map((one) => one.title)}`);

describe("templates", () => {
  it("are grouped in order, and one whose category is gone is uncategorized", () => {
    expect(outline(groups)).toEqual([
      "Events: Invite,Thanks",
      "Leads: Intro",
      "Empty: ",
      "Uncategorized: Orphan,Stray,Loose"
    ]);
  });

  it("show exactly where they were dropped, and never above the first heading", () => {
    const rows = templateListRows(groups);
    const index = fc.nat(rows.length - 1);
    fc.assert(
      fc.property(index, index, (from, to) => {
        fc.pre(rows[from].template !== undefined);
        const { categoryId, position } = landingPlace(rows, from, to);
        const edits = placeTemplate(groups, rows[from].template, categoryId, position);

        const dropped = rows.toSpliced(from, 1).toSpliced(Math.max(to, 1), 0, rows[from]);
        expect(templateListRows(after(edits)).map((row) => row.key)).toEqual(
          dropped.map((row) => row.key)
        );
      }),
      { seed: 3, numRuns: 200 }
    );
  });

  it("keep their place when edited, and go last in a new category", () => {
    const form = { title: " Invite  2 ", body: "Hello", categoryId: idOf("Events") };
    const save = (changes) =>
      after(saveTemplateForm(groups, idOf("Invite"), { ...form, ...changes }).edits);

    expect(outline(save({}))[0]).toBe("Events: Invite 2,Thanks");
    expect(outline(save({ categoryId: idOf("Leads") }))[1]).toBe("Leads: Intro,Invite 2");
  });

  it("take a title of 60 characters and a body of 1,600, and no more", () => {
    const save = (title, body) =>
      saveTemplateForm(groups, "new", { title, body, categoryId: null });

    expect(save("🎉".repeat(60), "é".repeat(1600)).edits.templates).toHaveLength(1);
    expect(save("a".repeat(61), "a".repeat(1601)).errors).toEqual({
      title: "A template's title can have at most 60 characters.",
      body: "The message can have at most 1600 characters."
    });
    expect(save("\u200b", "Hi").errors.title).toBe("A template's title can't be empty.");
    expect(save("  ", "\n").errors.body).toBe("The message can't be empty.");
  });
});

describe("categories", () => {
  it("refuse a name in use, but allow a change of case", () => {
    expect(nameCategory(categories, "new", " events ").refusal).toBe("You already have “Events”.");
    expect(outline(after(nameCategory(categories, idOf("Leads"), "LEADS").edits))[1]).toBe(
      "LEADS: Intro"
    );
  });

  it("move with their templates", () => {
    expect(outline(after(placeCategory(categories, categories[0], 1))).slice(0, 2)).toEqual([
      "Leads: Intro",
      "Events: Invite,Thanks"
    ]);
  });

  it("refuse a name that shows nothing", () => {
    expect(nameCategory(categories, "new", "\u200b").refusal).toMatch(/can't be empty/);
  });

  it("leave their templates together when deleted, where editing one does not move it", () => {
    const loose = [filed("A", null, 0), filed("B", null, 1), filed("C", null, 9)];
    const all = [...loose, ...templates.slice(0, 2)];
    const left = removeCategory(categories[0]).categories.filter((one) => !one.deleted);
    const before = groupTemplates(left, all);
    expect(outline(before)).toEqual(["Uncategorized: Invite,Thanks,A,B,C"]);

    for (const categoryId of [idOf("Events"), null]) {
      const form = { title: "Invite", body: "Hello", categoryId };
      expect(saveTemplateForm(before, idOf("Invite"), form).edits.templates).toMatchObject([
        { body: "Hello", categoryId: idOf("Events"), sortIndex: 1 }
      ]);
    }
    const added = saveTemplateForm(before, "new", { title: "D", body: "Hi", categoryId: null });
    expect(added.edits.templates).toMatchObject([{ categoryId: null }]);
  });
});
