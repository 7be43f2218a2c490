import { SignInForm } from "@/components/account/SignInForm";
import { useSessionStore, useSignInApi } from "@/context/SessionContext";
import { useEnterAppOnceSignedIn } from "@/hooks/account/useEnterApp";
import { useSignInForm } from "@/hooks/account/useSignInForm";
import { useGoBack } from "@/hooks/shell/useGoBack";

export default function SignUpRoute() {
  useEnterAppOnceSignedIn();
  const goBack = useGoBack("/sign-in");
  const api = useSignInApi();
  const { begin } = useSessionStore();
  const form = useSignInForm(["email", "newPassword"], ({ email, newPassword }) =>
    api.signUp({ email, password: newPassword }).then(begin)
  );

  return (
    <SignInForm
      {...form}
      title="Create an account"
      intro={
        "Your account keeps your tags, templates and the numbers you tag, so they follow you to " +
        "a new phone. Names and the texts you send stay on this one."
      }
      submitLabel="Create account"
      onBack={goBack}
    />
  );
}
