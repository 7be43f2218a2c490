import { expect } from "@playwright/test";

export const messageSheet = (page) => page.getByRole("dialog", { name: "New message" });

export const sendButton = (page) => page.getByRole("button", { name: /^Send/ });

/** Closes the practice sheet by "Send" or "Cancel", once it shows `text`. */
export async function closeSheet(page, text, action = "Send") {
  await expect(messageSheet(page)).toContainText(text);
  await messageSheet(page).getByRole("button", { name: action }).click();
}

/** From Contacts to Preview, for the filter that is on, or else for everyone with a 555 number. */
export async function previewFor(phone, message) {
  if (!phone.page.url().includes("?")) await phone.page.getByLabel("Search contacts").fill("555");
  await phone.button("Text filtered").click();
  await phone.page.getByLabel("Message").fill(message);
  await phone.button("Preview").click();
}
