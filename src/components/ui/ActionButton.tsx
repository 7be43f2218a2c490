import { use } from "react";
import { ActivityIndicator } from "react-native-paper";
import { CORNER, MAIN_BUTTON_HEIGHT, SPACE } from "@/constants/tokens";
import { AppText } from "./AppText";
import { FormErrorsContext } from "./FormScroll";
import { Glyph, type GlyphName } from "./Glyph";
import { Tappable, type TappableProps } from "./Tappable";
import { themedStyles, usePalette } from "./themedStyles";

const TONES = { main: "onAccent", second: "accent", link: "accent", danger: "danger" } as const;

export interface ActionButtonProps extends TappableProps {
  /** A screen has one "main". "danger" is a red link, and comes last. */
  kind?: keyof typeof TONES;
  icon?: GlyphName;
  busy?: boolean;
  /** For when the shown label alone is unclear out of context. */
  spokenLabel?: string;
}

export function ActionButton(props: ActionButtonProps) {
  const {
    label,
    spokenLabel,
    kind = "main",
    icon,
    busy,
    disabled,
    style,
    onPress,
    ...rest
  } = props;
  const styles = useStyles();
  const palette = usePalette();
  const tone = TONES[kind];
  const errors = use(FormErrorsContext);

  function press() {
    onPress?.();
    if (kind === "main") errors.showFirst?.();
  }

  return (
    <Tappable
      {...rest}
      label={spokenLabel ?? label}
      onPress={press}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], style]}
    >
      {busy && <ActivityIndicator aria-hidden size={18} color={palette[tone]} />}
      {icon && !busy && <Glyph name={icon} size={20} tone={tone} />}
      <AppText
        strong
        size={kind === "main" ? "body" : "secondary"}
        tone={tone}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    maxWidth: "100%",
    paddingVertical: SPACE.xs,
    borderRadius: CORNER.md
  },
  main: {
    minHeight: MAIN_BUTTON_HEIGHT,
    paddingHorizontal: SPACE.sm,
    backgroundColor: palette.accent
  },
  second: {
    minHeight: SPACE.xxl,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: palette.outline
  },
  link: { paddingHorizontal: SPACE.xs },
  danger: { paddingHorizontal: SPACE.xs },
  label: { flexShrink: 1, textAlign: "center" }
}));
