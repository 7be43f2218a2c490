import { aContact, aLink, aTag, idOf, someTags } from "../support/builders";
import { closeSheet, messageSheet, sendButton } from "./support/sending";
import { expect, test } from "./support/test";

const TWO_LINES = "Hi {First Name}, the open house on Elm Street is this Sunday at 2.";

const person = (name, n, fields = {}) => aContact(name, `+1202555${1000 + n}`, fields);
const crowd = (count, from = 100) =>
  Array.from({ length: count }, (_, n) => person(`Kim Lee${from + n}`, from + n));
const cardOf = (page, name) => page.getByTestId("preview-card").filter({ hasText: name });
const line = (page, name) => page.getByRole("checkbox", { name: `Show only ${name}` });

/** Opens Preview for the tag Buyers, which holds `buyers`. */
async function previewBuyers(
  phone,
  buyers,
  message,
  { others = [], links = [], tags = [], query = "" } = {}
) {
  const records = {
    tags: [...someTags("Buyers", "Closed"), ...tags],
    contactTags: [...buyers.map((each) => aLink("Buyers", each)), ...links]
  };
  const contacts = [...buyers, ...others];
  await phone.open(`/contacts?tags=${idOf("Buyers")}${query}`, { contacts, records });
  await phone.button("Text filtered").click();
  await phone.page.getByLabel("Message").fill(message);
  await phone.button("Preview").click();
}

test("a messy book is put right from the To check box, with four cards in view", async ({
  page,
  phone
}) => {
  const twoNumbers = person("Bea Cole", 3);
  twoNumbers.phones.push({ label: "work", number: "+12025551004" });
  const landline = person("Cy Fox", 5);
  landline.phones[0].label = "home";
  const buyers = [
    person("AARON Ames", 1),
    person("abby Bell", 2),
    twoNumbers,
    landline,
    ...crowd(2)
  ];
  await previewBuyers(phone, buyers, TWO_LINES);
  await expect(line(page, "2 odd greetings")).toBeVisible();
  await expect(page.getByTestId("preview-card").nth(3)).toBeInViewport({ ratio: 1 });
  await phone.expectAccessible();

  await line(page, "2 odd greetings").click();
  await expect(page.getByTestId("preview-card")).toHaveCount(2);
  await phone.button("Use “Aaron” for AARON Ames").click();
  await phone.button(/^Fix all/).click();
  await expect(page.getByTestId("text-bubble")).toHaveText([/^Hi Aaron,/, /^Hi Abby,/]);
  await phone.button("Show everyone").click();
  await phone.button("Leave out all: 1 with no mobile number").click();
  await expect(page.getByRole("group", { name: "To check" })).toBeHidden();

  await phone.button("Search").click();
  await page.getByLabel("Search Preview").fill("cole");
  await phone.button("More for Bea Cole").click();
  await page.getByRole("radio", { name: /1004/ }).click();
  await page.getByLabel("Search Preview").fill("lee100");
  await phone.button("More for Kim Lee100").click();
  await phone.button(/^Do not text/).click();
  await expect(cardOf(page, "Lee100")).toContainText("On your Do not text list");
  await expect(phone.button("Put back Kim Lee100")).toBeHidden();

  await page.reload();
  await expect(page.getByText("Texting 4 of 6 people")).toBeVisible();
  await expect(line(page, "1 on Do not text: Kim Lee100")).toBeVisible();
  await sendButton(page).click();
  for (const text of ["Hi Aaron,", "Hi Abby,", "+12025551004", "+12025551101"])
    await closeSheet(page, text);
  expect(await phone.sheets()).toHaveLength(4);
  expect((await phone.addressBook())[0].firstName).toBe("AARON");
});

