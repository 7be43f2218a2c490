import { Platform, useWindowDimensions } from "react-native";

const USUAL_ROOT_SIZE = 16;

/** The browser's text size setting, which sizes in pixels would ignore. A phone applies its own. */
export const BROWSER_TEXT_SCALE =
  Platform.OS === "web"
    ? parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE
    : 1;

/** How much larger than usual the user has set their text: 2 at 200%. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;
}
