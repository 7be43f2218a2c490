import { act, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { aContact } from "../support/builders";
import { fakeAddressBook } from "./fakes/expo-contacts";
import { fakeLocale } from "./fakes/expo-localization";
import { fakeSms } from "./fakes/expo-sms";
import { launchApp, press, settle, type } from "./support/launchApp";

const withNumbers = (name, ...phones) =>
  aContact(name, "", {
    company: "Acme",
    phones: phones.map(([label, number]) => ({ label, number }))
  });

// prettier-ignore
it("texts the right number of each contact, once", async () => {
  fakeLocale.regionCode = "GB";
  fakeAddressBook.set([
    withNumbers("Al", ["faxHome", "020 7946 0111"], ["home", "020 7946 0112"]),
    withNumbers("Bo", ["work", "020 7946 0121"], ["Cell 2", "020 7946 0122"]),
    withNumbers("Cy", ["mobile", "*67 202-555-0104"], ["home", "020 7946 0132"]),
    withNumbers("Di", ["other", "020 7946 0101"], ["other", "07700 900123"]),
    withNumbers("Ed", ["faxHome", "020 7946 0151"], ["home", "020 7946 0151"]),
    withNumbers("Flo", ["pager", "020 7946 0161"]),
    withNumbers("Gus", ["mobile", "999"]),
    withNumbers("Hal", ["mobile", "202-555-0152/53"]),
    withNumbers("Ida", ["mobile", "+52 55 1234 5678"]),
    withNumbers("Jo", ["mobile", "+52 1 55 1234 5678"])
  ]);
  await launchApp("/contacts");
  await type("Search contacts", "acme");
  await press(/^Text filtered/);
  await type("Message", "Open house at two");
  await press("Preview");
  await press(/^Send \d/);
  for (let sent = 1; sent <= 6; sent++) {
    await act(async () => fakeSms.close("send"));
    await settle();
    if (Platform.OS === "android") await press(sent < 6 ? "Sent, open next" : "Sent, finish");
  }

  expect(fakeSms.sheets.flatMap((sheet) => sheet.numbers)).toEqual([
    "02079460112", "02079460122", "02079460132", "07700900123", "02079460151", "+525512345678"
  ]);
});

it("lists and finds people by nickname, middle name and East Asian name order", async () => {
  fakeAddressBook.set([
    aContact("", "202-555-0101", { deviceContactId: "1", nickname: "Papa" }),
    aContact("Una McDonald", "202-555-0102", { middleName: "Beatrix" }),
    aContact("", "202-555-0103", { deviceContactId: "3", firstName: "小龍", lastName: "李" })
  ]);
  await launchApp("/contacts");
  const found = { beatrix: "Una McDonald", 李小: "李小龍", apa: "Papa" };
  for (const [query, name] of Object.entries(found)) {
    await type("Search contacts", query);
    expect(screen.getAllByTestId("contact-row")).toHaveLength(1);
    expect(screen.getByText(name)).toBeOnTheScreen();
  }

  await press(/^Text filtered/);
  await type("Message", "Hi {First Name}!");
  await press("Preview");
  await press(/^Send \d/);
  expect(fakeSms.sheets).toEqual([{ numbers: ["2025550101"], body: "Hi!" }]);
});
