import { useState } from "react";
import { copyText } from "@/services/clipboard";
import { composeFeedback, FEEDBACK_ADDRESS } from "@/services/feedback";

export function useFeedback() {
  const [mailIsMissing, setMailIsMissing] = useState(false);

  return {
    address: FEEDBACK_ADDRESS,
    mailIsMissing,
    compose: () => void composeFeedback().catch(() => setMailIsMissing(true)),
    copyAddress: () => void copyText(FEEDBACK_ADDRESS)
  };
}
