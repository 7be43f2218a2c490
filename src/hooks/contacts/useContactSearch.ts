import { useEffect } from "react";
import { useAddressBook } from "@/context/AddressBookContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { createContactSearch, type ContactSearch } from "@/logic/contacts/search";
import { whenIdle } from "@/services/whenIdle";
import type { Directory } from "@/types/contact";

const PEOPLE_PER_TURN = 300;

// One search serves every screen, and goes when its directory does.
const searches = new WeakMap<Directory, { homeCountry: string; search: ContactSearch }>();

function searchOf(directory: Directory, homeCountry: string): ContactSearch {
  const known = searches.get(directory);
  if (known?.homeCountry === homeCountry) return known.search;
  const search = createContactSearch(directory, homeCountry);
  searches.set(directory, { homeCountry, search });
  return search;
}

/** Returns how to stop. */
function prepareInTurns(directory: Directory, homeCountry: string) {
  let stop = whenIdle(function prepareSome() {
    if (searchOf(directory, homeCountry).prepareMore(PEOPLE_PER_TURN)) stop = whenIdle(prepareSome);
  });
  return () => stop();
}

/** Positions in A–Z order, or undefined for a blank query. The search is prepared in idle moments. */
export function useContactSearch(query: string): readonly number[] | undefined {
  // A hidden screen keeps its old search, so that saving a contact doesn't wait for a new one.
  const directory = useWhileFocused(useAddressBook((book) => book.directory));
  const homeCountry = useWhileFocused(useAddressBook((book) => book.homeCountry));

  useEffect(() => prepareInTurns(directory, homeCountry), [directory, homeCountry]);
  return query === "" ? undefined : searchOf(directory, homeCountry).find(query);
}
