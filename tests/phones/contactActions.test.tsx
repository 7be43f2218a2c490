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
  fakeAddressBook.set([contact]);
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
