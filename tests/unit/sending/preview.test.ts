import { describe, expect, test } from "vitest";
import { buildDirectory } from "@/logic/contacts/directory";
import { buildTagIndex } from "@/logic/filter/tagIndex";
import { resolveAudience } from "@/logic/sending/audience";
import { dialableNumber, isSameNumber } from "@/logic/numbers/dialableNumber";
import * as drafts from "@/logic/sending/draft";
import { newBatch } from "@/logic/sending/newBatch";
import { markOf } from "@/logic/sending/personMarks";
import * as cardRules from "@/logic/sending/previewCards";
import { areSamePeople, listRecipients } from "@/logic/sending/recipients";
import { addresseeOf } from "@/logic/sending/sendItems";
import { largeGroupWarning, limitError, obstacleTo } from "@/logic/sending/sendRules";
import { buildTagTree } from "@/logic/tags/tagTree";
import { NO_FILTER } from "@/types/tagFilter";
import { aContact, aTemplate, LONG_AGO } from "../../support/builders";

const ana = aContact("Ana Diaz", "+1 (202) 555-0101");
const bob = aContact("Bob", "202-555-0102");

const aDraft = (fields) => ({ ...drafts.EMPTY_DRAFT, body: "Hi {First Name}", ...fields });
const changed = (draft, contact, change) => ({
  ...draft,
  ...drafts.changeCard(draft, markOf(contact), change)
});

function preview(people, draft = aDraft({})) {
  const directory = buildDirectory(people);
  const { recipients, numberless } = listRecipients(directory.contacts, "US");
  const cards = cardRules.buildCards(directory, recipients, draft);
  const included = cardRules.includedCards(cards);
  return {
    cards,
    numberless,
    texts: included.map((card) => cardRules.cardText(card, draft)),
    warnings: cardRules.countWarnings(cards),
    obstacle: obstacleTo(draft, included)
  };
}

const audienceIn = (people, draft) =>
  resolveAudience(buildTagIndex(buildTagTree([]), buildDirectory(people), []), draft);

describe("numbers", () => {
  test.each([
    ["+1 (202) 555-0143", "+12025550143"],
    ["07700 900123", "07700900123"],
    ["+44 (0)7700 900123", "+447700900123"],
    ["202.555.0143 ext. 12", "2025550143"],
    ["555-0143 x12", "5550143"],
    ["2025550143;2025550199", "2025550143"],
    ["2025550143,,99#", "2025550143"],
    ["\u202a+1 202\u2011555\u20110143\u202c", "+12025550143"],
    ["٠٧٧٠٠٩٠٠١٢٣", "07700900123"],
    ["0171/1234567", "01711234567"],
    ["202 555 0143 cell", "2025550143"],
    ["1-800-FLOWERS", ""],
    ["Line 2: 202-555-0143", ""],
    ["202-555-0143 after 5", ""],
    ["+7 495 123-45-67 доб. 12", ""],
    ["555-0143/555-0199", ""],
    ["*67 202-555-0143", ""],
    ["#31#07700900123", ""],
    ["*611", ""],
    ["9,2025550143", ""],
    ["202-555-0143 / 202-555-0199", ""]
  ])("%j is dialled as %j", (written, dialable) => {
    expect(dialableNumber(written)).toBe(dialable);
  });

  test.each([
    ["+12025550143", "2025550143", true],
    ["+447700900123", "07700900123", true],
    ["00447700900123", "+447700900123", true],
    ["2025550143", "3035550143", false],
    ["+12025550143", "+212025550143", false]
  ])("%s and %s are the same number: %s", (a, b, same) => {
    expect(isSameNumber(a, b)).toBe(same);
  });
});

