import { useEffect } from "react";
import { useAddressBook } from "@/context/AddressBookContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { createContactSearch, type ContactSearch } from "@/logic/contacts/search";
import type { Directory } from "@/types/contact";

const AFTER_FIRST_PAINT_MS = 300;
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
function prepareInTurns(search: ContactSearch) {
  let timer = setTimeout(function prepareSome() {
    if (search.prepareMore(PEOPLE_PER_TURN)) timer = setTimeout(prepareSome, 1);
  }, AFTER_FIRST_PAINT_MS);
  return () => clearTimeout(timer);
}

/** Positions in A–Z order, or undefined for a blank query. The search is prepared in idle moments. */
export function useContactSearch(query: string): readonly number[] | undefined {
  const directory = useAddressBook((book) => book.directory);
  const homeCountry = useAddressBook((book) => book.homeCountry);
  const search = searchOf(directory, homeCountry);

  useEffect(() => prepareInTurns(search), [search]);
  // A hidden screen keeps its old search, so that saving a contact doesn't wait for a new one.
  return useWhileFocused(search).find(query);
}
