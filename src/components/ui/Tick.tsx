import { Glyph } from "./Glyph";

interface TickProps {
  checked: boolean | "mixed";
}

/** The picture of a checkbox; the row around it is the control. */
export function Tick({ checked }: TickProps) {
  if (!checked) return <Glyph name="checkbox-blank-circle-outline" size={24} tone="muted" />;
  return (
    <Glyph name={checked === "mixed" ? "minus-circle" : "check-circle"} size={24} tone="accent" />
  );
}
