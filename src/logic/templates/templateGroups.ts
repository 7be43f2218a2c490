import type { Template, TemplateCategory } from "@protocol/records";
import { bySortIndex, compareText } from "@/logic/ordering";

export const UNCATEGORIZED = "Uncategorized";

export interface TemplateGroup {
  /** Null for the last group, which holds the templates that have no category. */
  categoryId: string | null;
  name: string;
  templates: Template[];
}

type TemplateListRow =
  | { key: string; group: TemplateGroup; template?: undefined }
  | { key: string; group: TemplateGroup; template: Template };

export function groupTemplates(
  categories: readonly TemplateCategory[],
  templates: readonly Template[]
): TemplateGroup[] {
  const groups = new Map<string | null, TemplateGroup>();
  for (const { id, name } of [...categories].sort(bySortIndex)) {
    groups.set(id, { categoryId: id, name, templates: [] });
  }
  const loose: TemplateGroup = { categoryId: null, name: UNCATEGORIZED, templates: [] };
  for (const template of [...templates].sort(bySortIndex)) {
    (groups.get(template.categoryId) ?? loose).templates.push(template);
  }
  // The templates of a deleted category stay together, in their order, ahead of those that had none.
  loose.templates.sort(
    (a, b) =>
      Number(a.categoryId === null) - Number(b.categoryId === null) ||
      compareText(a.categoryId ?? "", b.categoryId ?? "") ||
      bySortIndex(a, b)
  );
  return [...groups.values(), loose];
}

/** The group that shows the templates of `categoryId`, which may have been deleted. */
export function groupOf(groups: readonly TemplateGroup[], categoryId: string | null) {
  return groups.find((group) => group.categoryId === categoryId) ?? groups.at(-1);
}

/** Each group's heading and then its templates. With no categories there is no heading. */
export function templateListRows(groups: readonly TemplateGroup[]): TemplateListRow[] {
  return groups.flatMap((group) => [
    ...(groups.length > 1 ? [{ key: group.categoryId ?? UNCATEGORIZED, group }] : []),
    ...group.templates.map((template) => ({ key: template.id, group, template }))
  ]);
}

/** Where a template lands when its row is dragged from one index to another. */
export function landingPlace(rows: readonly TemplateListRow[], from: number, to: number) {
  const above = rows.filter((_row, index) => index !== from).slice(0, to);
  const group = (above.at(-1) ?? rows[0])?.group;
  const position = above.filter((row) => row.template && row.group === group).length;
  return { categoryId: group?.categoryId ?? null, position };
}
