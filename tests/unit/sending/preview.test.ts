import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { areSamePeople } from "@/logic/sending/audience";
import * as drafts from "@/logic/sending/draft";
import * as cardRules from "@/logic/sending/previewCards";
import { cardsWith, likelyNameOf } from "@/logic/sending/previewNotes";
import { largeGroupWarning, limitError, missingTagsError } from "@/logic/sending/sendRules";
import { aContact, DAY } from "../../support/builders";
import { aDraft, NOW, preview } from "../../support/preview";

const ana = aContact("Ana Diaz", "+1 (202) 555-0101");
const bob = aContact("Bob", "202-555-0102");
const withPhones = (name, ...phones) =>
  aContact(name, "", { phones: phones.map(([label, number]) => ({ label, number })) });
const crowd = (count) =>
  Array.from({ length: count }, (_, n) => aContact(`P ${n}`, `+1202${2000000 + n}`));

describe("numbers", () => {
  test("the best number is used, a landline is flagged, and those with none are named", () => {
    const shown = preview([
      withPhones("Cy", ["work", "202-555-0111"], ["Cell 2", "202-555-0112"]),
      withPhones("Di", ["homeFax", "202-555-0113"], ["home", "202-555-0114"]),
      withPhones("Ed", ["mobile", "*67 202-555-0104"], ["mobile", "202-555-0115"]),
      withPhones("Flo", ["mobile", "202-555-0152/53"]),
      aContact("Gus")
    ]);
    expect(shown.numbers).toEqual(["2025550112", "2025550114", "2025550115"]);
    expect(shown.toCheck).toEqual(["1 with no mobile number"]);
    expect(shown.leftOut).toEqual(["2 with no number to text"]);
    expect(shown.notes("Flo")).toEqual(["Can't be texted: 202-555-0152/53"]);
  });

  test.each([
    ["911", "This is an emergency number."],
    ["22395", "This is a short code, not a person's number."]
  ])("%s starts left out, with the reason", (number, note) => {
    const shown = preview([ana, aContact("Help", number)]);
    expect(shown.texts).toEqual(["Hi Ana"]);
    expect(shown.notes("Help")).toEqual([note]);
    expect(shown.putBack("Help").numbers).toContain(number);
  });

  test("a chosen number is texted and checked afresh, and lapses when the contact loses it", () => {
    const cy = withPhones("Cy", ["mobile", "202-555-0112"], ["home", "202-555-0101"]);
    const choose = (card) => cardRules.chooseNumber(card, card.numbers[1]);
    const chosen = preview([cy]).change("Cy", choose);
    expect(chosen.numbers).toEqual(["2025550101"]);
    expect(chosen.toCheck).toEqual(["1 with no mobile number"]);
    expect(preview([ana, cy], chosen.draft).leftOut).toEqual(["1 repeated number"]);
    const edited = { ...cy, phones: cy.phones.slice(0, 1) };
    expect(preview([edited], chosen.draft).numbers).toEqual(["2025550112"]);
  });

  test.each([
    ["+52 1 55 1234 5678", "+52 55 1234 5678", 1],
    ["+55 11 98765 4321", "(11) 8765-4321", 1],
    ["+7 916 123-45-67", "8 916 123-45-67", 1],
    ["+44 20 2555 0143", "(202) 555-0143", 2]
  ])("%s and %s get %i text(s)", (first, second, count) => {
    expect(preview([aContact("Al", first), aContact("Bo", second)]).texts).toHaveLength(count);
  });
});

