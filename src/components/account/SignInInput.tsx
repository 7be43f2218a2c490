import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { MAILED_CODE_DIGITS } from "@protocol/api";
import { PASSWORD_LENGTH } from "@protocol/limits";
import { AppText } from "@/components/ui/AppText";
import { Field, type FieldProps } from "@/components/ui/Field";
import { IconAction } from "@/components/ui/IconAction";
import { SPACE } from "@/constants/tokens";
import type { SignInField } from "@/logic/signInForms";

// `autoComplete` is what password managers go by.
const INPUTS: Record<SignInField, FieldProps> = {
  email: { label: "Email", autoComplete: "username", inputMode: "email" },
  newEmail: { label: "Email", autoComplete: "username", inputMode: "email" },
  password: { label: "Password", autoComplete: "current-password", secureTextEntry: true },
  currentPassword: {
    label: "Current password",
    autoComplete: "current-password",
    secureTextEntry: true
  },
  newPassword: {
    label: "New password",
    placeholder: `${PASSWORD_LENGTH.min} characters or more`,
    autoComplete: "new-password",
    passwordRules: `minlength: ${PASSWORD_LENGTH.min};`,
    secureTextEntry: true
  },
  code: {
    label: "Code",
    placeholder: `${MAILED_CODE_DIGITS} digits`,
    autoComplete: "one-time-code",
    inputMode: "numeric"
  }
};

export function SignInInput({ name, ...rest }: Omit<FieldProps, "label"> & { name: SignInField }) {
  const [isRevealed, setRevealed] = useState(false);
  const input = { autoCapitalize: "none", autoCorrect: false, ...INPUTS[name], ...rest } as const;
  if (!input.secureTextEntry) return <Field {...input} />;

  return (
    <View>
      <Field {...input} secureTextEntry={!isRevealed} style={styles.secret} />
      <View style={styles.reveal}>
        {/* As high as the field's label at any text size, so the button sits in the input. */}
        <AppText aria-hidden size="secondary">
          {"\u00a0"}
        </AppText>
        <IconAction
          icon={isRevealed ? "eye-off-outline" : "eye-outline"}
          label={isRevealed ? "Hide what you typed" : "Show what you typed"}
          tone="muted"
          style={styles.button}
          onPress={() => setRevealed(!isRevealed)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  secret: { paddingEnd: SPACE.xxl },
  reveal: { position: "absolute", top: 0, end: 0, gap: SPACE.xs },
  button: { width: SPACE.xxl, height: SPACE.xxl }
});
