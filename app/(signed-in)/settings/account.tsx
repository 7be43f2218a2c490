import { useRouter } from "expo-router";
import { DeleteAccountSheet, SignOutSheet } from "@/components/account/ExitSheets";
import { RefusedChanges } from "@/components/account/RefusedChanges";
import { SyncSummary } from "@/components/account/SyncSummary";
import { NotFoundNote } from "@/components/contacts/NotFoundNote";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Heading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import { Page } from "@/components/ui/Page";
import { useSessionUser } from "@/context/SessionContext";
import { useNotFound } from "@/context/TaggingContext";
import { useAccountExits } from "@/hooks/account/useAccountExits";
import { useSyncDetails } from "@/hooks/account/useSyncDetails";
import { useGoBack } from "@/hooks/shell/useGoBack";

export default function AccountRoute() {
  const router = useRouter();
  const goBack = useGoBack("/settings");
  const email = useSessionUser()?.email ?? "";
  const notFoundCount = useNotFound().length;
  const sync = useSyncDetails();
  const exits = useAccountExits();

  return (
    <Page title="Account" onBack={goBack}>
      <Column gap="xs">
        <Heading>Signed in as</Heading>
        <AppText selectable>{email}</AppText>
        <MenuRow
          label="Set or change password"
          icon="lock-outline"
          endIcon="chevron-right"
          onPress={() => router.navigate("/sign-in/password")}
        />
      </Column>
      <Column>
        <Heading>Sync</Heading>
        <SyncSummary {...sync.summary} />
        {notFoundCount > 0 && (
          <NotFoundNote count={notFoundCount} onOpen={() => router.push("/not-found-here")} />
        )}
      </Column>
      <RefusedChanges {...sync.refused} />
      <Column>
        {exits.failure ? <Callout tone="danger" message={exits.failure} /> : null}
        <ActionButton kind="second" label="Sign out" onPress={exits.onSignOut} />
        <ActionButton kind="danger" label="Delete account" onPress={exits.onDelete} />
      </Column>
      {exits.signOutQuestion && <SignOutSheet {...exits.signOutQuestion} />}
      {exits.deleteQuestion && <DeleteAccountSheet {...exits.deleteQuestion} email={email} />}
    </Page>
  );
}
