import { useWindowDimensions } from "react-native";
import { BROWSER_TEXT_SCALE } from "./browserTextScale";

/** How much larger than usual the user has set their text: 2 at 200%. */
export function useFontScale(): number {
  return useWindowDimensions().fontScale * BROWSER_TEXT_SCALE;
}
