import { StyleSheet, Text, type TextProps } from "react-native";
import { FONT, TEXT_SIZE } from "@/constants/tokens";
import { BROWSER_TEXT_SCALE } from "./useFontScale";
import { themedStyles } from "./themedStyles";

export type Tone = "text" | "muted" | "accent" | "onAccent" | "warning" | "danger";

export interface AppTextProps extends TextProps {
  size?: keyof typeof TEXT_SIZE;
  tone?: Tone;
  strong?: boolean;
}

export function AppText({ size = "body", tone = "text", strong, style, ...rest }: AppTextProps) {
  const weight = strong ? styles.strong : styles.regular;
  const limit = rest.allowFontScaling === false ? 1 : (rest.maxFontSizeMultiplier ?? Infinity);
  const sizing = limit < BROWSER_TEXT_SCALE ? sized(TEXT_SIZE[size], limit) : styles[size];
  return <Text {...rest} style={[useTones()[tone], weight, sizing, style]} />;
}

function sized(usualSize: number, scale = BROWSER_TEXT_SCALE) {
  const fontSize = usualSize * scale;
  return { fontSize, lineHeight: Math.round(fontSize * 1.35) };
}

const styles = StyleSheet.create({
  regular: { fontFamily: FONT.regular },
  strong: { fontFamily: FONT.semibold },
  title: sized(TEXT_SIZE.title),
  body: sized(TEXT_SIZE.body),
  secondary: sized(TEXT_SIZE.secondary),
  pill: sized(TEXT_SIZE.pill),
  caption: sized(TEXT_SIZE.caption)
});

export const useTones = themedStyles((palette) => ({
  text: { color: palette.text },
  muted: { color: palette.muted },
  accent: { color: palette.accent },
  onAccent: { color: palette.onAccent },
  warning: { color: palette.warning },
  danger: { color: palette.danger }
}));
