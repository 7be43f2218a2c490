import { useState, type PropsWithChildren } from "react";
import { createStore, useStore } from "zustand";
import type { Template } from "@protocol/records";
import type { AddressBook } from "@/services/addressBook/addressBookStore";
import { openMessageSheet } from "@/services/messageSheet/messageSheet";
import { newId } from "@/services/newId";
import type { RecordStore } from "@/services/records/recordStore";
import { isScreenReaderOn } from "@/services/screenReader";
import { openBatchStore } from "@/services/sending/batchStore";
import { openDraftStore } from "@/services/sending/draftStore";
import { createQueueRunner } from "@/services/sending/queueRunner";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import type { Draft } from "@/types/draft";
import type { SendBatch } from "@/types/sendBatch";
import { useAddressBookActions, useAddressBookStore } from "./AddressBookContext";
import { useAccountStorage, useRecordStore } from "./RecordsContext";
import { requiredContext } from "./requiredContext";

function openComposer(
  storage: ScopedStorage,
  records: RecordStore,
  addressBook: Pick<AddressBook, "store" | "refresh">
) {
  const batches = openBatchStore(storage);
  return {
    batches,
    draft: openDraftStore(storage),
    queue: createQueueRunner({
      batches,
      records,
      addressBook,
      flush: storage.flush,
      openSheet: openMessageSheet,
      isScreenReaderOn,
      clock: Date.now,
      newId
    }),
    /** A template that Send must ask about before it replaces what the user wrote. */
    offeredTemplate: createStore<{ template?: Template }>(() => ({})),
    /** Counts the fresh starts, each of which shows Send from its top. */
    freshStarts: createStore(() => 0)
  };
}

const [ComposerContext, useComposer] =
  requiredContext<ReturnType<typeof openComposer>>("ComposerProvider");

export { useComposer };

export function ComposerProvider({ children }: PropsWithChildren) {
  const storage = useAccountStorage();
  const records = useRecordStore();
  const store = useAddressBookStore();
  const { refresh } = useAddressBookActions();
  const [composer] = useState(() => openComposer(storage, records, { store, refresh }));
  return <ComposerContext value={composer}>{children}</ComposerContext>;
}

export function useDraft<Slice>(select: (draft: Draft) => Slice): Slice {
  return useStore(useComposer().draft, select);
}

export function useBatches<Slice>(select: (batches: readonly SendBatch[]) => Slice): Slice {
  return useStore(useComposer().batches.history, (history) => select(history.batches));
}
