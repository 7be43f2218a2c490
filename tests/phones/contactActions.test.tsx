import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { aContact } from "../support/builders";
import { fakeAddressBook } from "./fakes/expo-contacts";
import { fakeLinks } from "./fakes/expo-linking";
import { fakeLocale } from "./fakes/expo-localization";
import { fakeSms } from "./fakes/expo-sms";
import { launchApp, press } from "./support/launchApp";

const ACTIONS = ["Text", "Call", "Video call", "Email", "WhatsApp", "Instagram"];
const LEE = aContact("Lee Park", "07400 123456", {
  deviceContactId: "7",
  emails: ["lee+fair&co@example.com"],
  instagram: "lee.park"
});

async function openContact(contact) {
  fakeLocale.regionCode = "GB";
  fakeAddressBook.set([contact, aContact("Kim", "+44 7400 654321")]);
  await launchApp("/contact/7");
}

it("hands each of the six actions to the right app", async () => {
  await openContact(LEE);
  for (const action of ACTIONS) {
    await press(action);
    if (action === "Video call" && Platform.OS === "android") {
      expect(screen.getByText("Video call in WhatsApp")).toBeOnTheScreen();
      await press(/^07400 123456/);
    }
  }

  expect(fakeSms.sheets).toEqual([{ numbers: ["07400123456"], body: "" }]);
  expect(fakeLinks.tried).toEqual([
    "tel:07400123456",
    Platform.OS === "ios" ? "facetime://07400123456" : "whatsapp://send?phone=447400123456",
    "mailto:lee%2Bfair%26co@example.com",
    "whatsapp://send?phone=447400123456",
    "instagram://user?username=lee.park"
  ]);
});

it("says when WhatsApp is missing, and opens Instagram on the web instead", async () => {
  fakeLinks.missingApps = ["whatsapp", "instagram"];
  await openContact(LEE);
  await press("WhatsApp");
  expect(screen.getByText("WhatsApp isn't installed on this phone.")).toBeOnTheScreen();

  await press("Instagram");
  expect(fakeLinks.tried.slice(1)).toEqual([
    "instagram://user?username=lee.park",
    "https://www.instagram.com/lee.park/"
  ]);
});

it("disables each action whose field is missing", async () => {
  await openContact({ ...LEE, phones: [], emails: [], instagram: undefined });
  for (const name of ACTIONS) expect(screen.getByRole("button", { name })).toBeDisabled();
});

it("shows WhatsApp's full number first when its country comes from the address book", async () => {
  Object.assign(fakeLocale, { regionCode: "IN", languageCountry: "US" });
  const others = ["+91 98123 45678", "+91 70123 45678"].map((number) => aContact(number, number));
  fakeAddressBook.set([aContact("Asha", "98765 43210", { deviceContactId: "7" }), ...others]);
  await launchApp("/contact/7");
  await press("WhatsApp");

  // An iPhone's own region agrees with the address book, so nothing is guessed there.
  if (Platform.OS === "android") {
    expect(fakeLinks.tried).toEqual([]);
    await press(/^\+91 98765 43210/);
  }
  expect(fakeLinks.tried).toEqual(["whatsapp://send?phone=919876543210"]);
});

it("opens WhatsApp on a number that starts with another country's exit code", async () => {
  fakeAddressBook.set([aContact("Lee", "0044 7700 900124", { deviceContactId: "7" })]);
  await launchApp("/contact/7");
  await press("WhatsApp");
  expect(fakeLinks.tried).toEqual(["whatsapp://send?phone=447700900124"]);
});

it("says that it can't call only on Android, since a cancelled prompt looks the same", async () => {
  const isIos = Platform.OS === "ios";
  Object.assign(fakeLinks, isIos ? { cancelsCalls: true } : { missingApps: ["tel"] });
  await openContact(LEE);
  await press("Call");
  if (isIos) await press("Video call");

  expect(fakeLinks.tried).toHaveLength(isIos ? 2 : 1);
  expect(screen.queryAllByText(/can't make calls|FaceTime/)).toHaveLength(isIos ? 0 : 1);
});
