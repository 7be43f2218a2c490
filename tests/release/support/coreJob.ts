import { chromium, expect as baseExpect } from "@playwright/test";
import { findChromium } from "../../../scripts/chromium";
import { PASSWORD } from "../../browser/support/account";
import { practicePhone } from "../../browser/support/practicePhone";
import { closeSheet, previewFor, sendButton } from "../../browser/support/sending";
import { aContact } from "../../support/builders";

export const EMAIL = "newcomer@example.test";

// A development server compiles the app during the first visit.
const PATIENCE_MS = 300_000;
export const expectSoon = baseExpect.configure({ timeout: 60_000 });

/** A fresh browser. `faults` gathers its errors and the files that it could not load. */
export async function openPhone(url, onTestFinished) {
  const browser = await chromium.launch({ executablePath: findChromium() });
  onTestFinished(() => browser.close());
  const page = await browser.newPage({ viewport: { width: 390, height: 844 } });
  page.setDefaultTimeout(60_000);
  page.setDefaultNavigationTimeout(PATIENCE_MS);

  const faults = [];
  page.on("pageerror", (error) => faults.push(String(error)));
  page.on("response", (reply) => {
    if (reply.status() >= 400 && !reply.url().endsWith("favicon.ico")) faults.push(reply.url());
  });
  return Object.assign(practicePhone(page, url), { faults });
}

/** Signs up, tags two people of three, filters by the tag, previews, and sends. */
export async function doCoreJob(phone) {
  const { page, button } = phone;
  const contacts = ["Ana Diaz", "Bo Lund", "Cy Okoro"].map((name, place) =>
    aContact(name, `+1202555010${place}`)
  );
  await phone.open("/", { contacts, signedIn: false });
  await page.getByLabel("Email").fill(EMAIL);
  await button("Create an account").click();
  await page.getByRole("textbox", { name: "New password" }).fill(PASSWORD);
  await page.keyboard.press("Enter");

  await button("Select").click();
  for (const hasText of ["Ana", "Cy"])
    await page.getByTestId("contact-row").filter({ hasText }).click();
  await button("Add tags").click();
  await page.getByLabel("Search or create a tag").fill("Gala");
  await button("Create “Gala”").click();
  const pushed = page.waitForResponse((reply) => reply.request().postData()?.includes("Gala"));
  await button("Save tags").click();
  expectSoon((await pushed).status()).toBe(200);

  await page.getByRole("checkbox", { name: "Gala", exact: true }).click();
  await expectSoon(page.getByTestId("match-count")).toHaveText("2 contacts");
  await previewFor(phone, "Hi {First Name}");
  await expectSoon(page.getByTestId("text-bubble")).toHaveText(["Hi Ana", "Hi Cy"]);
  await sendButton(page).click();
  for (const text of ["Hi Ana", "Hi Cy"]) {
    await page.getByRole("dialog").filter({ hasText: text }).waitFor();
    await closeSheet(page, text);
  }
  await expectSoon(page.getByText("2 sent").first()).toBeVisible();
  expectSoon(await phone.sheets()).toEqual([
    { numbers: ["+12025550100"], body: "Hi Ana", action: "send" },
    { numbers: ["+12025550102"], body: "Hi Cy", action: "send" }
  ]);
}
