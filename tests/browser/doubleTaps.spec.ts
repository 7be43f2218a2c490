import { aCategory, aContact, aLink, someTags } from "../support/builders";
import { doubleTap } from "./support/pointers";
import { closeSheet, messageSheet, previewFor, sendButton } from "./support/sending";
import { expect, test } from "./support/test";

const ana = aContact("Ana Diaz", "+12025550101");
const three = [ana, aContact("Bob Ek", "+12025550102"), aContact("Cy Fox", "+12025550103")];

test("a double tap on a contact's tag removes only that one", async ({ page, phone }) => {
  const names = ["Aaa", "Bbb", "Ccc"];
  const records = { tags: someTags(...names), contactTags: names.map((name) => aLink(name, ana)) };
  await phone.open("/contact/Ana Diaz", { contacts: three, records });

  await doubleTap(phone.button("Remove tag Aaa"));

  await expect(page.getByRole("button", { name: /^Remove tag/ })).toHaveText([/Bbb/, /Ccc/]);
});

test("only the control under the finger waits, and it looks no different", async ({
  page,
  phone
}) => {
  await page.clock.install();
  await phone.open("/contacts", { contacts: three });
  await phone.button("Select").click();
  const [first, second] = [/Ana Diaz/, /Bob Ek/].map((name) =>
    page.getByRole("checkbox", { name })
  );
  const { x, y, width, height } = await first.boundingBox();
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.mouse.dblclick(x + width / 2, y + height / 2);
  await page.clock.runFor(100);
  await expect(first).toBeChecked();
  await expect(first).toBeDisabled();
  await expect(first).toHaveCSS("opacity", "1");
  await expect(second).toBeEnabled();

  await page.clock.runFor(400);
  await expect(first).toBeEnabled();
});

test("a double tap in the tag tree's menus and editor acts once", async ({ page, phone }) => {
  const names = Array.from({ length: 14 }, (_, n) => `Tag ${n}`);
  await phone.open("/tags", { records: { tags: someTags(...names) } });
  const dialog = page.getByRole("dialog");
  const menuOf = (name) => phone.button(`Actions for ${name}`);

  // The first row's second tap is beside the menu, and the eighth's is on one of its items.
  for (const name of ["Tag 0", "Tag 7"]) {
    await doubleTap(menuOf(name));
    await expect(dialog).toHaveAccessibleName(name);
    await phone.button("Close").click();
  }
  for (const [item, title] of [
    ["Move to…", /^Move/],
    ["Delete", /^Delete/]
  ]) {
    await menuOf("Tag 1").click();
    await doubleTap(dialog.getByRole("button", { name: item, exact: true }));
    await expect(dialog).toHaveAccessibleName(title);
    await phone.button("Close").click();
  }
  await phone.button("New tag").click();
  await page.getByLabel("Name", { exact: true }).fill("Gym");
  await doubleTap(phone.button("Save"));

  await expect(page.getByRole("heading", { name: "Tags", exact: true })).toBeVisible();
  await expect
    .poll(async () => (await phone.serverRecords()).tags.map((tag) => tag.parentId))
    .toEqual(Array(15).fill(null));
});

test("a double tap on Delete category stops at the question", async ({ page, phone }) => {
  await phone.open("/template/categories", { records: { categories: [aCategory("Events")] } });
  await phone.button("Events, 0 templates").click();
  await doubleTap(phone.button("Delete category"));
  await expect(page.getByRole("dialog")).toHaveAccessibleName("Delete “Events”?");
});

test("a double tap in the queue answers once, and cancels nobody", async ({ page, phone }) => {
  await phone.open("/contacts", { contacts: three.slice(0, 2), device: { platform: "android" } });
  await previewFor(phone, "Hi {First Name}");
  await sendButton(page).click();
  await messageSheet(page).waitFor();
  await page.reload();

  await doubleTap(phone.button("Not sent"));
  await phone.button("Resume").click();
  await closeSheet(page, "Ana", "Cancel");
  await phone.button("Not sent").click();
  await closeSheet(page, "Bob");
  await doubleTap(phone.button("Sent, finish"));
  await expect(page.getByTestId("queue-progress")).toHaveText(/^1 sent, 1 cancel/);

  await doubleTap(page.getByRole("button", { name: /^Try again/ }));
  await expect(page.getByText("1 sent, 1 pending")).toBeVisible();
});
