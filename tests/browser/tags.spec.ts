import { aContact, aLink, aTag, idOf, someTags } from "../support/builders";
import { fingerOn, mouseOn, slide } from "./support/pointers";
import { tagTreeOn } from "./support/tagTree";
import { expect, test } from "./support/test";

const ana = aContact("Ana Diaz", "+12025550101");
const bob = aContact("Bob Eng", "+12025550102");
const contacts = [ana, bob, aContact("Cy Fox", "+12025550103")];

const numbered = (count) => Array.from({ length: count }, (_, at) => `Tag ${at + 1}`);
const scrollTopOf = (list) => list.evaluate((element) => element.scrollTop);
const lastChange = (page) => page.getByRole("region", { name: "Last change" });
const inDialog = (page, name) => page.getByRole("dialog").getByRole("button", { name });

test("tags are created, nested, renamed, searched and remembered", async ({ page, phone }) => {
  const tree = tagTreeOn(page);
  const save = async (name) => {
    await page.getByLabel("Name", { exact: true }).fill(name);
    await phone.button("Save").click();
  };
  await phone.open("/tags", { contacts });
  await expect(page.getByText("Create your first tag")).toBeVisible();
  await phone.button("New tag").click();
  await save("Clients");
  await tree.choose("Clients", "Add tag inside");
  await save("Café");

  await phone.button("New tag").click();
  await phone.button("Parent: Top level").click();
  await inDialog(page, /^Clients/).click();
  await save(" CAFE\u0301 ");
  await expect(page.getByRole("alert")).toHaveText(/already a tag named “Café” inside “Clients”/);
  await phone.expectAccessible();
  await save("Warm");
  await tree.choose("Warm", "Move up");
  await tree.choose("Clients", "Rename or edit");
  await save("Buyers");
  await tree.expectRows(["Buyers", "-Warm", "-Café"]);

  await phone.button("Tags inside Buyers").click();
  await page.getByLabel("Search tags").fill("cafe");
  await tree.expectRows(["Buyers", "-Café"]);
  await page.reload();
  await tree.expectRows(["Buyers"]);
  await expect(tree.row("Buyers")).toHaveAccessibleName(
    "Buyers, 0 people, 2 tags, level 1, closed"
  );
});

test("acceptance 9: tree validation", async ({ page, phone }) => {
  const tree = tagTreeOn(page);
  const refusal = page
    .getByRole("alert")
    .filter({ hasText: "“P” can't go inside “C”, which is inside it." });
  await phone.open("/tags", { contacts, records: { tags: someTags("P", "P>B", "P>B>C", "Q") } });

  await tree.choose("P", "Move to…");
  await inDialog(page, /^C,/).click();
  await expect(refusal).toBeVisible();
  await phone.expectAccessible();
  await phone.button("Close").click();

  await tree.choose("P", "Rename or edit");
  await phone.button("Parent: Top level").click();
  await expect(inDialog(page, /^[PBCQ]\b/)).toHaveText([/Q/]);
  await page.getByLabel("Search or create a tag").fill("c");
  await expect(refusal).toBeVisible();
  await phone.button("Close").click();
  await phone.button("Back").click();

  await tree.grab("P");
  await tree.dragOver("P>B>C");
  await expect(page.getByTestId("drop-caption")).toContainText("“P” can't go inside “C”");
  await tree.drop();
  await expect(refusal).toBeVisible();
  await tree.expectRows(["P", "-B", "--C", "Q"]);
  await expect(lastChange(page)).toBeHidden();
});

test("a mouse drags a subtree to nest, reorder and clear a parent", async ({ page, phone }) => {
  const tree = tagTreeOn(page);
  await phone.open("/tags", { contacts, records: { tags: someTags("A", "A>B", "C", "D") } });
  await tree.handle("C").click();
  await expect(page.getByTestId("drop-caption")).toBeHidden();

  await tree.grab("A");
  await tree.dragOver("C");
  await expect(page.getByTestId("drop-caption")).toContainText("Put it inside “C”");
  await tree.drop();
  await tree.expectRows(["C", "-A", "--B", "D"]);

  await tree.grab("D");
  await tree.dragOver("C", "before");
  await expect(page.getByTestId("drop-caption")).toContainText("at the top level, before “C”");
  await tree.drop();
  await tree.expectRows(["D", "C", "-A", "--B"]);

  await tree.grab("A");
  await tree.dragTo(600);
  await expect(page.getByTestId("drop-caption")).toContainText("at the top level, after “C”");
  await tree.drop();
  await tree.expectRows(["D", "C", "A", "-B"]);

  await phone.button("Undo").click();
  await tree.expectRows(["D", "C", "-A", "--B"]);
});

