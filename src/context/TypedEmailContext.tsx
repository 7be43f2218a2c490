import { useState, type PropsWithChildren } from "react";
import { requiredContext } from "./requiredContext";
import { useEndedSession } from "./SessionContext";

const [TypedEmailContext, useTypedEmail] =
  requiredContext<[string, (email: string) => void]>("TypedEmailProvider");

export { useTypedEmail };

/** Carries the address from one sign-in screen to the next without putting it in a URL. */
export function TypedEmailProvider({ children }: PropsWithChildren) {
  const ended = useEndedSession();
  const typedEmail = useState(ended && !ended.wasDeleted ? ended.user.email : "");
  return <TypedEmailContext value={typedEmail}>{children}</TypedEmailContext>;
}
