import { StyleSheet } from "react-native";
import { BoxSwitch } from "@/components/ui/BoxSwitch";
import { Row } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { useFontScale } from "@/components/ui/useFontScale";
import { countOf } from "@/logic/counting";

const SORT_MODES = [
  { value: "az", label: "A–Z" },
  { value: "added", label: "Date added" }
] as const;
const SWITCH_WIDTH = 196;

type SortMode = (typeof SORT_MODES)[number]["value"];

interface ListSummaryProps {
  count: number;
  sortMode: SortMode;
  onSort: (sortMode: SortMode) => void;
}

export function ListSummary({ count, sortMode, onSort }: ListSummaryProps) {
  const width = SWITCH_WIDTH * useFontScale();
  return (
    <Row wrap gap="xs">
      <LiveText testID="match-count" strong size="pill" tone="muted" style={styles.count}>
        {countOf(count, "contact")}
      </LiveText>
      <BoxSwitch
        compact
        label="Sort by"
        options={SORT_MODES}
        value={sortMode}
        onChange={onSort}
        style={{ width, maxWidth: "100%" }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, flexShrink: 1, flexBasis: 60, minWidth: 60 }
});
