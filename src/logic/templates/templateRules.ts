import { templateBodySchema, templateTitleSchema, type Template } from "@protocol/records";
import { nameKey } from "@protocol/text";
import { placeAmong } from "@/logic/ordering";
import type { RecordDraft, RecordEdits } from "@/types/recordEdits";
import { groupOf, type TemplateGroup } from "./templateGroups";

export type TemplateForm = Pick<Template, "title" | "body" | "categoryId">;
export type TemplateFormErrors = { title?: string; body?: string };

/** Puts a template at `position` in a category, or at its end. */
export function placeTemplate(
  groups: readonly TemplateGroup[],
  template: RecordDraft<"templates">,
  categoryId: string | null,
  position?: number
): RecordEdits {
  const group = groupOf(groups, categoryId);
  const others = group?.templates.filter((one) => one.id !== template.id) ?? [];
  const above = others.slice(0, position);
  // Dropped among a deleted category's templates, it takes their category id to keep that place.
  const landsIn = others[above.length]?.categoryId ?? group?.categoryId ?? null;
  const isSibling = (one: Template) => one.categoryId === landsIn;
  const placed = placeAmong<RecordDraft<"templates">>(
    others.filter(isSibling),
    [{ ...template, categoryId: landsIn }],
    above.filter(isSibling).length
  );
  return { templates: placed };
}

export function saveTemplateForm(
  groups: readonly TemplateGroup[],
  id: string,
  form: TemplateForm
): { edits: RecordEdits } | { errors: TemplateFormErrors } {
  const title = templateTitleSchema.safeParse(nameKey(form.title) && form.title);
  const body = templateBodySchema.safeParse(form.body);
  if (!title.success || !body.success) {
    const errors = { title: title.error?.issues[0]?.message, body: body.error?.issues[0]?.message };
    return { errors };
  }

  const saved = {
    id,
    title: title.data,
    body: body.data,
    categoryId: form.categoryId,
    deleted: false
  };
  const inPlace = groupOf(groups, form.categoryId)?.templates.find((one) => one.id === id);
  return inPlace
    ? {
        edits: {
          templates: [{ ...saved, categoryId: inPlace.categoryId, sortIndex: inPlace.sortIndex }]
        }
      }
    : { edits: placeTemplate(groups, { ...saved, sortIndex: 0 }, form.categoryId) };
}
