import type { TemplateCategory } from "@protocol/records";
import { useLiveRecords, useRecordStore } from "@/context/RecordsContext";
import { useUndoableCommit } from "@/context/UndoContext";
import { bySortIndex } from "@/logic/ordering";
import { nameCategory, placeCategory, removeCategory } from "@/logic/templates/categoryRules";
import { newId } from "@/services/newId";

export function useCategories() {
  const records = useRecordStore();
  const commitUndoably = useUndoableCommit();
  const categories = [...useLiveRecords("categories")].sort(bySortIndex);

  return {
    categories,
    /** Renames a category, or makes one. Returns its id, or why the name is refused. */
    saveName(name: string, existingId?: string): { id?: string; refusal?: string } {
      const id = existingId ?? newId();
      const outcome = nameCategory(categories, id, name);
      if ("refusal" in outcome) return outcome;
      records.commit(outcome.edits);
      return { id };
    },
    move(from: number, to: number) {
      const category = categories[from];
      if (!category) return;
      const message = `Moved “${category.name}” to ${to + 1} of ${categories.length}`;
      commitUndoably(message, placeCategory(categories, category, to));
    },
    remove(category: TemplateCategory) {
      commitUndoably(`Deleted “${category.name}”`, removeCategory(category));
    }
  };
}
