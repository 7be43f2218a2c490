import { useState } from "react";
import type { PickList } from "@/components/contacts/PickPeopleSheet";
import { useAddressBook } from "@/context/AddressBookContext";
import { useTagIndex } from "@/context/TaggingContext";
import { useDoNotText } from "@/hooks/sending/useDoNotText";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { useContactSearch } from "./useContactSearch";

/** The address book and its search, for a list of people. */
export function usePickList(): PickList {
  const index = useWhileFocused(useTagIndex());
  const doNotText = useDoNotText();
  const homeCountry = useAddressBook((book) => book.homeCountry);
  const [query, onQuery] = useState("");
  return { index, doNotText, homeCountry, query, onQuery, found: useContactSearch(query) };
}
