import { primaryPhone } from "@/logic/numbers/phoneNumbers";
import type { Contact } from "@/types/contact";

const FIRST_LETTER = /\p{L}/u;
// Korean letters, kana and Chinese characters.
const EAST_ASIAN =
  /^[\u1100-\u11ff\u3005-\u30ff\u3400-\u9fff\uac00-\ud7af\uf900-\ufaff\uff66-\uff9f\u{20000}-\u{323af}\s]+$/u;
const KANA = /^[\u3040-\u30ff]+$/;

/** Chinese, Japanese and Korean names put the family name first. */
export function isFamilyNameFirst({ firstName = "", lastName = "" }: Contact): boolean {
  return lastName >= "\u1100" && EAST_ASIAN.test(lastName) && EAST_ASIAN.test(firstName);
}

export function personalName(contact: Contact): string {
  const first = contact.firstName?.trim() ?? "";
  const last = contact.lastName?.trim() ?? "";
  if (first === "" || last === "") return first + last;
  if (!isFamilyNameFirst(contact)) return `${first} ${last}`;
  // Two names in kana would read as one word.
  return KANA.test(last + first) ? `${last} ${first}` : last + first;
}

/** What lists call a contact. Never put this in a message: it may be a company or a number. */
export function displayName(contact: Contact): string {
  return (
    personalName(contact) ||
    contact.nickname?.trim() ||
    contact.middleName?.trim() ||
    contact.company?.trim() ||
    primaryPhone(contact)?.number ||
    contact.emails[0] ||
    "No name"
  );
}

export function initialsOf(contact: Contact): string {
  const { firstName, middleName, lastName, nickname, company } = contact;
  const initial = (name = "") => FIRST_LETTER.exec(name)?.[0] ?? "";
  if (isFamilyNameFirst(contact)) return initial(lastName);
  const initials = initial(firstName) + initial(lastName);
  return (initials || initial(nickname || middleName || company)).toUpperCase();
}
