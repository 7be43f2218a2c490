import { z } from "zod";
import { boundedName, cleanName } from "@protocol/text";
import { keysToCall } from "@/logic/numbers/dialableNumber";
import { instagramHandle } from "./instagram";

const MAX_NAME = 100;
const MAX_NUMBER = 40;
const MAX_EMAIL = 254;
const MIN_DIGITS = 3;

// Numbers and addresses copied from a phone come wrapped in marks that can't be seen.
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const EMAIL = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

function pasted(scheme: RegExp) {
  return z.string().overwrite((text) => cleanName(text.replace(INVISIBLE, "")).replace(scheme, ""));
}

/** Each takes text that is not blank, and gives it back cleaned. */
export const FIELD_RULES = {
  firstName: boundedName("A first name", MAX_NAME),
  lastName: boundedName("A last name", MAX_NAME),
  company: boundedName("A company", MAX_NAME),
  instagram: pasted(/^@/)
    .transform(instagramHandle)
    .pipe(z.string("Enter a handle such as @lee.park, or paste the link to the profile.")),
  phones: pasted(/^tel: ?/i)
    .max(MAX_NUMBER, { error: `A number can have at most ${MAX_NUMBER} characters.`, abort: true })
    .refine((number) => keysToCall(number).length >= MIN_DIGITS, "Enter one number, in digits."),
  emails: pasted(/^mailto: ?/i)
    .max(MAX_EMAIL, { error: `An email can have at most ${MAX_EMAIL} characters.`, abort: true })
    .regex(EMAIL, "Enter one address, such as lee@example.com.")
};
