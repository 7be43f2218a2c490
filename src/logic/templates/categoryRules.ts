import { categoryNameSchema, type TemplateCategory } from "@protocol/records";
import { nameKey } from "@protocol/text";
import { placeAmong } from "@/logic/ordering";
import type { RecordDraft, RecordEdits } from "@/types/recordEdits";
import { UNCATEGORIZED, type TemplateGroup } from "./templateGroups";

type CategoryDraft = RecordDraft<"categories">;

/** Renames the category with this id, or adds it last. `categories` are in order. */
export function nameCategory(
  categories: readonly TemplateCategory[],
  id: string,
  typedName: string
): { edits: RecordEdits } | { refusal: string } {
  const parsed = categoryNameSchema.safeParse(nameKey(typedName) && typedName);
  if (!parsed.success) return { refusal: parsed.error.issues[0]?.message ?? "" };

  const name = parsed.data;
  const otherNames = categories.filter((one) => one.id !== id).map((one) => one.name);
  const clash = [...otherNames, UNCATEGORIZED].find((other) => nameKey(other) === nameKey(name));
  if (clash) return { refusal: `You already have “${clash}”.` };

  const existing = categories.find((one) => one.id === id);
  const written = existing
    ? [{ ...existing, name }]
    : placeAmong<CategoryDraft>(categories, [{ id, name, sortIndex: 0, deleted: false }]);
  return { edits: { categories: written } };
}

export function placeCategory(
  categories: readonly TemplateCategory[],
  category: TemplateCategory,
  position: number
): RecordEdits {
  const others = categories.filter((one) => one.id !== category.id);
  return { categories: placeAmong(others, [category], position) };
}

/**
 * Its templates read as uncategorized from then on. They are not rewritten, which could overwrite
 * an edit to one of them that another phone has not synced yet.
 */
export function removeCategory(category: TemplateCategory): RecordEdits {
  return { categories: [{ ...category, deleted: true }] };
}

export function countTemplatesIn(groups: readonly TemplateGroup[], categoryId: string): number {
  return groups.find((group) => group.categoryId === categoryId)?.templates.length ?? 0;
}
