import type { ContactsGateProps } from "@/components/contacts/ContactsGate";
import type { LimitedAccessNoteProps } from "@/components/contacts/LimitedAccessNote";
import { useAddressBook, useAddressBookActions } from "@/context/AddressBookContext";
import { deviceContacts } from "@/services/addressBook/deviceContacts";
import { showNotice } from "@/services/notices";

/**
 * While there is a `gate`, show `ContactsGate` in place of whatever needs contacts. While there is
 * `limited`, show `LimitedAccessNote` beside it.
 */
export function useContactsGate(): { gate?: ContactsGateProps; limited?: LimitedAccessNoteProps } {
  const status = useAddressBook((state) => state.status);
  const access = useAddressBook((state) => state.access);
  const { refresh } = useAddressBookActions();

  const changeAccessBy = (ask: () => Promise<void>) => () =>
    void ask().then(refresh, () =>
      showNotice("That didn't open. You can change access to contacts in your phone's Settings.")
    );

  const reason = status === "ready" ? access : status;
  if (reason === "granted") return {};
  if (reason === "limited") {
    return { limited: { onChooseMore: changeAccessBy(deviceContacts.shareMore) } };
  }
  return {
    gate: {
      reason,
      onAllow: changeAccessBy(deviceContacts.askForAccess),
      onOpenSettings: changeAccessBy(deviceContacts.openSettings),
      onRetry: () => void refresh()
    }
  };
}
