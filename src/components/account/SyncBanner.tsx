import { ActionButton } from "@/components/ui/ActionButton";
import { Glyph } from "@/components/ui/Glyph";
import { Row } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { themedStyles } from "@/components/ui/themedStyles";
import { BAR_TEXT_GROWTH, SPACE } from "@/constants/tokens";
import { countOf } from "@/logic/counting";

interface SyncBannerProps {
  isOffline: boolean;
  hasFailed: boolean;
  refusedCount: number;
  onReview: () => void;
}

export function SyncBanner({ isOffline, hasFailed, refusedCount, onReview }: SyncBannerProps) {
  const styles = useStyles();
  if (!isOffline && !hasFailed && refusedCount === 0) return null;
  const tone = isOffline ? "muted" : "warning";
  const failure = hasFailed
    ? "Sync failed — trying again"
    : `${countOf(refusedCount, "change")} failed to sync`;

  return (
    <Row gap="xs" style={styles.banner}>
      <Glyph name={isOffline ? "cloud-off-outline" : "alert-outline"} size={18} tone={tone} />
      <LiveText
        urgent
        size="pill"
        tone={tone}
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        style={styles.message}
      >
        {isOffline ? "Offline — changes will sync" : failure}
      </LiveText>
      {!isOffline && <ActionButton kind="link" label="Review" onPress={onReview} />}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: { justifyContent: "center", paddingHorizontal: SPACE.md, backgroundColor: palette.field },
  message: { flexShrink: 1, paddingVertical: SPACE.xs }
}));
