import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { contactOnCard } from "@/logic/contactCard/cardReading";
import { cardPatch } from "@/logic/contactCard/cardWriting";
import { BLANK_CONTACT, blankRow, differsFrom, formOf } from "@/logic/contactCard/contactForm";
import { editedContact } from "@/logic/contactCard/editedContact";
import { readContactForm } from "@/logic/contactCard/formReading";
import { conflictWith } from "@/logic/contactCard/saveChecks";
import { normalizeNumber } from "@/logic/numbers/phoneNumbers";
import { aContact } from "../../support/builders";
import { aCard } from "../../support/contactCards";

const key = (number) => normalizeNumber(number, "US");
const ANA = aContact("Ana Diaz", "(202) 555-0101", { emails: ["ana@example.com"] });

/** Fills in the form. A list is given as the text of each row, with null to remove one. */
function filledIn(contact, { phones, emails, ...texts }) {
  const form = { ...formOf(contact), ...texts };
  for (const [field, typed] of Object.entries({ phones, emails })) {
    if (!typed) continue;
    form[field] = typed
      .map((text, index) => ({ ...(form[field][index] ?? blankRow(field, field + index)), text }))
      .filter(({ text }) => text !== null);
  }
  return form;
}

const read = (contact, typed) => readContactForm(contact, filledIn(contact, typed));
const saved = (contact, typed) => editedContact(contact, read(contact, typed).edit);
const patchOf = (card, typed, platform = "ios") =>
  cardPatch(card, read(contactOnCard(card), typed).edit, platform);

describe("the contact form", () => {
  it("cleans what was typed or pasted", () => {
    const contact = saved(BLANK_CONTACT, {
      firstName: "  Ine\u0301s ",
      company: "Fern  &  Fig",
      phones: ["\u202a+1 (202)\u00a0555\u20110143\u202c", "", "tel:202-555-0199 ext. 12"],
      emails: [" mailto:ines@example.com "],
      instagram: "https://instagram.com/Ines?igsh=1"
    });
    expect(contact).toMatchObject({
      firstName: "Inés",
      company: "Fern & Fig",
      phones: [{ number: "+1 (202) 555\u20110143" }, { number: "202-555-0199 ext. 12" }],
      emails: ["ines@example.com"],
      instagram: "ines"
    });
  });

  it.each([
    [{ phones: ["1-800-FLOWERS"] }, /one number, in digits/],
    [{ phones: ["12"] }, /one number, in digits/],
    [{ phones: ["202 555 0101 / 202 555 0102"] }, /one number, in digits/],
    [{ phones: ["1".repeat(1_000_000)] }, /at most 40/],
    [{ phones: ["(202) 555-0101", "+12025550101"] }, /already has that number/],
    [{ emails: ["ana@example"] }, /one address/],
    [{ emails: ["a@example.com, b@example.com"] }, /one address/],
    [{ emails: ["ana@example.com", "ANA@example.com"] }, /already has that address/],
    [{ instagram: "ana diaz" }, /Enter a handle/],
    [{ firstName: "a".repeat(101) }, /at most 100/]
  ])("names the cause beside the field (%#)", (typed, message) => {
    expect(Object.values(read(ANA, typed).errors)).toEqual([expect.stringMatching(message)]);
  });

  it("says which fields stopped the save", () => {
    expect(read(ANA, { instagram: "a b", emails: ["ana"] }).message).toBe(
      "Not saved yet. Check the Instagram handle and the email."
    );
  });

  it("refuses a contact with nothing to be listed by", () => {
    expect(read(BLANK_CONTACT, { firstName: " ", instagram: "lee" }).message).toMatch(/a name/);
    expect(read(BLANK_CONTACT, { phones: ["555-0143"] }).ok).toBe(true);
  });

  it("leaves odd values alone when they were not touched", () => {
    const odd = aContact("Ana", "1-800-FLOWERS", { lastName: " Diaz  ", emails: ["none"] });
    expect(read(odd, { company: "Acme" }).edit).toEqual({
      texts: { company: "Acme" },
      phones: [],
      emails: []
    });
  });

  it("counts a removed or emptied row as a change, and a blank new row as none", () => {
    const changed = (phones) => differsFrom(ANA, filledIn(ANA, { phones }));
    expect([[null], [""], ["(202) 555-0101", " "]].map(changed)).toEqual([true, true, false]);
  });
});

