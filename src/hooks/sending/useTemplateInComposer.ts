import type { Template } from "@protocol/records";
import { useComposer } from "@/context/ComposerContext";
import { useRecordStore } from "@/context/RecordsContext";
import { adoptTemplate, atStakeFor } from "@/logic/sending/draft";

/** Puts a template's text in the composer, or has Send ask first if that would lose anything. */
export function useTemplateInComposer(): (template: Template) => void {
  const { draft, offered } = useComposer();
  const records = useRecordStore();

  return (template) => {
    if (atStakeFor(draft.getState(), template, records.live("templates"))) {
      offered.setState({ template });
    } else {
      draft.setState(adoptTemplate(template));
    }
  };
}
