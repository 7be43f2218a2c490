import type { PropsWithChildren } from "react";

export function ComposerProvider({ children }: PropsWithChildren) {
  return children;
}
