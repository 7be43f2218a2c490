import { useAddressBook } from "@/context/AddressBookContext";
import { contactWithId } from "@/logic/contacts/directory";
import type { Contact } from "@/types/contact";

export function useContact(contactId: string | undefined): Contact | undefined {
  return useAddressBook(({ directory }) =>
    contactId === undefined ? undefined : contactWithId(directory, contactId)
  );
}
