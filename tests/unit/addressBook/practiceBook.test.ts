import { afterEach, expect, test, vi } from "vitest";
import { readPracticeContacts, writePracticeContacts } from "@/services/practice/practiceStorage";
import { aContact } from "../../support/builders";

afterEach(() => vi.unstubAllGlobals());

test("a write that the browser refuses fails, and changes nothing", () => {
  const [ana, ben] = ["Ana", "Ben"].map((name) => aContact(name, "+12025550101"));
  vi.stubGlobal("localStorage", {
    getItem: () => JSON.stringify([ana]),
    setItem() {
      throw new Error("Full");
    }
  });
  expect(() => writePracticeContacts([ana, ben])).toThrow("Full");
  expect(readPracticeContacts()).toEqual([ana]);
});
