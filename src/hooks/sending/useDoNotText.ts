import { useMemo } from "react";
import { useAccountStorage, useLiveRecords, useRecordStore } from "@/context/RecordsContext";
import { useUndoableCommit } from "@/context/UndoContext";
import { displayName } from "@/logic/contacts/names";
import { countPeople } from "@/logic/counting";
import {
  carryOverEdits,
  doNotTextEdits,
  doNotTextList,
  numbersOf,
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

export function useDoNotTextActions() {
  const records = useRecordStore();
  const storage = useAccountStorage();
  const commitUndoably = useUndoableCommit();
  const list = () => doNotTextList(records.live("doNotText").map(({ id }) => id));
  const setNumbers = (numbers: readonly string[], on: boolean) =>
    void records.commit(doNotTextEdits(list(), numbers, on));

  return {
    setNumbers,
    remove: (listed: string) => void records.commit(removalEdits(list(), listed)),
    setContacts: (contacts: readonly Contact[], on: boolean) => setNumbers(numbersOf(contacts), on),
    /** Says what it did, and offers Undo. */
    setSelection(contacts: readonly Contact[], on: boolean) {
      const people = contacts.filter((contact) => numbersOf([contact]).length > 0);
      const [first] = people;
      if (!first) return showNotice("Do not text lists numbers, and there is none here.");
      const who = people.length === 1 ? displayName(first) : countPeople(people.length);
      const message = on ? `Put ${who} on Do not text` : `Took ${who} off Do not text`;
      commitUndoably(message, doNotTextEdits(list(), numbersOf(people), on));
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
  const { setContacts } = useDoNotTextActions();
  return {
    isOn,
    hasNumber: numbersOf([contact]).length > 0,
    onChange: (on: boolean) => setContacts([contact], on)
  };
}
