import { useState, type PropsWithChildren } from "react";
import { createStore, useStore } from "zustand";
import type { Template } from "@protocol/records";
import { openMessageSheet } from "@/services/messageSheet/messageSheet";
import { openBatchStore } from "@/services/sending/batchStore";
import { openDraftStore } from "@/services/sending/draftStore";
import { createQueueRunner } from "@/services/sending/queueRunner";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { Draft } from "@/types/draft";
import type { SendBatch } from "@/types/sendBatch";
import { useAccountStorage } from "./RecordsContext";
import { requiredContext } from "./requiredContext";

function openComposer(storage: ScopedStorage) {
  const batches = openBatchStore(storage);
  return {
    batches,
    draft: openDraftStore(storage),
    queue: createQueueRunner({ batches, flush: storage.flush, openSheet: openMessageSheet }),
    /** A template that waits for the user's leave to replace what they wrote. */
    offered: createStore<{ template?: Template }>(() => ({})),
    /** Counts the fresh starts, each of which shows Send from its top. */
    arrivals: createStore(() => 0)
  };
}

const [ComposerContext, useComposer] =
  requiredContext<ReturnType<typeof openComposer>>("ComposerProvider");

export { useComposer };

export function ComposerProvider({ children }: PropsWithChildren) {
  const storage = useAccountStorage();
  const [composer] = useState(() => openComposer(storage));
  return <ComposerContext value={composer}>{children}</ComposerContext>;
}

export function useDraft<Slice>(select: (draft: Draft) => Slice): Slice {
  return useStore(useComposer().draft, select);
}

export function useBatches<Slice>(select: (batches: readonly SendBatch[]) => Slice): Slice {
  return useStore(useComposer().batches.history, (history) => select(history.batches));
}