test("a card opens its contact's editor and returns to its place; other changes are shown first", async ({
  page,
  phone
}) => {
  const buyers = [...crowd(12), person("ZED Young", 1)];
  await previewBuyers(phone, buyers, "Hi [First Name]");
  await phone.button("Use {First Name}").click();
  await page.getByTestId("preview-card").first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(cardOf(page, "Young")).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  await phone.button("More for ZED Young").click();
  await phone.button("Edit contact").click();
  await page.getByRole("textbox", { name: "First name" }).fill("Zed");
  await phone.button("Save").click();
  await expect(cardOf(page, "Young")).toContainText("Hi Zed");
  await expect(cardOf(page, "Young")).toBeInViewport();
  await expect(sendButton(page)).toHaveText("Send 13 texts");

  await phone.setContacts((await phone.addressBook()).slice(1));
  await expect(sendButton(page)).toBeHidden();
  await phone.button("Show the new list").click();
  await expect(sendButton(page)).toHaveText("Send 12 texts");
});

test("Leave out holds by number, and Preview says who can't be found", async ({ page, phone }) => {
  const ana = person("Ana Diaz", 1);
  const atWork = person("Ana (work)", 1);
  const links = [aLink("Closed", ana), aLink("Buyers", person("Gone Away", 9))];
  const query = `&without=${idOf("Closed")}`;
  await previewBuyers(phone, [atWork, person("Bob Ek", 2)], "Hello", {
    others: [ana],
    links,
    query
  });
  await expect(cardOf(page, "(work)")).toContainText("This number belongs to someone in Closed.");
  await expect(page.getByText("1 person not found on this phone will be missed")).toBeVisible();
  await expect(sendButton(page)).toHaveText("Send 1 text");
  await phone.button("Put back Ana (work)").click();
  await expect(sendButton(page)).toHaveText("Send 2 texts");
});

test("a message that some have got leaves them out, and offers to continue", async ({
  page,
  phone
}) => {
  await previewBuyers(phone, crowd(3), "Open house");
  await sendButton(page).click();
  await closeSheet(page, "+12025551100");
  await expect(messageSheet(page)).toContainText("+12025551101");

  await page.goto(`/contacts?tags=${idOf("Buyers")}`);
  await phone.button("Text filtered").click();
  await expect(page.getByText("2 texts are waiting")).toBeVisible();
  await page.getByLabel("Message").fill("Open house");
  await phone.button("Preview").click();
  await expect(cardOf(page, "Lee100")).toContainText("Already got this message today.");
  await phone.button(/^Put back all/).click();
  await expect(sendButton(page)).toHaveText("Send 3 texts");
  await phone.button("Continue that send").click();
  await expect(page.getByText("Did the text to Kim Lee101 go?")).toBeVisible();
});

test("another audience starts clean, a draft follows a merged tag, and Start over can be undone", async ({
  page,
  phone
}) => {
  const buyers = crowd(12);
  const tags = [aTag("Old", { deleted: true, mergedInto: idOf("Closed") })];
  const links = buyers.slice(0, 11).map((each) => aLink("Closed", each));
  await previewBuyers(phone, buyers, `${TWO_LINES}\n`.repeat(8), { links, tags });
  await phone.button("Leave out Kim Lee100").click();

  await page.goto(`/contacts?tags=${idOf("Old")}`);
  await phone.button("Text filtered").click();
  await page.getByRole("radio", { name: "Group" }).click();
  await expect(page.getByText(/Some carriers split/)).toBeInViewport({ ratio: 1 });
  await phone.expectAccessible();
  await phone.button("Start over").click();
  await expect(page.getByLabel("Message")).toHaveValue("");
  await phone.button("Undo").click();
  await phone.button("Remove placeholders").click();
  await phone.button("Preview").click();
  await expect(page.getByRole("group", { name: "Who is texted" })).toContainText(
    "Texting 11 peopleIn Closed"
  );

  await phone.button(/^Edit text to the group/).click();
  await page.getByRole("textbox", { name: "Text to the group" }).fill("Party at 9");
  await sendButton(page).click();
  await closeSheet(page, "Party at 9");
  expect(await phone.sheets()).toMatchObject([{ body: "Party at 9", numbers: { length: 11 } }]);
});
