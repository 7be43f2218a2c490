import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { countPeople } from "@/logic/counting";
import { unknownBracesIn } from "@/logic/sending/rendering";
import {
  groupHasPlaceholder,
  largeGroupWarning,
  limitError,
  RECIPIENT_LIMITS
} from "@/logic/sending/sendRules";
import type { Wording } from "@/types/draft";

export interface DraftProblemsProps {
  wording: Wording;
  recipientCount: number;
  /** How many picked people are no longer in the address book. */
  lost: number;
  onKeepFirst: () => void;
  onRemovePlaceholders: () => void;
  onSwitchToIndividual: () => void;
}

/** What is wrong with the message as a whole, each with its way out. */
export function DraftProblems({ wording, recipientCount, lost, ...fixes }: DraftProblemsProps) {
  const { mode, body } = wording;
  const tooMany = limitError(mode, recipientCount);
  const largeGroup = largeGroupWarning(mode, recipientCount);
  const hasPlaceholder = groupHasPlaceholder(wording);
  const unknownBraces = unknownBracesIn(body);
  const switchMode = (
    <ActionButton kind="link" label="Switch to Individual" onPress={fixes.onSwitchToIndividual} />
  );

  return (
    <>
      {lost > 0 && (
        <Callout
          tone="warning"
          message={`${countPeople(lost)} you picked can't be found in your contacts now, and won't be texted.`}
        />
      )}
      {tooMany && (
        <Callout tone="danger" message={tooMany}>
          <ActionButton
            kind="link"
            label={`Keep the first ${RECIPIENT_LIMITS[mode]}`}
            onPress={fixes.onKeepFirst}
          />
          {mode === "group" && !hasPlaceholder && switchMode}
        </Callout>
      )}
      {largeGroup && <Callout tone="warning" message={largeGroup} />}
      {hasPlaceholder && (
        <Callout tone="danger" message="A group gets one text, so placeholders can't be filled in.">
          <ActionButton
            kind="link"
            label="Remove placeholders"
            onPress={fixes.onRemovePlaceholders}
          />
          {switchMode}
        </Callout>
      )}
      {unknownBraces && (
        <Callout
          tone="warning"
          message={`${unknownBraces} isn't a placeholder, so it will go out as written.`}
        />
      )}
    </>
  );
}
