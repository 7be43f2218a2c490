import { useState, type PropsWithChildren } from "react";
import { createStore, useStore, type StoreApi } from "zustand";
import { planUndo, type UndoStep } from "@/logic/tags/undoRules";
import { showNotice } from "@/services/notices";
import type { RecordEdits } from "@/types/recordEdits";
import { useRecordStore } from "./RecordsContext";
import { requiredContext } from "./requiredContext";
import { useTaggingEngine } from "./TaggingContext";

interface UndoState {
  offer?: { message: string; step: UndoStep; takenAt: string };
}

const [UndoContext, useUndoStore] = requiredContext<StoreApi<UndoState>>("UndoProvider");

export function UndoProvider({ children }: PropsWithChildren) {
  const [store] = useState(() => createStore<UndoState>(() => ({})));
  return <UndoContext value={store}>{children}</UndoContext>;
}

/** Commits edits and offers to undo them. `message` says what was done. */
export function useUndoableCommit(): (message: string, edits: RecordEdits) => void {
  const store = useUndoStore();
  const records = useRecordStore();
  return (message, made) => {
    const tagsBefore = records.live("tags");
    const step = { made, previous: records.commit(made), tagsBefore };
    store.setState({ offer: { message, step, takenAt: records.now() } });
  };
}

/** The props of `UndoBar`. The offer has no time limit: it ends when taken, closed or replaced. */
export function useUndoOffer() {
  const store = useUndoStore();
  const records = useRecordStore();
  const tagging = useTaggingEngine();
  const offer = useStore(store, (state) => state.offer);
  const onDismiss = () => store.setState({ offer: undefined });

  function onUndo() {
    const taken = store.getState().offer;
    if (!taken) return;
    onDismiss();
    const { edits, notes } = planUndo(tagging.withCopies(taken.step, taken.takenAt), records);
    records.commit(edits);
    showNotice(["Undone.", ...notes.slice(0, 3)].join(" "));
  }

  if (!offer) return undefined;
  const { templates, categories } = offer.step.made;
  const subject = (templates ?? categories) ? "templates" : "tags";
  return { message: offer.message, subject, onUndo, onDismiss } as const;
}
