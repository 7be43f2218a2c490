import { StyleSheet, View } from "react-native";
import { SPACE, TOUCH_TARGET } from "@/constants/tokens";
import { Field } from "./Field";
import { Glyph } from "./Glyph";
import { IconAction } from "./IconAction";
import { useFontScale } from "./useFontScale";

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

const LARGEST_SCALE_FOR_FULL_LABEL = 1.3;

export function SearchField({ label, value, onChangeText, autoFocus }: SearchFieldProps) {
  const placeholder = useFontScale() > LARGEST_SCALE_FOR_FULL_LABEL ? "Search" : label;
  return (
    <View>
      <Field
        {...{ label, value, onChangeText, autoFocus }}
        hideLabel
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, value === "" && styles.empty]}
      />
      <View style={[styles.side, styles.start]}>
        <Glyph name="magnify" tone="muted" />
      </View>
      {value !== "" && (
        <IconAction
          icon="close"
          tone="muted"
          label="Clear search"
          onPress={() => onChangeText("")}
          style={[styles.side, styles.end]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingStart: TOUCH_TARGET, paddingEnd: TOUCH_TARGET },
  empty: { paddingEnd: 0 },
  side: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  start: { start: SPACE.md - 2, pointerEvents: "none" },
  end: { end: 0 }
});
