import { useFocusEffect, useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { AppState } from "react-native";
import { useAddressBook } from "@/context/AddressBookContext";
import { usePreference } from "@/context/DeviceContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { allPositions, dateSections, newestFirst, timesAdded } from "@/logic/contacts/listOrder";
import { filterFromParams, filterToParams, type FilterParams } from "@/logic/filter/filterParams";
import {
  followMerges,
  isEmptyFilter,
  narrowsDown,
  peopleMatching
} from "@/logic/filter/matchFilter";
import type { TagIndex } from "@/logic/filter/tagIndex";
import type { Directory } from "@/types/contact";
import { NO_FILTER, type TagFilter } from "@/types/tagFilter";
import { usePickList } from "./usePickList";

/** Who the Contacts tab lists, and in what order. The filter lives in the route's address. */
export function useContactResults() {
  const router = useRouter();
  const list = usePickList();
  const { index, query, found, onQuery } = list;
  const asked = useFilterInAddress();
  const [sortMode, setSortMode] = usePreference("sortMode");
  const times = useTimesAdded(index.directory, sortMode === "added");
  const today = useToday();

  const matches = listMatches(index, asked, found);
  const positions = times ? newestFirst(matches, times) : matches;
  const setFilter = (next: TagFilter) => router.setParams(filterToParams(next));

  return {
    ...list,
    ...{ positions, setFilter, sortMode, setSortMode },
    filter: followMerges(index.tree, asked),
    sections: times && dateSections(positions, times, today),
    /** Until it is, the list can't be texted or selected whole. */
    isNarrowed: found !== undefined || narrowsDown(index, asked),
    /** Differs whenever the user asks for something else. */
    subject: JSON.stringify([asked, query, sortMode]),
    clearFilters() {
      onQuery("");
      setFilter(NO_FILTER);
    }
  };
}

function listMatches(index: TagIndex, filter: TagFilter, found: readonly number[] | undefined) {
  if (isEmptyFilter(filter)) return found ?? allPositions(index.directory);
  const people = peopleMatching(index, filter);
  return found ? found.filter((position) => people.has(position)) : people.array();
}

function useFilterInAddress() {
  const { tags, match, without, untagged } = useLocalSearchParams<FilterParams>();
  return filterFromParams({ tags, match, without, untagged });
}

function useTimesAdded(directory: Directory, wanted: boolean) {
  const addedAt = useWhileFocused(useAddressBook((book) => book.addedAt));
  return wanted ? timesAdded(directory, addedAt) : undefined;
}

const lastMidnight = () => new Date().setHours(0, 0, 0, 0);

/** Read again whenever the user comes back to this screen, or to the app. */
function useToday(): number {
  const [today, setToday] = useState(lastMidnight);
  useFocusEffect(() => {
    const update = () => setToday(lastMidnight());
    update();
    const foreground = AppState.addEventListener("change", update);
    return () => foreground.remove();
  });
  return today;
}
