import { aContact, aLink, someTags } from "../support/builders";
import { expect, test } from "./support/test";

const ANA = aContact("Ana Diaz", "+12025550101", { deviceContactId: "7", company: "Acme" });
const BOB = aContact("Bob Reed", "+12025550102", { deviceContactId: "8" });

const field = (page, name) => page.getByRole("textbox", { name, exact: true });
const rows = (page) => page.getByTestId("contact-row");

/** Changes the address book without telling the app, as a slow change event would. */
const changeUnnoticed = (page, contacts) =>
  page.evaluate(
    (text) => localStorage.setItem("practice.addressBook", text),
    JSON.stringify(contacts)
  );

test("acceptance 8: new contact", async ({ page, phone }) => {
  await phone.open("/contacts", { contacts: [ANA, BOB] });
  await phone.button("Add contact").click();
  await field(page, "First name").fill(" Lee ");
  await field(page, "Last name").fill("Park");
  await field(page, "Phone").fill("call me");
  await field(page, "Instagram").fill("https://www.instagram.com/Lee.Park/?igsh=1");
  await phone.button("Save").click();
  await expect(page.getByText(/one number, in digits/)).toBeVisible();
  await phone.expectAccessible();

  await field(page, "Phone").fill("(202) 555-0177");
  await phone.button("Add phone").click();
  await page.keyboard.type("202 555 0178");
  await phone.button("Mobile, change the label of number 2").click();
  await phone.expectAccessible();
  await phone.pressBack();
  await expect(page.getByRole("dialog")).toBeHidden();
  await phone.button("Mobile, change the label of number 2").click();
  await page.getByRole("radio", { name: "Work" }).click();
  await phone.button("Save").dblclick();

  await expect(page.getByRole("heading", { name: "Lee Park" })).toBeVisible();
  expect((await phone.addressBook()).slice(2)).toEqual([
    {
      deviceContactId: expect.any(String),
      firstName: "Lee",
      lastName: "Park",
      phones: [
        { label: "mobile", number: "(202) 555-0177" },
        { label: "work", number: "202 555 0178" }
      ],
      emails: [],
      instagram: "lee.park"
    }
  ]);

  await phone.button("Back").click();
  await phone.button(/Sort by Date added/).click();
  await page.reload();
  await expect(rows(page)).toHaveText([/Lee Park/, /Ana Diaz/, /Bob Reed/]);
});

test("people are added one after another with the same tags, and a saved number is noticed", async ({
  page,
  phone
}) => {
  await phone.open("/contacts", { contacts: [ANA, BOB] });
  await phone.button("Add contact").click();
  await expect(field(page, "First name")).toBeFocused();
  await phone.button("Add tags").click();
  await field(page, "Search or create a tag").fill("Open house");
  await phone.button(/^Create/).click();
  await phone.button("Save tags").click();
  await field(page, "First name").click();

  await page.keyboard.type("Lee\nPark\n\n2025550177");
  await phone.button("Save and add another").click();
  await expect(field(page, "First name")).toBeFocused();
  await page.keyboard.type("Mia\nRoy\n\n2025550178");
  await phone.button("Save and add another").dblclick();
  await expect(page.getByText("Saved Mia Roy.")).toBeVisible();

  await field(page, "Phone").fill("(202) 555-0101");
  await expect(page.getByText("This number is already saved for Ana Diaz.")).toBeVisible();
  await phone.expectAccessible();
  await phone.button("Tag them instead").click();
  await phone.button("Done").click();
  await expect(rows(page)).toHaveText([
    /Ana.*Open house/,
    /^Bob Reed$/,
    /Lee.*Open house/,
    /Mia.*Open house/
  ]);
  await expect.poll(async () => (await phone.serverRecords()).tags).toHaveLength(1);
});

test("acceptance 12: denied permission", async ({ page, phone }) => {
  await phone.open("/contacts", { device: { contactsAccess: "denied" } });
  await expect(phone.button("Open Settings")).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
  await phone.expectAccessible();

  await phone.tab("Templates").click();
  await phone.button("New template").click();
  await field(page, "Title").fill("Welcome");
  await field(page, "Template message").fill("Hi there");
  await phone.button("Save template").click();
  await expect(phone.button("Use Welcome")).toBeVisible();
});

test("the gate explains itself, then shows the sample people", async ({ page, phone }) => {
  await phone.open("/contacts", { device: { contactsAccess: "undetermined" } });
  await expect(page.getByText(/stay on this phone/)).toBeVisible();
  await phone.expectAccessible();
  await phone.button("Continue").click();
  await expect(page.getByTestId("match-count")).toHaveText(/^40 contacts/);
});

