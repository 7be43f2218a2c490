import { useLayoutEffect, useState, type PropsWithChildren } from "react";
import { useStore } from "zustand";
import type { TagIndex } from "@/logic/filter/tagIndex";
import { countMissed, type NotFoundPerson } from "@/logic/matching/notFound";
import type { TagTree } from "@/logic/tags/tagTree";
import { openTaggingEngine, type TaggingEngine } from "@/services/tagging/taggingEngine";
import type { TagFilter } from "@/types/tagFilter";
import { useAddressBookStore } from "./AddressBookContext";
import { useAccountStorage, useMissingKinds, useRecordStore } from "./RecordsContext";
import { requiredContext } from "./requiredContext";

const [TaggingContext, useTaggingEngine] = requiredContext<TaggingEngine>("TaggingProvider");

export { useTaggingEngine };

export function TaggingProvider({ children }: PropsWithChildren) {
  const records = useRecordStore();
  const storage = useAccountStorage();
  const addressBook = useAddressBookStore();
  const [engine] = useState(() => openTaggingEngine(records, storage, addressBook));
  // A layout effect runs before the effects of the screens, which may change records.
  useLayoutEffect(() => engine.start(), [engine]);
  return <TaggingContext value={engine}>{children}</TaggingContext>;
}

export function useTagTree(): TagTree {
  return useStore(useTaggingEngine().store, (state) => state.index.tree);
}

/** A new object after any change to the tags, the links or the address book. */
export function useTagIndex(): TagIndex {
  return useStore(useTaggingEngine().store, (state) => state.index);
}

const NOBODY: readonly NotFoundPerson[] = [];

/**
 * Tagged people who have no contact on this phone. Nobody, while either side is still loading or
 * the list isn't wanted: making it reads every link.
 */
export function useNotFound(isWanted = true): readonly NotFoundPerson[] {
  const list = useStore(useTaggingEngine().store, (state) => isWanted && state.notFound);
  const missing = useMissingKinds();
  return !list || missing.includes("contactTags") || missing.includes("joins") ? NOBODY : list();
}

/** How many people the filter asks for and can't find on this phone. */
export function useNotFoundCount(filter: TagFilter): number {
  return countMissed(useNotFound(), useTagTree(), filter);
}
