import type { PropsWithChildren } from "react";
import { createStore, useStore } from "zustand";
import type { RecordKind, RecordLists } from "@protocol/records";
import { openRecordStore } from "@/services/records/recordStore";
import { openAccountStorage } from "@/services/storage/phoneStorage";
import { requiredContext } from "./requiredContext";
import { useOpened } from "./useOpened";

// Links are too many to copy on each change; the tagging context indexes them instead.
const LISTED_KINDS = ["doNotText", "tags", "categories", "templates"] as const;

type LiveLists = Pick<RecordLists, (typeof LISTED_KINDS)[number]>;

async function openAccountRecords(userId: string) {
  const storage = await openAccountStorage(userId);
  const records = openRecordStore(storage, userId);
  const lists = createStore<LiveLists>(() => ({
    doNotText: records.live("doNotText"),
    tags: records.live("tags"),
    categories: records.live("categories"),
    templates: records.live("templates")
  }));
  records.subscribe((event) => {
    for (const kind of LISTED_KINDS) {
      if (event[kind].length > 0) lists.setState({ [kind]: records.live(kind) });
    }
  });
  return { storage, records, lists };
}

const [RecordsContext, useAccountRecords] =
  requiredContext<Awaited<ReturnType<typeof openAccountRecords>>>("RecordsProvider");

/** Give it `key={userId}`: it opens one account for as long as it is mounted. */
export function RecordsProvider({ userId, children }: PropsWithChildren<{ userId: string }>) {
  const account = useOpened(() => openAccountRecords(userId));
  return account ? <RecordsContext value={account}>{children}</RecordsContext> : null;
}

export function useAccountStorage() {
  return useAccountRecords().storage;
}

export function useRecordStore() {
  return useAccountRecords().records;
}

export function useLiveRecords<Kind extends keyof LiveLists>(kind: Kind): LiveLists[Kind] {
  return useStore(useAccountRecords().lists, (lists) => lists[kind]);
}

/** The kinds that this phone may not have all of: before its first sync, or after damage. */
export function useMissingKinds(): readonly RecordKind[] {
  return useStore(useRecordStore().cursor, (cursor) => cursor.missing);
}
