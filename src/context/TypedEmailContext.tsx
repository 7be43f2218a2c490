import { useState, type PropsWithChildren } from "react";
import { requiredContext } from "./requiredContext";
import { useExpiredEmail } from "./SessionContext";

const [TypedEmailContext, useTypedEmail] =
  requiredContext<[string, (email: string) => void]>("TypedEmailProvider");

export { useTypedEmail };

/** Carries the address from one sign-in screen to the next without putting it in a URL. */
export function TypedEmailProvider({ children }: PropsWithChildren) {
  const typedEmail = useState(useExpiredEmail() ?? "");
  return <TypedEmailContext value={typedEmail}>{children}</TypedEmailContext>;
}
