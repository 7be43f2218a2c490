import { AccessibilityInfo, Platform } from "react-native";

/** A browser can't tell, and react-native-web always answers yes. */
export async function isScreenReaderOn(): Promise<boolean> {
  return Platform.OS !== "web" && AccessibilityInfo.isScreenReaderEnabled();
}
