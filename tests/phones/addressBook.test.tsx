import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, AppState, Platform } from "react-native";
import { aContact } from "../support/builders";
import { fakeAddressBook } from "./fakes/expo-contacts";
import { fakeLinks } from "./fakes/expo-linking";
import { launchApp, press, settle, type } from "./support/launchApp";

const isIos = Platform.OS === "ios";
const ANA = aContact("Ana Diaz", "(202) 555-0101");
const BOB = aContact("Bob Reed", "(202) 555-0102");
const SYSTEM_FORM = "Use the phone's own form";

async function returnToApp() {
  act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === "change") listener("active");
    }
  });
  await settle();
}

beforeEach(() => AppState.addEventListener.mockClear());

describe("access to contacts", () => {
  it("is asked for only after the explanation, and a refusal leads to Settings", async () => {
    fakeAddressBook.set([ANA], "undetermined");
    fakeAddressBook.answer = "denied";
    await launchApp("/contacts");
    expect(fakeAddressBook.calls).toEqual([]);

    await press("Continue");
    await press("Open Settings");
    expect(fakeLinks.settingsOpened).toBe(1);
    expect(fakeAddressBook.reads).toBe(0);

    fakeAddressBook.access = "granted";
    await returnToApp();
    expect(screen.getByText("Ana Diaz")).toBeOnTheScreen();
  });

  it("reads once for a burst of change events, and recovers from a failed read", async () => {
    fakeAddressBook.set([ANA]);
    await launchApp("/contacts");
    fakeAddressBook.set([]);
    fakeAddressBook.set([ANA, BOB]);
    await settle(1000);
    expect(screen.getByText("Bob Reed")).toBeOnTheScreen();
    expect(fakeAddressBook.reads).toBe(2);

    fakeAddressBook.failReads = true;
    await returnToApp();
    fakeAddressBook.failReads = false;
    await press("Try again");
    expect(screen.getByText("Bob Reed")).toBeOnTheScreen();
  });

  if (isIos) {
    it("offers the system's picker when only some contacts are shared", async () => {
      fakeAddressBook.set([ANA], "limited");
      await launchApp("/contacts");
      await press("Choose more contacts");
      expect(fakeAddressBook.calls).toEqual([["presentAccessPicker"]]);
    });
  }
});