describe("the patch for a card", () => {
  const repeated = aCard({
    givenName: "Ana",
    phones: [
      { label: "mobile", number: "(202) 555-0101" },
      { label: null, number: "+12025550101" },
      { label: "pager", number: "ask Bob" },
      { label: "work", number: "202-555-0150" }
    ]
  });

  it("removes a number with its repeats, and keeps an entry that the editor hides", () => {
    expect(patchOf(repeated, { phones: [null, "202-555-0150"] })).toEqual({
      phones: [
        { id: "phones2", number: "ask Bob" },
        { id: "phones3", number: "202-555-0150" }
      ]
    });
  });

  it("changes a number in each repeat, so that the old one does not come back", () => {
    const { phones } = patchOf(repeated, { phones: ["202-555-0177", "202-555-0150"] });
    expect(phones.map(({ number }) => number)).toEqual([
      "202-555-0177",
      "202-555-0177",
      "ask Bob",
      "202-555-0150"
    ]);
  });

  it("keeps a number that differs from the removed one only in its letters", () => {
    const card = aCard({
      company: "Shops",
      phones: [{ number: "1-800-FLOWERS" }, { number: "1-800-PETMEDS" }]
    });
    expect(patchOf(card, { phones: [null, "1-800-PETMEDS"] })).toEqual({
      phones: [{ id: "phones1", number: "1-800-PETMEDS" }]
    });
  });

  it("adds no blank profile when Instagram was cleared outside the app too", () => {
    const { edit } = read({ ...ANA, instagram: "ana" }, { instagram: "" });
    expect(cardPatch(aCard({ givenName: "Ana" }), edit, "ios")).toEqual({});
  });

  it("changes or clears Instagram wherever it is held, and no other profile or link", () => {
    const card = aCard({
      givenName: "Ana",
      socialProfiles: [
        { service: "Twitter", username: "ana" },
        { service: "Instagram", username: "ana", userId: "99" }
      ],
      urlAddresses: [{ url: "https://example.com" }, { url: "instagram.com/ana" }]
    });
    const url = "https://www.instagram.com/ana.d/";
    const untouched = {
      socialProfiles: [{ id: "socialProfiles0" }],
      urlAddresses: [{ id: "urlAddresses0", url: "https://example.com" }]
    };
    expect(patchOf(card, { instagram: "" })).toEqual(untouched);
    expect(patchOf(card, { instagram: "@ana" })).toEqual({});
    expect(patchOf(card, { instagram: "@ana.d" })).toEqual({
      socialProfiles: [
        ...untouched.socialProfiles,
        { id: "socialProfiles1", username: "ana.d", url, userId: "" }
      ],
      urlAddresses: [...untouched.urlAddresses, { id: "urlAddresses1", url }]
    });
  });

  it("leaves the card showing exactly the numbers in the form, and its other entries intact", () => {
    const line = fc.integer({ min: 1, max: 6 });
    const number = fc
      .tuple(fc.constantFrom("202555010", "+1202555010", "(202) 555-010"), line)
      .map((parts) => parts.join(""));
    const typing = fc.array(fc.oneof(fc.constantFrom("keep", null), number), { minLength: 6 });
    fc.assert(
      fc.property(fc.array(number, { maxLength: 5 }), typing, (numbers, actions) => {
        const held = [...numbers, "ask Bob"].map((number) => ({ label: "home", number }));
        const card = aCard({ givenName: "Ana", phones: held });
        const before = contactOnCard(card);
        const typed = actions
          .slice(0, before.phones.length + 1)
          .map((action, row) => (action === "keep" ? (before.phones[row]?.number ?? "") : action));
        fc.pre(read(before, { phones: typed }).ok);

        const phones = patchOf(card, { phones: typed }).phones ?? card.phones;
        const after = contactOnCard({ ...card, phones }).phones.map(({ number }) => number);
        expect(after.map(key).sort()).toEqual(typed.filter(Boolean).map(key).sort());
        const untouched = card.phones.filter(
          ({ number }) =>
            number === "ask Bob" ||
            before.phones.some(
              (one, row) => actions[row] === "keep" && key(one.number) === key(number)
            )
        );
        for (const { id, number } of untouched) {
          expect(phones).toContainEqual(expect.objectContaining({ id, number }));
        }
      }),
      { seed: 3, numRuns: 300 }
    );
  });
});

describe("a change made outside the app while the editor was open", () => {
  const work = { label: "work", number: "202-555-0150" };
  const clash = (outside, typed) =>
    conflictWith({ ...ANA, ...outside }, ANA, read(ANA, typed).edit);

  it("is kept beside an edit of something else", () => {
    const current = { ...ANA, company: "Acme", phones: [...ANA.phones, work] };
    const { edit } = read(ANA, { phones: ["202-555-0177"] });
    expect(conflictWith(current, ANA, edit)).toBeUndefined();
    expect(editedContact(current, edit)).toMatchObject({
      company: "Acme",
      phones: [{ label: "mobile", number: "202-555-0177" }, work]
    });
  });

  it("stops an edit of the same field, unless both agree", () => {
    expect(clash({ company: "Acme" }, { company: "Apex" })).toMatch(/company was also changed/);
    expect(clash({ phones: [work] }, { phones: ["202-555-0177"] })).toMatch(/number was also/);
    expect(clash({ company: "Acme" }, { company: "Acme" })).toBeUndefined();
  });

  it("does not add a number twice when both added it", () => {
    const current = { ...ANA, phones: [...ANA.phones, work] };
    const { edit } = read(ANA, { phones: ["(202) 555-0101", "+1 202 555 0150"] });
    expect(editedContact(current, edit).phones).toEqual(current.phones);
  });

  it.each([
    ["a stranger", aContact("Sam Reed", "202-555-0188")],
    ["someone on the same landline", aContact("Bob Diaz", "(202) 555-0101")],
    ["a namesake", aContact("Ana Diaz", "202-555-0188")]
  ])("stops the save when the id now belongs to %s", (_, other) => {
    expect(clash(other, { company: "Acme" })).toMatch(/someone else/);
  });
});
