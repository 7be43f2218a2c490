import { View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { layout, OutlinedCard, Row } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { describeLastSync, describeUnsent } from "@/logic/sync/wording";
import type { SyncStatus } from "@/types/syncStatus";

interface SyncSummaryProps {
  status: SyncStatus;
  syncedAt?: string;
  onSync: () => void;
}

export function SyncSummary({ status, syncedAt, onSync }: SyncSummaryProps) {
  const { isOffline, isSyncing, problem, queued, refused } = status;
  const onlineIcon = queued + refused > 0 ? "cloud-upload-outline" : "cloud-check-outline";
  const icon = problem ? "cloud-alert-outline" : onlineIcon;

  return (
    <OutlinedCard gap="md">
      <Row gap="md">
        <Glyph name={isOffline ? "cloud-off-outline" : icon} size={28} tone="accent" />
        <View style={layout.fill}>
          <LiveText>{describeUnsent(status)}</LiveText>
          <AppText size="secondary" tone="muted">
            {describeLastSync(syncedAt)}
          </AppText>
        </View>
      </Row>
      {problem ? (
        <LiveText size="secondary" tone="warning">
          {problem}
        </LiveText>
      ) : null}
      <ActionButton kind="second" label="Sync now" busy={isSyncing} onPress={onSync} />
    </OutlinedCard>
  );
}
