import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Row } from "@/components/ui/Layout";
import { useFontScale } from "@/components/ui/useFontScale";
import { SPACE } from "@/constants/tokens";
import { formatNumber } from "@/logic/counting";
import { countResults, nextBatchLabel } from "@/logic/sending/batchSummary";
import type { WaitingSend } from "@/logic/sending/history";
import type { NumberQuestion } from "@/logic/sending/gate";
import type { NumberAnswer, QueuePhase, SendBatch, SheetAnswer } from "@/types/sendBatch";

interface QueueControlsProps {
  batch: SendBatch;
  phase: QueuePhase;
  rest?: WaitingSend;
  question?: NumberQuestion;
  onStop: () => void;
  onResume: () => void;
  onAnswer: (said: SheetAnswer) => void;
  onAnswerNumber: (said: NumberAnswer) => void;
  onRetry: () => void;
  onNextBatch: () => void;
  onLeave: () => void;
}

interface Choice {
  label: string;
  onPress?: () => void;
}

const SECOND_BUTTON_WIDTH = 120;

/** The main button, then the others. The main one never takes the place of Stop. */
function choicesFor({
  batch,
  phase,
  rest,
  question,
  ...on
}: QueueControlsProps): [Choice, ...Choice[]] {
  const stop = { label: "Stop", onPress: on.onStop };
  const later = { label: "Finish later", onPress: on.onLeave };
  const isLast = batch.mode === "group" || countResults(batch, "pending") === 1;
  const sent = {
    label: isLast ? "Sent, finish" : "Sent, open next",
    onPress: () => on.onAnswer("sent")
  };

  switch (phase) {
    case "draft":
      return [{ label: nextBatchLabel(batch), onPress: on.onResume }, later];
    case "waiting":
      return [{ label: "Waiting…" }, stop];
    case "gap":
      return [{ label: "Open next", onPress: on.onResume }, stop];
    case "asking":
      return [sent, { label: "Not sent", onPress: () => on.onAnswer("cancelled") }, stop];
    case "pausedAsking":
      return [sent, { label: "Not sent", onPress: () => on.onAnswer("keep") }, later];
    case "paused":
      return [{ label: "Resume", onPress: on.onResume }, later];
    case "checking": {
      const answer = (label: string, said: NumberAnswer) => ({
        label,
        onPress: () => on.onAnswerNumber(said)
      });
      return question?.newNumber
        ? [answer("Use the new number", "newNumber"), answer("Skip", "skip"), stop]
        : [answer("Skip", "skip"), answer("Text it anyway", "oldNumber"), stop];
    }
    case "done": {
      const unsent = countResults(batch, "cancelled", "failed");
      const label = batch.mode === "group" ? "Try again" : `Try again with ${formatNumber(unsent)}`;
      const retry = unsent > 0 ? [{ label, onPress: on.onRetry }] : [];
      if (!rest) return [{ label: "Done", onPress: on.onLeave }, ...retry];
      const next = rest.next.status === "draft" ? nextBatchLabel(rest.next) : "Open paused batch";
      return [{ label: next, onPress: on.onNextBatch }, ...retry, later];
    }
  }
}

export function QueueControls(props: QueueControlsProps) {
  const share = { flexGrow: 1, flexBasis: SECOND_BUTTON_WIDTH * useFontScale() };
  const [main, ...others] = choicesFor(props);

  return (
    <>
      {others.length > 0 && (
        <Row wrap gap="xs" style={styles.others}>
          {others.map((choice) => (
            <ActionButton key={choice.label} kind="second" {...choice} style={share} />
          ))}
        </Row>
      )}
      <ActionButton {...main} disabled={!main.onPress} />
    </>
  );
}

const styles = StyleSheet.create({
  others: { alignItems: "stretch", rowGap: SPACE.xs }
});
