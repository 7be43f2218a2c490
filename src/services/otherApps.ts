import { openURL } from "expo-linking";

/** Opens the first link that some app takes, and says whether one did. */
export async function openInOtherApp(links: readonly string[]): Promise<boolean> {
  for (const link of links) {
    try {
      await openURL(link);
      return true;
    } catch {
      // `canOpenURL` would need each scheme declared to the system, so trying is the only check.
    }
  }
  return false;
}
