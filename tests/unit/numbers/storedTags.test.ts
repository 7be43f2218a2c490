import { expect, test } from "vitest";
import { normalizeNumber } from "@/logic/numbers/phoneNumbers";
import { aLink } from "../../support/builders";
import { anAccount, person } from "../matching/account";

// The first number of each is the one in the link's key, and is not the one that is texted.
test.each([
  ["faxHome", "202-555-0101", "home"],
  ["work", "202-555-0101", "Cell 2"],
  ["mobile", "*67 202-555-0104", "home"],
  ["mobile", "202-555-0152/53", "home"],
  ["mobile", "202-555-0152 (2)", "home"],
  ["mobile", "1-800-FLOWERS", "home"],
  ["mobile", "911", "home"]
])("a tag stored under the %s number %j stays on its contact", async (label, number, other) => {
  const phones = [
    { label, number },
    { label: other, number: "202-555-0199" }
  ];
  const account = await anAccount();
  const stored = aLink("Buyers", person(7, "Ana Diaz", normalizeNumber(number, "US")));
  await account.api.push({ contactTags: [stored] });

  const phone = await account.phoneWith([person(7, "Ana Diaz", "", { phones })]);
  phone.tag(7, "Gym");
  await phone.sync();
  expect(phone.shown()).toEqual({ 7: ["Buyers", "Gym"] });
  const keys = (await account.allLinks()).map((link) => link.contactKey);
  expect(keys).toEqual([stored.contactKey, stored.contactKey]);

  const newPhone = await account.phoneWith([person(91, "Ana Diaz", "", { phones })]);
  expect(newPhone.shown()[91]).toContain("Gym");
});
