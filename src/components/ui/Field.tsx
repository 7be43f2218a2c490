import type { Ref } from "react";
import { Platform, TextInput, View, type TextInputProps, type TextStyle } from "react-native";
import { CORNER, FONT, SPACE, TEXT_SIZE } from "@/constants/tokens";
import { BROWSER_TEXT_SCALE } from "./useFontScale";
import { FieldLabel } from "./FieldLabel";
import { useErrorInView } from "./FormScroll";
import { LiveText } from "./LiveText";
import { themedStyles, usePalette } from "./themedStyles";

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, where a heading or placeholder already says it. */
  hideLabel?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
}

// A phone's multiline input grows with its text by itself.
const growWithText = Platform.select({ web: { fieldSizing: "content" } as TextStyle });

export function Field({ label, hideLabel, error, style, ...input }: FieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const view = useErrorInView(error);

  return (
    <View ref={view} collapsable={false} style={styles.field}>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={palette.muted}
        cursorColor={palette.accent}
        {...input}
        style={[
          styles.input,
          input.multiline && [styles.multiline, growWithText],
          Boolean(error) && styles.invalid,
          style
        ]}
      />
      {error ? (
        <LiveText urgent size="secondary" tone="danger">
          {error}
        </LiveText>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  field: { gap: SPACE.xs },
  input: {
    minHeight: SPACE.xxl,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: palette.field,
    backgroundColor: palette.field,
    color: palette.text,
    outlineColor: palette.accent,
    fontFamily: FONT.regular,
    fontSize: TEXT_SIZE.body * BROWSER_TEXT_SCALE
  },
  multiline: { minHeight: 2 * SPACE.xxl, textAlignVertical: "top" },
  invalid: { borderColor: palette.danger }
}));
