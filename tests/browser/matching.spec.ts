import { aContact, aLink, idOf, someTags } from "../support/builders";
import { previewFor } from "./support/sending";
import { expect, test } from "./support/test";

const BUYERS = `/contacts?tags=${idOf("Buyers")}`;
const LANDLINE = "+12025550100";

const person = (id, name, number?) => aContact(name, number, { deviceContactId: id });
const rows = (phone) => phone.page.getByTestId("contact-row");

test("tags follow an edited number to a new phone, and come back with a deleted contact", async ({
  phone,
  newPhone
}) => {
  const [ana, cy] = [
    person("1", "Ana Diaz", "+12025550101"),
    person("3", "Cy Park", "+12025550103")
  ];
  const records = {
    tags: someTags("Buyers"),
    contactTags: [aLink("Buyers", ana), aLink("Buyers", cy)]
  };
  const onServer = async (kind) => (await phone.serverRecords())[kind];
  await phone.open(BUYERS, { contacts: [ana, cy], records });
  await expect(rows(phone)).toHaveText([/Ana Diaz/, /Cy Park/]);

  await phone.setContacts([person("3", "Cy Park", "(202) 555-0199")]);
  await expect.poll(() => onServer("contactTags")).toHaveLength(1);
  await expect(rows(phone)).toHaveText([/Cy Park/]);

  const next = await newPhone();
  const arrived = [
    person("3", "Stranger", "+12025550177"),
    person("91", "Cy Park", "202.555.0199")
  ];
  await next.open(BUYERS, { session: phone.session, contacts: arrived });
  await expect(rows(next)).toHaveText([/Cy Park/]);
  await next.setContacts([...arrived, person("92", "Ana Diaz", "202-555-0101")]);
  await expect(rows(next)).toHaveText([/Ana Diaz/, /Cy Park/]);
  await expect.poll(() => onServer("contactTags")).toHaveLength(2);
});

test("people who are not found are announced once, and can be pointed out or removed", async ({
  page,
  phone
}) => {
  const [kay, lee] = [person("1", "Kay", "+12025550101"), person("2", "Lee", "+12025550102")];
  await phone.open(BUYERS, {
    contacts: [person("7", "Kay Ito", "+12025550155"), person("8", "Zed", "+12025550156")],
    records: {
      tags: someTags("Buyers", "Gym"),
      contactTags: [aLink("Buyers", kay), aLink("Gym", kay), aLink("Buyers", lee)]
    }
  });
  const note = page.getByText(/tagged (person was|people were) not found/);
  await expect(note).toHaveText(/^2 tagged people/);
  await phone.button("See who was not found").click();

  const cards = page.getByTestId("not-found-card");
  const cardOf = (digits) => cards.filter({ hasText: digits });
  await expect(cardOf("555 0101")).toContainText(/Buyers.*Gym/);
  await phone.expectAccessible();
  await cardOf("555 0102")
    .getByRole("button", { name: /^Remove/ })
    .click();
  await expect(cards).toHaveCount(1);
  await phone.button("Undo").click();
  await cardOf("555 0101")
    .getByRole("button", { name: /^This is/ })
    .click();
  await page.getByRole("dialog").getByText("Kay Ito").click();
  await expect(cards).toHaveText([/555 0102/]);

  await phone.button("Back").click();
  await expect(rows(phone)).toHaveText([/Kay Ito/]);
  await expect.poll(async () => (await phone.serverRecords()).joins).toHaveLength(1);
  await page.reload();
  await expect(rows(phone)).toHaveText([/Kay Ito/]);
  await expect(note).toBeHidden();
});

test("Leave out holds for a duplicate, and by number for an entry under another name", async ({
  page,
  phone
}) => {
  const [ana, twin] = [person("1", "Ana", LANDLINE), person("2", "Ana", "(202) 555-0100")];
  const [work, bo] = [person("3", "Ana (work)", "202-555-0100"), person("4", "Bo", "+12025550104")];
  await phone.open(`${BUYERS}&without=${idOf("Closed")}`, {
    contacts: [ana, twin, work, bo],
    records: {
      tags: someTags("Buyers", "Closed"),
      contactTags: [aLink("Closed", ana), ...[twin, work, bo].map((one) => aLink("Buyers", one))]
    }
  });
  await expect(rows(phone)).toHaveText([/Ana \(work\)/, /Bo/]);
  await previewFor(phone, "Open house on Sunday");
  await expect(page.getByText("This number belongs to someone in Closed.")).toBeVisible();
  await page.getByRole("button", { name: /^Send/ }).click();
  await page
    .getByRole("dialog", { name: "New message" })
    .getByRole("button", { name: "Send" })
    .click();
  await expect(page.getByText(/1 sent/).first()).toBeVisible();
  expect(await phone.sheets()).toMatchObject([{ numbers: ["+12025550104"] }]);
});

test("two people who were joined by mistake can be separated", async ({ phone, newPhone }) => {
  const [cy, zed] = [person("1", "Cy Fox", "+12025550103"), person("2", "Zed Ito", "+12025550109")];
  await phone.open("/contact/1", { contacts: [cy] });
  await phone.button("Add tags").click();
  await phone.page.getByLabel("Search or create a tag").fill("Buyers");
  await phone.button("Save tags").click();
  await expect.poll(async () => (await phone.serverRecords()).contactTags).toHaveLength(1);

  const next = await newPhone();
  await next.open("/contacts", { session: phone.session, contacts: [zed] });
  await next.button("See who was not found").click();
  await next.button(/^This is/).click();
  await next.page.getByRole("dialog").getByText("Zed Ito").click();
  await next.button("Back").click();
  await next.setContacts([cy, zed]);
  await expect(rows(next)).toHaveText([/Cy Fox.*Buyers/, /Zed Ito.*Buyers/]);

  await rows(next).last().click();
  await next.button("Separate them").click();
  await next.button("Back").click();
  await expect(rows(next)).toHaveText([/Cy Fox.*Buyers/, "Zed Ito"]);
});
