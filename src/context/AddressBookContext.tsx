import type { PropsWithChildren } from "react";

export function AddressBookProvider({ children }: PropsWithChildren) {
  return children;
}
