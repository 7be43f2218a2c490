import { Platform } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { layout } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { countOf } from "@/logic/counting";
import type { SendMode } from "@/types/sendBatch";

interface SendButtonProps {
  mode: SendMode;
  recipientCount: number;
  obstacle?: string;
  onPress: () => void;
}

export function SendButton({ mode, recipientCount, obstacle, onPress }: SendButtonProps) {
  const sheetsCoverStop = Platform.OS === "ios" && mode === "individual" && recipientCount > 1;
  return (
    <>
      {obstacle && (
        <LiveText urgent size="secondary" tone="danger" style={layout.centredText}>
          {obstacle}
        </LiveText>
      )}
      {sheetsCoverStop && !obstacle && (
        <AppText size="caption" tone="muted" style={layout.centredText}>
          To pause part-way, leave the app while a text is open.
        </AppText>
      )}
      <ActionButton
        label={mode === "group" ? "Send group text" : `Send ${countOf(recipientCount, "text")}`}
        disabled={obstacle !== undefined}
        onPress={onPress}
      />
    </>
  );
}
