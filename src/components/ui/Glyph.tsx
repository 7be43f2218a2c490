import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StyleSheet, Text } from "react-native";
import { useTones, type Tone } from "./AppText";

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}

/** Hidden from screen readers: the control around an icon carries its spoken label. */
export function Glyph({ name, size = 22, tone = "text" }: GlyphProps) {
  // The library's component would check again for the font, which is loaded before any screen.
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.icon, useTones()[tone], { fontSize: size }]}
    >
      {String.fromCodePoint(Number(MaterialCommunityIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: MaterialCommunityIcons.getFontFamily(), userSelect: "none" }
});
