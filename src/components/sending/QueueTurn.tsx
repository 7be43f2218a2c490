import { Callout } from "@/components/ui/Callout";
import { Column, OutlinedCard } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { AppText } from "@/components/ui/AppText";
import type { QueuePhase } from "@/logic/sending/batchSummary";
import type { PauseCause } from "@/types/sendBatch";
import { Addressee } from "./Addressee";
import { CannotTextNote } from "./CannotTextNote";
import { TextBubble } from "./TextBubble";

const CAUSES = {
  busy: "Another message sheet is still open. Close it, or restart the app, then resume.",
  notStored:
    "Your progress couldn't be saved, so no sheet was opened. Free some space, then resume.",
  unreadable: "The texts of this batch can't be read from this phone's storage."
} as const;

const HINTS = {
  asking: "Android doesn't tell apps whether a text went.",
  pausedAsking:
    "Its sheet was opened but gave no result. Look in your messaging app if you're unsure."
} as const;

interface QueueTurnProps {
  phase: QueuePhase;
  cause?: PauseCause;
  /** The text whose turn it is. */
  turn?: { name: string; number?: string; text: string };
  onCopy: (text: string) => void;
}

export function QueueTurn({ phase, cause, turn, onCopy }: QueueTurnProps) {
  return (
    <Column>
      {cause === "unavailable" && turn && <CannotTextNote onCopy={() => onCopy(turn.text)} />}
      {cause && cause !== "unavailable" && <Callout tone="danger" message={CAUSES[cause]} />}
      {(phase === "asking" || phase === "pausedAsking") && (
        <Column gap="xs">
          <LiveText urgent strong>{`Did the text to ${turn?.name ?? "this person"} go?`}</LiveText>
          <AppText size="secondary" tone="muted">
            {HINTS[phase]}
          </AppText>
        </Column>
      )}
      {turn && (
        <OutlinedCard>
          <Addressee name={turn.name} number={turn.number} />
          <TextBubble text={turn.text} />
        </OutlinedCard>
      )}
    </Column>
  );
}
