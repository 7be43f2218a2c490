import { useFocusEffect, useLocalSearchParams, useRouter } from "expo-router";
import { useCallback, useState } from "react";
import { AppState, View } from "react-native";
import { useStore } from "zustand";
import { BulkTagSheet } from "@/components/contacts/BulkTagSheet";
import { BatchActions } from "@/components/sending/BatchActions";
import { PracticeSheet } from "@/components/sending/PracticeSheet";
import { QueueControls } from "@/components/sending/QueueControls";
import { QueueProgress } from "@/components/sending/QueueProgress";
import { QueueTurn } from "@/components/sending/QueueTurn";
import { ResultList } from "@/components/sending/ResultList";
import { UndoBar } from "@/components/tags/UndoBar";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, layout } from "@/components/ui/Layout";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { Page } from "@/components/ui/Page";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { useAddressBook } from "@/context/AddressBookContext";
import { useBatches, useComposer } from "@/context/ComposerContext";
import { useUndoOffer } from "@/context/UndoContext";
import { useBulkTagging } from "@/hooks/contacts/useBulkTagging";
import { useBatchActions } from "@/hooks/sending/useBatchActions";
import { useCanText } from "@/hooks/sending/useCanText";
import { useDoNotText } from "@/hooks/sending/useDoNotText";
import { usePracticeSheet } from "@/hooks/sending/usePracticeSheet";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { countOf } from "@/logic/counting";
import { waitingSends } from "@/logic/sending/history";
import { currentPosition } from "@/logic/sending/queue";
import { copyText } from "@/services/clipboard";
import { sheetPlatform } from "@/services/messageSheet/messageSheet";
import type { NumberAnswer, QueuePhase, SheetAnswer } from "@/types/sendBatch";

const TITLES = { draft: "Waiting", sending: "Sending", paused: "Paused", done: "Summary" } as const;

/** A plain screen, because iOS can't show the message sheet over a modal. */
export default function QueueRoute() {
  const { id = "" } = useLocalSearchParams<{ id?: string }>();
  const goBack = useGoBack("/send");
  const queue = useSendQueue(id);
  if (queue) return <Queue {...queue} onBack={goBack} />;

  return (
    <Page list title="Summary" onBack={goBack}>
      <EmptyState icon="history" title="This batch is no longer in your history">
        <ActionButton label="Go back" onPress={goBack} />
      </EmptyState>
    </Page>
  );
}

type QueueProps = NonNullable<ReturnType<typeof useSendQueue>> & { onBack: () => void };

