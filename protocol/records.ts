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
    ...syncedFields
  }),
  contactTags: z
    .object({
      id: z.string(),
      tagId: recordId,
      contactKey: boundedText("A contact's key", TEXT_LIMITS.contactKey),
      nameHint: boundedText("A name hint", TEXT_LIMITS.nameHint).nullable().default(null),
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
  })
};

export const RECORD_KINDS = ["tags", "contactTags", "categories", "templates"] as const;

export type RecordKind = (typeof RECORD_KINDS)[number];
export type RecordOf<Kind extends RecordKind> = z.output<(typeof RECORD_SCHEMAS)[Kind]>;
export type RecordLists = { [Kind in RecordKind]: RecordOf<Kind>[] };

export type Tag = RecordOf<"tags">;
export type ContactTag = RecordOf<"contactTags">;
export type TemplateCategory = RecordOf<"categories">;
export type Template = RecordOf<"templates">;

export function emptyRecordLists(): RecordLists {
  return { tags: [], contactTags: [], categories: [], templates: [] };
}
