import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Row } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { BAR_TEXT_GROWTH, SPACE, TOUCH_TARGET } from "@/constants/tokens";
import { formatNumber } from "@/logic/counting";
import type { Ticks } from "./useTicks";

interface TickCountProps {
  /** "3 selected". Without it, the line says how to tick. */
  text?: string;
  isWarning?: boolean;
  ticks: Ticks;
  children?: ReactNode;
}

const NARROW = 360;

/** The line under any list with ticks. It offers the range between the last two. */
export function TickCount({ text, isWarning, ticks, children }: TickCountProps) {
  const isNarrow = useWindowDimensions().width < NARROW;
  const between = `${formatNumber(ticks.gapCount)} between`;
  return (
    <Row wrap gap="xs" style={styles.line}>
      <LiveText
        size="pill"
        tone={isWarning ? "warning" : "muted"}
        maxFontSizeMultiplier={BAR_TEXT_GROWTH}
        style={styles.count}
      >
        {text ?? "Tap people, or drag along the ticks"}
      </LiveText>
      {ticks.gapCount > 0 && (
        <ActionButton
          kind="link"
          label={isNarrow ? `+${between}` : `Add ${between}`}
          spokenLabel={`Add ${between}`}
          onPress={ticks.fillGap}
        />
      )}
      {children}
    </Row>
  );
}

interface SelectionFooterProps {
  count: number;
  /** Selected, but outside the current search or filter. */
  hiddenCount: number;
  /** Selected, and since removed from the address book. */
  goneCount: number;
  ticks: Ticks;
  /** Everyone selected is on the Do not text list. */
  allDoNotText: boolean;
  /** Until a tag exists, tagging is the main action. */
  hasTags: boolean;
  onDropHidden: () => void;
  onDoNotText: (on: boolean) => void;
  onAddTags: () => void;
  onText: () => void;
}

export function SelectionFooter(props: SelectionFooterProps) {
  const { count, hiddenCount, goneCount, ticks, allDoNotText, hasTags } = props;
  const hidden = hiddenCount > 0 ? `, including ${formatNumber(hiddenCount)} not shown` : "";
  const gone = goneCount > 0 ? `. ${formatNumber(goneCount)} left your address book.` : "";

  return (
    <>
      <TickCount
        text={count + goneCount > 0 ? `${formatNumber(count)} selected${hidden}${gone}` : undefined}
        isWarning={hiddenCount + goneCount > 0}
        ticks={ticks}
      >
        {hiddenCount > 0 && (
          <ActionButton kind="link" label="Keep shown" onPress={props.onDropHidden} />
        )}
        {count > 0 && (
          <ActionButton
            kind={allDoNotText ? "link" : "danger"}
            label={allDoNotText ? "Allow texts" : "Do not text"}
            onPress={() => props.onDoNotText(!allDoNotText)}
          />
        )}
      </TickCount>
      <Row wrap style={styles.actions}>
        <ActionButton
          kind={hasTags ? "second" : "main"}
          label="Add tags"
          disabled={count === 0}
          onPress={props.onAddTags}
          style={styles.action}
        />
        <ActionButton
          kind={hasTags ? "main" : "second"}
          label="Text selected"
          disabled={count === 0}
          onPress={props.onText}
          style={styles.action}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, alignContent: "center", justifyContent: "flex-end" },
  count: { flexGrow: 1, flexShrink: 1, flexBasis: 60, minWidth: 60 },
  actions: { alignItems: "stretch", rowGap: SPACE.xs },
  action: { flexGrow: 1 }
});
