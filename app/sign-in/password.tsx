import { Redirect } from "expo-router";
import { SignInForm } from "@/components/account/SignInForm";
import { ActionButton } from "@/components/ui/ActionButton";
import { useSession, useSessionStore } from "@/context/SessionContext";
import { useEnterApp } from "@/hooks/account/useEnterApp";
import { useSignInForm } from "@/hooks/account/useSignInForm";
import { showNotice } from "@/services/notices";
import { httpAccountApi } from "@/services/session/accountApi";

/** Offered after a mailed link has proved an address for the first time. */
export default function SetPasswordRoute() {
  const enterApp = useEnterApp();
  const sessions = useSessionStore();
  const session = useSession();
  const form = useSignInForm(["newPassword"], async ({ newPassword }) => {
    await httpAccountApi(sessions.clientFor(session)).setPassword(newPassword);
    showNotice("Your password is saved.");
    enterApp();
  });
  if (!session) return <Redirect href="/sign-in" />;

  return (
    <SignInForm
      {...form}
      title="Set a password"
      intro={
        `You've shown that ${session.user.email} is yours. In case someone else signed up with ` +
        "it, the earlier password no longer works and other phones are signed out. " +
        "Set a password now, or keep using one-time links."
      }
      submitLabel="Save password"
    >
      <ActionButton kind="link" label="Not now" onPress={enterApp} />
    </SignInForm>
  );
}
