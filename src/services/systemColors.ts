import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance } from "react-native";

/** Makes the keyboard, the system's sheets and the window behind the app follow its theme. */
export function applySystemColors(theme: "light" | "dark" | "auto", background: string): void {
  Appearance.setColorScheme(theme === "auto" ? "unspecified" : theme);
  void setBackgroundColorAsync(background);
}
