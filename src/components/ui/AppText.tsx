import { Text, type TextProps } from "react-native";
import { FONT, TEXT_SIZE } from "@/constants/tokens";
import { usePalette } from "./themedStyles";

export type Tone = "text" | "muted" | "accent" | "onAccent" | "warning" | "danger";

export interface AppTextProps extends TextProps {
  size?: keyof typeof TEXT_SIZE;
  tone?: Tone;
  strong?: boolean;
}

export function AppText({ size = "body", tone = "text", strong, style, ...rest }: AppTextProps) {
  const look = {
    color: usePalette()[tone],
    fontFamily: strong ? FONT.semibold : FONT.regular,
    fontSize: TEXT_SIZE[size],
    lineHeight: Math.round(TEXT_SIZE[size] * 1.35)
  };
  return <Text {...rest} style={[look, style]} />;
}
