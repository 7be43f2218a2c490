import { digitsOf } from "@/logic/numbers/dialableNumber";
import { saysFaxOrPager, saysMobile } from "@/logic/numbers/phoneLabels";
import { hasMobileLabel } from "@/logic/numbers/phoneNumbers";
import { isSameNumber } from "@/logic/numbers/sameNumber";
import type { Phone } from "@/types/contact";
import type { ListField } from "@/types/contactEdit";

const DIGIT = /\d/;
const NOT_LETTER_OR_CODE = /[^a-z*#,;]/gi;
const SHORTEST_WHOLE_NUMBER = 8;
const DIGITS_COMPARED = 9;

/** Whether two of one contact's numbers, or two of its emails, are shown and edited as one. */
export function isRepeat(field: ListField, a: string, b: string): boolean {
  return field === "phones" ? isRepeatedNumber(a, b) : emailKey(a) === emailKey(b);
}

/** An extension, an area code or an old spelling makes the same number worth listing again. */
function isRepeatedNumber(a: string, b: string): boolean {
  const [first, second] = [digitsOf(a), digitsOf(b)];
  if (first !== second) {
    const shorter = first.length < second.length ? first : second;
    const ending = shorter.replace(/^0/, "").slice(-DIGITS_COMPARED);
    const endAlike = first.endsWith(ending) && second.endsWith(ending);
    if (!endAlike || shorter.length < SHORTEST_WHOLE_NUMBER || !isSameNumber(a, b)) return false;
  }
  const codesOf = (number: string) => number.replace(NOT_LETTER_OR_CODE, "").toLowerCase();
  return codesOf(a) === codesOf(b);
}

export function emailKey(address: string): string {
  return address.trim().toLowerCase();
}

/** Each number once. Hiding a repeat changes neither a link's key nor the number to text. */
export function distinctPhones(phones: Phone[]): Phone[] {
  const dialable = phones.filter(({ number }) => DIGIT.test(number) || digitsOf(number) !== "");
  if (dialable.length < 2) return dialable;

  const shown: Phone[] = [];
  for (const phone of dialable) {
    const index = shown.findIndex(({ number }) => isRepeatedNumber(number, phone.number));
    const earlier = shown[index];
    if (!earlier) shown.push(phone);
    else if (hasMobileLabel(earlier)) continue;
    else if (hasMobileLabel(phone)) {
      shown.splice(index, 1);
      shown.push(phone);
    } else if (usefulness(phone) > usefulness(earlier)) {
      shown[index] = { ...earlier, label: phone.label };
    }
  }
  return shown;
}

function usefulness({ label }: Phone): number {
  return saysFaxOrPager(label) ? -1 : Number(saysMobile(label));
}

export function distinctEmails(emails: string[]): string[] {
  const filled = emails.filter((email) => email.trim() !== "");
  if (filled.length < 2) return filled;
  const keys = filled.map(emailKey);
  return filled.filter((email, index) => keys.indexOf(emailKey(email)) === index);
}
