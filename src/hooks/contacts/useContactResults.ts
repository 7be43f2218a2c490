import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { useAddressBook } from "@/context/AddressBookContext";
import { usePreference } from "@/context/DeviceContext";
import { useTagIndex } from "@/context/TaggingContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { keepOnly, newestFirst } from "@/logic/contacts/listOrder";
import { filterFromParams, filterToParams, type FilterParams } from "@/logic/filter/filterParams";
import { matchFilter } from "@/logic/filter/matchFilter";
import type { Directory } from "@/types/contact";
import { NO_FILTER, type TagFilter } from "@/types/tagFilter";
import { useContactSearch } from "./useContactSearch";

function useAddressFilter() {
  const router = useRouter();
  const { tags, match, without, untagged } = useLocalSearchParams<FilterParams>();
  const filter = filterFromParams({ tags, match, without, untagged });
  return [filter, (next: TagFilter) => router.setParams(filterToParams(next))] as const;
}

function useDateOrder(directory: Directory, wanted: boolean) {
  const addedAt = useWhileFocused(useAddressBook((book) => book.addedAt));
  return wanted ? newestFirst(directory, addedAt) : undefined;
}

/** Who the Contacts tab lists, and in what order. The filter lives in the route's address. */
export function useContactResults() {
  const index = useWhileFocused(useTagIndex());
  const [filter, setFilter] = useAddressFilter();
  const [query, setQuery] = useState("");
  const [sortMode, setSortMode] = usePreference("sortMode");
  const byDate = useDateOrder(index.directory, sortMode === "added");
  const found = useContactSearch(query);

  const filtered = matchFilter(index, filter);
  const matches = found ? keepOnly(found, filtered, index.directory) : filtered;

  return {
    index,
    positions: byDate ? keepOnly(byDate, matches, index.directory) : matches,
    isSearching: found !== undefined,
    /** Differs whenever the user asks for something else. */
    subject: JSON.stringify([filter, query, sortMode]),
    ...{ filter, setFilter, query, setQuery, sortMode, setSortMode },
    clearFilters() {
      setQuery("");
      setFilter(NO_FILTER);
    }
  };
}
