import { useEffect, useState, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import {
  canRead,
  openAddressBook,
  type AddressBook,
  type AddressBookState
} from "@/services/addressBook/addressBookStore";
import { deviceContacts } from "@/services/addressBook/deviceContacts";
import { openFirstSeenTimes } from "@/services/addressBook/firstSeenTimes";
import { useDeviceStorage } from "./DeviceContext";
import { requiredContext } from "./requiredContext";

// One change can be reported twice, and an account's sync reports hundreds.
const QUIET_MS = 400;

const [AddressBookContext, useOpenAddressBook] =
  requiredContext<AddressBook>("AddressBookProvider");

export function AddressBookProvider({ children }: PropsWithChildren) {
  const storage = useDeviceStorage();
  const [book] = useState(() =>
    openAddressBook(deviceContacts, openFirstSeenTimes(storage), Date.now)
  );
  const readable = useStore(book.store, (state) => canRead(state.access));

  useEffect(() => {
    void book.refresh();
    const foreground = AppState.addEventListener("change", (state) => {
      if (state === "active") void book.refresh();
    });
    return () => foreground.remove();
  }, [book]);

  useEffect(() => {
    if (!readable) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = deviceContacts.watch(() => {
      clearTimeout(timer);
      timer = setTimeout(book.refresh, QUIET_MS);
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [book, readable]);

  return <AddressBookContext value={book}>{children}</AddressBookContext>;
}

export function useAddressBookStore() {
  return useOpenAddressBook().store;
}

export function useAddressBook<Slice>(selector: (state: AddressBookState) => Slice): Slice {
  return useStore(useAddressBookStore(), selector);
}

export function useAddressBookActions(): Omit<AddressBook, "store"> {
  return useOpenAddressBook();
}
