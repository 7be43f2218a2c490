import { allFakers } from "@faker-js/faker";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { checkGreeting } from "@/logic/contacts/greeting";
import { aContact } from "../../support/builders";

const check = (firstName: string, lastName = "Patel", middleName?: string) =>
  checkGreeting(aContact("", "", { firstName, middleName, lastName }));

// prettier-ignore
describe("a first name", () => {
  test.each([
    "Mary Ann", "DJ", "AJ", "T.J.", "José", "小龍", "Jean-Luc", "Min-jun", "Min ho", "D’Andre", "deShawn",
    "María del Carmen", "Ana & Bob", "Mary J.", "Dean", "Mom", "Son", "Md", "Gen", "Al", "Ольга", "ნინო", "محمد",
    "علی\u200cرضا", "प्रिया", "민수", "ジョン・ポール", "\u202aAna\u202c", " Ana ", ""
  ])("reads well as %j", (name) => {
    expect(check(name)).toBeUndefined();
  });

  test.each([
    ["AARON", "Aaron"], ["abby", "Abby"], ["ED", "Ed"], ["dj", "DJ"], ["aARON", "Aaron"], ["JOhn", "John"],
    ["MARY-KATE", "Mary-Kate"], ["MCKENZIE", "McKenzie"], ["d'andre", "D'Andre"], ["ОЛЬГА", "Ольга"],
    ["ΝΊΚΟΣ", "Νίκος"], ["İPEK", "İpek"], ["MARÍA DEL CARMEN", "María del Carmen"],
    ["Dr.", "Dr. Patel"], ["DR", "Dr Patel"], ["Mr. & Mrs.", "Mr. & Mrs. Patel"], ["Dr. Sam", "Sam"],
    ["Dr.Sam", "Sam"], ["mrs ana", "Ana"], ["J. Robert", "Robert"], ["Judge", "Judge Patel"],
    ["Gen. Sam", "Sam"], ["Mister Sam", "Sam"], ["Ana.", "Ana"],
    ["Angela (buyer 2019)", "Angela"], ["ANGELA [old", "Angela"], ["(work) Bo", "Bo"], ["小龍（客户）", "小龍"],
    ['Robert "Bob"', "Robert"], ["Ana 2", "Ana"], ["Ana2", "Ana"], ["Ana - open house", "Ana"],
    ["Ana from gym", "Ana"], ["Ana Realtor", "Ana"], ["Ana plumber", "Ana"], ["Ana HOT", "Ana"],
    ["Ana ❤️", "Ana"], ["*Ana", "Ana"], ["zz Ana", "Ana"], ["Ana??", "Ana"], ["Ana, CPA", "Ana"]
  ])("is flagged as %j, and is likely %j", (name, likely) => {
    expect(check(name)).toEqual({ likely });
  });

  test.each(["ana@example.com", "202-555-0143", "?", "J.", "Unknown", "N/A", "🎉"])(
    "is flagged as %j, with no guess",
    (name) => {
      expect(check(name)).toEqual({});
    }
  );

  test("is looked for in the other fields when it was typed in the wrong one", () => {
    expect(check("Dr.", "Jane Smith")).toEqual({ likely: "Jane" });
    expect(check("Dr.", "Smith", "Jane")).toEqual({ likely: "Jane" });
    expect(check("Dr. Jane Smith", "")).toEqual({ likely: "Jane" });
    expect(check("Smith, Jane", "")).toEqual({ likely: "Jane" });
  });

  test("is never guessed to be a bare family name", () => {
    expect([check("Mrs. Jones", ""), check("Dr.", "")]).toEqual([{}, {}]);
  });
});

test("any text is answered, and a guess is never blank or the same text", () => {
  const property = fc.property(fc.string({ unit: "grapheme", maxLength: 12 }), (name) => {
    expect(["", name]).not.toContain(check(name)?.likely);
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});

const CASED = ["en", "en_IN", "en_NG", "es_MX", "pt_BR", "fr", "de", "pl", "tr", "vi", "ru", "el"];
const CASELESS = ["zh_CN", "ja", "ko", "ar", "he", "th", "ka_GE"];

test.each([1, 2, 3])("of 500 names, 95%% of the spoiled and 1%% of the rest: seed %i", (seed) => {
  const { helpers } = allFakers.base;
  for (const locale of ["base", ...CASED, ...CASELESS]) allFakers[locale].seed(seed);
  const anyScript = [
    (name) => `${helpers.arrayElement(["Dr.", "Mr", "Mrs.", "Prof."])} ${name}`,
    () => helpers.arrayElement(["Dr.", "Ms", "Rev."]),
    (name) => `${name} ${helpers.arrayElement(["(buyer 2019)", "[gym]", "2", "- Zillow", "work"])}`
  ];
  const withCase = [...anyScript, (name) => name.toUpperCase(), (name) => name.toLowerCase()];

  const missed: string[] = [];
  const needless: string[] = [];
  for (let index = 0; index < 500; index++) {
    const locale = helpers.arrayElement([...CASED, ...CASELESS]);
    const { person } = allFakers[locale];
    const isSpoiled = index % 10 === 0;
    const spoil = helpers.arrayElement(CASED.includes(locale) ? withCase : anyScript);
    const name = isSpoiled ? spoil(person.firstName()) : person.firstName();
    const isFlagged = check(name, person.lastName()) !== undefined;
    if (isFlagged !== isSpoiled) (isSpoiled ? missed : needless).push(name);
  }
  expect(missed.length / 50, missed.join()).toBeLessThanOrEqual(0.05);
  expect(needless.length / 450, needless.join()).toBeLessThanOrEqual(0.01);
});
