import format1 from "../fixtures/device-1.json";
import format2 from "../fixtures/device-2.json";
import { aContact, idOf } from "../support/builders";
import { closeSheet } from "./support/sending";
import { tagTreeOn } from "./support/tagTree";
import { expect, test } from "./support/test";

async function openOffline(fixture, { page, phone, faults }) {
  faults.allow(/ERR_FAILED/);
  await page.route("**/sync*", (route) => route.abort());
  await page.goto("/theme.js");
  await page.evaluate((values) => Object.assign(localStorage, values), fixture.values);
  const session = { token: "unused", user: fixture.user };
  await phone.open("/contacts", { contacts: fixture.addressBook, session });
}

async function expectNothingSetAside(page) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  expect(keys.filter((key) => key.includes("setAside"))).toEqual([]);
}

test("all that format 1 stored opens, with no help from the server", async ({
  page,
  phone,
  faults
}) => {
  await openOffline(format1, { page, phone, faults });

  await expect(page.locator("html")).toHaveAttribute("data-theme", "dark");
  await expect(page.getByTestId("contact-row")).toHaveText([
    /Zoë Abara$/,
    /Ana Diaz.*Clients$/,
    /Bob Ek.*Café 🎉$/,
    /Cy Fox.*Café 🎉$/,
    /Noor Ali.*Unsynced$/
  ]);

  await phone.tab("Tags").click();
  await tagTreeOn(page).expectRows(["Clients", "-Café 🎉", "Family", "Unsynced"]);
  await phone.tab("Templates").click();
  await expect(page.getByRole("main")).toContainText(/Events.*Invite.*Hi {First Name},\sFriday\?/s);

  await page.goto("/send/preview");
  const cards = page.getByTestId("preview-card");
  await expect(cards).toHaveText([/Half written, Ana, by hand.*edited/, /Zoë Abara.*Put back/]);

  await page.goto("/send/history");
  await page.getByRole("button", { name: /^Paused.*1 sent, 2 pending/ }).click();
  await expect(page.getByText("Did the text to Bob Ek go?")).toBeVisible();
  await phone.button("Sent, open next").click();
  await closeSheet(page, "Hi Cy");

  // Two edits were unsent, and the upgrade joins three people to their names.
  await page.goto("/settings/account");
  await expect(page.getByText(/5 changes/)).toBeVisible();
  await expectNothingSetAside(page);
});

test("all that format 2 stored opens, with no help from the server", async ({
  page,
  phone,
  faults
}) => {
  await openOffline(format2, { page, phone, faults });

  await expect(page.locator("html")).toHaveAttribute("data-theme", "dark");
  // Dee's tag was made under her old number, and reaches her through a join.
  await expect(page.getByTestId("contact-row")).toHaveText([
    /Zoë Abara$/,
    /Ana Diaz.*Clients$/,
    /Bob Ek.*Café 🎉$/,
    /Cy Fox.*Café 🎉$/,
    /Dee Gray.*Clients$/,
    /Eve Hall.*Do not text/,
    /Noor Ali.*Unsynced$/
  ]);
  const gus = aContact("Gus Ito", "+12025550106");
  await phone.setContacts([...format2.addressBook, gus]);
  await expect(phone.button("Gus Ito, Family")).toBeVisible();

  await page.goto(`/contacts?tags=${idOf("Old")}`);
  await expect(page.getByTestId("match-count")).toContainText("4 contacts");
  await phone.tab("Templates").click();
  await expect(page.getByRole("main")).toContainText(/Events.*Invite.*Hi {First Name},\sFriday\?/s);

  await page.goto("/send/preview");
  const cards = page.getByTestId("preview-card");
  await expect(cards).toHaveText([/Half written, Bob, by hand.*edited/, /Cy Fox.*Put back/]);

  await page.goto("/send/history");
  await page.getByRole("button", { name: /^Paused.*1 sent, 3 pending/ }).click();
  await expect(page.getByText("Did the text to Bob Ek go?")).toBeVisible();
  await phone.button("Sent, open next").click();
  await closeSheet(page, "Hi Cy, doors open at nine");

  await page.goto("/settings/account");
  await expect(page.getByText(/2 changes/)).toBeVisible();
  await expectNothingSetAside(page);
});
