import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Row } from "@/components/ui/Layout";
import { useFontScale } from "@/components/ui/useFontScale";
import { SPACE } from "@/constants/tokens";
import { formatNumber } from "@/logic/counting";
import { tallyResults, type QueuePhase } from "@/logic/sending/batchSummary";
import type { SendBatch, SheetAnswer } from "@/types/sendBatch";

interface QueueControlsProps {
  batch: SendBatch;
  phase: QueuePhase;
  onStop: () => void;
  onResume: () => void;
  onAnswer: (said: SheetAnswer) => void;
  onCancelRest: () => void;
  onRetry: () => void;
  onLeave: () => void;
}

const SECOND_BUTTON_WIDTH = 120;

export function QueueControls({ batch, phase, ...on }: QueueControlsProps) {
  const { pending, cancelled, failed } = tallyResults(batch.results);
  const share = { flexGrow: 1, flexBasis: SECOND_BUTTON_WIDTH * useFontScale() };
  const second = (label: string, onPress: () => void) => (
    <ActionButton kind="second" label={label} onPress={onPress} style={share} />
  );

  if (phase === "done") {
    const unsent = cancelled + failed;
    const retry = batch.mode === "group" ? "Try again" : `Try again with ${formatNumber(unsent)}`;
    return (
      <>
        {unsent > 0 && <ActionButton kind="second" label={retry} onPress={on.onRetry} />}
        <ActionButton label="Done" onPress={on.onLeave} />
      </>
    );
  }

  // Resume never takes the place of Stop, so a double tap on Stop can't open a sheet.
  const isLast = batch.mode === "group" || pending === 1;
  return (
    <>
      <Row wrap gap="xs" style={styles.seconds}>
        {phase === "asking" && second("Not sent", () => on.onAnswer("cancelled"))}
        {phase === "pausedAsking" && second("Not sent", () => on.onAnswer("keep"))}
        {phase === "paused" && second("Cancel the rest", on.onCancelRest)}
        {batch.status === "paused" ? second("Finish later", on.onLeave) : second("Stop", on.onStop)}
      </Row>
      {phase === "waiting" && (
        <ActionButton disabled label="Waiting…" spokenLabel="Waiting for the sheet" />
      )}
      {phase === "paused" && <ActionButton label="Resume" onPress={on.onResume} />}
      {(phase === "asking" || phase === "pausedAsking") && (
        <ActionButton
          label={isLast ? "Sent, finish" : "Sent, open next"}
          onPress={() => on.onAnswer("sent")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  seconds: { alignItems: "stretch", rowGap: SPACE.xs }
});
