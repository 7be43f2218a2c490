import { View, type StyleProp, type ViewStyle } from "react-native";
import { CORNER, SPACE } from "@/constants/tokens";
import { AppText } from "./AppText";
import { Tappable } from "./Tappable";
import { themedStyles } from "./themedStyles";

interface BoxSwitchProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function BoxSwitch<Value extends string>(props: BoxSwitchProps<Value>) {
  const { label, options, value, onChange, style } = props;
  const styles = useStyles();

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
            style={[styles.box, active && styles.active]}
          >
            <AppText
              size="secondary"
              strong={active}
              tone={active ? "accent" : "muted"}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { flexDirection: "row", gap: SPACE.xs },
  box: {
    flex: 1,
    padding: SPACE.xs,
    borderRadius: CORNER.sm,
    borderWidth: 1,
    borderColor: palette.outline
  },
  active: { backgroundColor: palette.tint, borderColor: palette.accent },
  label: { textAlign: "center" }
}));
