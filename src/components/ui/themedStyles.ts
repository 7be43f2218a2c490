import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import type { PaletteTheme } from "@/constants/paperThemes";
import type { Palette } from "@/constants/tokens";

export function usePalette(): Palette {
  return useTheme<PaletteTheme>().palette;
}

/** Returns the hook for a component's styles, which are built when a theme first needs them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles & StyleSheet.NamedStyles<Styles>
): () => Styles {
  const built = new Map<Palette, Styles>();
  function stylesFor(palette: Palette) {
    let styles = built.get(palette);
    if (!styles) built.set(palette, (styles = StyleSheet.create<Styles>(build(palette))));
    return styles;
  }
  return function useStyles() {
    return stylesFor(usePalette());
  };
}
