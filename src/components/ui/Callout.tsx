import type { ReactNode } from "react";
import { View } from "react-native";
import { CORNER, SPACE } from "@/constants/tokens";
import { useErrorInView } from "./FormScroll";
import { Glyph, type GlyphName } from "./Glyph";
import { layout, Row } from "./Layout";
import { LiveText } from "./LiveText";
import { themedStyles } from "./themedStyles";

const ICONS = {
  muted: "information-outline",
  warning: "alert-outline",
  danger: "alert-circle-outline"
} as const;

interface CalloutProps {
  message: string;
  tone?: keyof typeof ICONS;
  icon?: GlyphName;
  /** Spoken as soon as it appears. Errors always are. */
  urgent?: boolean;
  /** Link buttons. */
  children?: ReactNode;
}

/** A note, warning or error that stays on the page. */
export function Callout({ message, tone = "muted", icon, urgent, children }: CalloutProps) {
  const view = useErrorInView(tone === "danger" ? message : undefined);
  return (
    <View ref={view} style={useStyles().callout}>
      <Row>
        <Glyph name={icon ?? ICONS[tone]} size={20} tone={tone} />
        <LiveText
          urgent={urgent || tone === "danger"}
          size="secondary"
          tone={tone}
          style={layout.fill}
        >
          {message}
        </LiveText>
      </Row>
      {children ? <Row wrap>{children}</Row> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  callout: { padding: SPACE.sm, borderRadius: CORNER.sm, backgroundColor: palette.field }
}));
