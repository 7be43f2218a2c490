import { useMemo } from "react";
import { useAddressBookStore } from "@/context/AddressBookContext";
import { useAccountStorage, useLiveRecords, useRecordStore } from "@/context/RecordsContext";
import { useUndoableCommit } from "@/context/UndoContext";
import { displayName } from "@/logic/contacts/names";
import { countPeople } from "@/logic/counting";
import {
  carryOverEdits,
  doNotTextEdits,
  doNotTextList,
  numbersOf,
  planTakingOff,
  removalEdits,
  type DoNotTextList
} from "@/logic/sending/doNotText";
import { showNotice } from "@/services/notices";
import type { Contact } from "@/types/contact";

/** A new object after each change to the list. */
export function useDoNotText(): DoNotTextList {
  const listed = useLiveRecords("doNotText");
  return useMemo(() => doNotTextList(listed.map(({ id }) => id)), [listed]);
}

const nameOrCount = (people: readonly Contact[]) =>
  people.length === 1 && people[0] ? displayName(people[0]) : countPeople(people.length);

export function useDoNotTextActions() {
  const records = useRecordStore();
  const storage = useAccountStorage();
  const book = useAddressBookStore();
  const commitUndoably = useUndoableCommit();
  const list = () => doNotTextList(records.live("doNotText").map(({ id }) => id));

  /** The edits, the people whom they change, and a warning if anyone has to stay on the list. */
  function plan(people: readonly Contact[], on: boolean) {
    if (on) return { edits: doNotTextEdits(list(), numbersOf(people), true), changed: people };
    const { edits, keptFor, staying } = planTakingOff(list(), people, book.getState().directory);
    const changed = people.filter((each) => !staying.includes(each));
    const [owner] = keptFor;
    if (!owner) return { edits, changed };
    const [who, whose] = [nameOrCount(staying), displayName(owner)];
    const warning = `Do not text stays on for ${who}, through a number shared with ${whose}. Take ${whose} off, or remove that number from the contact.`;
    return { edits, changed, warning };
  }

  return {
    remove: (listed: string) => records.commit(removalEdits(list(), listed)),
    /** Answers with whether they are now as asked. */
    setContact(contact: Contact, on: boolean): boolean {
      const { edits, changed, warning } = plan([contact], on);
      if (warning) showNotice(warning);
      records.commit(edits);
      return changed.length > 0;
    },
    /** Says what it did, and offers Undo. */
    setSelection(contacts: readonly Contact[], on: boolean) {
      const people = contacts.filter((contact) => numbersOf([contact]).length > 0);
      if (people.length === 0) {
        return showNotice("Do not text lists numbers, and there is none here.");
      }
      const { edits, changed, warning } = plan(people, on);
      if (warning) showNotice(warning);
      if (changed.length === 0) return;
      const who = nameOrCount(changed);
      commitUndoably(on ? `Put ${who} on Do not text` : `Took ${who} off Do not text`, edits);
    },
    /** Await this before writing an edit, so that no kill can leave a new number unlisted. */
    async carryOver(opened: Contact, writtenNumbers: readonly string[]) {
      const edits = carryOverEdits(list(), opened, writtenNumbers);
      if (!edits.doNotText?.length) return;
      records.commit(edits);
      // A failed write is shown by the storage warning, and stays queued.
      await storage.flush().catch(() => {});
    }
  };
}

/** The props of `DoNotTextSwitch`. */
export function useDoNotTextSwitch(contact: Contact) {
  const isOn = useDoNotText().hasContact(contact);
  const { setContact } = useDoNotTextActions();
  return {
    isOn,
    hasNumber: numbersOf([contact]).length > 0,
    onChange: (on: boolean) => void setContact(contact, on)
  };
}
