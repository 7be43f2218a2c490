import { useState } from "react";
import { useTypedEmail } from "@/context/TypedEmailContext";
import { checkSignInFields } from "@/logic/signInForms";
import type { SignInErrors, SignInField, SignInValues } from "@/logic/signInForms";
import { useRequest } from "./useRequest";

/** The props of a `SignInForm` with these fields. `send` gets them only once they are valid. */
export function useSignInForm<Name extends SignInField>(
  fields: readonly Name[],
  send: (values: Pick<SignInValues, Name>) => Promise<unknown>
) {
  const [email, setEmail] = useTypedEmail();
  const [secrets, setSecrets] = useState({ password: "", newPassword: "", code: "" });
  const [errors, setErrors] = useState<SignInErrors>({});
  const { busy, failure, run, clearFailure } = useRequest();
  const values = { ...secrets, email };

  return {
    fields,
    values,
    errors,
    busy,
    failure,
    onChange(name: SignInField, text: string) {
      if (name === "email") setEmail(text);
      else setSecrets((typed) => ({ ...typed, [name]: text }));
      setErrors((shown) => ({ ...shown, [name]: undefined }));
      clearFailure();
    },
    onSubmit() {
      const checked = checkSignInFields(fields, values);
      setErrors("errors" in checked ? checked.errors : {});
      if ("values" in checked) void run(() => send(checked.values));
    }
  };
}
