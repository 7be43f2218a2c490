import { useRouter } from "expo-router";
import { FlatList } from "react-native";
import { BatchRow } from "@/components/sending/BatchRow";
import { useCardList } from "@/components/sending/useCardList";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { queueRoute, useHistory } from "@/hooks/sending/useHistory";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { isUnfinished } from "@/logic/sending/history";

export default function SendHistoryRoute() {
  const goBack = useGoBack("/send");
  const router = useRouter();
  const openBatch = (id: string) => router.navigate(queueRoute(id));
  const list = useCardList();
  const batches = useHistory();
  const waitingFirst = [
    ...batches.filter(isUnfinished),
    ...batches.filter((batch) => !isUnfinished(batch))
  ];

  return (
    <Page list title="Send history" onBack={goBack}>
      {batches.length === 0 ? (
        <EmptyState
          icon="history"
          title="Nothing sent yet"
          message="Each batch you send is listed here, with what came of every text."
        >
          <ActionButton label="Write a message" onPress={goBack} />
        </EmptyState>
      ) : (
        <FlatList
          {...list}
          data={waitingFirst}
          renderItem={({ item }) => <BatchRow batch={item} onOpen={openBatch} />}
        />
      )}
    </Page>
  );
}
