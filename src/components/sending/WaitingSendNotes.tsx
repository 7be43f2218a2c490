import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { countOf } from "@/logic/counting";
import { nextBatchLabel } from "@/logic/sending/batchSummary";
import type { WaitingSend } from "@/logic/sending/history";

interface WaitingSendNotesProps {
  sends: readonly WaitingSend[];
  onOpen: (batchId: string) => void;
  onSendNext: (batchId: string) => void;
}

/** History lists the rest. */
const MOST_NOTES = 2;

export function WaitingSendNotes({ sends, onOpen, onSendNext }: WaitingSendNotesProps) {
  return sends.slice(0, MOST_NOTES).map(({ next, left }) => (
    <Callout
      key={next.sendId}
      tone="warning"
      icon="pause-circle-outline"
      message={`${countOf(left, "text is", "texts are")} waiting: “${next.excerpt}”`}
    >
      {next.status === "draft" && (
        <ActionButton
          kind="link"
          label={nextBatchLabel(next)}
          onPress={() => onSendNext(next.id)}
        />
      )}
      <ActionButton
        kind="link"
        label={next.status === "draft" ? "See who is next" : "Open paused batch"}
        onPress={() => onOpen(next.id)}
      />
    </Callout>
  ));
}
