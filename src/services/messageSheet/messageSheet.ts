import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { Platform } from "react-native";
import type { PhonePlatform } from "@/types/deviceContacts";
import type { SheetOutcome } from "@/types/sendBatch";

export function sheetPlatform(): PhonePlatform {
  return Platform.OS === "android" ? "android" : "ios";
}

export function canSendTexts(): Promise<boolean> {
  return isAvailableAsync();
}

/** Never rejects, but may never resolve. */
export async function openMessageSheet(numbers: string[], body: string): Promise<SheetOutcome> {
  try {
    return (await sendSMSAsync(numbers, body)).result;
  } catch (error) {
    // Expo makes codes from class names, and puts underscores in odd places: ERR_S_MS_SENDING.
    const code = (error as { code?: string }).code?.replaceAll("_", "");
    if (code === "ERRSMSSENDING") return "failed";
    return code === "ERRSMSPENDING" ? "busy" : "unavailable";
  }
}
