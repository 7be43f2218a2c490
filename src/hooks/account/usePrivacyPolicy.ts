import { Linking } from "react-native";
import { showNotice } from "@/services/notices";
import { apiAddress } from "@/services/session/apiAddress";

async function openPrivacyPolicy() {
  await Linking.openURL(`${apiAddress().replace(/\/+$/, "")}/privacy`);
}

/** Gives the action that opens the server's privacy page in the browser. */
export function usePrivacyPolicy(): () => void {
  return () =>
    void openPrivacyPolicy().catch(() => showNotice("The privacy policy couldn't be opened."));
}
