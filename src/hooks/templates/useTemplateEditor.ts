import { useState } from "react";
import { useDraft } from "@/context/ComposerContext";
import { useLiveRecords } from "@/context/RecordsContext";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { useLeaveGuard } from "@/hooks/shell/useLeaveGuard";
import type { TemplateForm, TemplateFormErrors } from "@/logic/templates/templateRules";
import { newId } from "@/services/newId";
import { showNotice } from "@/services/notices";
import { useCategories } from "./useCategories";
import { useTemplateActions } from "./useTemplateActions";
import { useTemplateGroups } from "./useTemplateGroups";

/** Edits the template with this id, or a new one, which may start from the message on Send. */
export function useTemplateEditor(id: string | undefined, startsFromMessage: boolean) {
  // The message is read from the draft, because a route's address mangles % and may be logged.
  const startingBody = useDraft((draft) => (startsFromMessage ? draft.body : ""));
  const goBack = useGoBack("/templates");
  const groups = useTemplateGroups();
  const actions = useTemplateActions(groups);
  const categories = useCategories();
  const template = useLiveRecords("templates").find((one) => one.id === id);
  // If another phone deletes the template meanwhile, the form keeps it as it last was.
  const [lastSeen, setLastSeen] = useState(template);
  if (template && template !== lastSeen) setLastSeen(template);
  const [isRemoving, setIsRemoving] = useState(false);
  const wasDeleted = lastSeen !== undefined && !template && !isRemoving;
  const [idIfNew] = useState(newId);
  const [changes, setChanges] = useState<Partial<TemplateForm>>({});
  const [errors, setErrors] = useState<TemplateFormErrors>({});

  // Fields that were not touched follow the stored template, so saving keeps what synced meanwhile.
  const stored = template ?? lastSeen ?? { title: "", body: startingBody, categoryId: null };
  const form = { ...stored, ...changes };
  const guard = useLeaveGuard(
    wasDeleted ||
      form.title !== stored.title ||
      form.body !== stored.body ||
      form.categoryId !== stored.categoryId
  );

  function change(fields: Partial<TemplateForm>) {
    setChanges({ ...changes, ...fields });
    setErrors({});
  }

  return {
    isNew: lastSeen === undefined,
    wasDeleted,
    groups,
    form,
    errors,
    change,
    goBack,
    leaveQuestion: guard.question,
    save() {
      const refused = actions.save(lastSeen?.id ?? idIfNew, form);
      if (refused) return setErrors(refused);
      showNotice("Template saved");
      guard.leave(goBack);
    },
    remove() {
      setIsRemoving(true);
      if (template) actions.remove(template);
      guard.leave(goBack);
    },
    fileUnderNewCategory(name: string) {
      const named = categories.saveName(name);
      if (named.id) change({ categoryId: named.id });
      return named.refusal;
    }
  };
}
