import { z } from "zod";
import { PASSWORD_LENGTH } from "./limits";
import { RECORD_KINDS, RECORD_SCHEMAS, timeSchema } from "./records";

const NOT_AN_EMAIL = "Enter an email address, like name@example.com.";

export const emailSchema = z
  .string(NOT_AN_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, NOT_AN_EMAIL)
  .regex(z.regexes.html5Email, NOT_AN_EMAIL);

/** For a new account, whose mail must be able to arrive. Earlier accounts may not pass it. */
export const newEmailSchema = emailSchema
  .regex(/\.([a-z]{2,}|xn--[a-z\d-]+)$/, "The address needs its ending, like .com.")
  .refine((email) => !/^\.|\.[.@]/.test(email), "The address has a dot in the wrong place.");

export const passwordSchema = z
  .string("Enter a password.")
  .min(PASSWORD_LENGTH.min, `A password needs at least ${PASSWORD_LENGTH.min} characters.`)
  .max(PASSWORD_LENGTH.max, `A password can have at most ${PASSWORD_LENGTH.max} characters.`);

export const MAILED_CODE_DIGITS = 8;

export const mailedCodeSchema = z
  .string("Enter the code from the email.")
  .overwrite((code) => code.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${MAILED_CODE_DIGITS}}$`), `The code has ${MAILED_CODE_DIGITS} digits.`);

export const sessionReplySchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string(), email: z.string() }),
  passwordCleared: z.boolean().optional()
});

export const accountReplySchema = z.object({ hasPassword: z.boolean() });

export const deletionReplySchema = z.object({ id: z.string(), deleted: z.boolean() });

/** Beside an error's message, for a refusal that the app answers with a step of its own. */
export const refusalReasonSchema = z.enum(["passwordNeeded"]);

const recordListsSchema = z.object({
  doNotText: z.array(RECORD_SCHEMAS.doNotText),
  joins: z.array(RECORD_SCHEMAS.joins),
  tags: z.array(RECORD_SCHEMAS.tags),
  contactTags: z.array(RECORD_SCHEMAS.contactTags),
  categories: z.array(RECORD_SCHEMAS.categories),
  templates: z.array(RECORD_SCHEMAS.templates)
});

export const pushReplySchema = z.object({
  refused: z.array(
    z.object({ kind: z.enum(RECORD_KINDS), id: z.string(), status: z.int(), message: z.string() })
  ),
  current: recordListsSchema,
  serverTime: timeSchema
});

export const pullReplySchema = recordListsSchema.extend({
  nextPage: z.string().nullable(),
  lastSyncAt: timeSchema,
  reset: z.boolean(),
  epoch: z.string(),
  serverTime: timeSchema
});

export type SessionReply = z.output<typeof sessionReplySchema>;
export type RefusalReason = z.output<typeof refusalReasonSchema>;
export type PushReply = z.output<typeof pushReplySchema>;
export type PullReply = z.output<typeof pullReplySchema>;

export interface Credentials {
  email: string;
  password: string;
}

/** What a mailed link or code proves: that the caller reads that address's mail. */
export type MailProof = { token: string } | { email: string; code: string };

/** The first sign-in by mail removes the account's password, unless that password is given. */
export interface PasswordChoice {
  password?: string;
  /** Refuses with the reason `passwordNeeded`, and uses nothing up, in place of removing it. */
  askFirst?: boolean;
}
