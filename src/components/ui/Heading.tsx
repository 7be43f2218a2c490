import { BAR_TEXT_GROWTH } from "@/constants/tokens";
import { AppText, type AppTextProps } from "./AppText";

interface HeadingProps extends AppTextProps {
  /** 1 names a screen or dialog; 2 names a section. */
  level?: 1 | 2;
}

export function Heading({ level = 2, ...rest }: HeadingProps) {
  return (
    <AppText
      role="heading"
      aria-level={level}
      strong
      size={level === 1 ? "title" : "body"}
      maxFontSizeMultiplier={level === 1 ? BAR_TEXT_GROWTH : undefined}
      {...rest}
    />
  );
}
