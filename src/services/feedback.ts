import { openURL } from "expo-linking";
import { composeAsync } from "expo-mail-composer";

const SUBJECT = "Group Texting feedback";

export const FEEDBACK_ADDRESS = process.env.EXPO_PUBLIC_FEEDBACK_EMAIL ?? "";

/** Rejects when the phone has neither a mail account nor any other mail app. */
export async function composeFeedback(): Promise<void> {
  try {
    await composeAsync({
      recipients: FEEDBACK_ADDRESS ? [FEEDBACK_ADDRESS] : [],
      subject: SUBJECT
    });
  } catch {
    await openURL(`mailto:${FEEDBACK_ADDRESS}?subject=${encodeURIComponent(SUBJECT)}`);
  }
}
