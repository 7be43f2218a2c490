import { templateBodySchema, templateTitleSchema, type Template } from "@protocol/records";
import { placeAmong } from "@/logic/ordering";
import type { RecordDraft, RecordEdits } from "@/types/recordEdits";
import type { TemplateGroup } from "./templateGroups";

export type TemplateForm = Pick<Template, "title" | "body" | "categoryId">;
export type TemplateFormErrors = { title?: string; body?: string };

/** Puts a template at `position` in a category, or at its end. */
export function placeTemplate(
  groups: readonly TemplateGroup[],
  template: RecordDraft<"templates">,
  categoryId: string | null,
  position?: number
): RecordEdits {
  // The category may have been deleted on another phone since it was chosen.
  const group = groups.find((one) => one.categoryId === categoryId) ?? groups.at(-1);
  const siblings = group?.templates.filter((one) => one.id !== template.id) ?? [];
  const moved = { ...template, categoryId: group?.categoryId ?? null };
  return { templates: placeAmong<RecordDraft<"templates">>(siblings, [moved], position) };
}

export function saveTemplateForm(
  groups: readonly TemplateGroup[],
  id: string,
  form: TemplateForm
): { edits: RecordEdits } | { errors: TemplateFormErrors } {
  const title = templateTitleSchema.safeParse(form.title);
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
  const inPlace = groups
    .find((group) => group.categoryId === form.categoryId)
    ?.templates.find((template) => template.id === id);
  return inPlace
    ? { edits: { templates: [{ ...saved, sortIndex: inPlace.sortIndex }] } }
    : { edits: placeTemplate(groups, { ...saved, sortIndex: 0 }, form.categoryId) };
}
