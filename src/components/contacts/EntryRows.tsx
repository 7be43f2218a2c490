import { useState, type ReactNode, type Ref } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Field } from "@/components/ui/Field";
import { Heading } from "@/components/ui/Heading";
import { IconAction } from "@/components/ui/IconAction";
import { Column, layout } from "@/components/ui/Layout";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { PillButton } from "@/components/ui/Pill";
import { SPACE } from "@/constants/tokens";
import { blankRow, type FormRow } from "@/logic/contactCard/contactForm";
import type { FormErrors } from "@/logic/contactCard/formReading";
import { PHONE_LABELS, phoneLabelText } from "@/logic/numbers/phoneLabels";
import type { ListField } from "@/types/contactEdit";

const LOOKS = {
  phones: { heading: "Phones", noun: "Phone", inputMode: "tel" },
  emails: { heading: "Emails", noun: "Email", inputMode: "email" }
} as const;

interface EntryRowsProps {
  field: ListField;
  rows: readonly FormRow[];
  errors: FormErrors;
  onChange: (rows: readonly FormRow[]) => void;
  firstInput?: Ref<TextInput>;
  /** Shown under a row. */
  noteFor?: (row: FormRow) => ReactNode;
}

export function EntryRows({ field, rows, errors, onChange, firstInput, noteFor }: EntryRowsProps) {
  const { heading, noun, inputMode } = LOOKS[field];
  const [addedCount, setAddedCount] = useState(0);
  const [relabeled, setRelabeled] = useState<FormRow>();
  const addedKey = (count: number) => `${field}-added-${count}`;

  function change({ key }: FormRow, changes: Partial<FormRow>) {
    onChange(rows.map((row) => (row.key === key ? { ...row, ...changes } : row)));
  }

  function add() {
    setAddedCount(addedCount + 1);
    onChange([...rows, blankRow(field, addedKey(addedCount + 1))]);
  }

  return (
    <Column gap="xs">
      <Heading>{heading}</Heading>
      {rows.map((row, index) => {
        const name = index === 0 ? noun : `${noun} ${index + 1}`;
        return (
          <Column key={row.key} gap="xs">
            <View style={styles.row}>
              {field === "phones" && (
                <PillButton
                  label={phoneLabelText(row.label)}
                  spokenLabel={`${phoneLabelText(row.label)}, change the label of number ${index + 1}`}
                  endIcon="chevron-down"
                  onPress={() => setRelabeled(row)}
                  style={styles.label}
                />
              )}
              <View style={styles.entry}>
                <View style={layout.fill}>
                  <Field
                    hideLabel
                    ref={index === 0 ? firstInput : undefined}
                    label={name}
                    placeholder={noun}
                    value={row.text}
                    error={errors[row.key]}
                    inputMode={inputMode}
                    autoCapitalize="none"
                    autoComplete="off"
                    autoCorrect={false}
                    autoFocus={row.key === addedKey(addedCount)}
                    onChangeText={(text) => change(row, { text })}
                  />
                </View>
                <IconAction
                  icon="minus-circle-outline"
                  tone="muted"
                  label={`Remove ${noun.toLowerCase()} ${index + 1}`}
                  onPress={() => onChange(rows.filter((other) => other !== row))}
                  style={styles.remove}
                />
              </View>
            </View>
            {noteFor?.(row)}
          </Column>
        );
      })}
      <ActionButton
        kind="link"
        icon="plus"
        label={`Add ${noun.toLowerCase()}`}
        onPress={add}
        style={styles.add}
      />
      {relabeled && (
        <MenuSheet
          title="Kind of number"
          items={[...new Set([...PHONE_LABELS, relabeled.saved?.label ?? "mobile"])].map(
            (label) => ({
              label: phoneLabelText(label),
              role: "radio",
              "aria-checked": label === relabeled.label,
              endIcon: label === relabeled.label ? "check" : undefined,
              onPress: () => change(relabeled, { label })
            })
          )}
          onClose={() => setRelabeled(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "flex-start", columnGap: SPACE.xs },
  label: { minWidth: 96, maxWidth: "100%", minHeight: SPACE.xxl },
  // On a narrow screen, or with large text, the field drops below its label.
  entry: { flexDirection: "row", alignItems: "flex-start", flexGrow: 1, flexBasis: 210 },
  remove: { minHeight: SPACE.xxl },
  add: { alignSelf: "flex-start" }
});
