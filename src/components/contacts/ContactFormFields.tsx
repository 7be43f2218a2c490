import { Field } from "@/components/ui/Field";
import { Column } from "@/components/ui/Layout";
import { LIST_FIELDS, type ContactForm } from "@/logic/addressBook/contactForm";
import type { FormErrors } from "@/logic/addressBook/formReading";
import type { TextField } from "@/types/contactEdit";
import { EntryRows } from "./EntryRows";

interface ContactFormFieldsProps {
  form: ContactForm;
  errors: FormErrors;
  onChange: (changes: Partial<ContactForm>) => void;
}

export function ContactFormFields({ form, errors, onChange }: ContactFormFieldsProps) {
  // Autofill would offer the user's own name, and autocorrect would "fix" other people's.
  const propsOf = (field: TextField) =>
    ({
      value: form[field],
      error: errors[field],
      autoCapitalize: "words",
      autoComplete: "off",
      autoCorrect: false,
      onChangeText: (text: string) => onChange({ [field]: text })
    }) as const;

  return (
    <Column gap="md">
      <Field label="First name" {...propsOf("firstName")} />
      <Field label="Last name" {...propsOf("lastName")} />
      <Field label="Company" {...propsOf("company")} />
      {LIST_FIELDS.map((field) => (
        <EntryRows
          key={field}
          field={field}
          rows={form[field]}
          errors={errors}
          onChange={(rows) => onChange({ [field]: rows })}
        />
      ))}
      <Field
        label="Instagram"
        placeholder="@handle or profile link"
        {...propsOf("instagram")}
        autoCapitalize="none"
        inputMode="email"
      />
    </Column>
  );
}
