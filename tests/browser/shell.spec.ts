import { aContact, someTags } from "../support/builders";
import { messageSheet } from "./support/sending";
import { expect, test } from "./support/test";

const DARK_PAGE = "rgb(23, 29, 28)";
const LIGHT_PAGE = "rgb(247, 243, 236)";

test("the theme follows the system or the user, from the first paint", async ({ page, phone }) => {
  await phone.open("/settings");
  const screen = page.getByRole("main");
  await expect(screen).toHaveCSS("background-color", LIGHT_PAGE);
  await phone.expectAccessible();
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(screen).toHaveCSS("background-color", DARK_PAGE);

  await page.emulateMedia({ colorScheme: "light" });
  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(screen).toHaveCSS("background-color", DARK_PAGE);

  await page.route("**/_expo/**", (route) => route.fulfill({ contentType: "text/javascript" }));
  await page.reload();
  await expect(page.locator("html")).toHaveCSS("background-color", DARK_PAGE);
});

test("damaged data is set aside and reported, and synced tags come back", async ({
  page,
  phone
}) => {
  await phone.open("/tags", { records: { tags: someTags("Clients") } });
  await expect(page.getByText("Clients")).toBeVisible();
  const prefix = `groupTexting/user/${phone.session.user.id}`;
  await page.goto("/theme.js");
  await page.evaluate((key) => localStorage.setItem(key, "{cut sh"), `${prefix}/tags/0`);

  await page.goto("/tags");

  await expect(page.getByText("Some saved data could not be read")).toBeVisible();
  await expect(page.getByText("Clients")).toBeVisible();
  await phone.expectAccessible();
  const copy = await page.evaluate(
    (key) => localStorage.getItem(key),
    `${prefix}/setAside/tags/0/1`
  );
  expect(copy).toBe("{cut sh");
});

test("a failed write is shown until it is saved", async ({ page, phone }) => {
  await phone.open("/send");
  await page.getByLabel("Message").waitFor();
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem("filler", (localStorage.getItem("filler") ?? "") + "x".repeat(size));
      } catch {}
    }
  });
  await page.getByLabel("Message").fill("Half a thought");
  await expect(page.getByRole("alert")).toContainText("could not be saved");

  await page.evaluate(() => localStorage.removeItem("filler"));
  await phone.button("Try saving again").click();
  await expect(page.getByRole("alert")).toBeHidden();
  await page.reload();
  await expect(page.getByLabel("Message")).toHaveValue("Half a thought");
});

test("a link to nowhere offers a way back", async ({ page, phone }) => {
  await phone.open("/no/such/screen");
  await phone.button("Go to Contacts").waitFor();
  await phone.expectAccessible();
  await phone.button("Go to Contacts").click();
  await expect(page.getByTestId("match-count")).toBeVisible();
});

test("the core job can be done by keyboard alone", async ({ page, phone }) => {
  const contacts = [aContact("Ana Diaz", "+12025550101"), aContact("Bob Ito", "+12025550102")];
  await phone.open("/contacts", { contacts });
  const { keyboard } = page;

  async function tabTo(control) {
    await control.waitFor();
    for (let presses = 0; presses < 60; presses += 1) {
      if (await control.evaluate((element) => element === document.activeElement)) return;
      await keyboard.press("Tab");
      const inHiddenScreen = page.locator("[aria-hidden=true] :focus");
      await expect(inHiddenScreen).toHaveCount(0, { timeout: 500 });
    }
    throw new Error(`Tab never reached ${control}`);
  }
  const use = (control, key = "Enter") => tabTo(control).then(() => keyboard.press(key));
  const checkbox = (name) => page.getByRole("checkbox", { name });

  await use(phone.button("Select"));
  await use(checkbox(/Ana Diaz/), "Space");
  await use(phone.button("Add tags"));
  await page.getByRole("dialog").waitFor();
  await expect(page.locator("[role=dialog]:focus-within")).toBeVisible();
  await keyboard.press("Escape");
  await expect(phone.button("Add tags")).toBeFocused();
  await keyboard.press("Enter");
  await tabTo(page.getByLabel("Search or create a tag"));
  await keyboard.type("Guests");
  await use(page.getByRole("button", { name: /^Create/ }));
  await use(phone.button("Save tags"));
  await use(checkbox(/^Guests/), "Space");
  await expect(page.getByTestId("match-count")).toHaveText("1 contact");
  await use(phone.button("Text filtered"));
  await tabTo(page.getByLabel("Message"));
  await keyboard.type("Hi {First Name}");
  await use(phone.button("Preview"));
  await use(page.getByRole("button", { name: /^Send/ }));
  await use(messageSheet(page).getByRole("button", { name: "Send" }));

  await expect(page.getByRole("heading", { name: "Summary" })).toBeVisible();
  expect(await phone.sheets()).toEqual([
    { numbers: ["+12025550101"], body: "Hi Ana", action: "send" }
  ]);
});

test("a second tab takes over, and neither loses the other's changes", async ({ page, phone }) => {
  await phone.open("/send");
  await page.getByLabel("Message").fill("From the first");
  const second = await page.context().newPage();
  await second.goto(page.url());
  await expect(second.getByLabel("Message")).toHaveValue("From the first");
  await second.getByLabel("Message").fill("From the second");

  await phone.button("Use it here").waitFor();
  await phone.expectAccessible();
  await phone.button("Use it here").click();

  await expect(page.getByLabel("Message")).toHaveValue("From the second");
  await expect(second.getByRole("heading", { name: "Open in another tab" })).toBeVisible();
});
