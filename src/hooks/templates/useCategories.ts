import type { TemplateCategory } from "@protocol/records";
import { useLiveRecords, useRecordStore } from "@/context/RecordsContext";
import { bySortIndex } from "@/logic/ordering";
import { nameCategory, placeCategory, removeCategory } from "@/logic/templates/categoryRules";
import { newId } from "@/services/newId";
import { showNotice } from "@/services/notices";

export function useCategories() {
  const records = useRecordStore();
  const categories = [...useLiveRecords("categories")].sort(bySortIndex);

  return {
    categories,
    /** Renames a category, or makes one. Returns its id, or why the name is refused. */
    saveName(name: string, existingId?: string): { id?: string; refusal?: string } {
      const id = existingId ?? newId();
      const ruling = nameCategory(categories, id, name);
      if (!ruling.ok) return { refusal: ruling.message };
      records.commit(ruling.edits);
      return { id };
    },
    move(from: number, to: number) {
      const category = categories[from];
      if (!category) return;
      records.commit(placeCategory(categories, category, to));
      showNotice(`“${category.name}” is now ${to + 1} of ${categories.length}`);
    },
    remove(category: TemplateCategory) {
      records.commit(removeCategory(category));
    }
  };
}
