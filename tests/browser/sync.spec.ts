import { aContact, aLink, aTag, aTemplate } from "../support/builders";
import { createAccount, PASSWORD } from "./support/account";
import { previewFor, sendButton } from "./support/sending";
import { signInWithPassword } from "./support/signIn";
import { expect, test } from "./support/test";

const OFFLINE = "Offline — changes will sync";
const ana = aContact("Ana Diaz", "+12025550101", { deviceContactId: "1" });
const bob = aContact("Bob Stone", "+12025550102", { deviceContactId: "2" });
const cy = aContact("Cy Young", "+12025550103", { deviceContactId: "3" });

async function writeTemplate({ page, tab, button }, title) {
  await tab("Templates").click();
  await button("New template").click();
  await page.getByLabel("Title").fill(title);
  await page.getByLabel("Template message").fill("Hi {First Name}");
  await button("Save template").click();
  await expect(button(`Use ${title}`)).toBeVisible();
}

async function openAccount({ page, tab }) {
  await tab("Settings").click();
  await page.getByRole("button", { name: "Account and sync" }).click();
}

const titlesOnServer = async (phone) => (await phone.serverRecords()).templates.map((t) => t.title);

test("acceptance 10: sync across devices", async ({ page, phone, newPhone }) => {
  const pushed = [];
  page.on("request", (request) => pushed.push(request.postData()));
  await phone.open("/contacts", { contacts: [ana, bob, cy] });
  await phone.button("Select").click();
  for (const name of ["Ana Diaz", "Cy Young"]) await page.getByRole("checkbox", { name }).click();
  await phone.button("Add tags").click();
  await page.getByLabel("Search or create a tag").fill("Clients");
  await phone.button("Create “Clients”").click();
  await phone.button("Save tags").click();
  await writeTemplate(phone, "Welcome");
  await expect.poll(() => titlesOnServer(phone)).toEqual(["Welcome"]);
  expect(pushed.join()).not.toMatch(/Diaz|Young|5550102/);

  // Ana and Bob have swapped ids, the numbers are written another way, and Cy is missing.
  const contacts = [
    aContact("Ana Diaz", "(202) 555-0101", { deviceContactId: "2" }),
    aContact("Bob Stone", "202.555.0102", { deviceContactId: "1" })
  ];
  const second = await newPhone();
  await second.open("/", { contacts, signedIn: false });
  await signInWithPassword(second, phone.session.user.email);
  await expect(second.button("Ana Diaz, Clients")).toBeVisible();
  await expect(second.button("Bob Stone")).toBeVisible();
  await second.tab("Templates").click();
  await expect(second.button("Use Welcome")).toBeVisible();
  await openAccount(second);
  await expect(
    second.page.getByRole("main").getByText("1 tagged person was not found")
  ).toBeVisible();
  await expect(second.page.getByText(/^Last synced/)).toBeVisible();
  await second.expectAccessible();
  expect((await phone.serverRecords()).contactTags).toHaveLength(2);
});

test("acceptance 11: offline", async ({ page, phone, newPhone, faults }) => {
  faults.allow(/ERR_INTERNET_DISCONNECTED/);
  await phone.open("/contacts", { contacts: [ana] });
  await expect(phone.button("Ana Diaz")).toBeVisible();
  await page.context().setOffline(true);
  await writeTemplate(phone, "Airborne");
  await expect(page.getByRole("alert").getByText(OFFLINE)).toBeVisible();
  expect(await titlesOnServer(phone)).toEqual([]);

  await openAccount(phone);
  await phone.button("Sign out").click();
  await expect(page.getByText("1 change hasn't synced")).toBeVisible();
  await phone.expectAccessible();
  await phone.button("Stay signed in").click();

  await page.context().setOffline(false);
  await expect(page.getByText(OFFLINE)).toBeHidden();
  await expect.poll(() => titlesOnServer(phone)).toEqual(["Airborne"]);
  const second = await newPhone();
  await second.open("/templates", { session: phone.session });
  await expect(second.button("Use Airborne")).toBeVisible();
});

