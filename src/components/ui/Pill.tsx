import { StyleSheet, View } from "react-native";
import { CORNER, SPACE } from "@/constants/tokens";
import { AppText } from "./AppText";
import { Glyph, type GlyphName } from "./Glyph";
import { Tappable, type TappableProps } from "./Tappable";
import { themedStyles } from "./themedStyles";

interface PillProps {
  label: string;
  /** Outlined and ticked, for those who can't tell the colors apart. */
  selected?: boolean;
  icon?: GlyphName;
  endIcon?: GlyphName;
  tone?: "accent" | "warning" | "danger";
  /** For list rows. */
  small?: boolean;
}

export function Pill({ label, selected, icon, endIcon, tone = "accent", small }: PillProps) {
  const styles = useStyles();
  const startIcon = icon ?? (selected ? "check" : undefined);
  const iconSize = small ? 13 : 16;

  return (
    <View style={[styles.pill, small && styles.small, selected && styles[tone]]}>
      {startIcon && <Glyph name={startIcon} size={iconSize} tone={tone} />}
      <AppText
        strong
        size={small ? "caption" : "pill"}
        tone={tone}
        numberOfLines={small ? 1 : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
      {endIcon && <Glyph name={endIcon} size={iconSize} tone={tone} />}
    </View>
  );
}

export type PillButtonProps = PillProps & TappableProps & { spokenLabel?: string };

/** A button, or a checkbox or radio button when given that role. */
export function PillButton(props: PillButtonProps) {
  const { label, spokenLabel, selected, icon, endIcon, tone, small, ...control } = props;
  return (
    <Tappable
      label={spokenLabel ?? label}
      aria-checked={control.role && control.role !== "button" ? Boolean(selected) : undefined}
      style={buttonStyles.withinRow}
      {...control}
    >
      <Pill {...{ label, selected, icon, endIcon, tone, small }} />
    </Tappable>
  );
}

const buttonStyles = StyleSheet.create({ withinRow: { maxWidth: "100%", paddingVertical: 2 } });

const useStyles = themedStyles((palette) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    maxWidth: "100%",
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.lg,
    borderWidth: 2,
    borderColor: palette.tint,
    backgroundColor: palette.tint
  },
  small: { flexShrink: 1, paddingHorizontal: SPACE.xs, paddingVertical: 1, borderWidth: 1.5 },
  accent: { borderColor: palette.accent },
  warning: { borderColor: palette.warning, backgroundColor: palette.page },
  danger: { borderColor: palette.danger, backgroundColor: palette.page },
  label: { flexShrink: 1 }
}));
