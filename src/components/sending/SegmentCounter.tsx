import { AppText } from "@/components/ui/AppText";
import { describeSegments } from "@/logic/sending/messageLength";

export function SegmentCounter({ text }: { text: string }) {
  const description = describeSegments(text);
  return description ? (
    <AppText size="caption" tone="muted">
      {description}
    </AppText>
  ) : null;
}
