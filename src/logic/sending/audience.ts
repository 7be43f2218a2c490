import { contactsAt } from "@/logic/contacts/listOrder";
import { matchFilter, isEmptyFilter } from "@/logic/filter/matchFilter";
import type { TagIndex } from "@/logic/filter/tagIndex";
import type { Contact } from "@/types/contact";
import type { Draft } from "@/types/draft";
import { locateMarks } from "./personMarks";

interface Audience {
  people: readonly Contact[];
  /** How many picked people are no longer in the address book. */
  lost: number;
}

/** Who the draft is for right now, in A–Z order. */
export function resolveAudience(
  index: TagIndex,
  { source, filter, picks }: Pick<Draft, "source" | "filter" | "picks">
): Audience {
  const { directory } = index;
  if (source === "everyone") return { people: directory.contacts, lost: 0 };
  if (source === "filter") {
    const positions = isEmptyFilter(filter) ? [] : matchFilter(index, filter);
    return { people: contactsAt(directory, positions), lost: 0 };
  }
  const { found, lost } = locateMarks(directory, picks.keys());
  const positions = [...found.keys()].sort((a, b) => a - b);
  return { people: contactsAt(directory, positions), lost };
}
