import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { describeSegments, lengthError } from "@/logic/sending/messageLength";
import { fixNearMisses, nearMissesIn, placeholderProblem } from "@/logic/sending/nearMisses";
import { renderMessage, unknownBracesIn } from "@/logic/sending/rendering";
import { digestText } from "@/logic/sending/texted";

describe("rendering", () => {
  test("placeholders ignore case, values are trimmed and unknown braces stay", () => {
    const body = "{first name} {FIRST NAME} {Nick}";
    expect(renderMessage(body, { firstName: " Dana " })).toBe("Dana Dana {Nick}");
    expect(unknownBracesIn(body)).toEqual(["{Nick}"]);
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

  test.each([
    ["Hi {First Name}, see you", "Hi, see you"],
    ["{First Name}, see you", "see you"],
    ["{First Name}! Big news", "Big news"],
    ["{First Name} - big news", "big news"],
    ["Hello.\n{First Name}: call me", "Hello.\ncall me"],
    ["Big news! {First Name}, call me", "Big news! call me"],
    ["Hi {First Name} {Last Name}!", "Hi!"],
    ["Thanks, {First Name}!", "Thanks!"],
    ["Thanks, {First Name} {Last Name}.", "Thanks."],
    ["Thanks, {First Name}", "Thanks"],
    ["Thanks, {First Name}\nRita", "Thanks\nRita"],
    ["Well, {First Name}, see you", "Well, see you"],
    ["Hi {Last Name}, {First Name}, ready?", "Hi, ready?"],
    ["Are you in, {First Name}?", "Are you in?"],
    ["Hi {First Name}... call me", "Hi... call me"],
    ["Your team ({Company}) is in", "Your team is in"],
    ["You (and {Company}) are in", "You (and) are in"],
    ["Hi\u00a0{First Name}\u00a0!", "Hi!"],
    ["Hi {First Name}—see you", "Hi—see you"],
    ["{First Name}—see you", "see you"],
    ["Lunch at {Company}'s office", "Lunch at office"],
    ["¿{First Name}, vienes?", "¿vienes?"],
    ["Hi {First Name} :)", "Hi :)"],
    ["Rates at {Company} .5% lower", "Rates at .5% lower"],
    ["{First Name}，你好", "你好"],
    ["مرحبا {First Name}، أهلا", "مرحبا، أهلا"]
  ])("a missing value leaves no stray punctuation in %j", (body, text) => {
    expect(renderMessage(body, {})).toBe(text);
  });

  test.each(["{First\u00a0Name}", "{First\u202fName}", "{\u200bFirst Name}"])(
    "the pasted placeholder %j is filled in, and is no near miss",
    (body) => {
      expect(renderMessage(body, { firstName: "Ana" })).toBe("Ana");
      expect(placeholderProblem(body)).toBeUndefined();
    }
  );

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

describe("near misses", () => {
  const misses = {
    "{First Name}": [
      ...["{{First Name}}", "{FirstName}", "{first_name}", "[First Name]", "{ First Name }"],
      ...["{{ contact.first_name }}", "<first name>", "<<FirstName>>", "(First Name)", "{Name}"],
      ...["{First Name", "First Name}", "{First Name]", "{First Name}}", "{Frist Name}", "[name]"],
      ...[
        "*|FNAME|*",
        "%FIRSTNAME%",
        "${firstName}",
        "$first_name",
        "FIRST_NAME",
        "｛First Name｝"
      ],
      ...["@FirstName", "【First Name】", "[First\u200b Name]"]
    ],
    "{Last Name}": ["{LastName}", "[last-name]", "{Surname}", "{Last Nme}", "{last}"],
    "{Company}": ["{Company Name}", "[Company]", "{{company}}", "{Compnay}", "{Organization}"]
  };
  const rows = Object.entries(misses).flatMap(([meant, all]) => all.map((each) => [each, meant]));

  test.each(rows)("%s goes out as written, and is fixed to %s", (written, meant) => {
    const body = `Hi ${written}, see you`;
    expect(renderMessage(body, { firstName: "Ana", lastName: "Diaz", company: "Acme" })).toBe(body);
    expect(placeholderProblem(body)?.fix).toBe(`Use ${meant}`);
    expect(fixNearMisses(body)).toBe(`Hi ${meant}, see you`);
  });

  test.each([
    "Hi {First Name}{Last Name} ({Company}) [{company}] #{Company}",
    "Write to ana@firstname.example",
    "Reply with your first name and company",
    "Come (first) or [last], 10% off and 20% more <3 [photo]"
  ])("%j has none", (body) => {
    expect(nearMissesIn(body)).toEqual([]);
    expect(fixNearMisses(body)).toBe(body);
  });

  test.each(["[Your Name]", "[Full Name]", "[Property Address]", "[insert price]"])(
    "the unfilled blank %s is flagged with no fix",
    (blank) => {
      expect(placeholderProblem(`Hi, this is ${blank}`)).toEqual({
        message: `${blank} isn't a placeholder, and will go out as written.`
      });
    }
  );

  test("several are fixed at once, and other braces are flagged with no fix", () => {
    expect(fixNearMisses("[First Name] of {{Company}}")).toBe("{First Name} of {Company}");
    expect(placeholderProblem("At {Time}")).toEqual({
      message: "{Time} isn't a placeholder, and will go out as written."
    });
  });
});

describe("length", () => {
  test("plain text shows no counter up to 160 characters, then one segment for each 153", () => {
    expect(describeSegments("a".repeat(160))).toBeUndefined();
    expect(describeSegments("a".repeat(161))).toBe("161 characters · 2 segments");
    expect(describeSegments("a".repeat(306))).toContain("2 segments");
    expect(describeSegments("a".repeat(307))).toContain("3 segments");
  });

  test("one character beyond the SMS alphabet makes every segment shorter", () => {
    expect(describeSegments(`${"a".repeat(150)}🎉`)).toContain("3 segments");
    expect(describeSegments("я".repeat(70))).toBeUndefined();
    expect(describeSegments("я".repeat(71))).toContain("2 segments");
  });

  test("a euro sign takes the room of two letters", () => {
    expect(describeSegments("€".repeat(80))).toBeUndefined();
    expect(describeSegments("€".repeat(81))).toBe("81 characters · 2 segments");
  });

  test("a text past 1,600 characters says how many to remove", () => {
    expect(lengthError("🎉".repeat(1600))).toBeUndefined();
    expect(lengthError("a".repeat(1603))).toContain("Remove 3.");
  });
});

test("capitals, spacing and invisible characters don't make another message", () => {
  expect(digestText(" OPEN  house\u200b on\u00a0Sunday\u2060")).toBe(
    digestText("Open house on Sunday")
  );
  expect(digestText("Open house on Monday")).not.toBe(digestText("Open house on Sunday"));
});
