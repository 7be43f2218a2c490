import { afterEach, expect, test, vi } from "vitest";
import {
  ADDRESS_BOOK_KEY,
  readPracticeContacts,
  writePracticeContact
} from "@/services/practice/practiceStorage";
import { aContact } from "../../support/builders";

const [ana, ben, cy] = ["Ana", "Ben", "Cy"].map((name) => aContact(name, "+12025550101"));

function storeBook(text) {
  const values = new Map([[ADDRESS_BOOK_KEY, text]]);
  const setItem = vi.fn((key, value) => values.set(key, value));
  vi.stubGlobal("localStorage", { getItem: (key) => values.get(key), setItem });
  return { setItem, stored: () => JSON.parse(values.get(ADDRESS_BOOK_KEY)) };
}

afterEach(() => vi.unstubAllGlobals());

test.each([0, 2])("saves into a practice book that is indented by %i", (indent) => {
  const { stored } = storeBook(JSON.stringify([ana, ben], null, indent));
  const edited = { ...ana, company: '$& "Sons"' };
  writePracticeContact(edited);
  writePracticeContact(cy);
  expect(stored()).toEqual([edited, ben, cy]);
  expect(readPracticeContacts()).toEqual(stored());
});

test("adds to an empty practice book", () => {
  const { stored } = storeBook("[]");
  writePracticeContact(ana);
  expect(stored()).toEqual([ana]);
});

test("a write that the browser refuses fails, and changes nothing", () => {
  storeBook(JSON.stringify([ana])).setItem.mockImplementation(() => {
    throw new Error("Full");
  });
  expect(() => writePracticeContact(ben)).toThrow("Full");
  expect(readPracticeContacts()).toEqual([ana]);
});
