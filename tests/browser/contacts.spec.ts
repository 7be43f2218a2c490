import { aContact, aLink, idOf, someTags } from "../support/builders";
import { fingerOn, mouseOn, slide } from "./support/pointers";
import { expect, test } from "./support/test";

const numbered = (names) => names.map((name, place) => aContact(name, `+1202${5_550_100 + place}`));
const [ana, bo, cy, di] = numbered(["Ana Diaz", "Bo Lund", "Cy Okoro", "Di Zed"]);

function contactsTab(page) {
  const rows = page.getByTestId("contact-row");
  return {
    rows,
    row: (name) => rows.filter({ hasText: name }),
    count: page.getByTestId("match-count"),
    search: page.getByLabel("Search contacts"),
    tick: (name) => page.getByRole("checkbox", { name, exact: true }),
    expectListed: (...people) =>
      expect(rows).toHaveText(people.map((person) => new RegExp(person.firstName)))
  };
}

test("acceptance 2: nested tag filter", async ({ page, phone }) => {
  const { tick, count, row, expectListed } = contactsTab(page);
  const tags = someTags("Clients", "Clients>Hot Leads", "Clients>Warm", "Unused");
  const contactTags = [aLink("Clients>Hot Leads", ana), aLink("Clients>Warm", ana)];
  await phone.open("/contacts", { contacts: [bo, ana], records: { tags, contactTags } });

  await tick("Clients").click();
  await expectListed(ana);
  await expect(count).toHaveText("1 contact");
  await expect(row("Ana")).toContainText("Hot Leads");
  await phone.expectAccessible();

  await page.reload();
  await expect(tick("Clients")).toBeChecked();
  await expectListed(ana);

  await tick("Unused").click();
  await tick("Clients").click();
  await expect(page.getByText("Nobody has this tag yet")).toBeVisible();
  await phone.button("Add people").click();
  await page.getByRole("dialog").getByRole("checkbox", { name: "Bo Lund" }).click();
  await phone.expectAccessible();
  await phone.button("Add 1 person").click();
  await expectListed(bo);
});

test("acceptance 3: All vs Any", async ({ page, phone }) => {
  const { tick, expectListed } = contactsTab(page);
  const contactTags = [aLink("X", ana), aLink("Y", ana), aLink("X", bo)];
  const records = { tags: someTags("X", "Y"), contactTags };
  await phone.open("/contacts", { contacts: [ana, bo, cy], records });

  await tick("X").click();
  await tick("Y").click();
  await expect(page.getByRole("radio", { name: "All, 1 person" })).toBeChecked();
  await expectListed(ana);

  await page.getByRole("radio", { name: "Any, 2 people" }).click();
  await expectListed(ana, bo);
  await expect(page.getByText("In X or Y")).toBeVisible();
  await expect(page).toHaveURL(/match=any/);
});

test("a filter can leave a subtree out, list the untagged, and never widens past a deleted tag", async ({
  page,
  phone
}) => {
  const { tick, count, expectListed } = contactsTab(page);
  const tags = someTags("Buyers", "Closed", "Closed>2026");
  const contactTags = [aLink("Buyers", ana), aLink("Closed>2026", ana), aLink("Buyers", bo)];
  await phone.open(`/contacts?tags=${idOf("Buyers")}`, {
    contacts: [ana, bo, cy],
    records: { tags, contactTags }
  });
  await expectListed(ana, bo);

  await phone.button("Filter by tags").click();
  await tick("Leave out Closed").click();
  await expect(page.getByRole("dialog")).toContainText(/1 person\s*In Buyers,\s*not in Closed/);
  await phone.expectAccessible();
  await phone.button("Done").click();
  await expectListed(bo);

  await phone.button("Remove the tag filter").click();
  await tick("Untagged").click();
  await expectListed(cy);

  for (const params of [`tags=${idOf("Gone")}`, `tags=${idOf("Buyers")}&without=${idOf("Gone")}`]) {
    await page.goto(`/contacts?${params}`);
    await expect(page.getByText("A tag in this filter has been deleted")).toBeVisible();
    await expect(count).toHaveText("0 contacts");
    await expect(phone.button("Text filtered")).toBeDisabled();
  }
  await phone.expectAccessible();
  await tick("Deleted tag").click();
  await expectListed(ana, bo);

  await phone.tab("Send").click();
  await phone.button("Filter by tags").click();
  await expect(page.getByRole("dialog")).toContainText("No tags chosen yet");
});

