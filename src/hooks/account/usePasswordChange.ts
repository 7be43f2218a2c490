import { useRouter } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { useSession, useSessionStore } from "@/context/SessionContext";
import { useTypedEmail } from "@/context/TypedEmailContext";
import { showNotice } from "@/services/notices";
import { httpAccountApi } from "@/services/session/accountApi";
import { useSignInForm } from "./useSignInForm";

/** Sets or changes the signed-in account's password. Only the server knows whether it has one. */
export function usePasswordChange(onSaved: () => void) {
  const router = useRouter();
  const session = useSession();
  const api = httpAccountApi(useSessionStore().clientFor(session));
  const [, setEmail] = useTypedEmail();
  const [hasPassword, setHasPassword] = useState<boolean>();

  const form = useSignInForm(
    hasPassword ? ["currentPassword", "newPassword"] : ["newPassword"],
    async ({ currentPassword, newPassword }) => {
      await api.setPassword(newPassword, hasPassword ? currentPassword : undefined);
      showNotice("Your password is saved.");
      onSaved();
    }
  );

  const askServer = () =>
    form.run(async () => setHasPassword((await api.readAccount()).hasPassword));
  const askOnOpening = useEffectEvent(() => session && askServer());
  useEffect(() => void askOnOpening(), []);

  return {
    hasPassword,
    form: hasPassword === undefined ? { ...form, fields: [], onSubmit: askServer } : form,
    onForgot() {
      setEmail(session?.user.email ?? "");
      router.navigate("/sign-in/reset");
    }
  };
}
