import type { Template } from "@protocol/records";
import { useRecordStore } from "@/context/RecordsContext";
import { useUndoableCommit } from "@/context/UndoContext";
import type { TemplateGroup } from "@/logic/templates/templateGroups";
import {
  placeTemplate,
  saveTemplateForm,
  type TemplateForm
} from "@/logic/templates/templateRules";

export function useTemplateActions(groups: readonly TemplateGroup[]) {
  const records = useRecordStore();
  const commitUndoably = useUndoableCommit();

  return {
    /** Returns the form's errors, if it has any. */
    save(id: string, form: TemplateForm) {
      const outcome = saveTemplateForm(groups, id, form);
      if ("errors" in outcome) return outcome.errors;
      records.commit(outcome.edits);
      return undefined;
    },
    move(template: Template, categoryId: string | null, position?: number) {
      const edits = placeTemplate(groups, template, categoryId, position);
      commitUndoably(`Moved “${template.title}”`, edits);
    },
    remove(template: Template) {
      commitUndoably(`Deleted “${template.title}”`, {
        templates: [{ ...template, deleted: true }]
      });
    }
  };
}
