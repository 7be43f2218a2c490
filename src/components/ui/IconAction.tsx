import { StyleSheet } from "react-native";
import type { Tone } from "./AppText";
import { Glyph, type GlyphName } from "./Glyph";
import { Tappable, type TappableProps } from "./Tappable";

interface IconActionProps extends TappableProps {
  icon: GlyphName;
  tone?: Tone;
}

export function IconAction({ icon, tone = "accent", style, ...rest }: IconActionProps) {
  return (
    <Tappable {...rest} style={[styles.centered, style]}>
      <Glyph name={icon} size={24} tone={tone} />
    </Tappable>
  );
}

const styles = StyleSheet.create({ centered: { alignItems: "center" } });
