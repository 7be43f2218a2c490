import { aCategory, aTemplate, idOf } from "../support/builders";
import { fingerOn, mouseOn, slide } from "./support/pointers";
import { expect, test } from "./support/test";

const categories = ["Events", "Leads"].map((name, sortIndex) => aCategory(name, { sortIndex }));
const filed = (category, ...titles) =>
  titles.map((title, sortIndex) =>
    aTemplate(title, `${title} text`, { categoryId: idOf(category), sortIndex })
  );

/** The headings and titles on show, in order. */
const outline = (page) =>
  page
    .getByRole("main")
    .locator("h2, [aria-label^='Edit '] > :first-child")
    .allTextContents()
    .then((texts) => texts.join(" "));

async function drag(page, pointer, name, ontoName) {
  const middleOf = async (handleName) => {
    const { x, y, width, height } = await page.getByTestId(`drag-${handleName}`).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  await page.getByTestId(`drag-${name}`).hover();
  const [from, onto] = [await middleOf(name), await middleOf(ontoName)];
  await pointer.press(from);
  await expect(page.getByTestId("lifted-row")).toBeVisible();
  await slide(pointer, from, { y: onto.y + 10 * Math.sign(onto.y - from.y) });
  await page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => setTimeout(done, 50)))
  );
  await pointer.lift();
  await expect(page.getByTestId("lifted-row")).toBeHidden();
}

test("acceptance 1: empty account", async ({ page, phone }) => {
  await phone.open("/tags");
  await expect(page.getByRole("heading", { name: "Create your first tag" })).toBeVisible();
  await phone.tab("Templates").click();
  await expect(page.getByRole("heading", { name: "Save a message you send often" })).toBeVisible();
  await phone.expectAccessible();
});

test("a template is written, checked, filed, synced and used", async ({ page, phone }) => {
  await phone.open("/templates");
  await phone.button("New template").click();
  const message = page.getByLabel("Template message");
  await message.fill("Hi , see you Friday");
  await phone.button("Save template").click();
  await expect(page.getByRole("alert")).toHaveText("A template's title can't be empty.");

  await page.getByLabel("Title").fill("Invite");
  await message.press("Home");
  for (let step = 0; step < "Hi ".length; step += 1) await message.press("ArrowRight");
  await page.getByRole("button", { name: /First Name/ }).click();
  await expect(page.getByText("Hi Jamie, see you Friday")).toBeVisible();
  await phone.button("New category").click();
  await page.getByLabel("Category name").fill("Events");
  await phone.expectAccessible();
  await phone.button("Save category").click();
  await expect(page.getByRole("radio", { name: "Events" })).toBeChecked();
  await phone.expectAccessible();

  await phone.button("Back").click();
  await phone.button("Keep editing").click();
  await phone.button("Save template").click();
  await expect.poll(() => outline(page)).toBe("Events Invite Uncategorized");
  await expect
    .poll(async () => (await phone.serverRecords()).templates)
    .toMatchObject([{ title: "Invite", body: "Hi {First Name}, see you Friday" }]);

  await phone.button("Use Invite").click();
  await expect(page.getByLabel("Message", { exact: true })).toHaveValue(
    "Hi {First Name}, see you Friday"
  );
});

test("each Save brings the form's error into view", async ({ page, phone }) => {
  await phone.open("/template/edit");
  await page.getByLabel("Template message").fill("A line\n".repeat(40));
  for (let round = 0; round < 2; round += 1) {
    await phone.button("New category").scrollIntoViewIfNeeded();
    await expect(page.getByLabel("Title")).not.toBeInViewport();
    await phone.button("Save template").click();
    await expect(page.getByLabel("Title")).toBeInViewport({ ratio: 1 });
    await expect(page.getByRole("alert")).toBeInViewport({ ratio: 1 });
  }
});

test("templates and categories move by drag and by menu", async ({ page, phone }) => {
  const templates = [...filed("Events", "Invite", "Thanks"), ...filed("Leads", "Intro", "Nudge")];
  await phone.open("/templates", { records: { categories, templates } });
  const expectOutline = (text) => expect.poll(() => outline(page)).toBe(`${text} Uncategorized`);
  await expectOutline("Events Invite Thanks Leads Intro Nudge");
  await phone.expectAccessible();

  await drag(page, mouseOn(page), "Invite", "Thanks");
  await expectOutline("Events Thanks Invite Leads Intro Nudge");
  await drag(page, await fingerOn(page), "Nudge", "Invite");
  await expectOutline("Events Thanks Nudge Invite Leads Intro");

  await phone.button("More for Thanks").click();
  await phone.expectAccessible();
  await phone.button("Move to Leads").click();
  await phone.button("More for Thanks").click();
  await phone.button("Move up").click();
  await expectOutline("Events Nudge Invite Leads Thanks Intro");
  await phone.button("More for Intro").click();
  await phone.button("Delete template").click();
  await phone.button("Undo").click();

  await phone.button("Categories").click();
  await drag(page, mouseOn(page), "Leads", "Events");
  await phone.expectAccessible();
  await phone.button("Events, 2 templates").click();
  await phone.button("Rename").click();
  await page.getByLabel("Category name").fill("Parties");
  await phone.button("Save category").click();
  await phone.button("Back").click();
  await expectOutline("Leads Thanks Intro Parties Nudge Invite");

  await phone.button("Categories").click();
  await phone.button("Parties, 2 templates").click();
  await phone.button("Delete category").click();
  await phone.button("Delete category").click();
  await phone.button("Back").click();
  await expect.poll(() => outline(page)).toBe("Leads Thanks Intro Uncategorized Nudge Invite");

  await phone.button("Undo recent changes").click();
  await phone.button("Undo this change").click();
  await phone.button("Close").click();
  await expectOutline("Leads Thanks Intro Parties Nudge Invite");
});

test("a template that another phone deletes stays in the editor", async ({
  page,
  phone,
  newPhone
}) => {
  await phone.open("/templates", { records: { templates: [aTemplate("Invite", "Come Friday")] } });
  await phone.button(/^Edit Invite/).click();
  await page.getByLabel("Title").fill("Party");
  const other = await newPhone();
  await other.open("/templates", { session: phone.session });
  await other.button("More for Invite").click();
  await other.button("Delete template").click();
  await expect.poll(async () => (await phone.serverRecords()).templates).toEqual([]);

  await phone.foreground();
  await expect(page.getByRole("alert")).toContainText("deleted on another phone");
  await expect(page.getByLabel("Template message")).toHaveValue("Come Friday");
  await phone.expectAccessible();
  await phone.button("Save template").click();
  await expect
    .poll(async () => (await phone.serverRecords()).templates)
    .toMatchObject([{ id: idOf("Invite"), title: "Party", body: "Come Friday" }]);
});

test("a drag far down a long list lands where it was dropped", async ({ page, phone }) => {
  const titles = Array.from({ length: 60 }, (_, n) => `T${n}`);
  await phone.open("/templates", {
    records: { categories, templates: filed("Events", ...titles) }
  });
  await page.getByTestId("drag-T1").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(page.getByTestId("drag-T59")).toBeInViewport({ timeout: 300 });
  }).toPass();

  await drag(page, mouseOn(page), "T55", "T57");

  await expect.poll(() => outline(page)).toContain("T54 T56 T57 T55 T58");
});
