import { AppText } from "@/components/ui/AppText";
import { levelNote } from "./TreeIndent";

interface TagRowTextProps {
  name: string;
  depth: number;
  childCount: number;
  isContext: boolean;
  /** For the second line. Those that are absent are skipped. */
  details: readonly (string | false | undefined)[];
}

/** A tag's name and second line, which look the same on the Tags tab and in a picker. */
export function TagRowText({ name, depth, childCount, isContext, details }: TagRowTextProps) {
  const note = [...details, levelNote(depth)].filter(Boolean).join(" · ");
  return (
    <>
      <AppText
        strong={!isContext && (childCount > 0 || depth === 0)}
        tone={isContext ? "muted" : "text"}
      >
        {name}
      </AppText>
      {note !== "" && (
        <AppText size="pill" tone="muted">
          {note}
        </AppText>
      )}
    </>
  );
}
