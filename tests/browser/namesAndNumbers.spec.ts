import { expect, test } from "./support/test";

test("a sparse address book is listed, and a guessed WhatsApp number is shown first", async ({
  page,
  phone
}) => {
  const mobile = (number) => [{ label: "mobile", number }];
  const contacts = [
    { deviceContactId: "1", nickname: "Papa", middleName: "Raj", phones: mobile("98765 43210") },
    { deviceContactId: "2", firstName: "Asha", phones: mobile("+91 98123 45678") },
    { deviceContactId: "3", firstName: "Asha", phones: mobile("+91 70123 45678") },
    { deviceContactId: "4", firstName: "小龍", lastName: "李" }
  ];
  await phone.open("/contacts", { contacts, device: { platform: "android" } });
  const rows = page.getByTestId("contact-row");
  await expect(rows).toContainText(["98123 45678", "70123 45678", "Papa", "李小龍"]);

  await page.getByLabel("Search contacts").fill("raj");
  await expect(rows).toContainText(["Papa"]);
  await rows.first().click();
  await phone.button("WhatsApp").click();
  await phone.expectAccessible();
  await phone.button(/^\+91 98765 43210/).click();
  await expect(page.getByText("whatsapp://send?phone=919876543210").first()).toBeVisible();
});