test("Text filtered hands over exactly what the search and the filter left", async ({
  page,
  phone
}) => {
  const { tick, search, expectListed } = contactsTab(page);
  const [ines, ineke, inez] = numbered(["Inés Vidal", "Ineke Smit", "Inez Roth"]);
  const records = {
    tags: someTags("Gym"),
    contactTags: [ines, ineke, di].map((person) => aLink("Gym", person))
  };
  await phone.open("/contacts", { contacts: [ines, ineke, inez, di], records });

  await search.fill("(*\\");
  await expect(page.getByText("No contacts match")).toBeVisible();
  await phone.button("Clear filters").click();
  await tick("Gym").click();
  await search.fill("ine");
  await expectListed(ineke, ines);
  await phone.button("Filter by tags").click();
  await expect(page.getByRole("dialog").getByRole("status")).toHaveText("2 people");
  await phone.button("Done").click();

  await phone.button("Text filtered").click();
  await page.getByLabel("Message", { exact: true }).fill("Hi {First Name}");
  await phone.button("Preview").click();
  await page.getByRole("button", { name: /^Send/ }).click();
  for (const name of ["Ineke", "Inés"]) {
    const sheet = page.getByRole("dialog", { name: "New message" }).filter({ hasText: name });
    await sheet.getByRole("button", { name: "Send" }).click();
  }
  await expect(page.getByText("2 sent").first()).toBeVisible();
  expect((await phone.sheets()).map((sheet) => sheet.body)).toEqual(["Hi Ineke", "Hi Inés"]);
});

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

test("pills drill down and back up, and a three-tag filter leaves room for eight people", async ({
  page,
  phone
}) => {
  const { tick, count, rows } = contactsTab(page);
  const contacts = numbered(Array.from({ length: 12 }, (_, place) => `Guest N${10 + place}`));
  const [longA, longB, longC] = [..."ABC"].map(
    (letter) => `${letter}aaaaaaaa `.repeat(4).trim() + "z"
  );
  const tags = someTags(
    "Gym",
    "Clients",
    "Clients>Hot",
    "Clients>Warm",
    "Closed",
    longA,
    longB,
    longC
  );
  const contactTags = contacts.flatMap((person, place) =>
    [place < 9 ? "Clients>Hot" : "Clients>Warm", "Gym", longA, longB].map((tag) =>
      aLink(tag, person)
    )
  );
  await phone.open("/contacts", { contacts, records: { tags, contactTags } });

  await tick("Clients").click();
  const pills = page.getByRole("group", { name: "Tag filter" }).getByRole("checkbox");
  await expect(pills).toContainText(["Clients", "Hot · 9", "Warm · 3", "Gym"]);
  await tick("Warm, 3 people").click();
  await expect(count).toHaveText("3 contacts");
  await phone.button("Back up to Clients").click();
  await expect(count).toHaveText("12 contacts");

  for (const [first, second, leftOut] of [
    ["Clients", "Gym", "Closed"],
    [longA, longB, longC]
  ]) {
    await page.goto(`/contacts?tags=${idOf(first)},${idOf(second)}&without=${idOf(leftOut)}`);
    await expect(count).toBeInViewport({ ratio: 1 });
    await expect(page.getByText(`not in ${leftOut}`)).toBeInViewport({ ratio: 1 });
    await expect(rows.nth(7)).toBeInViewport({ ratio: 1 });
  }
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
