import type { PropsWithChildren } from "react";

export function TaggingProvider({ children }: PropsWithChildren) {
  return children;
}
