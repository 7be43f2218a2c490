import { useStore } from "zustand";
import { useComposer, useDraft } from "@/context/ComposerContext";
import { adoptTemplate, countHandEdits, dropHandEdits } from "@/logic/sending/draft";

/** The template that is waiting for an answer, if any, and the answers. */
export function useTemplateOffer() {
  const { draft, offered } = useComposer();
  const template = useStore(offered, (state) => state.template);
  const editCount = useDraft(countHandEdits);
  if (!template) return undefined;

  const onClose = () => offered.setState({ template: undefined });
  const onUse = () => {
    draft.setState(adoptTemplate(template));
    onClose();
  };
  return {
    title: template.title,
    editCount,
    onClose,
    onUse,
    onUseWithoutEdits() {
      draft.setState(dropHandEdits);
      onUse();
    }
  };
}