function Queue({ controls, onBack, ...queue }: QueueProps) {
  const { batch, items, rest, phase, question } = queue;
  const directory = useAddressBook((book) => book.directory);
  const doNotText = useDoNotText();
  const practiceSheet = usePracticeSheet();
  const actions = useBatchActions(batch, items);
  const undoOffer = useUndoOffer({ sinceOpened: true });
  const [dialog, setDialog] = useState<{ menuAt?: number; tagIds?: string[]; cancel?: true }>({});
  const close = () => setDialog({});

  const isAtRest = phase === "draft" || phase === "paused" || phase === "done";
  const cannotText = (!useCanText() && phase !== "done") || queue.cause === "unavailable";
  const menu = dialog.menuAt !== undefined && actions.rowMenu(dialog.menuAt);
  const header = (
    <Column>
      <QueueTurn
        {...{ ...queue, directory }}
        cause={queue.cause ?? (cannotText ? "unavailable" : undefined)}
      />
      {isAtRest && (
        <BatchActions
          {...{ batch, rest }}
          onTextAgain={actions.textAgain}
          onTag={() =>
            actions.withPeople((people) =>
              setDialog({ tagIds: people.map((each) => each.deviceContactId) })
            )
          }
          onChangeRest={actions.changeRest}
          onCancelRest={() => setDialog({ cancel: true })}
        />
      )}
    </Column>
  );

  return (
    <>
      <Page
        list
        title={TITLES[batch.status]}
        onBack={onBack}
        footer={
          <QueueControls {...{ batch, phase, rest, question }} {...controls} onLeave={onBack} />
        }
      >
        <QueueProgress batch={batch} />
        <View style={layout.fill}>
          {practiceSheet ? (
            <PracticeSheet {...practiceSheet} />
          ) : (
            <ResultList
              {...{ batch, directory, doNotText, header }}
              items={isAtRest ? items : []}
              onMenu={(menuAt) => setDialog({ menuAt })}
              onCopy={cannotText ? copyText : undefined}
            />
          )}
        </View>
        {menu && <MenuSheet {...menu} onClose={close} />}
        {dialog.tagIds && <TagThesePeople contactIds={dialog.tagIds} onClose={close} />}
        {dialog.cancel && rest && (
          <QuestionSheet
            title="Cancel the rest?"
            message={`${countOf(rest.left, "waiting text")} won't be sent. You can try them again from History.`}
            onClose={close}
            answers={[
              { kind: "second", label: "Keep them waiting", onPress: close },
              {
                kind: "danger",
                label: `Cancel ${countOf(rest.left, "text")}`,
                onPress() {
                  close();
                  actions.cancelRest();
                }
              }
            ]}
          />
        )}
      </Page>
      {undoOffer && isAtRest && <UndoBar {...undoOffer} />}
    </>
  );
}

function TagThesePeople({ contactIds, onClose }: { contactIds: string[]; onClose: () => void }) {
  return <BulkTagSheet {...useBulkTagging(contactIds)} onClose={onClose} />;
}

/** One batch and its controls. It runs only while the screen that calls this is in front. */
function useSendQueue(id: string) {
  const router = useRouter();
  const { batches, queue } = useComposer();
  const history = useBatches((all) => all);
  const items = useBatches(() => batches.itemsOf(id));
  const { awaited, gap, question, problem } = useStore(queue.state);

  useFocusEffect(
    useCallback(() => {
      // On iOS the sheets cover Stop, so leaving the app stops too. Android's sheet is another app.
      const leaving = AppState.addEventListener("change", (state) => {
        if (state === "background" && sheetPlatform() === "ios") queue.stop(id);
      });
      return () => {
        leaving.remove();
        queue.stop(id);
      };
    }, [queue, id])
  );

  const batch = history.find((each) => each.id === id);
  if (!batch) return undefined;
  const own = <About extends { batchId: string }>(about?: About) =>
    about?.batchId === id ? about : undefined;
  const rest = waitingSends(history).find(({ next }) => next.sendId === batch.sendId);

  function phaseOf({ status, sheetOpened }: NonNullable<typeof batch>): QueuePhase {
    if (status === "paused") return sheetOpened ? "pausedAsking" : "paused";
    if (status !== "sending") return status;
    if (sheetOpened) return own(awaited) ? "waiting" : "asking";
    return own(question) ? "checking" : own(gap) ? "gap" : "waiting";
  }

  return {
    batch,
    items: items ?? [],
    /** What still waits in this batch's send. */
    rest,
    phase: phaseOf(batch),
    cause: items ? own(problem)?.cause : ("unreadable" as const),
    question: own(question),
    waitsForTap: own(gap)?.untilTap ?? false,
    controls: {
      onStop: () => queue.stop(id),
      onResume: () => queue.resume(id),
      onAnswer: (said: SheetAnswer) => queue.answer(id, currentPosition(batch), said),
      onAnswerNumber: (said: NumberAnswer) => question && queue.answerNumber(question, said),
      onRetry: () => void batches.step(id, { type: "retryUnsent" }),
      onNextBatch() {
        if (!rest) return;
        router.setParams({ id: rest.next.id });
        if (rest.next.status === "draft") queue.resume(rest.next.id);
      }
    }
  };
}
