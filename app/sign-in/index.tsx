import { useRouter } from "expo-router";
import { SignInForm } from "@/components/account/SignInForm";
import { Welcome } from "@/components/account/Welcome";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { useExpiredEmail, useSessionStore, useSignInApi } from "@/context/SessionContext";
import { useEnterAppOnceSignedIn } from "@/hooks/useEnterApp";
import { useSignInForm } from "@/hooks/useSignInForm";

export default function SignInRoute() {
  useEnterAppOnceSignedIn();
  const router = useRouter();
  const api = useSignInApi();
  const { begin } = useSessionStore();
  const hasExpired = useExpiredEmail() !== undefined;
  const form = useSignInForm(["email", "password"], ({ email, password }) =>
    api.login({ email, password }).then(begin)
  );

  const intro = hasExpired ? (
    <Callout urgent message="Your session has ended. Nothing is lost: sign in again to go on." />
  ) : (
    <Welcome />
  );

  return (
    <SignInForm {...form} title="Sign in" intro={intro} submitLabel="Sign in">
      <ActionButton
        kind="second"
        label="Get a one-time link"
        onPress={() => router.navigate("/sign-in/link")}
      />
      <ActionButton
        kind="second"
        label="Create an account"
        onPress={() => router.navigate("/sign-in/new")}
      />
      <ActionButton
        kind="link"
        label="Forgot it? Choose a new one"
        accessibilityHint="Resets your password"
        onPress={() => router.navigate("/sign-in/reset")}
      />
    </SignInForm>
  );
}
