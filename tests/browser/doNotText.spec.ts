import { aContact } from "../support/builders";
import { ana, bo, contactsTab } from "./support/contactsTab";
import { expect, test } from "./support/test";

test("Do not text can't be lifted through someone who only has that person's number", async ({
  page,
  phone
}) => {
  const { row } = contactsTab(page);
  const phones = [{ label: "mobile", number: "+12025550177" }, ...ana.phones];
  await phone.open("/contacts", { contacts: [ana, aContact("Oli", undefined, { phones })] });
  await phone.button("Select").click();
  await row("Ana").click();
  await phone.button("Do not text").click();
  await row("Oli").click();
  await page.getByRole("switch", { name: "Do not text" }).click();
  await expect(page.getByText(/^Do not text stays on for Oli/).first()).toBeVisible();
  await expect(page.getByRole("switch", { name: "Do not text" })).toBeChecked();
});

test("Do not text is set for a selection, shows on rows, makes Text ask, and follows an edit", async ({
  page,
  phone
}) => {
  const { row } = contactsTab(page);
  const namesake = aContact("Bo Lund", "+12025550177", { deviceContactId: "other Bo" });
  await phone.open("/contacts", { contacts: [ana, bo, namesake] });
  await expect(row("Bo Lund")).toHaveText([/0101/, /0177/]);
  await phone.button("Select").click();
  await row("Ana").click();
  await phone.button("Do not text").click();
  await expect(row("Do not text")).toHaveText([/Ana/]);

  await row("Ana").click();
  await phone.button("Text").click();
  await phone.expectAccessible();
  await phone.button("Don't text").click();
  await phone.button("Edit").click();
  await page.getByRole("textbox", { name: "Phone", exact: true }).fill("202-555-0188");
  await phone.button("Save").click();
  await expect(page.getByText("202-555-0188")).toBeVisible();
  await expect(page.getByRole("switch", { name: "Do not text" })).toBeChecked();

  await phone.button("Text").click();
  await phone.button("Text anyway").click();
  await page.getByRole("dialog", { name: "New message" }).getByText("Cancel").click();
  expect(await phone.sheets()).toEqual([{ numbers: ["2025550188"], body: "", action: "cancel" }]);
});
