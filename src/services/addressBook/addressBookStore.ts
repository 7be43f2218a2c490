import { createStore } from "zustand/vanilla";
import { afterRead, buildDirectory, withContact } from "@/logic/contacts/directory";
import { homeCountryOf } from "@/logic/numbers/homeCountry";
import type { ContactsAccess, Directory } from "@/types/contact";
import type { DeviceContacts } from "@/types/deviceContacts";
import type { FirstSeenTimes } from "./firstSeenTimes";

export interface AddressBookState {
  /** After a failed read, `directory` is what the last good one found. */
  status: "loading" | "ready" | "failed";
  access: ContactsAccess;
  /** The phone's own setting. Only the keys of links rest on it. */
  region: string;
  /** The likely country of numbers that are written without a country code. */
  homeCountry: string;
  /** Empty without access. It and each contact keep their identity until they change. */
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
    homeCountry: device.region(),
    directory: buildDirectory([]),
    addedAt: new Map()
  }));

  async function load() {
    const before = store.getState();
    try {
      const access = await device.access();
      if (canRead(access) && !canRead(before.access)) store.setState({ status: "loading", access });
      const contacts = canRead(access) ? await device.readAll() : [];
      const region = device.region();
      const directory = afterRead(before.directory, contacts);
      const unchanged = directory === before.directory;
      const settled = before.status === "ready" && store.getState() === before;
      if (unchanged && settled && access === before.access && region === before.region) return;

      // One update, so that nobody sees full access beside the few contacts of a limited read.
      store.setState({
        status: "ready",
        access,
        region,
        homeCountry: homeCountryOf(directory.contacts, region).country,
        directory,
        addedAt: firstSeen.noteRead(contacts, { whole: access === "granted", now: now() })
      });
    } catch {
      store.setState({ status: "failed" });
    }
  }

  async function loadOne(contactId: string) {
    const before = store.getState();
    if (before.status !== "ready" || !canRead(before.access)) return load();
    const contact = (await device.reread(contactId)).current;
    if (contact.deviceContactId !== contactId) return load();

    const directory = withContact(before.directory, contact);
    if (directory === before.directory) return;
    const isNew = !before.directory.positionOf.has(contactId);
    const dated = isNew && firstSeen.noteRead([contact], { whole: false, now: now() });
    store.setState({
      directory,
      addedAt: dated ? new Map([...before.addedAt, ...dated]) : before.addedAt
    });
  }

  let latest = Promise.resolve();
  let waiting = false;

  /** Resolves after a read that began after the call. Reads never overlap, nor pile up. */
  function refresh(): Promise<void> {
    if (!waiting) {
      waiting = true;
      latest = latest.then(() => {
        waiting = false;
        return load();
      });
    }
    return latest;
  }

  /** Reads only the contact that was just saved, or the whole book if that one can't be read. */
  function refreshOne(contactId: string): Promise<void> {
    return (latest = latest.then(() => loadOne(contactId)).catch(load));
  }

  return { store, refresh, refreshOne };
}

export type AddressBook = ReturnType<typeof openAddressBook>;
