import { useState } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Heading } from "@/components/ui/Heading";
import { IconAction } from "@/components/ui/IconAction";
import { OutlinedCard } from "@/components/ui/Layout";
import { Sheet } from "@/components/ui/Sheet";

interface Change {
  id: number;
  message: string;
}

interface UndoHistory {
  /** Newest first. */
  changes: readonly Change[];
  /** Answers with what could not go back exactly, or with undefined if it undid nothing. */
  onUndo: (id: number) => string[] | undefined;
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

  function undo({ id, message }: Change) {
    const notes = onUndo(id);
    if (notes) setOutcome([`Undone: ${message}`, ...notes].join(" "));
  }

  const footer = newest ? (
    <ActionButton icon="undo" label="Undo this change" onPress={() => undo(newest)} />
  ) : (
    <ActionButton kind="second" label="Done" onPress={onClose} />
  );

  return (
    <Sheet title="Recent changes" onClose={onClose} footer={footer}>
      {outcome && <Callout urgent icon="check" message={outcome} />}
      {newest ? (
        <OutlinedCard>
          <AppText strong>{newest.message}</AppText>
        </OutlinedCard>
      ) : (
        <AppText tone="muted">Nothing is left to undo.</AppText>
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
