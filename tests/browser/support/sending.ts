import { expect } from "@playwright/test";
import { aContact } from "../../support/builders";

export const ana = aContact("Ana Diaz", "+12025550101", { company: "Acme" });
export const bob = aContact("Bob Ek", "+12025550102", { company: "Birch" });
export const cy = aContact("Cy Fox", "+12025550103", { company: "Cedar" });
export const dana = aContact("Dana Zed", "+12025550104", { company: "" });
export const three = [ana, bob, cy];

export const sheetFor = (contact, body, action = "send") => ({
  numbers: [contact.phones[0].number],
  body,
  action
});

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
