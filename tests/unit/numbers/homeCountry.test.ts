import { expect, test } from "vitest";
import { homeCountryOf } from "@/logic/numbers/homeCountry";
import { aContact } from "../../support/builders";

const INDIAN = ["+91 98765 43210", "+91 98123 45678", "+91 70123 45678"];
const AMERICAN = ["(202) 555-0143", "(312) 555-0102", "(206) 555-0104", "(305) 555-0107"];

const homeOf = (numbers: string[], region: string) =>
  homeCountryOf(
    numbers.map((number) => aContact("Ana", number)),
    region
  );

test.each([
  [
    "an Indian book under English (US)",
    [...INDIAN, "+1 202 555 0143", "99887 76655"],
    "US",
    "IN",
    false
  ],
  ["the same with one + number", [INDIAN[0], "99887 76655"], "US", "IN", false],
  ["the same with only + numbers", INDIAN, "US", "IN", false],
  ["an American book with relatives in India", [...INDIAN, ...AMERICAN], "US", "US", false],
  ["a book with one friend abroad", ["+44 7400 123456"], "US", "US", false],
  ["an American book under English (UK)", ["+1 202 555 0143", ...AMERICAN], "GB", "US", false],
  ["a Canadian book", ["+1 416 555 0143", ...AMERICAN], "CA", "CA", true],
  ["a book with no + numbers", AMERICAN, "US", "US", false],
  ["a phone with no region", ["+44 7400 123456", "+999 1"], "", "GB", false],
  ["an empty book", [], "", "", false]
])("the home country of %s", (_, numbers, region, country, confirmed) => {
  expect(homeOf(numbers, region)).toEqual({ country, confirmed });
});

test("a large book is judged by people from all through it", () => {
  const numbers = [...Array(300).fill("+1 202 555 0143"), ...Array(5000).fill(INDIAN[0])];
  expect(homeOf(numbers, "US").country).toBe("IN");
});
