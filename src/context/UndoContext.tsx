import { useEffect, useState, type PropsWithChildren } from "react";
import { createStore, useStore, type StoreApi } from "zustand";
import { planUndo, undoStepFor, type UndoStep } from "@/logic/tags/undoRules";
import { showNotice } from "@/services/notices";
import { isScreenReaderOn } from "@/services/screenReader";
import type { RecordEdits } from "@/types/recordEdits";
import { useRecordStore } from "./RecordsContext";
import { requiredContext } from "./requiredContext";
import { useTaggingEngine } from "./TaggingContext";

const MOST_CHANGES_KEPT = 20;
const BAR_MS = 4000;
const BAR_MS_PER_CHARACTER = 50;

interface Change {
  /** Counts up, and is never used twice. */
  id: number;
  message: string;
  step: UndoStep;
}

interface UndoState {
  /** Newest first. */
  changes: readonly Change[];
  lastId: number;
  /** The change that the bar shows. */
  offered?: Change;
}

const [UndoContext, useUndoStore] = requiredContext<StoreApi<UndoState>>("UndoProvider");

export function UndoProvider({ children }: PropsWithChildren) {
  const [store] = useState(() => createStore<UndoState>(() => ({ changes: [], lastId: 0 })));
  const offered = useStore(store, (state) => state.offered);

  useEffect(() => {
    if (!offered) return;
    async function hideBar() {
      if (await isScreenReaderOn()) return;
      if (store.getState().offered === offered) store.setState({ offered: undefined });
    }
    const timer = setTimeout(hideBar, BAR_MS + offered.message.length * BAR_MS_PER_CHARACTER);
    return () => clearTimeout(timer);
  }, [store, offered]);

  return <UndoContext value={store}>{children}</UndoContext>;
}

/** Commits edits of any kind and offers to undo them. `message` says what was done. */
export function useUndoableCommit(): (message: string, edits: RecordEdits) => void {
  const store = useUndoStore();
  const records = useRecordStore();
  const tagging = useTaggingEngine();
  return (message, edits) => {
    const step = undoStepFor(edits, records, tagging.store.getState().index.tree);
    records.commit(edits);
    const { changes, lastId } = store.getState();
    const change = { id: lastId + 1, message, step };
    store.setState({
      changes: [change, ...changes].slice(0, MOST_CHANGES_KEPT),
      lastId: change.id,
      offered: change
    });
  };
}

/** Undoes change `id` if it is still the newest, and answers with what could not go back exactly. */
function useUndo(): (id: number) => string[] | undefined {
  const store = useUndoStore();
  const records = useRecordStore();
  const tagging = useTaggingEngine();
  return (id) => {
    const [newest, ...changes] = store.getState().changes;
    if (newest?.id !== id) return undefined;
    store.setState({ changes, offered: undefined });
    const { edits, notes } = planUndo(newest.step, records, tagging.store.getState().index.tree);
    records.commit(edits);
    return notes.slice(0, 3);
  };
}

/** The props of `UndoBar`. With `sinceOpened`, a change made on an earlier screen is not shown. */
export function useUndoOffer({ sinceOpened = false } = {}) {
  const store = useUndoStore();
  const undo = useUndo();
  const offered = useStore(store, (state) => state.offered);
  const [lastHiddenId] = useState(() => (sinceOpened ? store.getState().lastId : 0));
  if (!offered || offered.id <= lastHiddenId) return undefined;

  const { templates, categories } = offered.step.made;
  return {
    id: offered.id,
    message: offered.message,
    subject: (templates ?? categories) ? "templates" : "tags",
    onUndo() {
      const notes = undo(offered.id);
      if (notes) showNotice(["Undone.", ...notes].join(" "));
    },
    onDismiss: () => store.setState({ offered: undefined })
  } as const;
}

/** The props of `UndoButton`. */
export function useUndoHistory() {
  return { changes: useStore(useUndoStore(), (state) => state.changes), onUndo: useUndo() };
}
