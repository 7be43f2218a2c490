import { Redirect, useLocalSearchParams } from "expo-router";
import { SignInForm } from "@/components/account/SignInForm";
import { ActionButton } from "@/components/ui/ActionButton";
import { useSessionUser } from "@/context/SessionContext";
import { useEnterApp } from "@/hooks/account/useEnterApp";
import { usePasswordChange } from "@/hooks/account/usePasswordChange";
import { useGoBack } from "@/hooks/shell/useGoBack";

/** Opened from Account, or with `removed` by a first sign-in by mail that removed the password. */
export default function PasswordRoute() {
  const wasRemoved = useLocalSearchParams().removed !== undefined;
  const enterApp = useEnterApp();
  const goBack = useGoBack("/settings/account");
  const user = useSessionUser();
  const { hasPassword, form, onForgot } = usePasswordChange(wasRemoved ? enterApp : goBack);
  if (!user) return <Redirect href="/sign-in" />;

  const intro = wasRemoved
    ? `You're signed in as ${user.email}, and the earlier password no longer works. Set a new one now, or later in Account.`
    : `A new password for ${user.email} signs out your other phones.`;
  const isKnown = hasPassword !== undefined;

  return (
    <SignInForm
      {...form}
      title={!isKnown ? "Your password" : hasPassword ? "Change your password" : "Set a password"}
      intro={intro}
      submitLabel={!isKnown && form.failure ? "Try again" : "Save password"}
      onBack={wasRemoved ? undefined : goBack}
    >
      {hasPassword && <ActionButton kind="link" label="Reset it by email" onPress={onForgot} />}
      {wasRemoved && <ActionButton kind="link" label="Not now" onPress={enterApp} />}
    </SignInForm>
  );
}
