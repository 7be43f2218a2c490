import { SignInForm } from "@/components/account/SignInForm";
import { ActionButton } from "@/components/ui/ActionButton";
import { useSessionStore, useSignInApi } from "@/context/SessionContext";
import { useEnterAppOnceSignedIn } from "@/hooks/account/useEnterApp";
import { usePrivacyPolicy } from "@/hooks/account/usePrivacyPolicy";
import { useSignInForm } from "@/hooks/account/useSignInForm";
import { useGoBack } from "@/hooks/shell/useGoBack";

export default function SignUpRoute() {
  useEnterAppOnceSignedIn();
  const goBack = useGoBack("/sign-in");
  const openPrivacyPolicy = usePrivacyPolicy();
  const api = useSignInApi();
  const { begin } = useSessionStore();
  const form = useSignInForm(["newEmail", "newPassword"], ({ newEmail, newPassword }) =>
    api.signUp({ email: newEmail, password: newPassword }).then(begin)
  );

  return (
    <SignInForm
      {...form}
      title="Create an account"
      intro={
        "Your tags, templates and Do not text list sync to your account. For each person you tag, " +
        "that includes their phone number and a short code made from their name, but never the " +
        "name itself. The texts you send stay on this phone."
      }
      submitLabel="Create account"
      onBack={goBack}
    >
      <ActionButton kind="link" label="Privacy policy" onPress={openPrivacyPolicy} />
    </SignInForm>
  );
}
