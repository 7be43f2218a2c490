import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import type { PaletteTheme } from "@/constants/paperThemes";
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/constants/tokens";

export function usePalette(): Palette {
  return useTheme<PaletteTheme>().palette;
}

/** Builds a component's styles for both themes once, and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles & StyleSheet.NamedStyles<Styles>
): () => Styles {
  const light = StyleSheet.create<Styles>(build(LIGHT_PALETTE));
  const dark = StyleSheet.create<Styles>(build(DARK_PALETTE));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
