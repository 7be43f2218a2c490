import { setStringAsync } from "expo-clipboard";
import { showNotice } from "./notices";

export async function copyText(text: string): Promise<void> {
  const copied = await setStringAsync(text).catch(() => false);
  showNotice(copied ? "Copied." : "That couldn't be copied.");
}
