import fc from "fast-check";
import examples from "libphonenumber-js/examples.mobile.json";
import { getCountries, getExampleNumber } from "libphonenumber-js/max";
import { describe, expect, test } from "vitest";
import { isSameNumber, numberEnding, numberMap } from "@/logic/numbers/sameNumber";

// prettier-ignore
const SPELLINGS = [
  ["+1 202 555 0143", "(202) 555-0143", "1-202-555-0143", "001 202 555 0143", "202.555.0143 x12"],
  ["+44 7700 900123", "07700 900123", "0044 7700 900123", "011 44 7700 900123", "447700900123", "+44 (0)7700 900123", "+44 07700 900123", "7700 900123"],
  ["+91 91723 45678", "91723 45678", "091723 45678", "919172345678"],
  ["+7 912 345-67-89", "8 912 345 67 89", "912 345 67 89", "79123456789"],
  ["+36 20 123 4567", "06 20 123 4567", "20 123 4567"],
  ["+52 1 55 1234 5678", "+52 55 1234 5678", "55 1234 5678", "044 55 1234 5678", "045 55 1234 5678"],
  ["+55 11 98765 4321", "+55 11 8765 4321", "(11) 8765-4321", "(11) 98765-4321", "011 98765-4321"],
  ["+55 21 99765 4321", "(21) 9765-4321", "(21) 99765-4321"],
  ["+54 9 11 2345 6789", "+54 11 2345 6789", "011 15 2345-6789", "11 2345 6789", "11 15 2345 6789"],
  ["+54 9 2202 12 3456", "02202 15 12-3456", "+54 2202 12 3456", "2202 123456"],
  ["+54 9 351 515 1515", "0351 15 515-1515", "351 515 1515"],
  ["+225 07 08 12 34 56", "+225 08 12 34 56", "07 08 12 34 56", "08 12 34 56"],
  ["+229 01 97 12 34 56", "+229 97 12 34 56", "97 12 34 56"],
  ["+376 312 345", "312 345"]
];

describe("the same number", () => {
  test.each(SPELLINGS)("%s is one number in each of its spellings", (...spellings) => {
    const pairs = spellings.flatMap((a) => spellings.map((b) => [a, b]));
    expect(pairs.filter(([a, b]) => !isSameNumber(a, b))).toEqual([]);
  });

  test.each([
    ["+44 20 2555 0143", "(202) 555-0143"],
    ["0044 20 2555 0143", "(202) 555-0143"],
    ["011 44 20 2555 0143", "(202) 555-0143"],
    ["+44 20 2555 0143", "+1 202 555 0143"],
    ["+212025550143", "+12025550143"],
    ["+212025550143", "2025550143"],
    ["202-555-0143", "303-555-0143"],
    ["+34 612 345 678", "06 12 34 56 78"],
    ["+55 11 93456 7890", "+55 11 3456 7890"],
    ["+55 11 98765 4321", "(21) 98765-4321"],
    ["+225 01 08 12 34 56", "+225 07 08 12 34 56"],
    ["22395", "202-552-2395"],
    ["1-800-FLOWERS", "1-800-MATTRESS"],
    ["", ""]
  ])("%j and %j are two numbers", (a, b) => {
    expect([isSameNumber(a, b), isSameNumber(b, a)]).toEqual([false, false]);
  });

  test("a number with no area code is the one that it is short for", () => {
    expect(isSameNumber("555-0143", "+1 202 555 0143")).toBe(true);
    expect(isSameNumber("202 555 0143", "555-0143")).toBe(true);
  });

  test("the area code that is left off can have up to four digits", () => {
    expect(isSameNumber("555 0143", "+49 6221 555 0143")).toBe(true);
    expect(isSameNumber("555 0143", "+49 6221 9555 0143")).toBe(false);
  });

  test("every country's mobile is the same at home and from abroad", () => {
    const missed = getCountries().filter((country) => {
      const example = getExampleNumber(country, examples);
      // A few islands' numbers are as short as short codes.
      if (example.nationalNumber.length < 6) return false;
      const atHome = example.formatNational();
      const abroad = [example.number, example.number.replace("+", "00")];
      return !abroad.every((number) => isSameNumber(number, atHome));
    });
    expect(missed).toEqual([]);
  });

  test("the lookup agrees with the rule, which is the same both ways round", () => {
    const prefix = fc.constantFrom("", "0", "1", "+1", "+44", "0044", "+52", "+521", "+549", "+55");
    const area = fc.constantFrom("", "11", "119", "202", "1115", "551");
    const number = fc
      .tuple(prefix, area, fc.constantFrom("5550143", "87654321", "911"))
      .map((parts) => parts.join(" "));
    const property = fc.property(fc.array(number), number, (held, asked) => {
      const lookup = numberMap<string>();
      for (const each of held) lookup.add(each, each);
      const expected = held.filter((each) => isSameNumber(asked, each));
      expect(lookup.get(asked)).toEqual(expected);
      expect(lookup.has(asked)).toBe(expected.length > 0);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test("an ending leaves out an extension", () => {
    const written = ["+12025550143", "202-555-0143 x12", "*67 202-555-0143", "911", ""];
    expect(written.map(numberEnding)).toEqual(["5550143", "5550143", "5550143", "911", ""]);
  });
});
