import { useLocalSearchParams } from "expo-router";
import { View } from "react-native";
import { PracticeSheet } from "@/components/sending/PracticeSheet";
import { QueueControls } from "@/components/sending/QueueControls";
import { QueueProgress } from "@/components/sending/QueueProgress";
import { QueueTurn } from "@/components/sending/QueueTurn";
import { ResultList } from "@/components/sending/ResultList";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { layout } from "@/components/ui/Layout";
import { Page } from "@/components/ui/Page";
import { useAddressBook } from "@/context/AddressBookContext";
import { usePracticeSheet } from "@/hooks/sending/usePracticeSheet";
import { useSendQueue } from "@/hooks/sending/useSendQueue";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { turnOf } from "@/logic/sending/sendItems";
import { copyText } from "@/services/clipboard";

const TITLES = { draft: "Sending", sending: "Sending", paused: "Paused", done: "Summary" } as const;

/** A plain screen, because iOS can't show the message sheet over a modal. */
export default function QueueRoute() {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const goBack = useGoBack("/send");
  const queue = useSendQueue(id);
  const directory = useAddressBook((book) => book.directory);
  const practiceSheet = usePracticeSheet();

  if (!queue) {
    return (
      <Page list title="Summary" onBack={goBack}>
        <EmptyState icon="history" title="This batch is no longer in your history">
          <ActionButton label="Go back" onPress={goBack} />
        </EmptyState>
      </Page>
    );
  }

  const { batch, contents, phase, cause, controls } = queue;
  const turn = turnOf(directory, batch, contents);
  const isAtRest = phase === "paused" || phase === "done";

  return (
    <Page
      list
      title={TITLES[batch.status]}
      onBack={goBack}
      footer={<QueueControls {...{ batch, phase }} {...controls} onLeave={goBack} />}
    >
      <QueueProgress batch={batch} />
      <View style={layout.fill}>
        {practiceSheet ? (
          <PracticeSheet {...practiceSheet} />
        ) : (
          <ResultList
            {...{ batch, directory }}
            contents={isAtRest ? contents : []}
            header={<QueueTurn {...{ phase, cause, turn }} onCopy={copyText} />}
          />
        )}
      </View>
    </Page>
  );
}
