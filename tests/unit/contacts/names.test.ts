import { expect, test } from "vitest";
import { buildDirectory, numberToTellApart } from "@/logic/contacts/directory";
import { displayName, initialsOf } from "@/logic/contacts/names";
import { aContact } from "../../support/builders";

test.each([
  [{ firstName: "小龍", lastName: "李" }, "李小龍", "李"],
  [{ firstName: "さくら", lastName: "佐々木" }, "佐々木さくら", "佐"],
  [{ firstName: "たろう", lastName: "やまだ" }, "やまだ たろう", "や"],
  [{ firstName: "민수", lastName: "김" }, "김민수", "김"],
  [{ firstName: "Bruce", lastName: "李" }, "Bruce 李", "B李"],
  [{ firstName: "Ana", middleName: "Luz", lastName: "Diaz", nickname: "Nita" }, "Ana Diaz", "AD"],
  [{ nickname: "Papa", company: "Acme" }, "Papa", "P"],
  [{ middleName: "Luz" }, "Luz", "L"],
  [{}, "202-555-0143", ""]
])("%j is listed as %j", (fields, name, initials) => {
  const contact = aContact("", "202-555-0143", fields);
  expect([displayName(contact), initialsOf(contact)]).toEqual([name, initials]);
});

test("only the rows that share a name show a number, or else an email", () => {
  const directory = buildDirectory([
    aContact("José Ruiz", "202-555-0101"),
    aContact("Ana", "202-555-0102"),
    aContact("JOSE RUIZ", "", { emails: ["jr@example.com"] }),
    aContact("José Ruiz Jr", "202-555-0103")
  ]);
  expect(directory.contacts.map((_, row) => numberToTellApart(directory, row, "US"))).toEqual([
    undefined,
    "202-555-0101",
    "jr@example.com",
    undefined
  ]);
});
