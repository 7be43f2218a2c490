import { useMemo, useState } from "react";
import { FlatList } from "react-native";
import { Addressee } from "@/components/sending/Addressee";
import { useCardList } from "@/components/sending/useCardList";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { useAddressBook } from "@/context/AddressBookContext";
import { useMissingKinds } from "@/context/RecordsContext";
import { useDoNotText, useDoNotTextActions } from "@/hooks/sending/useDoNotText";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { listedRows, type ListedRow } from "@/logic/sending/doNotText";

export default function DoNotTextRoute() {
  const goBack = useGoBack("/settings");
  const list = useCardList();
  const doNotText = useDoNotText();
  const directory = useAddressBook((book) => book.directory);
  const isSyncing = useMissingKinds().includes("doNotText");
  const { remove } = useDoNotTextActions();
  const rows = useMemo(() => listedRows(doNotText, directory), [doNotText, directory]);
  const [removing, setRemoving] = useState<ListedRow>();
  const close = () => setRemoving(undefined);

  return (
    <Page list title="Do not text" onBack={goBack}>
      {rows.length === 0 ? (
        <EmptyState
          icon="message-off-outline"
          title={isSyncing ? "Your list hasn't synced yet" : "Nobody is on the list"}
          message="When someone asks you to stop, turn on Do not text on their contact page."
        />
      ) : (
        <FlatList
          {...list}
          initialNumToRender={15}
          data={rows}
          keyExtractor={({ number }) => number}
          ListHeaderComponent={
            <AppText size="secondary" tone="muted">
              These numbers are left out of every send, on each of your phones.
            </AppText>
          }
          renderItem={({ item }) => (
            <Addressee name={item.names || item.number} number={item.names && item.written}>
              <ActionButton
                kind="danger"
                label="Remove"
                spokenLabel={`Remove ${item.names} ${item.written}`}
                onPress={() => setRemoving(item)}
              />
            </Addressee>
          )}
        />
      )}
      {removing && (
        <QuestionSheet
          title={`Remove ${removing.written}?`}
          message={
            removing.hasOthers
              ? `${removing.names} will still be left out, since another of their numbers is listed.`
              : `${removing.names || "This number"} can then be texted again.`
          }
          onClose={close}
          answers={[
            { kind: "second", label: "Keep it", onPress: close },
            {
              kind: "danger",
              label: "Remove",
              onPress() {
                close();
                remove(removing.number);
              }
            }
          ]}
        />
      )}
    </Page>
  );
}
