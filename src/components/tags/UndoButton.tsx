import { useState } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { IconAction } from "@/components/ui/IconAction";
import { OutlinedCard } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { Sheet } from "@/components/ui/Sheet";
import { countOf } from "@/logic/counting";

interface UndoHistory {
  /** Newest first. */
  changes: readonly { id: number; message: string }[];
  /** Answers with what to tell the user. */
  onUndo: (id: number) => string | undefined;
}

/** Keeps Undo within reach after its bar has gone. It shows each change before taking it back. */
export function UndoButton(history: UndoHistory) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {history.changes.length > 0 && (
        <IconAction icon="undo" label="Undo recent changes" onPress={() => setIsOpen(true)} />
      )}
      {isOpen && <RecentChangesSheet {...history} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function RecentChangesSheet({ changes, onUndo, onClose }: UndoHistory & { onClose: () => void }) {
  const [outcome, setOutcome] = useState<string>();
  const [newest, ...earlier] = changes;
  const left = newest ? `${countOf(changes.length, "change")} left.` : "Nothing is left to undo.";

  const footer = (
    <>
      {outcome && <LiveText urgent size="secondary">{`${outcome} ${left}`}</LiveText>}
      {newest ? (
        <ActionButton
          key={newest.id}
          icon="undo"
          label="Undo this change"
          onPress={() => setOutcome(onUndo(newest.id) ?? outcome)}
        />
      ) : (
        <ActionButton kind="second" label="Done" onPress={onClose} />
      )}
    </>
  );

  return (
    <Sheet title="Recent changes" onClose={onClose} footer={footer}>
      {newest && (
        <OutlinedCard>
          <AppText strong>{newest.message}</AppText>
        </OutlinedCard>
      )}
      {earlier.length > 0 && <Heading>Before that</Heading>}
      {earlier.map(({ id, message }) => (
        <AppText key={id} size="secondary" tone="muted">
          {message}
        </AppText>
      ))}
    </Sheet>
  );
}
