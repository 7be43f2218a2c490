import { z } from "zod";
import { MAX_SORT_INDEX, TEXT_LIMITS } from "./limits";
import { boundedName, boundedText } from "./text";

export const tagNameSchema = boundedName("A tag's name", TEXT_LIMITS.tagName);
export const categoryNameSchema = boundedName("A category's name", TEXT_LIMITS.categoryName);
export const templateTitleSchema = boundedName("A template's title", TEXT_LIMITS.templateTitle);
export const templateBodySchema = z
  .string("The message is missing.")
  .trim()
  .pipe(boundedText("The message", TEXT_LIMITS.templateBody));

/** Times have one spelling, so they compare as text. */
export const timeSchema = z.iso.datetime({ precision: 3 });

const recordId = z.guid();
const optionalId = recordId.nullable().default(null);
const sortIndex = z.int().min(-MAX_SORT_INDEX).max(MAX_SORT_INDEX);

// The server takes the owner from the session, so a pushed record may leave `userId` out.
const syncedFields = {
  userId: z.string().default(""),
  updatedAt: timeSchema,
  deleted: z.boolean()
};

export function contactTagId(tagId: string, contactKey: string): string {
  return `${tagId}:${contactKey}`;
}

export const RECORD_SCHEMAS = {
  tags: z.object({
    id: recordId,
    name: tagNameSchema,
    parentId: optionalId,
    sortIndex,
    createdAt: timeSchema,
    /** On a tag that a merge deleted: the tag that took its people. */
    mergedInto: recordId.optional(),
    ...syncedFields
  }),
  contactTags: z
    .object({
      id: z.string(),
      tagId: recordId,
      contactKey: boundedText("A contact's key", TEXT_LIMITS.contactKey),
      nameHint: boundedText("A name hint", TEXT_LIMITS.nameHint).nullable().default(null),
      /** No contact of another name had this number when the link was made. */
      sole: z.boolean().optional(),
      /** Deleted along with its contact or its tag, and comes back if they do. */
      parked: z.boolean().optional(),
      ...syncedFields
    })
    .refine(
      (link) => link.id === contactTagId(link.tagId, link.contactKey),
      "A link's id must be its tag's id, a colon and its contact's key."
    ),
  categories: z.object({ id: recordId, name: categoryNameSchema, sortIndex, ...syncedFields }),
  templates: z.object({
    id: recordId,
    categoryId: optionalId,
    title: templateTitleSchema,
    body: templateBodySchema,
    sortIndex,
    ...syncedFields
  }),
  /** Says that two cards are one person. Only phones read the id, which holds both cards. */
  joins: z.object({
    id: z.string().regex(/^[!-~]{1,100}$/, "A join's id is 1 to 100 printable ASCII characters."),
    ...syncedFields
  }),
  /** The id is the number itself, so that nothing done to a contact or a tag can lift it. */
  doNotText: z.object({
    id: z.string().regex(/^\+?\d{1,17}$/, "A number is 1 to 17 digits, after an optional +."),
    ...syncedFields
  })
};

/** In the order that they are stored and pushed, so that Do not text never waits behind the rest. */
export const RECORD_KINDS = [
  "doNotText",
  "joins",
  "tags",
  "contactTags",
  "categories",
  "templates"
] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];
export type RecordOf<Kind extends RecordKind> = z.output<(typeof RECORD_SCHEMAS)[Kind]>;
export type RecordLists = { [Kind in RecordKind]: RecordOf<Kind>[] };

export type Tag = RecordOf<"tags">;
export type ContactTag = RecordOf<"contactTags">;
export type TemplateCategory = RecordOf<"categories">;
export type Template = RecordOf<"templates">;
export type Join = RecordOf<"joins">;

export function emptyRecordLists(): RecordLists {
  return { doNotText: [], joins: [], tags: [], contactTags: [], categories: [], templates: [] };
}

/** A merged tag is never purged, since links and filters may still reach its target through it. */
export function isKeptForGood(record: RecordOf<RecordKind>): boolean {
  return "mergedInto" in record && record.mergedInto !== undefined;
}
