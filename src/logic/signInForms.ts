import { z } from "zod";
import { emailSchema, mailedCodeSchema, newEmailSchema, passwordSchema } from "@protocol/api";

/** The rule for each field of the sign-in screens. */
const FIELD_RULES = z.object({
  email: emailSchema,
  newEmail: newEmailSchema,
  // Only the server can say what is wrong with a password that already exists.
  password: z.string().min(1, "Enter your password."),
  currentPassword: z.string().min(1, "Enter your current password."),
  newPassword: passwordSchema,
  code: mailedCodeSchema
});

export type SignInValues = z.output<typeof FIELD_RULES>;
export type SignInField = keyof SignInValues;
export type SignInErrors = Partial<SignInValues>;

/** The named fields, cleaned, or what is wrong with each. */
export function checkSignInFields<Name extends SignInField>(
  names: readonly Name[],
  typed: SignInValues
): { values: Pick<SignInValues, Name> } | { errors: SignInErrors } {
  const values = { ...typed };
  const errors: SignInErrors = {};
  for (const name of names) {
    const checked = FIELD_RULES.shape[name].safeParse(typed[name]);
    if (checked.success) values[name] = checked.data;
    else errors[name] = checked.error.issues[0]?.message;
  }
  return Object.keys(errors).length > 0 ? { errors } : { values };
}
