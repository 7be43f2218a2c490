import type { PropsWithChildren } from "react";

export function SessionProvider({ children }: PropsWithChildren) {
  return children;
}
