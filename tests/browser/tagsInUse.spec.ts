import { aContact, aLink, aTag, idOf, someTags } from "../support/builders";
import { tagTreeOn } from "./support/tagTree";
import { expect, test } from "./support/test";

const contacts = ["Ana Diaz", "Bob Eng", "Cy Fox"].map((name, at) =>
  aContact(name, `+1202555010${at}`)
);
const [ana, bob, cy] = contacts;

const lastChange = (page) => page.getByRole("region", { name: "Last change" });
const typeTag = (page, text) => page.getByLabel("Search or create a tag").fill(text);
const tick = (page, name) => page.getByRole("dialog").getByRole("checkbox", { name });

test("a typed path is created from Add tags, Move to and search", async ({ page, phone }) => {
  const tree = tagTreeOn(page);
  const tags = someTags("Clients", "Areas", "Areas>Eastside");
  await phone.open("/contact/Ana Diaz", { contacts, records: { tags } });

  await phone.button("Add tags").click();
  await typeTag(page, "Mistake");
  await phone.button("Create “Mistake”").click();
  await tick(page, /^Mistake/).click();
  await typeTag(page, "clients/Hot/Today");
  await phone.expectAccessible();
  await phone.button("Create “Today” inside “Clients › Hot”, “Hot” is new too").click();
  await typeTag(page, "VIP");
  await phone.button("Save tags").click();
  await expect(lastChange(page)).toContainText("Added “Today” and “VIP” to Ana Diaz.");

  await phone.button("Back").click();
  await phone.tab("Tags").click();
  await tree.choose("VIP", "Move to…");
  await typeTag(page, "VIP/Gold");
  await phone.button("Create “Gold” inside “VIP”").click();
  await expect(page.getByRole("dialog")).toContainText("“VIP” can't go inside “Gold”");
  await typeTag(page, "Lists");
  await phone.button("Create “Lists”").click();
  await page.getByLabel("Search tags").fill("areas/West");
  await phone.button("Create “West” inside “Areas”").click();

  await page.getByLabel("Search tags").fill("east");
  await tree.choose("Eastside", "Add tag inside");
  await page.getByLabel("Name", { exact: true }).fill("Buy/Sell");
  await phone.button("Save").click();
  await tree.expectRows([
    ...["Clients", "-Hot", "--Today"],
    ...["Areas", "-Eastside", "--Buy/Sell", "-West"],
    ...["Lists", "-VIP"]
  ]);
});

test("a path typed in the filter is created, chosen and ready to fill", async ({ page, phone }) => {
  await phone.open("/contacts", { contacts, records: { tags: someTags("Clients") } });
  await phone.button("Filter by tags").click();
  await typeTag(page, "clients/Hot");
  await phone.button("Create “Hot” inside “Clients”").click();
  await expect(tick(page, /^Hot/)).toBeChecked();
  await phone.button("Done").click();
  await expect(phone.button(/^Add people/)).toBeVisible();
});

test("removing a parent offers to take people out of its children", async ({ page, phone }) => {
  const tags = someTags("Buyers", "Buyers>First-time", "Buyers>Investors");
  const contactTags = [
    aLink("Buyers", ana),
    aLink("Buyers>First-time", bob),
    aLink("Buyers>Investors", cy)
  ];
  await phone.open(`/contacts?tags=${idOf("Buyers")}`, {
    contacts,
    records: { tags, contactTags }
  });
  await expect(page.getByTestId("match-count")).toHaveText(/^3 /);
  await phone.button("Select").click();
  await phone.button("Select all").click();
  await phone.button("Add tags").click();

  await tick(page, "Buyers, 3 of 3, 2 of them through First-time and Investors").click();
  await tick(page, "Buyers, Will be added").click();
  await expect(tick(page, /^Buyers/)).toContainText("but 2 stay through tags inside");
  await phone.button("Save tags").click();
  await expect(page.getByRole("dialog")).toContainText("2 people are still in “Buyers”");
  await phone.expectAccessible();
  await phone.button("Take them out of those too").click();

  await expect(lastChange(page)).toContainText("Removed 3 tags from 3 people.");
  await expect(page.getByTestId("match-count")).toHaveText(/^0 /);
});

test("deleting says who leaves the parent, and who is only on another phone", async ({
  page,
  phone
}) => {
  const tree = tagTreeOn(page);
  const tags = someTags("Areas", "Areas>Eastside");
  const elsewhere = aContact("Zed Zorn", "+12025550199");
  const contactTags = [ana, bob, elsewhere].map((one) => aLink("Areas>Eastside", one));
  await phone.open("/tags", { contacts, records: { tags, contactTags } });

  await tree.choose("Eastside", "Delete");
  await expect(page.getByRole("dialog")).toContainText(
    "2 people lose this tag, and will no longer be in “Areas”. 1 person who is only on another phone"
  );
  await phone.expectAccessible();
  await tick(page, "Keep its people in “Areas”").click();
  await phone.button("Delete tag").click();

  await tree.expectRows(["Areas"]);
  await expect(tree.row("Areas")).toContainText("2 people");
});

test("namesakes from two phones are offered for merging, and a filter follows", async ({
  page,
  phone
}) => {
  const tree = tagTreeOn(page);
  const newer = aTag("vip", { sortIndex: 1, createdAt: "2026-02-01T00:00:00.000Z" });
  const records = {
    tags: [aTag("VIP"), newer],
    contactTags: [aLink("VIP", ana), aLink("vip", bob)]
  };
  await phone.open(`/contacts?tags=${newer.id}`, { contacts, records });
  await expect(page.getByTestId("match-count")).toHaveText(/^1 /);

  await phone.tab("Tags").click();
  await phone.button("Keep both").click();
  await expect(phone.button("Merge them")).toBeHidden();
  await phone.button("Undo").click();
  await phone.button("Merge them").click();
  await phone.button("Merge tags").click();
  await tree.expectRows(["VIP"]);

  await phone.tab("Contacts").click();
  await expect(page.getByTestId("match-count")).toHaveText(/^2 /);
});

test("Undo's bar leaves by itself, and the last 20 changes can still be undone", async ({
  page,
  phone
}) => {
  const tree = tagTreeOn(page);
  await phone.open("/tags", { contacts, records: { tags: someTags("A") } });
  for (let count = 1; count <= 21; count++) {
    await page.getByLabel("Search tags").fill(`New ${count}`);
    await phone.button(`Create “New ${count}”`).click();
  }
  await expect(lastChange(page)).toContainText("Created “New 21”.");
  await expect(lastChange(page)).toBeHidden();

  await phone.button("Undo recent changes").click();
  await phone.expectAccessible();
  for (let count = 0; count < 20; count++) await phone.button("Undo this change").click();
  await phone.button("Done").click();
  await tree.expectRows(["A", "New 1"]);
});

test("a contact's page offers Undo for the same change made twice", async ({ page, phone }) => {
  const records = { tags: someTags("Gym"), contactTags: [aLink("Gym", ana)] };
  const twin = aContact("Ana Diaz", "+12025550177", { deviceContactId: "twin" });
  records.contactTags.push(aLink("Gym", twin));
  await phone.open("/contacts", { contacts: [ana, twin], records });

  for (const row of [0, 1]) {
    await page.getByTestId("contact-row").nth(row).click();
    await phone.button("Remove tag Gym").click();
    await expect(lastChange(page).last()).toContainText("Removed “Gym” from Ana Diaz.");
    await expect(phone.button("Undo").last()).toBeVisible();
    await phone.button("Back").click();
  }
});
