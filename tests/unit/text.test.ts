import fc from "fast-check";
import { expect, onTestFinished, test, vi } from "vitest";
import { boundedName, boundedText, nameKey, normalizeText } from "@protocol/text";

const FAMILY = "👩‍👩‍👧";

test("invisible characters don't make a name, or a different one", () => {
  for (const blank of ["\u200b", " \u2060\u200d ", "\u3164", "\u2800\ufe0f"]) {
    expect(nameKey(blank)).toBe("");
    expect(nameKey(`Buyers${blank}`)).toBe(nameKey("buyers"));
  }
  expect(nameKey(FAMILY)).toBe(FAMILY);
  expect(boundedName("A name", 40).parse(FAMILY)).toBe(FAMILY);
});

test.each([
  ["accents", "\u0301\u0316"],
  ["marks beyond the basic plane", "\u{1d165}\u{1d167}"],
  ["Tibetan vowels", "\u0f73"],
  ["accents between invisible characters", "\u0301\u0316\u200b"]
])("a pile of %s is refused without being sorted", (_, marks) => {
  const normalize = vi.spyOn(String.prototype, "normalize");
  onTestFinished(() => normalize.mockRestore());
  for (const count of [2000, 80_000]) {
    const pile = `a${marks.repeat(count)}`;
    for (const rule of [boundedName("A name", 40), boundedText("The message", 1600)]) {
      expect(rule.safeParse(pile).error.issues[0].message).toMatch(/at most/);
    }
    expect(nameKey(pile)).toMatch(/^a/);
  }
  expect(normalize.mock.contexts.filter((text) => /\p{M}{31}/u.test(text))).toEqual([]);
});

test("text with no such pile is normalized and measured as composed", () => {
  const property = fc.property(
    fc.string({ unit: "grapheme", maxLength: 400, size: "max" }),
    (text) => {
      for (const form of ["NFC", "NFKD"])
        expect(normalizeText(text, form)).toBe(text.normalize(form));
    }
  );
  fc.assert(property, { seed: 15, numRuns: 100 });
  const message = boundedText("The message", 1600);
  expect(message.safeParse("\u03b1\u0314\u0342\u0345".repeat(1600)).success).toBe(true);
  expect(message.safeParse("e\u0301".repeat(1601)).success).toBe(false);
});
