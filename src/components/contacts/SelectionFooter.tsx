import { StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Row, Words } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { SPACE } from "@/constants/tokens";
import { formatNumber } from "@/logic/counting";

interface SelectionFooterProps {
  count: number;
  /** Selected, but outside the current search or filter. */
  hiddenCount: number;
  /** Selected, and since removed from the address book. */
  goneCount: number;
  onDropHidden: () => void;
  onAddTags: () => void;
  onText: () => void;
}

export function SelectionFooter(props: SelectionFooterProps) {
  const { count, hiddenCount, goneCount, onDropHidden, onAddTags, onText } = props;
  const hidden = hiddenCount > 0 ? `, including ${formatNumber(hiddenCount)} not shown` : "";
  const gone = goneCount > 0 ? `. ${formatNumber(goneCount)} left your address book.` : "";

  return (
    <>
      <Row wrap>
        <Words>
          <LiveText size="pill" tone={hidden || gone ? "warning" : "muted"}>
            {`${formatNumber(count)} selected${hidden}${gone}`}
          </LiveText>
        </Words>
        {hiddenCount > 0 && <ActionButton kind="link" label="Keep shown" onPress={onDropHidden} />}
      </Row>
      <Row wrap style={styles.actions}>
        <ActionButton
          kind="second"
          label="Add tags"
          disabled={count === 0}
          onPress={onAddTags}
          style={styles.action}
        />
        <ActionButton
          label="Text selected"
          disabled={count === 0}
          onPress={onText}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { alignItems: "stretch", rowGap: SPACE.xs },
  action: { flexGrow: 1 }
});
