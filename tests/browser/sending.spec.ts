import { aContact, aLink, aTemplate, someTags } from "../support/builders";
import { closeSheet, messageSheet, previewFor, sendButton } from "./support/sending";
import { expect, test } from "./support/test";

const ana = aContact("Ana Diaz", "+12025550101", { company: "Acme" });
const bob = aContact("Bob Ek", "+12025550102", { company: "Birch" });
const cy = aContact("Cy Fox", "+12025550103", { company: "Cedar" });
const dana = aContact("Dana Zed", "+12025550104", { company: "" });
const three = [ana, bob, cy];

const sheetFor = (contact, body, action = "send") => ({
  numbers: [contact.phones[0].number],
  body,
  action
});

test("acceptance 4: rendering, from a template and four taps away from a tag", async ({
  page,
  phone
}) => {
  const records = {
    tags: someTags("Clients", "Clients>Hot"),
    contactTags: [aLink("Clients>Hot", dana)],
    templates: [aTemplate("Hello", "Hi {First Name} from {Company}")]
  };
  await phone.open("/send", { contacts: [ana, dana], records });
  await phone.button("Preview").click();
  await expect(page.getByText("Choose at least one person first.")).toBeVisible();
  await page.getByLabel("Message").fill("Half written");
  await phone.button("Use a template").click();
  await page.getByRole("button", { name: /^Hello/ }).click();
  await phone.button("Replace it").click();
  await phone.tab("Contacts").click();

  await page.getByRole("checkbox", { name: "Clients", exact: true }).click();
  await phone.button("Text filtered").click();
  await expect(page.getByTestId("recipient-count")).toHaveText("1 person");
  await phone.expectAccessible();
  await phone.button("Preview").click();
  expect(await page.getByTestId("text-bubble").textContent()).toBe("Hi Dana from");
  await expect(page.getByText("In Clients").filter({ visible: true })).toHaveCount(1);
  await expect(page.getByText("1 with an empty placeholder")).toBeVisible();
  await sendButton(page).dblclick();
  await closeSheet(page, "Hi Dana from");

  expect(await phone.sheets()).toEqual([sheetFor(dana, "Hi Dana from")]);
  await phone.button("Done").click();
  await expect(page.getByLabel("Message")).toHaveValue("");
  await phone.button("History").click();
  await expect(page.getByRole("button", { name: /^\d+ sent/ })).toHaveCount(1);
});

test("acceptance 5: hand edit, kept through a restart and a change of message", async ({
  page,
  phone
}) => {
  await phone.open("/contacts", { contacts: three });
  await previewFor(phone, "Hi {First Name}");
  await phone.button(/^Edit text to Bob Ek/).click();
  await page.keyboard.type(",  call me\n<b>today</b> ");
  await expect(page.getByTestId("preview-card").nth(1)).toContainText("edited");
  await phone.expectAccessible();

  await page.goto("/send");
  await page.getByLabel("Message").press("Home");
  await phone.button("Insert {Company}").click();
  await page.keyboard.type(": ");
  await phone.button("Preview").click();
  await expect(page.getByRole("dialog", { name: "Discard edits?" })).toBeVisible();
  await phone.button("Keep edits").click();
  await sendButton(page).click();
  for (const name of ["Ana", "Bob", "Cy"]) await closeSheet(page, name);

  expect(await phone.sheets()).toEqual([
    sheetFor(ana, "Acme: Hi Ana"),
    sheetFor(bob, "Hi Bob,  call me\n<b>today</b> "),
    sheetFor(cy, "Cedar: Hi Cy")
  ]);
});

for (const platform of ["ios", "android"]) {
  test(`acceptance 6: individual queue, as ${platform} behaves`, async ({ page, phone }) => {
    await phone.open("/contacts", { contacts: three, device: { platform } });
    await previewFor(phone, "Hi {First Name}");
    await sendButton(page).click();

    for (const [turn, name, action, answer] of [
      ["1 of 3", "Ana", "Send", "Sent, open next"],
      ["2 of 3", "Bob", "Cancel", "Not sent"],
      ["3 of 3", "Cy", "Send", "Sent, finish"]
    ]) {
      await expect(page.getByTestId("queue-progress")).toHaveText(turn);
      await closeSheet(page, name, action);
      if (platform === "ios") continue;
      await expect(page.getByText(`Did the text to ${name}`)).toBeVisible();
      await expect(messageSheet(page)).toBeHidden();
      await phone.button(answer).click();
    }

    await expect(page.getByTestId("queue-progress")).toHaveText("2 sent, 1 cancelled");
    await expect(page.getByTestId("result-row").first()).toContainText(/Bob Ek.*cancelled/);
    expect(await phone.sheets()).toHaveLength(3);
  });
}

test("acceptance 7: group mode, for people picked by name", async ({ page, phone }) => {
  await phone.open("/send", { contacts: [...three, dana, aContact("Eve", "+12025550105")] });
  await phone.button("Choose people").click();
  for (const name of [/^Ana/, /^Bob/, /^Cy/]) await page.getByRole("checkbox", { name }).click();
  await page.getByLabel("Search people").fill("zed");
  await page.getByRole("checkbox", { name: /^Dana/ }).click();
  await phone.expectAccessible();
  await phone.button("Done").click();
  await page.getByLabel("Message").fill("Party at 8 {First Name}");
  await page.getByRole("radio", { name: "Group" }).click();
  await phone.button("Preview").click();

  await expect(sendButton(page)).toBeDisabled();
  await expect(phone.button("Switch to Individual")).toBeVisible();
  await phone.button("Remove placeholders").click();
  await expect(page.getByText("see each other's numbers").filter({ visible: true })).toHaveCount(1);
  await sendButton(page).click();
  await phone.expectAccessible();
  await closeSheet(page, "Party at 8");

  const numbers = [...three, dana].map((contact) => contact.phones[0].number);
  expect(await phone.sheets()).toEqual([{ numbers, body: "Party at 8", action: "send" }]);
  await expect(page.getByTestId("queue-progress")).toHaveText("4 sent");
});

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

test("a device that can't text offers Copy, and the text can be saved as a template", async ({
  page,
  phone,
  context
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await phone.open("/contacts", { contacts: [ana], device: { canText: false } });
  const message = "{First Name}, 50% off & 100%25 more?\n#sale";
  await previewFor(phone, message);
  await expect(
    page.getByRole("alert").getByText("This device can't send text messages")
  ).toBeVisible();
  await phone.button("Copy text to Ana Diaz").click();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    message.replace("{First Name}", "Ana")
  );
  await sendButton(page).click();
  await expect(messageSheet(page)).toBeHidden();

  await phone.button("Back").click();
  await phone.button("Save as template").click();
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue(message);
});