describe("cards", () => {
  test("the first mobile is used, a landline is flagged, and people with no number are listed", () => {
    const home = { label: "home", number: "202-555-0111" };
    const both = aContact("Cy", "", {
      phones: [home, { label: "iPhone", number: "202-555-0112" }]
    });
    const landline = aContact("Di", "", { phones: [{ label: "work", number: "202-555-0113" }] });
    const { cards, numberless, warnings } = preview([both, landline, aContact("Ed")]);

    expect(cards.map((card) => card.recipient.dialable)).toEqual(["2025550112", "2025550113"]);
    expect(numberless.map((contact) => contact.firstName)).toEqual(["Ed"]);
    expect(warnings).toBe("1 with no mobile number");
  });

  test("an empty placeholder is flagged until the text is edited", () => {
    const draft = aDraft({ body: "Hi {First Name} {Last Name} at 5" });
    const { cards, texts, warnings } = preview([ana, bob], draft);
    expect(texts).toEqual(["Hi Ana Diaz at 5", "Hi Bob at 5"]);
    expect(cards.map(cardRules.warningsOf)).toEqual([[], ["No last name to fill in."]]);
    expect(warnings).toBe("1 with an empty placeholder");
    expect(preview([ana, bob], changed(draft, bob, { text: "Yo" })).warnings).toBe("");
  });

  test("the second holder of a number starts left out, and comes back with their own name", () => {
    const cy = aContact("Cy", "202.555.0101");
    const { texts, warnings, cards } = preview([ana, cy]);
    expect([texts, warnings]).toEqual([["Hi Ana"], "1 repeated number"]);
    expect(cardRules.warningsOf(cards[1])).toEqual(["Same number as Ana Diaz."]);

    const putBack = changed(aDraft({}), cy, { excluded: false });
    expect(preview([ana, cy], putBack).texts).toEqual(["Hi Ana", "Hi Cy"]);
  });

  test.each([
    ["RU", "+7 916 123-45-67", "8 916 123-45-67"],
    ["US", "+44 7400 123456", "+44 07400 123456"],
    ["AR", "+54 9 11 2345-6789", "011 15-2345-6789"]
  ])("on a phone in %s, %s is repeated by %s", (region, first, second) => {
    const people = [aContact("A", first), aContact("B", second), aContact("C", "+1 303 123 4567")];
    const repeated = listRecipients(people, region).recipients.map(({ repeats }) => repeats);
    expect(repeated).toEqual([undefined, people[0], undefined]);
  });

  test("an empty text can't be sent, whether rendered or edited", () => {
    expect(preview([ana, bob], aDraft({ body: "{Last Name}" })).obstacle).toContain("Bob is empty");
    expect(preview([ana], changed(aDraft({}), ana, { text: " " })).obstacle).toContain("is empty");
  });

  test("a group can't be sent a placeholder until it is removed or the mode is switched", () => {
    const draft = aDraft({ mode: "group", body: "Hi {First Name} all" });
    expect(preview([ana, bob], draft).obstacle).toBeDefined();
    expect(preview([ana, bob], { ...draft, mode: "individual" }).obstacle).toBeUndefined();
    expect(preview([ana], { ...draft, ...drafts.removeGroupPlaceholders(draft) })).toMatchObject({
      texts: ["Hi all"],
      obstacle: undefined
    });
  });

  test.each([
    ["individual", 200],
    ["group", 30]
  ])("one past the %s limit of %i is refused until someone is left out", (mode, limit) => {
    const people = Array.from({ length: limit + 1 }, (_, n) => aContact(`P${n}`, `2025551${n}00`));
    const draft = aDraft({ mode, body: "Hi" });
    expect(limitError(mode, limit + 1)).toContain("1 too many");
    expect(preview(people, draft).obstacle).toBeDefined();
    expect(preview(people, changed(draft, people[3], { excluded: true })).obstacle).toBeUndefined();
  });

  test("a group is warned about above 10", () => {
    expect(largeGroupWarning("group", 10)).toBeUndefined();
    expect(largeGroupWarning("group", 11)).toBeDefined();
    expect(largeGroupWarning("individual", 11)).toBeUndefined();
  });

  test("a batch holds the previewed texts untouched, and names an item only while it is theirs", () => {
    const draft = changed(changed(aDraft({}), ana, { text: " Hey  you " }), bob, {
      excluded: true
    });
    const occasion = { id: "1", now: LONG_AGO, region: "US" };
    const { batch, contents } = newBatch(draft, preview([ana, bob], draft).cards, occasion);

    expect(batch.results).toEqual(["pending", "excluded"]);
    expect(contents[0]).toEqual({
      contactKey: "Ana Diaz|+12025550101",
      phone: "+12025550101",
      renderedText: " Hey  you ",
      edited: true
    });
    expect(addresseeOf(buildDirectory([ana]), contents[0]).name).toBe("Ana Diaz");
    const stranger = { ...bob, deviceContactId: ana.deviceContactId };
    expect(addresseeOf(buildDirectory([stranger]), contents[0]).name).toBe("+12025550101");
  });
});

