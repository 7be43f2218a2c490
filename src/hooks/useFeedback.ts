import { setStringAsync } from "expo-clipboard";
import { useState } from "react";
import { composeFeedback, FEEDBACK_ADDRESS } from "@/services/feedback";
import { showNotice } from "@/services/notices";

export function useFeedback() {
  const [mailIsMissing, setMailIsMissing] = useState(false);

  return {
    address: FEEDBACK_ADDRESS,
    mailIsMissing,
    compose: () => void composeFeedback().catch(() => setMailIsMissing(true)),
    copyAddress: () =>
      void setStringAsync(FEEDBACK_ADDRESS).then(() => showNotice("Address copied"))
  };
}
