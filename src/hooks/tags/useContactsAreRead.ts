import { useAddressBook } from "@/context/AddressBookContext";
import { canRead } from "@/services/addressBook/addressBookStore";

/** Whether the address book has been read, so that counts of people mean something. */
export function useContactsAreRead(): boolean {
  return useAddressBook((book) => book.status === "ready" && canRead(book.access));
}
