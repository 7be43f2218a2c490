import { ActionButton } from "@/components/ui/ActionButton";
import { IconAction } from "@/components/ui/IconAction";
import { Row, Words } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";

interface UndoBarProps {
  /** Differs for each change, so that the same words are spoken again. */
  id: number;
  message: string;
  onUndo: () => void;
  onDismiss: () => void;
}

export function UndoBar({ id, message, onUndo, onDismiss }: UndoBarProps) {
  const styles = useStyles();
  return (
    <Row wrap role="region" aria-label="Last change" gap="xs" style={styles.bar}>
      <Words style={styles.message}>
        <LiveText key={id} urgent size="secondary">
          {message}
        </LiveText>
      </Words>
      <ActionButton kind="link" label="Undo" onPress={onUndo} />
      <IconAction icon="close" tone="muted" label="Dismiss" onPress={onDismiss} />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    justifyContent: "flex-end",
    marginHorizontal: SPACE.md,
    marginVertical: SPACE.xs,
    paddingStart: SPACE.md,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field
  },
  message: { paddingVertical: SPACE.xs }
}));
