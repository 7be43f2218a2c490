import type { PropsWithChildren } from "react";

export function UndoProvider({ children }: PropsWithChildren) {
  return children;
}
