import { useState } from "react";
import type { PickList } from "@/components/contacts/PickPeopleSheet";
import { useTagIndex } from "@/context/TaggingContext";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { useContactSearch } from "./useContactSearch";

/** The address book and its search, for `PickPeopleSheet`. */
export function usePickList(): PickList {
  const index = useWhileFocused(useTagIndex());
  const [query, onQuery] = useState("");
  return { index, query, onQuery, found: useContactSearch(query) };
}
