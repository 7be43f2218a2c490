import fc from "fast-check";
import examples from "libphonenumber-js/examples.mobile.json";
import { getCountries, getExampleNumber } from "libphonenumber-js/min";
import { describe, expect, test, vi } from "vitest";
import * as phoneNumbers from "@/logic/numbers/phoneNumbers";
import { nameDigester } from "@/logic/matching/digests";
import { numberReader } from "@/logic/numbers/numberReader";
import { aContact } from "../../support/builders";

describe("reading numbers in bulk", () => {
  test("gives what the parser gives, in every region", () => {
    const digits = (maxLength) =>
      fc.string({ unit: fc.constantFrom(..."0123456789"), maxLength, size: "max" });
    const regions = [...getCountries(), "", "ZZ"];
    for (const [seed, region] of regions.entries()) {
      const read = numberReader(region);
      const example = getExampleNumber(region, examples) ?? getExampleNumber("GB", examples);
      const { countryCallingCode: code, nationalNumber } = example;
      const opening = fc.constantFrom("", "0", "1", "8", "00", code, `+${code} `, `+${code} (0)`);
      const nearExample = fc
        .tuple(fc.nat(nationalNumber.length), digits(1), fc.nat(1e9))
        .map(([kept, extra, noise]) => {
          const rest = String(noise).repeat(15).slice(kept, nationalNumber.length);
          return nationalNumber.slice(0, kept) + rest + extra;
        });
      const written = fc.oneof(
        fc.constantFrom(example.formatNational(), example.formatInternational()),
        fc.tuple(opening, nearExample).map((parts) => parts.join("")),
        fc.tuple(opening, nearExample).map((parts) => parts.join("")),
        fc.tuple(fc.constantFrom("", "+", "(+", "*"), digits(15)).map((parts) => parts.join(""))
      );
      const numbers = fc.sample(written, { seed, numRuns: 40 });
      const differs = (number) => read(number) !== phoneNumbers.normalizeNumber(number, region);
      expect(numbers.filter(differs), region).toEqual([]);
    }
  });

  test("parses only what is unusual", () => {
    const parse = vi.spyOn(phoneNumbers, "normalizeNumber");
    const ordinary = ["(202) 555-0143", "1 202.555.0143", "+1 202 555 0143", "2025550143"];
    const unusual = ["202-555-0143 x12", "011 1 202 555 0143", "２０２５５５０１４３"];
    const read = numberReader("US");
    expect(new Set([...ordinary, ...unusual].map(read))).toEqual(new Set(["+12025550143"]));
    expect(numberReader("GB")("07700 900123")).toBe("+447700900123");
    expect(parse.mock.calls.map(([number]) => number)).toEqual(unusual);
  });
});

describe("the name digest", () => {
  const digest = (name, fields = {}) => nameDigester("user-1")(aContact(name, undefined, fields));

  test("is a stored format, and never changes", () => {
    const names = ["Ana Diaz", "Łukasz Søren", "Ελένη", "山田 太郎"];
    expect(names.map((name) => digest(name))).toMatchInlineSnapshot(`
      [
        "ih4s53yh7rhv",
        "eg0q3sgs3s2u",
        "ye8xlcdo03uq",
        "g96qt579lb3d",
      ]
    `);
  });

  test("ignores case, spacing, accents and how a name is split", () => {
    const typed = ["Inés O’Quill", " INE\u0301S  o'quill "].map((name) => digest(name));
    const unsplit = digest("", { lastName: "ines o'quill" });
    expect(typed).toEqual([unsplit, unsplit]);
  });

  test("differs between accounts, and tells nameless contacts apart", () => {
    const digests = [
      digest("Ana"),
      nameDigester("user-2")(aContact("Ana")),
      digest("", { company: "Acme" }),
      digest("", { company: "Apex" }),
      digest("", { emails: ["ana@example.com"] })
    ];
    expect(new Set(digests).size).toBe(digests.length);
  });
});
