import { displayName } from "@/logic/contacts/names";
import { formatNumber } from "@/logic/counting";
import type { Contact } from "@/types/contact";

export const NAMES_AT_A_GLANCE = 5;

/** "Ana, Bob and 12 more". */
export function listNames(people: readonly Contact[], most = NAMES_AT_A_GLANCE): string {
  const names = people.slice(0, most).map(displayName).join(", ");
  return people.length > most ? `${names} and ${formatNumber(people.length - most)} more` : names;
}
