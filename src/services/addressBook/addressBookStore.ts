import { createStore } from "zustand/vanilla";
import { holdsExactly } from "@/logic/addressBook/sameContacts";
import { buildDirectory } from "@/logic/contacts/directory";
import type { ContactsAccess, Directory } from "@/types/contact";
import type { DeviceContacts } from "@/types/deviceContacts";
import type { FirstSeenTimes } from "./firstSeenTimes";

export interface AddressBookState {
  /** After a failed read, `directory` is what the last good one found. */
  status: "loading" | "ready" | "failed";
  access: ContactsAccess;
  region: string;
  /** Empty without access. It keeps its identity when a read finds no change. */
  directory: Directory;
  /** First-seen times by contact id. Contacts that were there before the app have none. */
  addedAt: ReadonlyMap<string, number>;
}

export function canRead(access: ContactsAccess): boolean {
  return access === "granted" || access === "limited";
}

export function openAddressBook(
  device: DeviceContacts,
  firstSeen: FirstSeenTimes,
  now: () => number
) {
  const store = createStore<AddressBookState>(() => ({
    status: "loading",
    access: "undetermined",
    region: device.region(),
    directory: buildDirectory([]),
    addedAt: new Map()
  }));

  async function read() {
    const before = store.getState();
    try {
      const access = await device.access();
      if (canRead(access) && !canRead(before.access)) store.setState({ status: "loading", access });
      const contacts = canRead(access) ? await device.readAll() : [];
      const region = device.region();
      const unchanged = holdsExactly(before.directory, contacts);
      const settled = before.status === "ready" && store.getState() === before;
      if (unchanged && settled && access === before.access && region === before.region) return;

      // One update, so that nobody sees full access beside the few contacts of a limited read.
      store.setState({
        status: "ready",
        access,
        region,
        directory: unchanged ? before.directory : buildDirectory(contacts),
        addedAt: firstSeen.noteRead(contacts, { whole: access === "granted", now: now() })
      });
    } catch {
      store.setState({ status: "failed" });
    }
  }

  let latest = Promise.resolve();
  let waiting = false;

  /** Resolves after a read that began after the call. Reads never overlap, nor pile up. */
  function refresh(): Promise<void> {
    if (!waiting) {
      waiting = true;
      latest = latest.then(() => {
        waiting = false;
        return read();
      });
    }
    return latest;
  }

  return { store, refresh };
}

export type AddressBook = ReturnType<typeof openAddressBook>;
