import { useRef, type ReactNode, type RefObject } from "react";
import type { TextInput } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { Field, type FieldProps } from "@/components/ui/Field";
import { Column } from "@/components/ui/Layout";
import type { ContactForm, FormRow } from "@/logic/contactCard/contactForm";
import type { FormErrors } from "@/logic/contactCard/formReading";
import { displayName } from "@/logic/contacts/names";
import { contactsWithNumber } from "@/logic/contacts/savedNumbers";
import { countOf } from "@/logic/counting";
import type { Contact, Directory } from "@/types/contact";
import type { ListField, TextField } from "@/types/contactEdit";
import { EntryRows } from "./EntryRows";

interface SavedNumberActions {
  onOpenContact: (contact: Contact) => void;
  /** Gives the form's tags to someone who is saved already. */
  onTagInstead?: (contact: Contact) => void;
}

interface ContactFormFieldsProps extends SavedNumberActions {
  form: ContactForm;
  errors: FormErrors;
  directory: Directory;
  /** The contact being edited. A new one has none. */
  contactId?: string;
  onChange: (changes: Partial<ContactForm>) => void;
  /** The Tags row. */
  children: ReactNode;
}

export function ContactFormFields(props: ContactFormFieldsProps) {
  const { form, errors, directory, contactId, onChange, onOpenContact, onTagInstead } = props;
  const lastName = useRef<TextInput>(null);
  const company = useRef<TextInput>(null);
  const phone = useRef<TextInput>(null);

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
  const rowsOf = (field: ListField) => ({
    ...{ field, errors },
    rows: form[field],
    onChange: (rows: readonly FormRow[]) => onChange({ [field]: rows })
  });

  return (
    <Column gap="md">
      <ChainedField
        label="First name"
        {...propsOf("firstName")}
        autoFocus={!contactId}
        next={lastName}
      />
      <ChainedField label="Last name" {...propsOf("lastName")} ref={lastName} next={company} />
      <ChainedField label="Company" {...propsOf("company")} ref={company} next={phone} />
      <EntryRows
        {...rowsOf("phones")}
        firstInput={phone}
        noteFor={({ text, saved }) =>
          text !== saved?.text && (
            <SavedNumberNote
              number={text}
              {...{ directory, contactId, onOpenContact, onTagInstead }}
            />
          )
        }
      />
      {props.children}
      <EntryRows {...rowsOf("emails")} />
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

/** The keyboard's Next key moves on to `next`. */
function ChainedField({ next, ...field }: FieldProps & { next: RefObject<TextInput | null> }) {
  return (
    <Field
      {...field}
      enterKeyHint="next"
      submitBehavior="submit"
      blurOnSubmit={false}
      onSubmitEditing={() => next.current?.focus()}
    />
  );
}

interface SavedNumberNoteProps extends SavedNumberActions {
  number: string;
  directory: Directory;
  contactId?: string;
}

/** Says who has a typed number already. It doesn't stop the save, since people do share numbers. */
function SavedNumberNote(props: SavedNumberNoteProps) {
  const { number, directory, contactId, onOpenContact, onTagInstead } = props;
  const [first, ...others] = contactsWithNumber(directory, number).filter(
    (contact) => contact.deviceContactId !== contactId
  );
  if (!first) return null;

  const name = displayName(first);
  const who = others.length > 0 ? `${name} and ${countOf(others.length, "other")}` : name;
  return (
    <Callout urgent tone="warning" message={`This number is already saved for ${who}.`}>
      <ActionButton kind="link" label={`Open ${name}`} onPress={() => onOpenContact(first)} />
      {onTagInstead && others.length === 0 && (
        <ActionButton kind="link" label="Tag them instead" onPress={() => onTagInstead(first)} />
      )}
    </Callout>
  );
}
