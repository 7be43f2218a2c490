import { aContact } from "../support/builders";
import {
  ana,
  bob,
  closeSheet,
  cy,
  dana,
  messageSheet,
  previewFor,
  sendButton,
  sheetFor,
  three
} from "./support/sending";
import { expect, test } from "./support/test";

test("a batch that is killed, then stopped, resumes from history and texts nobody twice", async ({
  page,
  phone
}) => {
  await phone.open("/contacts", { contacts: three });
  await previewFor(phone, "Hi {First Name}");
  await sendButton(page).click();
  await closeSheet(page, "Ana");
  await expect(messageSheet(page)).toContainText("Bob");

  await page.goto("/contacts");
  await phone.tab(/Send.*waiting/).click();
  await phone.button("History").click();
  await phone.expectAccessible();
  await page.getByRole("button", { name: /^Paused.*1 sent, 2 pending/ }).click();
  await expect(page.getByText("Did the text to Bob Ek go?")).toBeVisible();
  await phone.button("Not sent").click();
  await phone.expectAccessible();
  await phone.button("Resume").click();
  await phone.button("Stop").click();
  await closeSheet(page, "Bob");

  await expect(page.getByText("2 sent, 1 pending").filter({ visible: true })).toHaveCount(1);
  await expect(messageSheet(page)).toBeHidden();
  await phone.button("Resume").click();
  await closeSheet(page, "Cy");
  await expect(page.getByTestId("queue-progress")).toHaveText("3 sent");
  expect((await phone.sheets()).map(({ body }) => body)).toEqual(["Hi Ana", "Hi Bob", "Hi Cy"]);
});

test("450 people are texted once each, with a restart between batches", async ({ page, phone }) => {
  test.setTimeout(240_000);
  const crowd = Array.from({ length: 450 }, (_, n) =>
    aContact(`P${100 + n}`, `+1202555${1000 + n}`)
  );
  const progress = page.getByTestId("queue-progress");
  const sendNext = (count) => phone.button(`Send next ${count}`);
  async function sendBatch(count) {
    await expect(progress).toHaveText(`1 of ${count}`);
    // From inside the page, since a round trip for each of 450 taps would take minutes.
    await page.evaluate(async (left) => {
      const sheetCount = () => JSON.parse(localStorage.getItem("practice.sheets") ?? "[]").length;
      for (const last = sheetCount() + left; sheetCount() < last;) {
        document.querySelector<HTMLElement>('[role="dialog"] [aria-label="Send"]')?.click();
        await new Promise((resolve) => setTimeout(resolve));
      }
    }, count);
    await expect(progress).toHaveText(`${count} sent`);
  }

  await phone.open("/contacts", { contacts: crowd });
  await previewFor(phone, "Hi {First Name}");
  await sendButton(page).click();
  await sendBatch(200);
  await expect(page.getByText("250 people are left to text.")).toBeVisible();
  await phone.expectAccessible();

  await page.goto("/send");
  await expect(page.getByText(/^250 texts are waiting/)).toBeVisible();
  await sendNext(200).click();
  await sendBatch(200);

  await page.reload();
  await sendNext(50).click();
  await sendBatch(50);
  await expect(phone.button("Done")).toBeVisible();
  expect(await phone.sheets()).toEqual(crowd.map((each) => sheetFor(each, `Hi ${each.firstName}`)));
});

test("a summary is acted on: a correction, Do not text, a fixed number, a tag and another text", async ({
  page,
  phone
}) => {
  const rows = page.getByTestId("result-row");
  const progress = page.getByTestId("queue-progress");
  const choose = async (name, action) => {
    await phone.button(`More for ${name}`).click();
    await phone.button(action).click();
  };
  await phone.open("/contacts", { contacts: three, device: { platform: "android" } });
  await previewFor(phone, "Hi {First Name}");
  await sendButton(page).click();
  for (const [name, action, answer] of [
    ["Ana", "Send", "Sent, open next"],
    ["Bob", "Cancel", "Not sent"],
    ["Cy", "Cancel", "Sent, finish"]
  ]) {
    await closeSheet(page, name, action);
    await phone.button(answer).click();
  }
  await choose("Cy Fox", "Mark as not sent");
  await choose("Bob Ek", "Do not text");
  await expect(rows).toHaveText([/^Bob.*cancelled.*Do not text/, /^Cy.*cancelled/, /^Ana.*sent/]);

  const moved = { ...cy, phones: [{ label: "mobile", number: "+12025550199" }] };
  await phone.setContacts([ana, bob, moved]);
  await phone.button("Try again with 2").click();
  await phone.button("Resume").click();
  await expect(page.getByText("Cy Fox's number has changed.")).toBeVisible();
  await phone.expectAccessible();
  await phone.button("Use the new number").click();
  await closeSheet(page, "+12025550199");
  await phone.button("Sent, finish").click();
  await expect(progress).toHaveText("2 sent, 1 skipped");
  await expect(rows.first()).toHaveText(/^Bob.*skipped.*On Do not text/);
  expect((await phone.sheets()).slice(3)).toEqual([sheetFor(moved, "Hi Cy")]);

  await phone.button("Tag these people").click();
  await page.getByLabel("Search or create a tag").fill("Invited");
  await page.getByRole("button", { name: /^Create/ }).click();
  await phone.button("Save tags").click();
  await expect.poll(async () => (await phone.serverRecords()).contactTags).toHaveLength(3);
  await phone.button("Text these people again").click();
  await expect(page.getByTestId("recipient-count")).toHaveText(/^3 people/);

  await phone.tab("Settings").click();
  await phone.button("Do not text, 1 number").click();
  await phone.expectAccessible();
  await phone.button("Remove Bob Ek +12025550102").click();
  await phone.button("Remove").click();
  await expect(page.getByText("Nobody is on the list")).toBeVisible();
});

test("a cancelled sheet leaves time to stop; the rest can be copied, changed or cancelled", async ({
  page,
  phone,
  context
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const setDevice = async (device) => {
    const stored = JSON.stringify({ contactsAccess: "granted", ...device });
    await page.evaluate((text) => localStorage.setItem("practice.device", text), stored);
    await page.reload();
  };
  await phone.open("/contacts", { contacts: [...three, dana] });
  await previewFor(phone, "Hi {First Name}");
  await sendButton(page).click();
  await closeSheet(page, "Ana", "Cancel");
  await expect(page.getByText("The last text was cancelled.")).toBeVisible();
  await phone.button("Stop").click();

  await setDevice({ canText: false });
  await expect(page.getByRole("button", { name: /^Copy text to/ })).toHaveCount(3);
  await phone.button("Copy text to Dana Zed").click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("Hi Dana");
  await setDevice({});

  await phone.button("Change the message for the rest").click();
  const message = page.getByRole("textbox", { name: "Message" });
  await expect(message).toHaveValue("Hi {First Name}");
  await message.fill("Hello {First Name}");
  await phone.button("Preview").click();
  await sendButton(page).click();
  await expect(messageSheet(page)).toContainText("Hello Bob");
  await phone.button("Stop").click();
  await closeSheet(page, "Hello Bob");
  await phone.button("Cancel the rest").click();
  await phone.button("Cancel 2 texts").click();

  await page.goto("/send/history");
  await expect(page.getByRole("button", { name: /^\d sent/ })).toHaveText([
    /^1 sent, 2 cancelled/,
    /^0 sent, 1 cancelled, 3 skipped/
  ]);
});
