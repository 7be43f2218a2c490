import { View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Layout";
import { formatNumber } from "@/logic/counting";

interface RefusedChangesProps {
  count: number;
  /** The first few of them. */
  changes: readonly { key: string; subject: string; reason: string }[];
  onRetry: () => void;
}

export function RefusedChanges({ count, changes, onRetry }: RefusedChangesProps) {
  if (count === 0) return null;
  return (
    <Column>
      <Heading>Failed to sync</Heading>
      <AppText size="secondary" tone="muted">
        These are still on this phone. Edit them, or try again.
      </AppText>
      <Column role="list">
        {changes.map(({ key, subject, reason }) => (
          <View key={key} role="listitem">
            <AppText>{subject}</AppText>
            <AppText size="secondary" tone="danger">
              {reason}
            </AppText>
          </View>
        ))}
      </Column>
      {count > changes.length && (
        <AppText tone="muted">And {formatNumber(count - changes.length)} more</AppText>
      )}
      <ActionButton label="Retry" onPress={onRetry} />
    </Column>
  );
}
