import { useEffect } from "react";
import { useAddressBook } from "@/context/AddressBookContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { createContactSearch, type ContactSearch } from "@/logic/contacts/search";
import type { Directory } from "@/types/contact";

const AFTER_FIRST_PAINT_MS = 300;
const PEOPLE_PER_TURN = 150;

// One index serves every screen, and goes when its directory does.
const searches = new WeakMap<Directory, { region: string; search: ContactSearch }>();

function searchOf(directory: Directory, region: string): ContactSearch {
  const known = searches.get(directory);
  if (known?.region === region) return known.search;
  const search = createContactSearch(directory, region);
  searches.set(directory, { region, search });
  return search;
}

/** Returns how to stop. */
function indexInTurns(search: ContactSearch) {
  let timer = setTimeout(function indexSome() {
    if (search.indexMore(PEOPLE_PER_TURN)) timer = setTimeout(indexSome, 1);
  }, AFTER_FIRST_PAINT_MS);
  return () => clearTimeout(timer);
}

/** Positions in A–Z order, or undefined for a blank query. The index builds in idle moments. */
export function useContactSearch(query: string): readonly number[] | undefined {
  const directory = useAddressBook((book) => book.directory);
  const region = useAddressBook((book) => book.region);
  const search = searchOf(directory, region);

  useEffect(() => indexInTurns(search), [search]);
  // Behind the editor, a query would otherwise make Save wait for the whole new index.
  return useWhileFocused(search).find(query);
}
