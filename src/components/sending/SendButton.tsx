import { ActionButton } from "@/components/ui/ActionButton";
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
  return (
    <>
      {obstacle && (
        <LiveText urgent size="secondary" tone="danger" style={layout.centredText}>
          {obstacle}
        </LiveText>
      )}
      <ActionButton
        label={mode === "group" ? "Send group text" : `Send ${countOf(recipientCount, "text")}`}
        disabled={obstacle !== undefined}
        onPress={onPress}
      />
    </>
  );
}
