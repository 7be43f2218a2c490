import { describe, expect, it } from "vitest";
import { findCreated, showsEdit, showsName } from "@/logic/contactCard/saveChecks";
import { afterRead, buildDirectory } from "@/logic/contacts/directory";
import { aContact } from "../../support/builders";

const lee = aContact("Lee Park", "(202) 555-0177");
const ana = aContact("Ana Diaz", "+12025550101");

it.each([
  ["Ana Diaz", "Anna Diaz", "Anna", true],
  ["Dr. Ana Diaz", "Dr. Anna Diaz", "Anna", true],
  ["Anna Diaz", "Anna Diaz", "Anna", true],
  ["Ana Diaz", "Diaz", "", true],
  ["Ana Diaz", "Ana Diaz", "Anna", false],
  ["Anabel Diaz", "Anabel Diaz", "Ana", false],
  ["ana Diaz", "ana Diaz", "Ana", false],
  ["Ana Diaz", "Ana Diaz", "", false]
])("%s shown as %s after the first name became '%s': saved is %s", (was, now, givenName, saved) => {
  expect(showsName(now, was, { givenName, familyName: "Diaz" })).toBe(saved);
});

it("notices a number or a text that the phone did not keep", () => {
  const shows = (edit) => showsEdit(lee, { texts: {}, phones: [], emails: [], ...edit });
  const adding = (text) => ({ phones: [{ to: { label: "mobile", text } }] });

  expect(shows({ ...adding("+12025550177"), texts: { firstName: "Lee", company: "" } })).toBe(true);
  expect(shows(adding("+12025550178"))).toBe(false);
  expect(shows({ texts: { company: "Acme" } })).toBe(false);
});

describe("the contact that the phone's form made", () => {
  function found(before, after) {
    const directory = buildDirectory(before);
    return findCreated(lee, directory, afterRead(directory, after))?.deviceContactId;
  }

  it("is found though its name or number was altered there", () => {
    expect(found([ana], [ana, aContact("Leo Park", "+12025550177")])).toBe("Leo Park");
    expect(found([ana], [ana, aContact("Lee Park", "+12025550178")])).toBe("Lee Park");
  });

  it("is found after Android joined it to an existing one", () => {
    expect(found([aContact("Lee Park")], [lee])).toBe("Lee Park");
  });

  it("is never someone who arrived meanwhile, nor a twin who was there before", () => {
    expect(found([], [ana])).toBeUndefined();
    expect(found([lee], [lee])).toBeUndefined();
  });
});
