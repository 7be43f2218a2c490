import { LiveText } from "@/components/ui/LiveText";
import { countOf } from "@/logic/counting";

export function TagMatchCount({ count }: { count: number }) {
  return (
    <LiveText size="secondary" tone="muted">
      {count === 0 ? "No tags match" : countOf(count, "tag matches", "tags match")}
    </LiveText>
  );
}
