import { primaryPhone } from "@/logic/numbers/phoneNumbers";
import { groupBy } from "@/logic/groupBy";
import type { Contact, Directory } from "@/types/contact";
import { shortHash } from "./digests";

const NOBODY: readonly number[] = [];

export type People = ReturnType<typeof peopleIn>;

/**
 * What matching asks of the address book, by position in the directory. Nothing is worked out
 * until it is asked for, since an ordinary start needs very little of it.
 */
export function peopleIn(
  directory: Directory,
  readNumber: (number: string) => string,
  digestName: (contact: Contact) => string
) {
  const contactAt = (person: number) => directory.contacts[person] as Contact;

  function forEachPerson<Value>(work: (contact: Contact) => Value) {
    const values = new Array<Value | undefined>(directory.contacts.length);
    return (person: number) => (values[person] ??= work(contactAt(person)));
  }

  function lookUpBy(keysOf: (person: number) => readonly string[]) {
    let groups: Map<string, number[]> | undefined;
    return (key: string): readonly number[] =>
      (groups ??= groupBy(directory.contacts.keys(), keysOf)).get(key) ?? NOBODY;
  }

  const numbersOf = forEachPerson(({ phones }) => phones.map(({ number }) => readNumber(number)));
  const nameOf = forEachPerson(digestName);
  const idHashOf = forEachPerson((contact) => shortHash(contact.deviceContactId));
  const holdersOf = lookUpBy(numbersOf);
  const named = lookUpBy((person) => [nameOf(person)]);

  const namesByNumber = new Map<string, Map<string, number[]>>();

  /** Someone entered twice, under one name, counts once among those who share a number. */
  function holdersByName(number: string): ReadonlyMap<string, readonly number[]> {
    let names = namesByNumber.get(number);
    if (!names) {
      namesByNumber.set(number, (names = groupBy(holdersOf(number), (one) => [nameOf(one)])));
    }
    return names;
  }

  return {
    directory,
    /** The digest of the name. */
    nameOf,
    named,
    idHashOf,
    withIdHash: lookUpBy((person) => [idHashOf(person)]),
    holdersOf,
    idOf: (person: number) => contactAt(person).deviceContactId,
    holds: (person: number, number: string) => numbersOf(person).includes(number),
    primaryNumberOf(person: number): string {
      const phone = primaryPhone(contactAt(person));
      return phone ? readNumber(phone.number) : "";
    },
    holdersByName,
    /** How many this number could mean, this person included; with no number, how many the name. */
    countSharers(person: number, number: string): number {
      if (number === "") return named(nameOf(person)).length;
      if (holdersOf(number).every((holder) => holder === person)) return 1;
      const names = holdersByName(number);
      return names.size + (names.has(nameOf(person)) ? 0 : 1);
    }
  };
}
