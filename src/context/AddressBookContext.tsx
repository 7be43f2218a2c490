import { useEffect, useState, type PropsWithChildren } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";
import {
  canRead,
  openAddressBook,
  type AddressBookState
} from "@/services/addressBook/addressBookStore";
import { contactSaver } from "@/services/addressBook/contactSaver";
import { deviceContacts } from "@/services/addressBook/deviceContacts";
import { openFirstSeenTimes } from "@/services/addressBook/firstSeenTimes";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import { useDeviceStorage } from "./DeviceContext";
import { requiredContext } from "./requiredContext";

// One change can be reported twice, and an account's sync reports hundreds.
const QUIET_MS = 400;

function openDeviceBook(storage: ScopedStorage) {
  const firstSeen = openFirstSeenTimes(storage);
  const book = openAddressBook(deviceContacts, firstSeen, Date.now);
  return { ...book, save: contactSaver(deviceContacts, book, firstSeen, Date.now) };
}

const [AddressBookContext, useOpenAddressBook] =
  requiredContext<ReturnType<typeof openDeviceBook>>("AddressBookProvider");

export function AddressBookProvider({ children }: PropsWithChildren) {
  const storage = useDeviceStorage();
  const [book] = useState(() => openDeviceBook(storage));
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

export function useAddressBookActions() {
  const { refresh, save } = useOpenAddressBook();
  return { refresh, save };
}
