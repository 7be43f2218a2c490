import { expect } from "@playwright/test";
import { aContact } from "../../support/builders";

export const numbered = (names) =>
  names.map((name, place) => aContact(name, `+1202${5_550_100 + place}`));
export const [ana, bo, cy, di] = numbered(["Ana Diaz", "Bo Lund", "Cy Okoro", "Di Zed"]);

export function contactsTab(page) {
  const rows = page.getByTestId("contact-row");
  return {
    rows,
    row: (name) => rows.filter({ hasText: name }),
    count: page.getByTestId("match-count"),
    search: page.getByLabel("Search contacts"),
    tick: (name) => page.getByRole("checkbox", { name, exact: true }),
    expectListed: (...people) =>
      expect(rows).toHaveText(people.map((person) => new RegExp(person.firstName)))
  };
}
