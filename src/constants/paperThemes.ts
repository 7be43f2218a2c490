import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from "react-native-paper";
import { DARK_PALETTE, FONT, LIGHT_PALETTE, type Palette } from "./tokens";

export type PaletteTheme = MD3Theme & { palette: Palette };

function withPalette(base: MD3Theme, palette: Palette): PaletteTheme {
  const { page, field, tint, text, accent, onAccent } = palette;
  return {
    ...base,
    palette,
    fonts: configureFonts({ config: { fontFamily: FONT.regular, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: tint,
      onPrimaryContainer: text,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: tint,
      onSecondaryContainer: text,
      background: page,
      onBackground: text,
      surface: page,
      onSurface: text,
      surfaceVariant: field,
      onSurfaceVariant: palette.muted,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      error: palette.danger,
      backdrop: palette.scrim,
      elevation: {
        level0: page,
        level1: page,
        level2: page,
        level3: page,
        level4: page,
        level5: page
      }
    }
  };
}

export const PAPER_THEMES = {
  light: withPalette(MD3LightTheme, LIGHT_PALETTE),
  dark: withPalette(MD3DarkTheme, DARK_PALETTE)
};
