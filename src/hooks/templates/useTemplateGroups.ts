import { useLiveRecords } from "@/context/RecordsContext";
import { groupTemplates, type TemplateGroup } from "@/logic/templates/templateGroups";

export function useTemplateGroups(): TemplateGroup[] {
  const categories = useLiveRecords("categories");
  const templates = useLiveRecords("templates");
  return groupTemplates(categories, templates);
}
