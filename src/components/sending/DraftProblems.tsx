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

function TooMany({ wording: { mode }, recipientCount, onKeepFirst }: DraftProblemsProps) {
  const message = limitError(mode, recipientCount);
  return message ? (
    <Callout tone="danger" message={message}>
      <ActionButton
        kind="link"
        label={`Keep the first ${RECIPIENT_LIMITS[mode]}`}
        onPress={onKeepFirst}
      />
    </Callout>
  ) : null;
}

/** What is wrong with who was chosen. */
export function PeopleProblems(props: DraftProblemsProps) {
  return (
    <>
      {props.lost > 0 && (
        <Callout
          tone="warning"
          message={`${countPeople(props.lost)} you picked can't be found in your contacts now, and won't be texted.`}
        />
      )}
      {props.wording.mode === "individual" && <TooMany {...props} />}
    </>
  );
}

/** What is wrong with the text, or with sending it to a group. */
export function MessageProblems(props: DraftProblemsProps) {
  const { wording, recipientCount, onRemovePlaceholders, onSwitchToIndividual } = props;
  const largeGroup = largeGroupWarning(wording.mode, recipientCount);
  const unknownBraces = unknownBracesIn(wording.body)[0];

  return (
    <>
      {wording.mode === "group" && <TooMany {...props} />}
      {largeGroup && <Callout tone="warning" message={largeGroup} />}
      {groupHasPlaceholder(wording) && (
        <Callout tone="danger" message="A group gets one text, so placeholders can't be filled in.">
          <ActionButton kind="link" label="Remove placeholders" onPress={onRemovePlaceholders} />
          <ActionButton kind="link" label="Switch to Individual" onPress={onSwitchToIndividual} />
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
