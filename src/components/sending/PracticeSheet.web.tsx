import { useEffect, useRef, type KeyboardEvent } from "react";
import { ScrollView, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { Row } from "@/components/ui/Layout";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";
import type { PracticeSheetProps } from "@/types/sendBatch";
import { TextBubble } from "./TextBubble";

/** Stands in for the phone's sheet. It leaves the progress and Stop in reach. */
export function PracticeSheet({ numbers, body, onClose }: PracticeSheetProps) {
  const styles = useStyles();
  const dialog = useRef<View>(null);
  useEffect(() => dialog.current?.focus(), [onClose]);

  const escape = {
    onKeyDown(event: KeyboardEvent) {
      if (event.key === "Escape" && !event.repeat) onClose("cancel");
    }
  };

  return (
    <View
      ref={dialog}
      role="dialog"
      aria-label="New message"
      tabIndex={-1}
      style={styles.sheet}
      {...escape}
    >
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <Heading>New message</Heading>
        <AppText size="secondary" tone="muted">{`To: ${numbers.join(", ")}`}</AppText>
        {body !== "" && <TextBubble text={body} />}
      </ScrollView>
      <Row>
        <ActionButton
          repeatable
          kind="second"
          label="Cancel"
          onPress={() => onClose("cancel")}
          style={styles.button}
        />
        <ActionButton
          repeatable
          label="Send"
          onPress={() => onClose("send")}
          style={styles.button}
        />
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  sheet: {
    flexShrink: 1,
    marginHorizontal: SPACE.md,
    marginBottom: SPACE.xs,
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: CORNER.lg,
    borderWidth: 2,
    borderColor: palette.accent,
    outlineWidth: 0,
    backgroundColor: palette.page
  },
  content: { gap: SPACE.sm },
  button: { flexGrow: 1, flexShrink: 1, minHeight: SPACE.xxl }
}));
