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
  const [secrets, setSecrets] = useState({
    password: "",
    currentPassword: "",
    newPassword: "",
    code: ""
  });
  const [errors, setErrors] = useState<SignInErrors>({});
  const { busy, failure, run, clearFailure } = useRequest();
  const values = { ...secrets, email, newEmail: email };

  function onChange(name: SignInField, text: string) {
    if (name === "email" || name === "newEmail") setEmail(text);
    else setSecrets((typed) => ({ ...typed, [name]: text }));
    setErrors((shown) => ({ ...shown, [name]: undefined }));
    clearFailure();
  }

  return {
    fields,
    values,
    errors,
    busy,
    failure,
    onChange,
    /** For another action of the same form, whose failure shows in the same place. */
    run,
    /** Empties one field, and takes every error away. */
    clear(name: SignInField) {
      onChange(name, "");
      setErrors({});
    },
    onSubmit() {
      const checked = checkSignInFields(fields, values);
      setErrors("errors" in checked ? checked.errors : {});
      if ("values" in checked) void run(() => send(checked.values));
    }
  };
}
