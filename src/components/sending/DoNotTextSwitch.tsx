import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/Layout";
import { Tappable } from "@/components/ui/Tappable";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";

interface DoNotTextSwitchProps {
  isOn: boolean;
  hasNumber: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, so the track is only a picture of its state. */
export function DoNotTextSwitch({ isOn, hasNumber, onChange }: DoNotTextSwitchProps) {
  const styles = useStyles();
  const detail = isOn
    ? "On. They are left out of every send."
    : "For someone who asked you to stop.";

  return (
    <Tappable
      role="switch"
      label="Do not text"
      aria-checked={isOn}
      disabled={!hasNumber}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={layout.fill}>
        <AppText strong>Do not text</AppText>
        <AppText size="secondary" tone="muted">
          {hasNumber ? detail : "They have no number to list."}
        </AppText>
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.thumb, isOn && styles.thumbOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  track: {
    width: 52,
    padding: 3,
    borderRadius: CORNER.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.field
  },
  trackOn: { alignItems: "flex-end", borderColor: palette.accent, backgroundColor: palette.accent },
  thumb: { width: 24, height: 24, borderRadius: CORNER.full, backgroundColor: palette.outline },
  thumbOn: { backgroundColor: palette.onAccent }
}));
