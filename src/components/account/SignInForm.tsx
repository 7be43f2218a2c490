import { useRef, type ReactNode } from "react";
import { StyleSheet, type TextInput } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Column } from "@/components/ui/Layout";
import { Page } from "@/components/ui/Page";
import type { SignInErrors, SignInField, SignInValues } from "@/logic/signInForms";
import { SignInInput } from "./SignInInput";

interface SignInFormProps {
  title: string;
  /** What stands above the fields. */
  intro: ReactNode;
  submitLabel: string;
  fields: readonly SignInField[];
  values: SignInValues;
  errors: SignInErrors;
  failure?: string;
  busy: boolean;
  onChange: (name: SignInField, text: string) => void;
  onSubmit: () => void;
  onBack?: () => void;
  /** Other ways on, under the main button. */
  children?: ReactNode;
  /** Other journeys, at the foot of the page. */
  alternatives?: ReactNode;
}

/** The page of every sign-in step. */
export function SignInForm(props: SignInFormProps) {
  const { title, intro, fields, values, errors, failure, onChange, onSubmit } = props;
  const inputs = useRef<(TextInput | null)[]>([]);

  return (
    <Page title={title} onBack={props.onBack}>
      {typeof intro === "string" ? <AppText tone="muted">{intro}</AppText> : intro}
      {fields.length > 0 && (
        <Column role="form" gap="md">
          {fields.map((name, index) => {
            const isLast = index === fields.length - 1;
            return (
              <SignInInput
                key={name}
                ref={(input) => void (inputs.current[index] = input)}
                name={name}
                value={values[name]}
                error={errors[name]}
                enterKeyHint={isLast ? "go" : "next"}
                blurOnSubmit={isLast}
                onChangeText={(text) => onChange(name, text)}
                onSubmitEditing={() => (isLast ? onSubmit() : inputs.current[index + 1]?.focus())}
              />
            );
          })}
        </Column>
      )}
      <Column>
        {failure ? <Callout tone="danger" message={failure} /> : null}
        <ActionButton label={props.submitLabel} busy={props.busy} onPress={onSubmit} />
        {props.children}
      </Column>
      <Column style={styles.atFoot}>{props.alternatives}</Column>
    </Page>
  );
}

const styles = StyleSheet.create({ atFoot: { marginTop: "auto" } });
