import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Column } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE, BAR_TEXT_GROWTH } from "@/constants/tokens";
import {
  countIncluded,
  countResults,
  describeResults,
  describeTurn
} from "@/logic/sending/batchSummary";
import type { SendBatch } from "@/types/sendBatch";

export function QueueProgress({ batch }: { batch: SendBatch }) {
  const styles = useStyles();
  const isDone = batch.status === "done";
  const part =
    batch.status === "sending" && batch.parts > 1 ? `Batch ${batch.part} of ${batch.parts} · ` : "";
  const handled = 1 - countResults(batch, "pending") / countIncluded(batch);

  return (
    <Column gap="xs" style={styles.progress}>
      <LiveText testID="queue-progress" strong size="title" maxFontSizeMultiplier={BAR_TEXT_GROWTH}>
        {isDone ? describeResults(batch) : describeTurn(batch)}
      </LiveText>
      <View aria-hidden style={styles.track}>
        <View style={[styles.filled, { width: `${100 * handled}%` }]} />
      </View>
      {!isDone && (
        <AppText size="secondary" tone="muted">
          {part + describeResults(batch)}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  progress: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  track: { borderRadius: CORNER.full, backgroundColor: palette.tint },
  filled: { height: SPACE.xs, borderRadius: CORNER.full, backgroundColor: palette.accent }
}));
