import {
  aCategory,
  aContact,
  aLink,
  aTemplate,
  idOf,
  LONG_AGO,
  someTags
} from "../support/builders";
import { findCutOffs } from "./support/cutOffs";
import { closeSheet, messageSheet, sendButton } from "./support/sending";
import { expect, test } from "./support/test";

const twoNumbers = [
  { label: "mobile", number: "+12025550101" },
  { label: "work", number: "+12025550109" }
];
const ana = aContact("Ana Diaz", "", { phones: twoNumbers, company: "Fernway Homes" });
const contacts = [ana, aContact("Bo Lund", "+12025550102"), aContact("Cy Okoro", "+12025550103")];
const DEEP_TAG = "Clients>Buyers>Eastside>Approved";
const records = {
  tags: someTags("Clients", "Clients>Buyers", "Clients>Buyers>Eastside", DEEP_TAG, "Closed"),
  contactTags: [...contacts, aContact("Gone", "+12025550177")].map((person) =>
    aLink(DEEP_TAG, person)
  ),
  doNotText: [{ id: "+12025550188", updatedAt: LONG_AGO, deleted: false }],
  categories: [aCategory("Invitations")],
  templates: [aTemplate("Saturday viewing", "Hi {First Name}", { categoryId: idOf("Invitations") })]
};

test.use({ viewport: { width: 320, height: 568 } });

test("nothing is cut off on a small phone with its text at 200%", async ({ page, phone }) => {
  const browser = await page.context().newCDPSession(page);
  await browser.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  const tap = (name) => phone.button(name).click();
  const close = () => page.getByRole("dialog").getByRole("button", { name: "Close" }).click();

  /** So few rows fit that the wanted one may not be drawn until the list is scrolled. */
  async function choose(role, name) {
    const row = page.getByRole("dialog").getByRole(role, { name });
    await page.getByRole("dialog").hover();
    await expect(async () => {
      if ((await row.count()) === 0) await page.mouse.wheel(0, 120);
      await expect(row).toBeVisible({ timeout: 500 });
    }).toPass({ intervals: [0] });
    await row.click();
  }
  const tick = (name) => choose("checkbox", name);

  async function expectWhole(heading) {
    await page.getByRole("heading", { name: heading, exact: true }).waitFor();
    await expect.poll(() => findCutOffs(page), { message: `On ${heading}` }).toEqual([]);
  }
  /** For a screen or dialog that no other test runs axe on. */
  const expectUsable = (heading) => expectWhole(heading).then(phone.expectAccessible);

  await phone.open("/sign-in", { signedIn: false });
  await expect(page.getByLabel("Email")).toHaveCSS("font-size", "34px");
  await expect(phone.button("Sign in").getByText("Sign in")).toHaveCSS("font-size", "34px");
  await expectWhole("Sign in");
  await tap("Get a one-time link");
  await expectUsable(/link/);

  await phone.open("/tags", { contacts, records });
  await tap("Actions for Buyers");
  await expectUsable("Buyers");
  await tap("Merge into…");
  await expectUsable(/^Merge/);
  await choose("button", /^Closed/);
  await expectUsable(/^Merge/);
  await close();
  await tap("Actions for Clients");
  await tap("Delete");
  await expectWhole(/^Delete/);
  await close();
  await expectWhole("Tags");
  await tap("New tag");
  await page.getByLabel("Name", { exact: true }).fill("Sellers");
  await expectWhole("New tag");
  await tap("Back");
  await expectUsable("Discard changes?");
  await tap("Keep editing");
  await phone.pressBack();
  await tap("Discard changes");

  await phone.tab("Templates").click();
  await expectWhole("Templates");
  await tap(/^Edit Saturday/);
  await expectWhole("Edit template");
  await tap("Back");
  await tap("Categories");
  await tap(/^Invitations/);
  await expectUsable("Invitations");
  await close();
  await tap("Back");

  await phone.tab("Settings").click();
  await expectWhole("Settings");
  await tap(/^Account/);
  await tap("Set or change password");
  await expectUsable(/password/i);
  await tap("Back");
  await tap("Delete account");
  await expectWhole("Delete your account?");
  await close();
  await expectWhole("Account");
  await tap("Back");
  await tap(/^Do not text/);
  await expectWhole("Do not text");
  await tap(/^Remove /);
  await expectWhole(/^Remove|\?$/);
  await close();
  await expectWhole("Do not text");
  await tap("Back");
  await tap("How-to videos");
  await expectWhole("How-to videos");
  await tap("Text everyone in a tag");
  await expectWhole("Text everyone in a tag");
  await tap("Back");
  await tap("Back");

  await phone.tab("Contacts").click();
  await tap(/^Ana Diaz/);
  await expectWhole("Contact");
  await tap("Call");
  await expectUsable(/^Call/);
  await close();
  await tap("Edit");
  await expectWhole("Edit contact");
  await tap("Back");
  await tap("Back");

  await tap("Select");
  for (const name of [/^Ana/, /^Bo/, /^Cy/]) await page.getByRole("checkbox", { name }).click();
  await expectWhole("Contacts");
  await tap("Add tags");
  await tick(/^Closed/);
  await expectWhole("Tags for 3 people");
  await tap("Save tags");
  await tap("Undo recent changes");
  await expectWhole("Recent changes");
  await close();
  await tap("Filter by tags");
  await tick(/^Clients/);
  await tick(/^Closed/);
  await expectWhole("Filter by tags");
  await tap("Done");
  await expectWhole("Contacts");

  await tap("Text filtered");
  await page.getByLabel("Message").fill("Hello {Company}");
  await expectWhole("Send");
  await tap("Use a template");
  await expectUsable("Choose a template");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /Saturday/ })
    .click();
  await expectUsable("Replace what you wrote?");
  await close();
  await tap("Choose people");
  await expectWhole("Choose people");
  await close();
  await page.getByRole("radio", { name: "Group" }).click();
  await tap("Preview");
  await expectUsable("Preview");
  await tap("Back");
  await page.getByRole("radio", { name: "Individual" }).click();
  await tap("Preview");
  await tap(/^Edit text to Ana Diaz/);
  await page.keyboard.type("!");
  await expectWhole("Preview");
  await tap("Back");
  await page.getByLabel("Message").fill("Hi {First Name}");
  await tap("Preview");
  await expectUsable("Discard edits?");
  await tap(/^Discard/);

  await sendButton(page).click();
  await expectWhole("New message");
  await closeSheet(page, "Hi Ana");
  await expect(messageSheet(page)).toContainText("Hi Bo");
  await page.reload();
  await expectWhole("Paused");
  await tap("Not sent");
  await expectWhole("Paused");
  await tap("Cancel the rest");
  await expectUsable("Cancel the rest?");
  await tap(/^Cancel \d/);
  await expectUsable("Summary");
  await tap("Done");
  await tap("History");
  await expectWhole("Send history");

  await page.goto("/not-found-here");
  await expectWhole("Not found on this phone");
  await tap(/^This is/);
  await expectWhole(/^Who is/);

  await page.goto("/contact/edit");
  await page.getByLabel("Phone", { exact: true }).fill("+12025550102");
  await expectWhole("New contact");
});

test("on a short phone, a template can be chosen without scrolling", async ({ page, phone }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await phone.open(`/contacts?tags=${idOf("Clients")}`, { contacts, records });
  await phone.button("Text filtered").click();
  await expect(phone.button("Use a template")).toBeInViewport({ ratio: 1 });
});
