import { aContact, aLink, aTemplate, someTags } from "../support/builders";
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