describe("a shared number", () => {
  const [ned, oli] = ["Ned", "Oli"].map((name) => aContact(name, "202-555-0107"));

  test("goes to its first holder, and to both once the second is put back", () => {
    const shown = preview([ned, oli]);
    expect([shown.texts, shown.notes("Oli")]).toEqual([["Hi Ned"], ["Same number as Ned."]]);
    expect(shown.putBack("Oli").sent).toMatchObject([
      { text: "Hi Ned", putBack: false },
      { text: "Hi Oli", putBack: true }
    ]);
  });

  test("goes to the second when the first is left out, and back again", () => {
    const withoutNed = preview([ned, oli]).leaveOut("Ned");
    expect(withoutNed.texts).toEqual(["Hi Oli"]);
    expect(withoutNed.putBack("Ned").texts).toEqual(["Hi Ned"]);
  });

  test("doesn't go to a duplicate entry of someone who was left out", () => {
    const twin = { ...ned, deviceContactId: "twin" };
    expect(preview([ned, twin]).leaveOut("Ned").texts).toEqual([]);
  });

  test("stays out when everyone with its warning is left out", () => {
    const shown = preview(["Ned", "Oli"].map((name) => withPhones(name, ["home", "2025550107"])));
    const changes = cardRules.changesTo(cardsWith("notMobile", shown.cards), cardRules.leaveOut);
    expect(shown.redraft((draft) => drafts.changeCards(draft, changes)).texts).toEqual([]);
  });
});

describe("who starts left out", () => {
  const gotIt = (ago, message = "Hi {First Name}") => ({ texted: [[ana, message, NOW - ago]] });

  test("nothing puts back someone on Do not text, whichever of their numbers is listed", () => {
    const cy = withPhones("Cy", ["mobile", "202-555-0112"], ["home", "202-555-0113"]);
    const shown = preview([ana, cy], aDraft(), { doNotText: ["+12025550113"] }).putBack("Cy");
    expect([shown.texts, shown.leftOut]).toEqual([["Hi Ana"], ["1 on Do not text"]]);
    expect(shown.sent[1]).toMatchObject({ leftOut: "doNotText", text: "" });
  });

  test.each(["individual", "group"])("a number in a left-out tag says why, in %s mode", (mode) => {
    const world = { leftOutTags: { 2025550102: "Closed" } };
    const shown = preview([ana, bob], aDraft({ mode, body: "Hi" }), world);
    expect(shown.numbers).toEqual(["+12025550101"]);
    expect(shown.notes("Bob")).toEqual(["This number belongs to someone in Closed."]);
    expect(shown.putBack("Bob").numbers).toHaveLength(2);
  });

  test("those who got this message come last, and the gate is told when one is put back", () => {
    const shown = preview([ana, bob], aDraft(), gotIt(2 * DAY));
    expect(shown.cards.map((card) => card.contact)).toEqual([bob, ana]);
    expect(shown.leftOut).toEqual(["1 already got this message"]);
    expect(shown.notes("Ana Diaz")).toEqual(["Already got this message 2 days ago."]);
    expect(shown.putBack("Ana Diaz").sent[1]).toMatchObject({ text: "Hi Ana", putBack: true });
  });

  test("another message, or an older one, is only mentioned", () => {
    const notes = (world) => preview([ana], aDraft(), world).notes("Ana Diaz");
    expect(notes(gotIt(4 * DAY))).toEqual(["Last texted 4 days ago."]);
    expect(notes(gotIt(8 * DAY))).toEqual([]);
    expect(preview([ana], aDraft(), gotIt(1000, "Other")).toCheck).toEqual(["1 texted today"]);
  });

  test("Put back overrules only the reasons that were shown", () => {
    const undone = preview([ana]).leaveOut("Ana Diaz").putBack("Ana Diaz");
    expect(preview([ana], undone.draft, gotIt(DAY)).texts).toEqual([]);
    const repeated = preview([ana], aDraft(), gotIt(DAY)).putBack("Ana Diaz");
    const closed = { leftOutTags: { "+12025550101": "Closed" } };
    expect(preview([ana], repeated.draft, closed).texts).toEqual([]);
  });

  test("a Put back for one number doesn't pass to the next that is chosen", () => {
    const cy = withPhones("Cy", ["mobile", "202-555-0112"], ["home", "202-555-0113"]);
    const closed = { leftOutTags: { 2025550112: "Closed", 2025550113: "Closed" } };
    const shown = preview([cy], aDraft(), closed).putBack("Cy");
    const chosen = shown.change("Cy", (card) => cardRules.chooseNumber(card, card.numbers[1]));
    expect([shown.numbers, chosen.numbers]).toEqual([["2025550112"], []]);
  });

  test("whatever the user does, everyone is accounted for and no number is texted unasked", () => {
    const numbers = ["202-555-0101", "+12025550101", "2025550102", "2025550103", "911", "x"];
    const world = { doNotText: ["+12025550103"], ...gotIt(DAY) };
    const book = fc.array(fc.subarray(numbers, { maxLength: 2 }), { minLength: 1, maxLength: 8 });
    const taps = fc.array(fc.tuple(fc.nat(), fc.constantFrom("out", "back", "number")));

    fc.assert(
      fc.property(book, taps, (entries, steps) => {
        const people = entries.map((own, n) => withPhones(`P${n}`, ...own.map((one) => ["", one])));
        let shown = preview(people, aDraft(), world);
        const wasPutBack = new Set();
        for (const [n, tap] of steps) {
          const name = `P${n % people.length}`;
          if (tap === "back") wasPutBack.add(name);
          shown = shown.change(name, (card) => {
            if (tap === "out") return cardRules.leaveOut();
            if (tap === "back") return cardRules.putBack(card);
            return card.numbers[1] ? cardRules.chooseNumber(card, card.numbers[1]) : {};
          });
        }
        const texted = shown.sent.filter((each) => !each.leftOut);
        const counted = shown.leftOut.reduce((sum, line) => sum + parseInt(line), texted.length);
        expect(counted).toBe(people.length);
        expect(texted.flatMap(({ contact }) => contact.phones.map((p) => p.number))).not.toContain(
          "2025550103"
        );
        const unasked = texted.filter(({ contact }) => !wasPutBack.has(contact.firstName));
        expect([[], ["2025550102"]]).toContainEqual(unasked.map(({ number }) => number));
      }),
      { seed: 12, numRuns: 150 }
    );
  });
});

