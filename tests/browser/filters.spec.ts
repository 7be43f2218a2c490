import { aLink, idOf, someTags } from "../support/builders";
import { ana, bo, contactsTab, cy, di, numbered } from "./support/contactsTab";
import { expect, test } from "./support/test";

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
