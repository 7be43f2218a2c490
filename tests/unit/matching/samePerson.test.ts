import { describe, expect, test } from "vitest";
import { buildDirectory } from "@/logic/contacts/directory";
import { compareContacts } from "@/logic/matching/samePerson";
import { locateMarks, markOf } from "@/logic/sending/personMarks";
import { aContact, idOf } from "../../support/builders";

const IOS_ID = `${idOf("Ana")}:ABPerson`;
const [HERS, ANOTHER] = ["+12025550101", "+12025550199"];
const entry = (deviceContactId, name, number?) => aContact(name, number, { deviceContactId });

const CASES = [
  ["a new id", entry("7", "Ana", HERS), entry("8", "ANA", HERS), "same"],
  ["no numbers", entry("7", "Ana"), entry("8", "Ana"), "same"],
  ["a new number", entry("7", "Ana", HERS), entry("7", "Ana", ANOTHER), "edited"],
  ["a first number", entry("7", "Ana"), entry("7", "Ana", HERS), "edited"],
  ["all new on iOS", entry(IOS_ID, "Ana", HERS), entry(IOS_ID, "Bo", ANOTHER), "edited"],
  ["a new name on Android", entry("7", "Ana", HERS), entry("7", "Bo", HERS), "doubtful"],
  ["all new on Android", entry("7", "Ana", HERS), entry("7", "Bo", ANOTHER), "other"],
  ["no names", entry("7", "", HERS), entry("7", "", ANOTHER), "other"],
  ["a namesake", entry("7", "Ana", HERS), entry("8", "Ana", ANOTHER), "other"],
  ["a shared number", entry("7", "Ana", HERS), entry("8", "Bo", HERS), "other"]
];

describe("the same person", () => {
  test.each(CASES)("is judged alike from contacts and stored marks: %s", (_, old, now, is) => {
    expect(compareContacts(old, now)).toBe(is);
    const { found, doubtful } = locateMarks(buildDirectory([now]), [markOf(old)]);
    expect([found.has(0), doubtful.has(0)]).toEqual([is !== "other", is === "doubtful"]);
  });

  test("has their number in any spelling", () => {
    expect(compareContacts(entry("7", "Ana", HERS), entry("8", "Ana", "202.555.0101"))).toBe(
      "same"
    );
  });

  test("keeps their own mark when they take over the id of someone on their landline", () => {
    const [ana, bob] = [entry("7", "Ana", HERS), entry("7", "Bob", HERS)];
    for (const stored of [[ana, bob].map(markOf), [bob, ana].map(markOf)]) {
      const { found, doubtful } = locateMarks(buildDirectory([bob]), stored);
      expect([found.get(0), doubtful.size]).toEqual([markOf(bob), 0]);
    }
  });
});
