import { aContact, aLink, idOf, someTags } from "../support/builders";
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
});

test("acceptance 3: All vs Any", async ({ page, phone }) => {
  const { tick, expectListed } = contactsTab(page);
  const contactTags = [aLink("X", ana), aLink("Y", ana), aLink("X", bo)];
  const records = { tags: someTags("X", "Y"), contactTags };
  await phone.open("/contacts", { contacts: [ana, bo, cy], records });

  await tick("X").click();
  await tick("Y").click();
  await expect(page.getByRole("radio", { name: "All" })).toBeChecked();
  await expectListed(ana);

  await page.getByRole("radio", { name: "Any" }).click();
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
  await expect(page.getByRole("dialog")).toContainText("In Buyers, not in Closed: 1 person");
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
  await expect(page.getByRole("dialog").getByRole("status")).toHaveText("In Gym");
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
  await page.getByRole("radio", { name: "Date added" }).click();
  await expectOnTop("Lee Park");
  await page.reload();
  await expectOnTop("Lee Park");
  await expect(rail).toBeHidden();
});

test("a selection says whom a search hides and who left the address book", async ({
  page,
  phone
}) => {
  const { row, search } = contactsTab(page);
  await phone.open("/contacts", { contacts: [ana, bo, cy] });
  await phone.button("Select").click();
  await phone.button("Select all").click();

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
  await old.click({ clickCount: 2 });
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