describe("a draft over time", () => {
  const picked = aDraft(drafts.pickOnly([ana]));
  const stranger = aContact("Zed", "202-555-0199", { deviceContactId: ana.deviceContactId });
  const renumbered = { ...ana, deviceContactId: "91" };

  test("an emptied filter, or one whose tag was deleted, reaches nobody", () => {
    for (const filter of [{}, { tagIds: ["gone"] }, { withoutIds: ["gone"] }]) {
      const draft = aDraft({ filter: { ...NO_FILTER, ...filter } });
      expect(audienceIn([ana, bob], draft).people).toEqual([]);
    }
  });

  test("a stranger who takes a picked person's id is not texted", () => {
    expect(audienceIn([stranger, bob], picked)).toEqual({ people: [], lost: 1 });
    const nameless = (number) => aContact("", number, { deviceContactId: "7" });
    const draft = aDraft(drafts.pickOnly([nameless("202-555-0101")]));
    expect(audienceIn([nameless("202-555-0102")], draft).people).toEqual([]);
  });

  test("a pick follows its person to a new id, and survives an edit of name or number", () => {
    expect(audienceIn([stranger, renumbered], picked).people).toEqual([renumbered]);
    for (const edited of [
      { ...ana, lastName: "Ruiz" },
      { ...ana, phones: bob.phones }
    ]) {
      expect(audienceIn([edited], picked).people).toEqual([edited]);
    }
  });

  test("hand edits and exclusions follow the person, not the id", () => {
    const edited = changed(aDraft({}), ana, { text: "Just for Ana" });
    expect(preview([renumbered, stranger], edited).texts).toEqual(["Just for Ana", "Hi Zed"]);
    const leftOut = changed(aDraft({}), ana, { excluded: true });
    expect(preview([renumbered, stranger], leftOut).texts).toEqual(["Hi Zed"]);
  });

  test("a new message leaves hand edits alone until they are discarded, and exclusions for good", () => {
    const edited = changed(changed(aDraft({}), ana, { text: "Mine" }), bob, { excluded: true });
    expect(drafts.editsAreBehind(edited)).toBe(false);

    const reworded = { ...edited, body: "Yo {First Name}" };
    expect(drafts.editsAreBehind(reworded)).toBe(true);
    expect(preview([ana, bob], reworded).texts).toEqual(["Mine"]);
    const discarded = { ...reworded, ...drafts.dropHandEdits(reworded) };
    expect(preview([ana, bob], discarded).texts).toEqual(["Yo Ana"]);
  });

  test("a template asks first only when something unsaved would go", () => {
    const templates = [aTemplate("Old", "Saved text"), aTemplate("New", "Other text")];
    const atStake = (draft) => drafts.atStakeFor(draft, templates[1], templates);
    expect(atStake(aDraft({ body: " " }))).toBeUndefined();
    expect(atStake(aDraft({ body: "Saved text" }))).toBeUndefined();
    expect(atStake(aDraft({ body: "Half writ" }))).toBe("message");
    expect(atStake(changed(aDraft({ body: "Saved text" }), ana, { text: "Mine" }))).toBe("edits");
  });

  test("a preview is out of date when a person, name or number changes, but not an email", () => {
    expect(areSamePeople([ana], [{ ...ana, emails: ["ana@example.com"] }])).toBe(true);
    expect(areSamePeople([ana], [ana, bob])).toBe(false);
    expect(areSamePeople([ana], [{ ...ana, phones: bob.phones }])).toBe(false);
    expect(areSamePeople([ana], [{ ...ana, firstName: "Anna" }])).toBe(false);
  });
});
