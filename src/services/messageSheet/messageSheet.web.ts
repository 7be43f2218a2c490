import { readPracticeDevice } from "@/services/practice/practiceStorage";
import type { PhonePlatform } from "@/types/deviceContacts";
import type { SheetOutcome } from "@/types/sendBatch";
import { practiceSheet, showPracticeSheet } from "./practiceSheet";

export function sheetPlatform(): PhonePlatform {
  return readPracticeDevice().platform;
}

export async function canSendTexts(): Promise<boolean> {
  return readPracticeDevice().canText;
}

export async function openMessageSheet(numbers: string[], body: string): Promise<SheetOutcome> {
  const { platform, canText } = readPracticeDevice();
  if (!canText) return "unavailable";
  if (platform === "ios" && practiceSheet.getState().shown) return "busy";
  const action = await showPracticeSheet(numbers, body);
  if (platform === "android") return "unknown";
  return action === "send" ? "sent" : "cancelled";
}