describe("texts", () => {
  const named = (...names) =>
    names.map((firstName, n) =>
      aContact(firstName, `202555011${n}`, { firstName, lastName: "Ito" })
    );

  test("an odd first name goes out as it is, until the user takes the likely one", () => {
    const odd = named("AARON", "abby", "Angela (buyer 2019)", "Dr.");
    const shown = preview([
      ...odd,
      ...named("", "", "", "", "Mary Ann", "DJ", "José", "小龍").slice(4)
    ]);
    expect(shown.toCheck).toEqual(["4 odd greetings"]);
    expect(shown.texts.slice(0, 2)).toEqual(["Hi AARON", "Hi abby"]);
    expect(shown.cards.flatMap((card) => likelyNameOf(card) ?? [])).toEqual([
      ...["Aaron", "Abby", "Angela", "Dr. Ito"]
    ]);

    const fixed = shown.change("AARON", () => ({ likelyName: true }));
    expect([fixed.texts[0], fixed.toCheck]).toEqual(["Hi Aaron", ["3 odd greetings"]]);
    expect(fixed.redraft((draft) => ({ ...draft, body: "Bye {First Name}" })).texts[0]).toBe(
      "Bye Aaron"
    );
  });

  test("a name that the text doesn't use, or a title before the last name, is not flagged", () => {
    expect(preview(named("AARON"), aDraft({ body: "Hi all" })).toCheck).toEqual([]);
    const formal = preview(named("AARON", "Dr."), aDraft({ body: "Hi {First Name} {Last Name}" }));
    expect(formal.toCheck).toEqual(["1 odd greeting"]);
  });

  test("an empty placeholder is flagged until the text is edited", () => {
    const shown = preview([ana, bob], aDraft({ body: "Hi {Last Name}, see you" }));
    expect(shown.texts).toEqual(["Hi Diaz, see you", "Hi, see you"]);
    expect(shown.notes("Bob")).toEqual(["No last name to fill in."]);
    expect(shown.edit("Bob", "Yo").toCheck).toEqual([]);
    expect(shown.edit("Bob", "Yo [First Name]").toCheck).toEqual([
      "1 with a placeholder typed in by hand"
    ]);
  });

  test("a hand edit goes out untouched", () => {
    expect(preview([ana]).edit("Ana Diaz", " Hey  you ").sent).toMatchObject([
      { text: " Hey  you ", edited: true, number: "+12025550101" }
    ]);
  });

  test("an empty text can't be sent, whether rendered or edited", () => {
    expect(preview([ana, bob], aDraft({ body: "{Last Name}!" })).error).toContain("Bob is empty");
    expect(preview([bob]).edit("Bob", " ").error).toContain("Bob is empty");
  });

  test("a text that a long company makes too long holds up Send until it is dealt with", () => {
    const cy = aContact("Cy", "2025550103", { company: "Cedar and Sons Property Management" });
    const shown = preview([ana, cy], aDraft({ body: `${"a".repeat(1576)}{Company}` }));
    expect(shown.error).toContain("Cy is too long");
    expect(shown.leaveOut("Cy").error).toBeUndefined();
    expect(shown.edit("Cy", "Short").error).toBeUndefined();
  });

  test("a group gets its hand edit, and can't be sent a placeholder", () => {
    const shown = preview([ana, bob], aDraft({ mode: "group", body: "Hi {First Name} all" }));
    expect(shown.error).toContain("placeholders");
    expect(shown.redraft((draft) => drafts.editGroupText(draft, "Party at 9"))).toMatchObject({
      error: undefined,
      sent: [1, 2].map(() => ({ text: "Party at 9", edited: true }))
    });
  });
});

