import { aContact, aLink, someTags } from "../support/builders";
import { ana, bo, contactsTab, cy, di, numbered } from "./support/contactsTab";
import { fingerOn, mouseOn, slide } from "./support/pointers";
import { expect, test } from "./support/test";

test("the rail jumps by tap, drag and key, and gives way to the remembered date order", async ({
  page,
  phone
}) => {
  const { rows, row } = contactsTab(page);
  const names = [..."ABCDFKMSZΩЯ"].flatMap((letter) =>
    [..."abcdefghijklmno"].map((second) => `${letter}${second}x`)
  );
  const contacts = numbered([...names, "Émile Roy"]);
  await phone.open("/contacts", { contacts });
  const rail = page.getByRole("slider", { name: "Jump to letter" });
  const letter = (text) => rail.getByText(text, { exact: true }).first();
  await expect(row("Aax")).toBeVisible();
  const top = (await rows.first().boundingBox()).y;
  const expectOnTop = (name) =>
    expect.poll(async () => (await row(name).boundingBox()).y).toBeCloseTo(top, 0);

  await letter("K").click();
  await expectOnTop("Kax");
  await letter("Z").hover();
  await page.mouse.down();
  await letter("E").hover();
  await expectOnTop("Émile");
  await letter("Я").hover();
  await expectOnTop("Яax");
  await page.mouse.up();
  await rail.press("ArrowUp");
  await expect(rail).toHaveAttribute("aria-valuetext", "Ω");
  await expectOnTop("Ωax");

  await phone.setContacts([...contacts, aContact("Lee Park")]);
  await phone.button(/Sort by Date added/).click();
  await expect(rows.first()).toHaveText("Lee Park");
  await page.reload();
  await expect(rows.first()).toHaveText("Lee Park");
  await expect(rail).toBeHidden();
});

test("a selection says whom a search hides and who left the address book", async ({
  page,
  phone
}) => {
  const { row, search } = contactsTab(page);
  await phone.open("/contacts", { contacts: [ana, bo, cy] });
  await phone.button("Tag your first people").click();
  await row("Ana").click();
  await row("Cy").click();
  await phone.button("Add 1 between").click();

  await phone.setContacts([ana, bo, { ...di, deviceContactId: cy.deviceContactId }]);
  await expect(page.getByText("2 selected. 1 left your address book.")).toBeVisible();
  await expect(row("Di Zed")).not.toBeChecked();

  await search.fill("bo");
  await expect(page.getByText("2 selected, including 1 not shown")).toBeVisible();
  await phone.expectAccessible();
  await phone.button("Keep shown").click();
  await search.clear();
  await expect(row("Bo Lund")).toBeChecked();
  await expect(row("Ana Diaz")).not.toBeChecked();
});

test("1,500 people are tagged in a few taps, and one Undo puts everything back", async ({
  page,
  phone
}) => {
  const { tick, count, search } = contactsTab(page);
  const contacts = numbered(
    Array.from({ length: 1600 }, (_, place) => `${place < 1500 ? "Guest" : "Staff"} N${place}`)
  );
  const contactTags = contacts.slice(1490, 1510).map((person) => aLink("Old", person));
  await phone.open("/contacts", {
    contacts,
    records: { tags: someTags("Old", "Old>Staff"), contactTags }
  });
  await expect(tick("Old")).toBeVisible();

  await search.fill("guest");
  await phone.button("Select").click();
  await phone.button("Select all").click();
  await phone.button("Add tags").click();
  const sheet = page.getByRole("dialog", { name: "Tags for 1,500 people" });
  const old = sheet.getByRole("checkbox", { name: /^Old/ });
  await expect(old).toContainText("10 of 1,500");
  await expect(old).toHaveAttribute("aria-checked", "mixed");
  await old.click();
  await old.click();
  await expect(old).toContainText("Will be removed");
  await sheet.getByLabel("Search or create a tag").fill("staff");
  await expect(sheet.getByText("1 tag matches")).toBeVisible();
  await expect(phone.button(/^Create/)).toBeHidden();
  await sheet.getByLabel("Search or create a tag").fill("Gala");
  await phone.button("Create “Gala”").click();
  await phone.expectAccessible();
  await phone.button("Save tags").click();

  await search.clear();
  await tick("Gala").click();
  await expect(count).toHaveText("1,500 contacts");
  await tick("Gala").click();
  await tick("Old").click();
  await expect(count).toHaveText("10 contacts");

  await phone.tab("Templates").click();
  await expect(phone.button("Undo")).toBeHidden();
  await phone.tab("Contacts").click();
  await phone.button("Undo").click();
  await expect(count).toHaveText("20 contacts");
  await expect(tick("Gala")).toBeHidden();
});

test("the whole address book can't be selected or texted by a button", async ({ page, phone }) => {
  const { tick } = contactsTab(page);
  await phone.open("/contacts", { contacts: [ana, bo], records: { tags: someTags("Gym") } });
  await tick("Untagged").click();
  await expect(phone.button("Text filtered")).toBeHidden();
  await tick("Untagged").click();
  await phone.button("Choose who to text").click();
  await expect(page.getByRole("dialog", { name: "Filter by tags" })).toBeVisible();
  await phone.button("Done").click();

  await phone.setContacts([ana, bo, cy]);
  await phone.button(/Sort by Date added/).click();
  await phone.button("Select").click();
  await tick("Today, 1 person").click();
  await expect(tick("Cy Okoro")).toBeChecked();
  await expect(page.getByText("1 selected")).toBeVisible();
  await expect(page.getByRole("heading", { name: "Earlier" })).toBeVisible();
  await expect(phone.button("Select all")).toBeHidden();
  await phone.expectAccessible();
});

test("a drag along the ticks selects a range, takes it back, and scrolls at the edge", async ({
  page,
  phone
}) => {
  const { rows } = contactsTab(page);
  const contacts = numbered(Array.from({ length: 40 }, (_, place) => `Guest N${10 + place}`));
  await phone.open("/contacts", { contacts });
  await phone.button("Select").click();
  await rows.first().click({ trial: true });
  const { y, height } = await rows.first().boundingBox();
  const tickOf = (row) => ({ x: 36, y: y + (row + 0.5) * height });
  const expectSelected = (count) =>
    expect(page.getByText(`${count} selected`, { exact: true })).toBeVisible();

  const finger = await fingerOn(page);
  await finger.press(tickOf(1));
  await slide(finger, tickOf(1), tickOf(6));
  await expectSelected(6);
  await slide(finger, tickOf(6), tickOf(4));
  await finger.lift();
  await expectSelected(4);

  const mouse = mouseOn(page);
  await mouse.press(tickOf(3));
  await slide(mouse, tickOf(3), tickOf(2));
  await mouse.lift();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText([/N11/, /N14/]);

  await finger.press(tickOf(6));
  await slide(finger, tickOf(6), { y: 800 });
  await expectSelected(36);
  await finger.lift();
});