test("after a 401, unpushed edits wait for their owner", async ({
  page,
  phone,
  baseURL,
  faults
}) => {
  faults.allow(/401/);
  const other = await createAccount(baseURL, { templates: [aTemplate("Theirs", "Hello")] });
  await phone.open("/settings/account", { contacts: [ana] });
  await expect(page.getByText(/^Last synced/)).toBeVisible();
  await phone.button("Back").click();
  const headers = { authorization: `Bearer ${phone.session.token}` };
  await page.request.post("/auth/logout", { headers });
  await writeTemplate(phone, "Mine");

  await expect(page.getByText("Your session has ended")).toBeVisible();
  await expect(page.getByLabel("Email")).toHaveValue(phone.session.user.email);
  await signInWithPassword(phone, other.user.email);
  await phone.tab("Templates").click();
  await expect(phone.button("Use Theirs")).toBeVisible();
  await expect(phone.button("Use Mine")).toBeHidden();

  await openAccount(phone);
  await phone.button("Sign out").click();
  const signedIn = page.waitForResponse("**/auth/login");
  await signInWithPassword(phone, phone.session.user.email);
  phone.session = await (await signedIn).json();
  await expect.poll(() => titlesOnServer(phone)).toEqual(["Mine"]);
});

test("deleting the account removes its data and leaves the contacts", async ({ page, phone }) => {
  const records = { tags: [aTag("Clients")], contactTags: [aLink("Clients", ana)] };
  await phone.open("/contacts", { contacts: [ana], records });
  await expect(phone.button("Ana Diaz, Clients")).toBeVisible();
  await openAccount(phone);
  await phone.button("Delete account").click();
  await phone.expectAccessible();
  await phone.button("Delete it for good").click();
  await expect(phone.button("Sign in")).toBeVisible();

  const { id, email } = phone.session.user;
  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  for (const trace of [id, email, phone.session.token]) expect(stored).not.toContain(trace);
  expect(await phone.addressBook()).toEqual([ana]);
  const login = await page.request.post("/auth/login", { data: { email, password: PASSWORD } });
  expect(login.status()).toBe(401);
});

test("until a first sync is whole, no screen looks empty and no batch goes out", async ({
  page,
  phone,
  faults
}) => {
  faults.allow(/status of 500/);
  await page.route(/\/sync/, (route) => route.fulfill({ status: 500, json: {} }));
  const records = { tags: [aTag("Buyers")], contactTags: [aLink("Buyers", ana)] };
  const note = page.getByRole("heading", { name: "Your account hasn't loaded yet" });
  await phone.open(`/contacts?tags=${aTag("Buyers").id}`, { contacts: [ana, bob], records });
  await expect(note).toBeVisible();
  await expect(page.getByText("Sync failed")).toBeVisible();
  await expect(page.getByText(/deleted/i)).toHaveCount(0);
  for (const tab of ["Tags", "Templates"]) {
    await phone.tab(tab).click();
    await expect(note).toBeVisible();
  }

  await page.goto("/contact/1");
  await phone.button("Add tags").click();
  await expect(page.getByRole("dialog")).toContainText("tags haven't loaded yet");

  await page.goto("/contacts");
  await previewFor(phone, "Hi {First Name}");
  await expect(sendButton(page)).toBeDisabled();
  await page.unroute(/\/sync/);
  await phone.foreground();
  await expect(sendButton(page)).toBeEnabled();
});

test("nothing is sent through a Leave out until lost links are back", async ({
  page,
  phone,
  faults
}) => {
  faults.allow(/ERR_FAILED/);
  const tags = [aTag("Buyers"), aTag("Closed")];
  const contactTags = [aLink("Closed", bob)];
  await phone.open(`/contacts?without=${tags[1].id}`, {
    contacts: [ana, bob],
    records: { tags, contactTags }
  });
  await expect(page.getByTestId("match-count")).toHaveText(/^1 /);
  await page.goto("/theme.js");
  const chunk = `groupTexting/user/${phone.session.user.id}/contactTags/0`;
  await page.evaluate((key) => localStorage.removeItem(key), chunk);
  await page.route(/\/sync/, (route) => route.abort());

  await page.goto(`/contacts?without=${tags[1].id}`);
  await page.getByLabel("Search contacts").fill("555");
  await previewFor(phone, "Open house on Sunday");
  await expect(page.getByTestId("preview-card")).toHaveCount(2);
  await expect(sendButton(page)).toBeDisabled();

  await page.unroute(/\/sync/);
  await page.reload();
  await expect(phone.button("Send 1 text")).toBeEnabled();
});
