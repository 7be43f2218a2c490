import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/tokens";
import { AppText } from "./AppText";
import { Glyph, type GlyphName } from "./Glyph";
import { layout } from "./Layout";
import { Tappable, type TappableProps } from "./Tappable";

export interface MenuRowProps extends TappableProps {
  detail?: string;
  icon?: GlyphName;
  endIcon?: GlyphName;
  danger?: boolean;
}

export function MenuRow({ label, detail, icon, endIcon, danger, ...control }: MenuRowProps) {
  return (
    <Tappable label={detail ? `${label}, ${detail}` : label} style={styles.row} {...control}>
      {icon && <Glyph name={icon} tone={danger ? "danger" : "accent"} />}
      <View style={layout.fill}>
        <AppText tone={danger ? "danger" : "text"}>{label}</AppText>
        {detail ? (
          <AppText size="secondary" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {endIcon && <Glyph name={endIcon} tone="muted" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    minHeight: SPACE.xxl,
    paddingVertical: SPACE.xs
  }
});
