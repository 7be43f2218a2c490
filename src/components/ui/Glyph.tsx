import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { Tone } from "./AppText";
import { usePalette } from "./themedStyles";

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}

/** Hidden from screen readers: the control around an icon carries its spoken label. */
export function Glyph({ name, size = 22, tone = "text" }: GlyphProps) {
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
}
