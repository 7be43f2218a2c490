import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";
import { canSendTexts } from "@/services/messageSheet/messageSheet";

/** True until the phone says otherwise. It is asked again on each return to the screen or app. */
export function useCanText(): boolean {
  const [canText, setCanText] = useState(true);

  useFocusEffect(
    useCallback(() => {
      const ask = () => void canSendTexts().then(setCanText, () => setCanText(false));
      ask();
      const foreground = AppState.addEventListener("change", ask);
      return () => foreground.remove();
    }, [])
  );
  return canText;
}