describe("the contact editor", () => {
  const link = { label: "Instagram", url: "https://www.instagram.com/lee/" };
  const lee = {
    givenName: "Lee",
    familyName: "Park",
    phones: [{ label: "mobile", number: "(202) 555-0177" }],
    emails: [{ address: "lee@example.com" }],
    ...(isIos
      ? { socialProfiles: [{ ...link, service: "Instagram", username: "lee" }] }
      : { urlAddresses: [link] })
  };

  async function typeLee() {
    await launchApp("/contact/edit");
    await type("First name", "Lee");
    await type("Last name", "Park");
    await type("Phone", "(202) 555-0177");
    await type("Email", "lee@example.com");
    await type("Instagram", "@lee");
  }

  it("creates a contact in an account, which on Android takes the phone's form", async () => {
    await typeLee();
    await press("Save");

    expect(fakeAddressBook.calls).toMatchObject([[isIos ? "create" : "createInForm", lee]]);
    expect(fakeAddressBook.withoutAccount).toEqual([]);
    expect(screen.getByText("@lee")).toBeOnTheScreen();
  });

  it("doesn't warn that the number it has just saved is already saved", async () => {
    await typeLee();
    await press("Save");

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith(
      expect.stringContaining("already saved")
    );
  });

  it("keeps what was typed until the phone has it", async () => {
    await typeLee();
    Object.assign(fakeAddressBook, { failWrites: true, inForm: () => undefined });
    await press("Save");
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();

    fakeAddressBook.inForm = (fields) => fields;
    await press(isIos ? SYSTEM_FORM : "Save");
    expect([...fakeAddressBook.cards.values()]).toMatchObject([lee]);
    expect(screen.getByText("@lee")).toBeOnTheScreen();
  });

  it("renames a contact, reading only that one again, and keeps their other names", async () => {
    fakeAddressBook.set([{ ...ANA, deviceContactId: "7", middleName: "Sol", nickname: "Nita" }]);
    await launchApp("/contact/7");
    await press("Edit");
    await type("First name", "Anna");
    await press("Save");

    expect(screen.queryByLabelText("First name")).toBeNull();
    expect(fakeAddressBook.shownName("7")).toBe("Anna Sol Diaz");
    expect(fakeAddressBook.reads).toBe(1);
    await launchApp("/contacts");
    await type("Search contacts", "nita sol");
    expect(screen.getByTestId("match-count")).toHaveTextContent(/^1 contact/);
  });

  if (!isIos) {
    it("never claims a rename that reached only a messenger's copy", async () => {
      fakeAddressBook.set([{ ...ANA, deviceContactId: "7" }]);
      fakeAddressBook.linkMessenger("7");
      const before = fakeAddressBook.cards.get("7");
      await launchApp("/contact/7");
      await press("Edit");
      await type("First name", "An");
      await type("Company", "Acme");
      await press("Save");
      expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
      expect(fakeAddressBook.cards.get("7")).toEqual(before);

      fakeAddressBook.inForm = (fields) => ({ ...fields, givenName: "An" });
      await press(SYSTEM_FORM);
      expect(fakeAddressBook.shownName("7")).toBe("An Diaz");
      expect(screen.queryByLabelText("First name")).toBeNull();
      expect(screen.getByText("An Diaz")).toBeOnTheScreen();
    });
  }

  it("writes nothing when the same handle is only typed another way", async () => {
    fakeAddressBook.set([{ ...ANA, deviceContactId: "7", instagram: "ana" }]);
    await launchApp("/contact/7");
    await press("Edit");
    await type("Instagram", "@Ana");
    await press("Save");
    expect(screen.queryByLabelText("First name")).toBeNull();
    expect(fakeAddressBook.calls).toEqual([]);
  });

  it("patches a contact with a photo, notes and repeated numbers, and harms none", async () => {
    const id = isIos ? "410FE041-5C4E-48DA-B4DE-04C15EA3DBAC:ABPerson" : "7";
    fakeAddressBook.setCards([
      {
        id,
        givenName: "Ana",
        middleName: "Sol",
        familyName: "Diaz",
        company: "Acme",
        jobTitle: "Buyer",
        note: "Met at the fair",
        image: "file:///ana.png",
        phones: [
          { id: "p1", label: "mobile", number: "(202) 555-0101" },
          { id: "p2", label: null, number: "+12025550101" },
          { id: "p3", label: "work", number: "202-555-0150" }
        ],
        emails: [{ id: "e1", label: "work", address: "ana@example.com" }],
        addresses: [{ street: "1 Elm St" }],
        dates: [{ label: "birthday", date: { month: 5, day: 4 } }],
        urlAddresses: [{ id: "u1", label: "blog", url: "https://example.com" }],
        socialProfiles: [{ id: "s1", service: "Twitter", username: "ana" }]
      }
    ]);
    const before = fakeAddressBook.cards.get(id);
    await launchApp("/contacts");
    await press(/^Ana Diaz/);
    await press("Edit");
    expect(screen.queryByLabelText("Phone 3")).toBeNull();
    await type("Company", "");
    await type("Phone 2", "202-555-0151");
    await press("Remove email 1");
    await type("Instagram", "ana");
    await press("Save");

    const link = { label: "Instagram", url: "https://www.instagram.com/ana/" };
    const profile = { ...link, service: "Instagram", username: "ana" };
    expect(fakeAddressBook.calls).toEqual([
      [
        "patch",
        id,
        {
          company: "",
          phones: [
            { id: "p1", number: "(202) 555-0101" },
            { id: "p2", number: "+12025550101" },
            { id: "p3", number: "202-555-0151" }
          ],
          emails: [],
          ...(isIos
            ? { socialProfiles: [{ id: "s1" }, profile] }
            : { urlAddresses: [{ id: "u1", url: "https://example.com" }, link] })
        }
      ]
    ]);
    const list = isIos ? "socialProfiles" : "urlAddresses";
    expect(fakeAddressBook.cards.get(id)).toEqual({
      ...before,
      company: null,
      phones: before.phones.with(2, { id: "p3", label: "work", number: "202-555-0151" }),
      emails: [],
      [list]: [...before[list], expect.objectContaining(link)]
    });
    expect(screen.getByText("202-555-0151")).toBeOnTheScreen();
  });
});