test.describe("by touch", () => {
  test.use({ hasTouch: true, isMobile: true });

  test("a finger drags a tag past the list's edge, and still scrolls it", async ({
    page,
    phone
  }) => {
    const finger = await fingerOn(page);
    const tree = tagTreeOn(page, finger);
    const caption = page.getByTestId("drop-caption");
    await phone.open("/tags", { contacts, records: { tags: someTags(...numbered(50)) } });
    await tree.row("Tag 1").waitFor();

    await tree.list.evaluate((list) => (list.scrollTop = 300));

    await tree.grab("Tag 12");
    await tree.dragOver("Tag 9");
    await expect(caption).toContainText("Put it inside “Tag 9”");
    expect(await scrollTopOf(tree.list)).toBe(300);
    await tree.drop();
    await expect(tree.row("Tag 12")).toHaveAccessibleName(/level 2/);

    await tree.grab("Tag 9");
    await tree.dragTo(800);
    await expect(caption).toContainText("after “Tag 50”");
    await tree.drop();
    await expect(tree.row("Tag 12")).toBeInViewport();
    await expect(lastChange(page)).toContainText(
      "“Tag 9” is now at the top level, after “Tag 50”."
    );

    const end = await scrollTopOf(tree.list);
    await finger.press({ x: 150, y: 250 });
    await slide(finger, { x: 150, y: 250 }, { x: 150, y: 550 });
    await finger.lift();
    await expect.poll(() => scrollTopOf(tree.list)).toBeLessThan(end - 150);
  });

  test("a drag survives its row scrolling far away, and a cancelled touch springs back", async ({
    page,
    phone
  }) => {
    const finger = await fingerOn(page);
    const caption = page.getByTestId("drop-caption");
    await phone.open("/tags", { contacts, records: { tags: someTags(...numbered(129)) } });

    for (const [pointer, name] of [
      [finger, "Tag 34"],
      [mouseOn(page), "Tag 35"]
    ]) {
      const tree = tagTreeOn(page, pointer);
      // Just after a drop, the app scrolls to the moved tag, which can undo this scroll.
      await expect(async () => {
        await tree.list.evaluate((list) => (list.scrollTop = 1600));
        await page.waitForTimeout(700);
        expect(await scrollTopOf(tree.list)).toBe(1600);
      }).toPass();
      await tree.grab(name);
      await tree.dragTo(60);
      await expect.poll(() => scrollTopOf(tree.list)).toBe(0);
      await expect(tree.handle(name)).toHaveCount(0);
      await expect(caption).toContainText("at the top level, before");
      await tree.drop();
      await expect(lastChange(page)).toContainText(`“${name}” is now at the top level, before`);
    }

    const tree = tagTreeOn(page, finger);
    await tree.grab("Tag 3");
    await tree.dragOver("Tag 1");
    await expect(caption).toContainText("Put it inside “Tag 1”");
    await finger.cancel();
    await expect(caption).toBeHidden();
    await expect(tree.row("Tag 3")).toHaveAccessibleName(/level 1/);

    const { x, y } = await tree.handle("Tag 2").boundingBox();
    await finger.press({ x: x + 20, y: y + 20 });
    await expect(caption).toBeVisible();
    await finger.cancel();
    await expect(caption).toBeHidden();
  });
});

test("delete and merge say what they affect, and can be undone", async ({ page, phone }) => {
  const tree = tagTreeOn(page);
  const tags = someTags("Clients", "Clients>Hot", "Clients>Warm", "Hot");
  const contactTags = [aLink("Clients>Hot", ana), aLink("Clients>Warm", ana), aLink("Hot", bob)];
  await phone.open("/tags", { contacts, records: { tags, contactTags } });

  await tree.choose("Clients", "Delete");
  await expect(inDialog(page, /^Delete its children/)).toContainText("3 tags go. 1 person loses");
  await phone.expectAccessible();
  await inDialog(page, /^Move its children up/).click();
  await tree.expectRows(["Hot (2)", "Warm", "Hot"]);
  await expect(lastChange(page)).toContainText("“Hot” was taken, so that tag is now “Hot (2)”");
  await phone.expectAccessible();
  await phone.button("Undo").click();

  await tree.choose("Clients", "Rename or edit");
  await phone.button("Delete").click();
  await inDialog(page, /^Delete its children/).click();
  await tree.expectRows(["Hot"]);
  await phone.button("Undo").click();
  await expect(tree.row("Clients")).toContainText("1 person · 2 tags");

  await tree.choose("Hot", "Merge into…");
  await inDialog(page, /^Clients › Hot/).click();
  await expect(page.getByRole("dialog")).toContainText("Its 1 person will be in “Clients › Hot”.");
  await phone.button("Merge tags").click();
  await expect(tree.row("Clients")).toContainText("2 people");

  await tree.row("Clients").click();
  await expect(page.getByTestId("match-count")).toHaveText(/^2 /);
  await page.getByLabel("Search contacts").fill("ana");
  await expect(page.getByTestId("match-count")).toHaveText(/^1 /);
  await phone.tab("Tags").click();
  await tree.row("Clients").click();
  await expect(page.getByTestId("match-count")).toHaveText(/^2 /);
});

test("a chain 1,000 deep and 2,000 siblings stay readable at 320 px", async ({ page, phone }) => {
  const tree = tagTreeOn(page);
  const steps = Array.from({ length: 1000 }, (_, at) =>
    aTag(`Step ${at + 1}`, { parentId: at ? idOf(`Step ${at}`) : null })
  );
  await page.setViewportSize({ width: 320, height: 640 });
  await phone.open("/tags", {
    contacts,
    records: { tags: [...steps, ...someTags(...numbered(2000))] }
  });

  await tree.row("Step 12").scrollIntoViewIfNeeded();
  await expect(tree.row("Step 12")).toContainText("Level 12");
  expect((await tree.row("Step 12").boundingBox()).width).toBeGreaterThan(100);
  expect(await tree.list.getByRole("button", { name: /^Actions/ }).count()).toBeLessThan(60);

  await page.getByLabel("Search tags").fill("step 1000");
  await expect(tree.row("Step 1000")).toBeInViewport();

  await page.getByLabel("Search tags").fill("tag 2000");
  await tree.choose("Tag 2000", "Move to…");
  await page.getByLabel("Search or create a tag").fill("step 1000");
  await inDialog(page, /^Step 1000/).click();
  await expect(tree.row("Tag 2000")).toContainText("Level 1001");
});
