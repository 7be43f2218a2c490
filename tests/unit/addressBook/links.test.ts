import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { CHANNELS, destinationsOf, handOffFor } from "@/logic/addressBook/channels";
import { callLink, instagramLinks, mailLink, whatsAppLink } from "@/logic/addressBook/outsideLinks";
import { aContact } from "../../support/builders";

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

  it("gives WhatsApp the country code of the phone's region, and digits only", () => {
    expect(whatsAppLink("07400 123456", "GB")).toBe("whatsapp://send?phone=447400123456");
    expect(whatsAppLink("+1 (202) 555-0143 x9", "GB")).toBe("whatsapp://send?phone=12025550143");
  });

  it("does not let WhatsApp guess a country for a partial number", () => {
    expect(handOffFor("whatsApp", "555-0143", { region: "US", platform: "ios" })).toEqual({
      links: [],
      otherwise: expect.stringContaining("country and area code")
    });
  });

  it("keeps any address or handle as text inside its link", () => {
    const awkward = fc.string({ unit: fc.constantFrom(..."a@?&=#/%+,; é\n") });
    fc.assert(
      fc.property(awkward, (text) => {
        const mail = new URL(mailLink(text));
        expect(decodeURIComponent(mail.pathname)).toBe(text.trim());
        expect(mail.search + mail.hash).toBe("");

        const [app, web] = instagramLinks(text).map((link) => new URL(link));
        expect([...app.searchParams]).toEqual([["username", text]]);
        expect(web.pathname.split("/").map(decodeURIComponent)).toEqual(["", text, ""]);
        expect(callLink(text)).toMatch(/^tel:([\d+*,;]|%23)*$/);
      }),
      { seed: 4 }
    );
  });

  it("offers a service code for calls only", () => {
    const voicemail = aContact("Voicemail", "*86");
    const offered = CHANNELS.filter((channel) => destinationsOf(voicemail, channel).length > 0);
    expect(offered).toEqual(["call"]);
  });

  it("offers a mobile number first, and none that can't be dialled", () => {
    const phones = [
      { label: "work", number: "111" },
      { label: "mobile", number: "1-800-FLOWERS" },
      { label: "iPhone", number: "222" }
    ];
    expect(destinationsOf(aContact("Ana", "", { phones }), "call")).toEqual([
      { address: "222", label: "iPhone" },
      { address: "111", label: "Work" }
    ]);
  });
});
