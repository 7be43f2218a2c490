import { describe, expect, test } from "vitest";
import { dialableNumber } from "@/logic/numbers/dialableNumber";
import {
  isMobileNumber,
  numberToText,
  shortNumberKind,
  textableNumbers
} from "@/logic/numbers/numberToText";
import { aContact } from "../../support/builders";

const FIRST = "2025550101";
const SECOND = "2025550102";

function texted(phones: [label: string, number: string][], region = "US") {
  const contact = aContact("Ana", "", {
    phones: phones.map(([label, number]) => ({ label, number }))
  });
  expect(numberToText(contact, region)).toEqual(textableNumbers(contact, region)[0]);
  return numberToText(contact, region)?.dialable;
}

describe("reading a number", () => {
  test.each([
    "202-555-0152/53",
    "555-0152/3",
    "+1 202 555 0152 / 0153",
    "202/555-0152/53",
    "202-555-0152\\53",
    "202-555-0152 & 53",
    "202-555-0152~4",
    "202-555-0152 or 53",
    "202-555-0152-53",
    "202-555-0152 (2)",
    "555-0152 +1 555-0153",
    "020 7946 0101/2"
  ])("%j is not one number", (written) => {
    expect(dialableNumber(written)).toBe("");
  });

  test.each([
    ["+1 (202) 555-0143", "+12025550143"],
    ["07700 900123", "07700900123"],
    ["+44 (0)7700 900123", "+447700900123"],
    ["202.555.0143 ext. 12", "2025550143"],
    ["555-0143 x12", "5550143"],
    ["2025550143;2025550199", "2025550143"],
    ["2025550143,,99#", "2025550143"],
    ["\u202a+1 202\u2011555\u20110143\u202c", "+12025550143"],
    ["٠٧٧٠٠٩٠٠١٢٣", "07700900123"],
    ["0171/1234567", "01711234567"],
    ["202 555 0143 cell", "2025550143"],
    ["1-800-FLOWERS", ""],
    ["Line 2: 202-555-0143", ""],
    ["202-555-0143 after 5", ""],
    ["+7 495 123-45-67 доб. 12", ""],
    ["555-0143/555-0199", ""],
    ["*67 202-555-0143", ""],
    ["#31#07700900123", ""],
    ["*611", ""],
    ["9,2025550143", ""],
    ["202-555-0143 / 202-555-0199", ""],
    ["+49 33203/12345", "+493320312345"],
    ["0049 171/1234567", "00491711234567"],
    ["202/555-0143", "2025550143"],
    ["06/12/34/56/78", "0612345678"],
    ["(+44) 7700 900123", "+447700900123"],
    ["+1 202-555-0143 x12/13", "+12025550143"],
    ["+86 138-1234-5678", "+8613812345678"]
  ])("%j is dialed as %j", (written, dialable) => {
    expect(dialableNumber(written)).toBe(dialable);
  });
});

// prettier-ignore
describe("the number to text", () => {
  test.each(["faxHome", "faxWork", "otherFax", "pager", "workPager", "_$!<HomeFAX>!$_", "Fax 2", "Mobile fax", "FAX"])(
    "is never one labeled %j",
    (label) => {
      expect(texted([[label, FIRST], ["home", SECOND]])).toBe(SECOND);
      expect(texted([[label, FIRST]])).toBeUndefined();
    }
  );

  test.each(["mobile", "iPhone", "workMobile", "Cell 2", "cell2", "Work Cellphone", "MOBILE (UK)", "Móvil", "手机"])(
    "is one labeled %j, before an earlier one",
    (label) => {
      expect(texted([["work", FIRST], [label, SECOND]])).toBe(SECOND);
    }
  );

  test.each(["Halifax office", "Wine cellar", "Automobile club"])("ignores the label %j", (label) => {
    expect(texted([[label, FIRST], ["work", SECOND]])).toBe(FIRST);
    expect(texted([["work", FIRST], [label, SECOND]])).toBe(FIRST);
  });

  test("passes over a mobile that is unusable, a short code or labeled as old", () => {
    expect(texted([["mobile", "*67 202-555-0104"], ["home", SECOND]])).toBe(SECOND);
    expect(texted([["mobile", "22395"], ["home", SECOND]])).toBe(SECOND);
    expect(texted([["Old cell", FIRST], ["mobile", SECOND]])).toBe(SECOND);
  });

  test("goes by the numbering plan where no label says mobile", () => {
    expect(texted([["other", "020 7946 0101"], ["other", "07700 900123"]], "GB")).toBe("07700900123");
    expect(texted([["home", "+33 1 23 45 67 89"], ["work", "+33 6 12 34 56 78"]])).toBe("+33612345678");
    expect(texted([["other", "800-555-0101"], ["other", SECOND]])).toBe(SECOND);
    expect(texted([["other", "07400 123456"], ["mobile", "020 7946 0101"]], "GB")).toBe("02079460101");
    expect(isMobileNumber({ label: "", number: "07400 123456" }, "GB")).toBe(true);
    expect(isMobileNumber({ label: "home", number: FIRST }, "US")).toBe(false);
  });
});

test.each([
  ["911", "US", "emergency"],
  ["+1911", "US", "emergency"],
  ["112", "DE", "emergency"],
  ["999", "GB", "emergency"],
  ["000", "AU", "emergency"],
  ["611", "US", "shortCode"],
  ["22395", "US", "shortCode"],
  ["262966", "", "shortCode"],
  ["+4461998", "US", "shortCode"],
  ["5550143", "US", undefined],
  ["312345", "AD", undefined],
  ["+376312345", "US", undefined]
])("%s in %j is a short number: %s", (number, region, kind) => {
  expect(shortNumberKind(number, region)).toBe(kind);
});
