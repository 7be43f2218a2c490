import { AppText } from "./AppText";

/** Hidden from screen readers, since the control below it carries the same words. */
export function FieldLabel({ children }: { children: string }) {
  return (
    <AppText aria-hidden strong size="secondary" tone="muted">
      {children}
    </AppText>
  );
}
