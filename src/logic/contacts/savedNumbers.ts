import { isSameNumber, numberEnding } from "@/logic/numbers/sameNumber";
import type { Contact, Directory } from "@/types/contact";

const SHORTEST_NUMBER = 7;
const DIGITS_FOR_A_FIRST_LOOK = 4;

/** The contacts who hold this number, in any spelling. One that is still being typed finds nobody. */
export function contactsWithNumber({ contacts }: Directory, number: string): Contact[] {
  const ending = numberEnding(number);
  if (ending.length < SHORTEST_NUMBER) return [];
  // Reading every number properly would hold up the typing, so this passes over nearly all of them.
  const mightMatch = new RegExp(
    `${[...ending.slice(-DIGITS_FOR_A_FIRST_LOOK)].join("\\D*")}|[^ -~]`
  );
  return contacts.filter(({ phones }) =>
    phones.some((phone) => mightMatch.test(phone.number) && isSameNumber(phone.number, number))
  );
}
