import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { contactOnCard } from "@/logic/contactCard/cardReading";
import { instagramHandle, instagramProfileUrl } from "@/logic/contactCard/instagram";
import { phoneLabelText } from "@/logic/numbers/phoneLabels";
import { distinctPhones } from "@/logic/contactCard/repeats";
import { primaryPhone } from "@/logic/numbers/phoneNumbers";
import { aCard } from "../../support/contactCards";

const shown = (fields) => contactOnCard(aCard(fields));

describe("reading a card", () => {
  it("shows a number once, however linked accounts write it", () => {
    const phones = [
      { label: "home", number: "(202) 555-0143" },
      { label: "work", number: "202 555 0199" },
      { label: "mobile", number: "+1 202-555-0143" },
      { label: "mobile", number: "12025550143" }
    ];
    expect(shown({ phones }).phones).toEqual([phones[1], phones[2]]);
  });

  it("tells a home number from a foreign one with the same digits", () => {
    const phones = ["07700 900123", "+44 7700 900123", "+1 770 090 0123"].map((number) => ({
      number
    }));
    expect(shown({ phones }).phones.map(({ number }) => number)).toEqual([
      "07700 900123",
      "+1 770 090 0123"
    ]);
  });

  it.each([
    ["202-555-0143 x12", "202-555-0143 x13"],
    ["555-0143", "202-555-0143"],
    ["+55 11 8765 4321", "+55 11 98765 4321"],
    ["1-800-FLOWERS", "1-800-MATTRESS"]
  ])("shows both %j and %j", (...numbers) => {
    expect(shown({ phones: numbers.map((number) => ({ number })) }).phones).toHaveLength(2);
  });

  it("shows a line that is also the fax under the label that lets it be texted", () => {
    const phones = ["faxHome", "home", "Cell 2"].map((label) => ({ label, number: "2025550143" }));
    expect(shown({ phones: phones.slice(0, 2) }).phones).toEqual([phones[1]]);
    expect(shown({ phones }).phones).toEqual([phones[2]]);
  });

  it("drops entries with nothing to dial or mail, and keeps digits of other scripts", () => {
    const contact = shown({
      givenName: null,
      phones: [{ number: "ask Bob" }, { number: null }, { label: null, number: "٠١٢٣٤٥٦٧٨٩" }],
      emails: [{ address: " " }, { address: "Lee@example.com" }, { address: "lee@example.com" }]
    });
    expect(contact).toEqual({
      deviceContactId: "7",
      phones: [{ label: "", number: "٠١٢٣٤٥٦٧٨٩" }],
      emails: ["Lee@example.com"]
    });
  });

  it("never changes the number in a link's key by hiding repeats", () => {
    const phone = fc.record({
      label: fc.constantFrom("mobile", "home", "iPhone", "faxHome", "Cell 2", ""),
      number: fc.constantFrom("2025550143", "+12025550143", "2025550144", "(202) 555-0145")
    });
    fc.assert(
      fc.property(fc.array(phone, { maxLength: 6 }), (phones) => {
        const distinct = distinctPhones(phones);
        expect(primaryPhone({ phones: distinct })?.number).toBe(primaryPhone({ phones })?.number);
        expect(distinct).toHaveLength(new Set(phones.map(({ number }) => number.slice(-4))).size);
      }),
      { seed: 1 }
    );
  });

  it.each([
    [{ socialProfiles: [{ service: "Twitter", username: "other" }] }, undefined],
    [{ socialProfiles: [{ service: "instagram", username: "@Lee" }] }, "lee"],
    [{ socialProfiles: [{ service: "", url: "https://instagram.com/lee" }] }, "lee"],
    [{ urlAddresses: [{ label: "Instagram", url: "lee" }] }, "lee"],
    [{ urlAddresses: [{ label: "homepage", url: "https://www.instagram.com/lee/" }] }, "lee"],
    [{ urlAddresses: [{ label: "homepage", url: "example.com" }] }, undefined]
  ])("finds the Instagram handle of %j", (fields, handle) => {
    expect(shown(fields).instagram).toBe(handle);
  });

  it("puts the phones' labels in words", () => {
    const labels = ["mobile", "workMobile", "iPhone", "Beach House", "_$!<Radio>!$_", ""];
    expect(labels.map(phoneLabelText).join()).toBe(
      "Mobile,Work mobile,iPhone,Beach House,Radio,Phone"
    );
  });
});

describe("an Instagram handle", () => {
  it.each([
    "lee",
    " @Lee ",
    "instagram.com/lee",
    "https://www.instagram.com/lee/?igsh=abc123",
    "HTTP://M.INSTAGRAM.COM/_u/lee",
    "https://www.instagram.com/lee/profilecard/?igsh=1"
  ])("is lee in %j", (text) => {
    expect(instagramHandle(text)).toBe("lee");
  });

  it.each([
    "lee park",
    "lee&x=1",
    "instagram.com",
    "https://www.instagram.com/p/Cx1/",
    "https://instagram.com.example.com/lee",
    "x".repeat(31)
  ])("is not found in %j", (text) => {
    expect(instagramHandle(text)).toBeUndefined();
  });

  it("is read back from the link that is stored for it", () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z0-9._]{1,30}$/), (handle) => {
        expect(instagramHandle(instagramProfileUrl(handle))).toBe(handle);
      }),
      { seed: 2 }
    );
  });
});
