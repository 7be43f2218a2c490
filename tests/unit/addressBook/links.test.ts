import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { canUse, CHANNELS, destinationsOf, handOffFor } from "@/logic/contacts/channels";
import { aContact } from "../../support/builders";

const aPhone = (country = "US") => ({
  platform: "ios",
  region: country,
  home: { country, confirmed: true }
});
const linksTo = (channel, address, country?) => handOffFor(channel, address, aPhone(country)).links;
const callLink = (number) => linksTo("call", number)[0];

describe("links to other apps", () => {
  it.each([
    ["(202) 555-0143", "tel:2025550143"],
    ["+44 (0)7400 123456", "tel:+447400123456"],
    ["555-0143 ext. 12", "tel:5550143"],
    ["202-555-0143,,44#", "tel:2025550143,,44%23"],
    ["*86#", "tel:*86%23"],
    ["*67 (202) 555-0143", "tel:*672025550143"],
    ["9,202-555-0143", "tel:9,2025550143"],
    ["202-555-0143?body=hi", "tel:2025550143"]
  ])("calls %j as %s", (number, link) => {
    expect(callLink(number)).toBe(link);
  });

  it.each([
    ["07400 123456", "GB", "447400123456"],
    ["+1 (202) 555-0143 x9", "GB", "12025550143"],
    ["0044 7700 900124", "US", "447700900124"],
    ["011 44 7700 900124", "US", "447700900124"],
    ["011 44 7700 900124", "FR", "447700900124"],
    ["0011 44 7700 900124", "AU", "447700900124"],
    ["0044 7700 900124", "", "447700900124"],
    ["+52 1 55 1234 5678", "US", "525512345678"],
    ["(11) 8765-4321", "BR", "5511987654321"],
    ["011 15 2345-6789", "AR", "5491123456789"],
    ["+54 11 2345 6789", "US", "5491123456789"]
  ])("gives WhatsApp %j in %j as %s", (number, country, digits) => {
    expect(linksTo("whatsApp", number, country)).toEqual([`whatsapp://send?phone=${digits}`]);
  });

  it("does not let WhatsApp guess a country for a partial number", () => {
    expect(handOffFor("whatsApp", "555-0143", aPhone())).toEqual({
      links: [],
      otherwise: expect.stringContaining("country and area code")
    });
  });

  it.each([
    ["202-555-0143", "ios", false, undefined],
    ["202-555-0143", "android", true, undefined],
    ["202-555-0143", "android", false, "+1 202 555 0143"],
    ["98765 43210", "ios", true, "+1 987 654 3210"],
    ["+91 98765 43210", "android", false, undefined],
    ["0044 7700 900124", "android", false, undefined],
    ["011 44 7700 900124", "android", false, undefined]
  ])(
    "for %j on %s, with the country confirmed: %s, shows the guess %j",
    (number, platform, confirmed, guessed) => {
      const phone = { ...aPhone(), platform, home: { country: "US", confirmed } };
      expect(destinationsOf(aContact("Ana", number), "whatsApp", phone)[0].guessed).toBe(guessed);
    }
  );

  it("keeps any address or handle as text inside its link", () => {
    const awkward = fc.string({ unit: fc.constantFrom(..."a@?&=#/%+,; é\n") });
    fc.assert(
      fc.property(awkward, (text) => {
        const mail = new URL(linksTo("email", text)[0]);
        expect(decodeURIComponent(mail.pathname)).toBe(text.trim());
        expect(mail.search + mail.hash).toBe("");

        const [app, web] = linksTo("instagram", text).map((link) => new URL(link));
        expect([...app.searchParams]).toEqual([["username", text]]);
        expect(web.pathname.split("/").map(decodeURIComponent)).toEqual(["", text, ""]);
        expect(callLink(text)).toMatch(/^tel:([\d+*,;]|%23)*$/);
      }),
      { seed: 4 }
    );
  });

  it("offers a service code or a fax for calls only", () => {
    const fax = { label: "faxWork", number: "202-555-0143" };
    for (const contact of [aContact("Voicemail", "*86"), aContact("Fax", "", { phones: [fax] })]) {
      expect(CHANNELS.filter((channel) => canUse(contact, channel))).toEqual(["call"]);
    }
  });

  it("offers a mobile number first, and none that can't be dialed", () => {
    const phones = [
      { label: "work", number: "555-0111" },
      { label: "mobile", number: "1-800-FLOWERS" },
      { label: "iPhone", number: "555-0122" }
    ];
    expect(destinationsOf(aContact("Ana", "", { phones }), "call", aPhone())).toEqual([
      { address: "555-0122", label: "iPhone" },
      { address: "555-0111", label: "Work" }
    ]);
  });
});
