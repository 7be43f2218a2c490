import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { countSegments, describeSegments, lengthError } from "@/logic/sending/messageLength";
import { renderMessage, unknownBracesIn } from "@/logic/sending/rendering";

describe("rendering", () => {
  test("placeholders ignore case, values are trimmed and unknown braces stay", () => {
    const body = "{first name} {FIRST NAME} {Nick}";
    expect(renderMessage(body, { firstName: " Dana " })).toBe("Dana Dana {Nick}");
    expect(unknownBracesIn(body)).toBe("{Nick}");
  });

  test.each([
    ["Hi {First Name} {Last Name} at 5", "Hi Dana at 5"],
    ["Hi {First Name} from {Company}", "Hi Dana from"],
    ["{Company} {Last Name} says hi", "says hi"],
    ["Hi {Last Name}\n\n{Company} at 5", "Hi\n\nat 5"],
    ["a {Last Name} {Company} b", "a b"],
    ["a{Company}b", "ab"],
    ["Two  spaces of my own, {Company} kept", "Two  spaces of my own, kept"]
  ])("a missing value closes its own gap in %j", (body, text) => {
    expect(renderMessage(body, { firstName: "Dana", company: "  " })).toBe(text);
  });

  test("a value is inserted exactly as it is", () => {
    const contact = { firstName: "Dana", company: "{First Name} $& Sons" };
    expect(renderMessage("At {Company}!", contact)).toBe("At {First Name} $& Sons!");
  });

  test("any message is its words and values, in order, with every line kept and no double space", () => {
    const fields = {
      "{First Name}": "firstName",
      "{LAST NAME}": "lastName",
      "{company}": "company"
    };
    const word = fc.constantFrom(...Object.keys(fields), "hi", "{x}", "é🎉", "$1", "}", "{");
    const value = fc.constantFrom(undefined, "", " ", " Ana ", "{Company}", "$&", "de la Cruz");
    const person = fc.record({ firstName: value, lastName: value, company: value });

    fc.assert(
      fc.property(fc.array(fc.array(word)), person, (lines, contact) => {
        const fill = (each) => (each in fields ? (contact[fields[each]] ?? "").trim() : each);
        const expected = lines.map((words) => words.map(fill).filter(Boolean).join(" "));
        const body = lines.map((words) => words.join(" ")).join("\n");
        expect(renderMessage(body, contact)).toBe(expected.join("\n").trim());
      }),
      { seed: 11, numRuns: 1000 }
    );
  });
});

describe("length", () => {
  test("plain text shows no counter up to 160 characters, then one segment for each 153", () => {
    expect(describeSegments("a".repeat(160))).toBeUndefined();
    expect(describeSegments("a".repeat(161))).toBe("161 characters · 2 segments");
    expect(countSegments("a".repeat(306))).toBe(2);
    expect(countSegments("a".repeat(307))).toBe(3);
  });

  test("one character beyond the SMS alphabet makes every segment shorter", () => {
    expect(countSegments(`${"a".repeat(150)}🎉`)).toBe(3);
    expect(countSegments("я".repeat(70))).toBe(1);
    expect(countSegments("я".repeat(71))).toBe(2);
  });

  test("a text past 1,600 characters says how many to remove", () => {
    expect(lengthError("🎉".repeat(1600))).toBeUndefined();
    expect(lengthError("a".repeat(1603))).toContain("Remove 3.");
  });
});