describe("limits", () => {
  test.each([
    ["individual", 2000],
    ["group", 30]
  ])("one past the %s limit of %i is refused until someone is left out", (mode, limit) => {
    const shown = preview(crowd(limit + 1), aDraft({ mode, body: "Hi" }));
    expect(limitError(mode, limit + 1)).toContain("1 too many");
    expect(shown.error).toBeDefined();
    expect(shown.leaveOut("P 3").error).toBeUndefined();
  });

  test("a group is warned about above 10", () => {
    expect(largeGroupWarning("group", 10)).toBeUndefined();
    expect(largeGroupWarning("group", 11)).toBeDefined();
    expect(largeGroupWarning("individual", 11)).toBeUndefined();
  });

  test("while links may be missing, only a filter that leaves a tag out has to wait", () => {
    const errorFor = (filter, kind) =>
      missingTagsError(aDraft({ filter: { ...aDraft().filter, ...filter } }), [kind]);
    expect(errorFor({ withoutIds: ["closed"] }, "contactTags")).toBeDefined();
    expect(errorFor({ withoutIds: ["closed"] }, "joins")).toBeDefined();
    expect(errorFor({ untagged: true }, "contactTags")).toBeDefined();
    expect(errorFor({ withoutIds: ["closed"] }, "templates")).toBeUndefined();
    expect(errorFor({ tagIds: ["buyers"] }, "contactTags")).toBeUndefined();
  });
});

test("Preview is out of date when a person, name or number changes, but not an email", () => {
  expect(areSamePeople([ana], [{ ...ana, emails: ["ana@example.com"] }])).toBe(true);
  expect(areSamePeople([ana], [ana, bob])).toBe(false);
  expect(areSamePeople([ana], [{ ...ana, phones: bob.phones }])).toBe(false);
  expect(areSamePeople([ana], [{ ...ana, firstName: "Anna" }])).toBe(false);
  expect(areSamePeople([ana], [{ ...ana, firstName: "Anna" }], ana.deviceContactId)).toBe(true);
});
