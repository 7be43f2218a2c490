import { View, type StyleProp, type ViewStyle } from "react-native";
import { CORNER, SPACE } from "@/constants/tokens";
import { AppText } from "./AppText";
import { layout } from "./Layout";
import { Tappable } from "./Tappable";
import { themedStyles } from "./themedStyles";
import { useFontScale } from "./useFontScale";

interface BoxSwitchProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Draws lower boxes inside targets of the same size, for above a list. */
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LETTER_WIDTH = 7.5;
const BOX_SIDES = 10;

export function BoxSwitch<Value extends string>(props: BoxSwitchProps<Value>) {
  const { label, options, value, onChange, compact, style } = props;
  const styles = useStyles();
  // Large text stacks the boxes instead of breaking a word.
  const words = options.flatMap((option) => option.label.split(" "));
  const longestWord = Math.max(...words.map((word) => word.length));
  const flexBasis = longestWord * LETTER_WIDTH * useFontScale() + BOX_SIDES;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const active = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={active}
            onPress={() => onChange(option.value)}
            style={[{ flexGrow: 1, flexBasis }, compact && styles.inset]}
          >
            <View style={[styles.box, active && styles.active]}>
              <AppText
                size={compact ? "pill" : "secondary"}
                strong={active}
                tone={active ? "accent" : "muted"}
                style={layout.centeredText}
              >
                {option.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.xs },
  inset: { paddingVertical: 5 },
  box: {
    flexGrow: 1,
    justifyContent: "center",
    padding: 4,
    borderRadius: CORNER.sm,
    borderWidth: 1,
    borderColor: palette.outline
  },
  active: { backgroundColor: palette.tint, borderColor: palette.accent }
}));