test("a contact is tagged, untagged and reached from its page", async ({ page, phone }) => {
  const phones = [{ label: "work", number: "202-555-0150" }, ...ANA.phones];
  const records = { tags: someTags("Clients", "VIP"), contactTags: [aLink("VIP", ANA)] };
  await phone.open("/contacts", { contacts: [{ ...ANA, phones }, BOB], records });
  await page.getByRole("button", { name: /^Ana Diaz/ }).click();
  await expect(phone.button("Email")).toBeDisabled();
  await expect(phone.button("Instagram")).toBeDisabled();

  await phone.button("Remove tag VIP").click();
  await expect(phone.button("Remove tag VIP")).toBeHidden();
  await phone.expectAccessible();
  await phone.button("Undo").click();
  await phone.button("Add tags").click();
  await page.getByRole("checkbox", { name: /^Clients/ }).click();
  await phone.button("Save tags").click();
  await expect(page.getByRole("button", { name: /^Remove tag/ })).toHaveText([/Clients/, /VIP/]);

  await phone.button("Text").click();
  await phone.expectAccessible();
  await phone.button("202-555-0150, Work").click();
  await page.getByRole("dialog", { name: "New message" }).getByText("Cancel").click();
  expect(await phone.sheets()).toEqual([{ numbers: ["2025550150"], body: "", action: "cancel" }]);
});

test("a contact keeps its tags when its name and number are edited", async ({ page, phone }) => {
  const records = { tags: someTags("VIP"), contactTags: [aLink("VIP", ANA)] };
  await phone.open("/contact/7", { contacts: [ANA, BOB], records });
  await expect(phone.button("Remove tag VIP")).toBeVisible();
  await phone.button("Edit").click();
  await field(page, "Last name").fill("Lopez");
  await field(page, "Phone").fill("202-555-0177");

  await phone.button("Back").click();
  await phone.button("Keep editing").click();
  await phone.pressBack();
  await phone.button("Keep editing").click();
  await phone.button("Save").click();
  await expect(page.getByRole("heading", { name: "Ana Lopez" })).toBeVisible();
  await page.reload();
  await expect(page.getByText("202-555-0177")).toBeVisible();
  await expect(phone.button("Remove tag VIP")).toBeVisible();
});

test("a save never undoes an outside change, nor reaches a stranger", async ({ page, phone }) => {
  const records = { tags: someTags("VIP"), contactTags: [aLink("VIP", ANA)] };
  await phone.open("/contact/7", { contacts: [ANA], records });
  await expect(phone.button("Remove tag VIP")).toBeVisible();
  await phone.button("Edit").click();
  await field(page, "Company").fill("Apex");

  const stranger = { ...BOB, deviceContactId: "7" };
  const refusals = [
    [[stranger], /may now be someone else/],
    [[BOB], /was deleted or merged/],
    [[{ ...ANA, company: "Orbit" }], /company was also changed/]
  ];
  for (const [contacts, reason] of refusals) {
    await changeUnnoticed(page, contacts);
    await phone.button("Save").click();
    await expect(page.getByText(reason)).toBeVisible();
    await expect(field(page, "Company")).toHaveValue("Apex");
    expect(await phone.addressBook()).toEqual(contacts);
    // The editor and the page behind it show the tags of whoever has the id. Only Ana may have her tag.
    const isAna = contacts[0].firstName === "Ana";
    await expect(page.getByLabel("Remove tag VIP")).toHaveCount(isAna ? 2 : 0);
  }

  await phone.button("Start over from the latest").click();
  await expect(field(page, "Company")).toHaveValue("Orbit");
  await field(page, "Email").fill("ana@example.com");
  await changeUnnoticed(page, [{ ...ANA, company: "Zenith" }]);
  await phone.button("Save").click();
  await expect
    .poll(phone.addressBook)
    .toEqual([{ ...ANA, company: "Zenith", emails: ["ana@example.com"] }]);
});

test("tags chosen in the editor never go to a stranger who took over the id", async ({
  page,
  phone
}) => {
  await phone.open("/contact/edit?id=7", { contacts: [ANA], records: { tags: someTags("VIP") } });
  await phone.button("Add tags").click();
  await page.getByRole("checkbox", { name: /^VIP/ }).click();
  await phone.button("Save tags").click();
  await phone.setContacts([{ ...BOB, deviceContactId: "7" }]);
  await phone.button("Save").click();
  await expect(page.getByText(/may now be someone else/)).toBeVisible();
});

test("changes made outside the app appear without a restart", async ({ page, phone }) => {
  await phone.open("/contacts", { contacts: [ANA], device: { contactsAccess: "limited" } });
  await expect(page.getByText(/Only some of your contacts/)).toBeVisible();
  await page.getByRole("button", { name: /^Ana Diaz/ }).click();

  await phone.setContacts([{ ...ANA, lastName: "Lopez" }, BOB]);
  await expect(page.getByRole("heading", { name: "Ana Lopez" })).toBeVisible();
  await phone.setContacts([BOB]);
  await expect(page.getByText("This contact isn't here")).toBeVisible();
  await phone.button("Go back").click();
  await expect(rows(page)).toHaveText([/Bob Reed/]);
});
