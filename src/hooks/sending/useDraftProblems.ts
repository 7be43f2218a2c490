import type { DraftProblemsProps } from "@/components/sending/DraftProblems";
import type { PreviewCard } from "@/logic/sending/previewCards";
import type { Draft } from "@/types/draft";
import { useDraftActions } from "./useDraftActions";

interface Checked {
  draft: Draft;
  included: readonly PreviewCard[];
  lost: number;
}

export function useDraftProblems({ draft, included, lost }: Checked): DraftProblemsProps {
  const actions = useDraftActions();
  return {
    lost,
    wording: draft,
    recipientCount: included.length,
    onKeepFirst: () => actions.keepFirst(included),
    onRemovePlaceholders: actions.removePlaceholders,
    onSwitchToIndividual: () => actions.setMode("individual")
  };
}
