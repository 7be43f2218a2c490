import { aContact, aLink, idOf, someTags } from "../support/builders";
import { expect, test } from "./support/test";

const BUYERS = `/contacts?tags=${idOf("Buyers")}`;
const LANDLINE = "+12025550100";

const person = (id, name, number) => aContact(name, number, { deviceContactId: id });
const row = (phone, name) => phone.page.getByTestId("contact-row").filter({ hasText: name });
const matchCount = (phone) => phone.page.getByTestId("match-count");
const linksOnServer = async (phone) =>
  (await phone.serverRecords()).contactTags
    .map((link) => link.contactKey + (link.nameHint ? " with a hint" : ""))
    .sort();

test("tags follow an edited number and reach the right people on a new phone", async ({
  phone,
  newPhone
}) => {
  const [ana, cy] = [person("1", "Ana Diaz", LANDLINE), person("3", "Cy Park", "+12025550103")];
  const bob = person("2", "Bob Diaz", LANDLINE);
  await phone.open(BUYERS, {
    contacts: [ana, bob, cy],
    records: { tags: someTags("Buyers"), contactTags: [aLink("Buyers", ana), aLink("Buyers", cy)] }
  });
  await expect(matchCount(phone)).toHaveText(/^2 contacts/);

  await phone.setContacts([ana, bob, person("3", "Cy Park", "(202) 555-0199")]);
  await expect
    .poll(() => linksOnServer(phone))
    .toEqual([`1|${LANDLINE} with a hint`, "3|+12025550103 with a hint", "3|+12025550199"]);
  await expect(row(phone, "Cy Park")).toBeVisible();

  const next = await newPhone();
  const arrived = [
    person("1", "Bob Diaz", "202-555-0100"),
    person("3", "Stranger", "+12025550177"),
    person("91", "Cy Park", "202.555.0199")
  ];
  await next.open(BUYERS, { session: phone.session, contacts: arrived });
  await expect(row(next, "Cy Park")).toBeVisible();
  await expect(matchCount(next)).toHaveText(/^1 contact/);

  await next.setContacts([...arrived, person("92", "Ana Diaz", "202-555-0100")]);
  await expect(row(next, "Ana Diaz")).toBeVisible();
  await expect(matchCount(next)).toHaveText(/^2 contacts/);
});

test("one deleted contact loses their tags until they return, and six prompt a question", async ({
  page,
  phone
}) => {
  const contacts = [..."ABCDEFG"].map((name, at) => person(name, name, `+1202555011${at}`));
  const contactTags = contacts.map((contact) => aLink("Buyers", contact));
  await phone.open(BUYERS, { contacts, records: { tags: someTags("Buyers"), contactTags } });
  await expect(matchCount(phone)).toHaveText(/^7 contacts/);

  await phone.setContacts(contacts.slice(1));
  await expect.poll(() => linksOnServer(phone)).toHaveLength(6);
  await phone.setContacts(contacts);
  await expect(matchCount(phone)).toHaveText(/^7 contacts/);
  await expect.poll(() => linksOnServer(phone)).toHaveLength(7);

  await phone.setContacts(contacts.slice(6));
  const question = page.getByRole("dialog", { name: "6 tagged contacts are missing" });
  await expect(question).toBeVisible();
  await phone.expectAccessible();
  await phone.button("Keep their tags").click();
  await expect(question).toBeHidden();

  await page.reload();
  await expect(matchCount(phone)).toHaveText(/^1 contact/);
  await phone.setContacts(contacts);
  await expect(matchCount(phone)).toHaveText(/^7 contacts/);
  expect(await linksOnServer(phone)).toHaveLength(7);
});
