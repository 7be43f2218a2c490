import type { Template, TemplateCategory } from "@protocol/records";
import { bySortIndex } from "@/logic/ordering";

export const UNCATEGORISED = "Uncategorised";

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
  const loose: TemplateGroup = { categoryId: null, name: UNCATEGORISED, templates: [] };
  for (const template of [...templates].sort(bySortIndex)) {
    (groups.get(template.categoryId) ?? loose).templates.push(template);
  }
  return [...groups.values(), loose];
}

/** Each group's heading and then its templates. With no categories there is no heading. */
export function templateListRows(groups: readonly TemplateGroup[]): TemplateListRow[] {
  return groups.flatMap((group) => [
    ...(groups.length > 1 ? [{ key: group.categoryId ?? UNCATEGORISED, group }] : []),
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
