import { Redirect, Stack } from "expo-router";
import { SyncBanner } from "@/components/account/SyncBanner";
import { StorageWarnings } from "@/components/shell/StorageWarnings";
import { AddressBookProvider } from "@/context/AddressBookContext";
import { ComposerProvider } from "@/context/ComposerContext";
import { RecordsProvider, useAccountStorage } from "@/context/RecordsContext";
import { useSessionUser } from "@/context/SessionContext";
import { SyncProvider } from "@/context/SyncContext";
import { TaggingProvider } from "@/context/TaggingContext";
import { UndoProvider } from "@/context/UndoContext";
import { useSyncBanner } from "@/hooks/account/useSyncDetails";
import { useStackOptions } from "@/hooks/shell/useStackOptions";
import { useStorageWarnings } from "@/hooks/shell/useStorageWarnings";

export default function SignedInLayout() {
  const user = useSessionUser();
  const stackOptions = useStackOptions();
  if (!user) return <Redirect href="/sign-in" />;

  // The address book is outermost, so that the phone reads it while the records are opening.
  return (
    <AddressBookProvider>
      <RecordsProvider key={user.id} userId={user.id}>
        <TaggingProvider>
          <SyncProvider>
            <UndoProvider>
              <ComposerProvider>
                <AccountAlerts />
                <Stack screenOptions={stackOptions} />
              </ComposerProvider>
            </UndoProvider>
          </SyncProvider>
        </TaggingProvider>
      </RecordsProvider>
    </AddressBookProvider>
  );
}

function AccountAlerts() {
  const syncBanner = useSyncBanner();
  const storageWarnings = useStorageWarnings(useAccountStorage());

  return (
    <>
      <SyncBanner {...syncBanner} />
      <StorageWarnings {...storageWarnings} />
    </>
  );
}
