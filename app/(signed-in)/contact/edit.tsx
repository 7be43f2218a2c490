import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { BulkTagSheet } from "@/components/contacts/BulkTagSheet";
import { ContactFormFields } from "@/components/contacts/ContactFormFields";
import { ContactTags } from "@/components/contacts/ContactTags";
import { MissingContact } from "@/components/contacts/MissingContact";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { Row } from "@/components/ui/Layout";
import { Page } from "@/components/ui/Page";
import { UnsavedChangesSheet } from "@/components/ui/UnsavedChangesSheet";
import { useFontScale } from "@/components/ui/useFontScale";
import { BAR_TEXT_GROWTH, SPACE } from "@/constants/tokens";
import { useAddressBook, useAddressBookStore } from "@/context/AddressBookContext";
import { useContact } from "@/hooks/contacts/useContact";
import { useContactEditor } from "@/hooks/contacts/useContactEditor";
import { useContactsGate } from "@/hooks/contacts/useContactsGate";
import { useEditorTags } from "@/hooks/contacts/useEditorTags";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { useLeaveGuard } from "@/hooks/shell/useLeaveGuard";
import { useWhile } from "@/hooks/shell/useWhileFocused";
import { contactWithId } from "@/logic/contacts/directory";
import { displayName } from "@/logic/contacts/names";
import { showNotice } from "@/services/notices";
import type { Contact } from "@/types/contact";

export default function ContactEditorRoute() {
  const id = useLocalSearchParams<{ id?: string }>().id || undefined;
  const latest = useContact(id);
  const { gate } = useContactsGate();
  const goBack = useGoBack("/contacts");
  // Once open, the form stays as it is, whatever happens to the address book.
  const [opening, setOpening] = useState<{ contact?: Contact; count: number }>();

  if (!opening) {
    if (!gate && (latest || !id)) setOpening({ contact: latest, count: 0 });
    return <MissingContact gate={gate} onBack={goBack} />;
  }
  return (
    <ContactEditor
      key={opening.count}
      opened={opening.contact}
      onReopen={latest && (() => setOpening({ contact: latest, count: opening.count + 1 }))}
      onBack={goBack}
    />
  );
}

interface ContactEditorProps {
  opened?: Contact;
  onReopen?: () => void;
  onBack: () => void;
}

function ContactEditor({ opened, onReopen, onBack }: ContactEditorProps) {
  const router = useRouter();
  const addressBook = useAddressBookStore();
  const editor = useContactEditor(opened);
  // Or the form would find its own number in the contact that it has just saved, and warn of it.
  const directory = useWhile(
    !editor.busy,
    useAddressBook((book) => book.directory)
  );
  const tags = useEditorTags(opened?.deviceContactId);
  const [tagging, setTagging] = useState(false);
  // In a run of new contacts: how many are done, and what became of the last.
  const [run, setRun] = useState({ count: 0, message: "" });
  const { question, leave } = useLeaveGuard(
    editor.changed || (opened !== undefined && tags.isChanged)
  );
  const isBetweenPeople = run.count > 0 && !editor.changed;
  const pageOf = (id: string) => ({ pathname: "/contact/[id]", params: { id } }) as const;

  async function saveWithTags(inSystemForm = false) {
    const id = await editor.save({ inSystemForm });
    const refusal = id === undefined ? undefined : tags.saveFor(id);
    if (refusal) showNotice(`The contact is saved, but not the tags. ${refusal}`);
    return id;
  }

  async function saveAndLeave(inSystemForm = false) {
    const id = await saveWithTags(inSystemForm);
    if (id === undefined) return;
    leave(opened || run.count > 0 ? onBack : () => router.replace(pageOf(id)));
  }

  function startAnother(message: string) {
    editor.clear();
    const tagsKept = tags.tags.length > 0 ? " The next person gets the same tags." : "";
    setRun({ count: run.count + 1, message: message + tagsKept });
  }

  async function saveAndAddAnother() {
    const id = await saveWithTags();
    if (id === undefined) return;
    const saved = contactWithId(addressBook.getState().directory, id);
    startAnother(saved ? `Saved ${displayName(saved)}.` : "Saved.");
  }

  function tagInstead(contact: Contact) {
    const refusal = tags.saveFor(contact.deviceContactId);
    if (refusal) showNotice(refusal);
    else startAnother(`Tagged ${displayName(contact)}.`);
  }

  // With large text, two buttons above the keyboard would leave no room for the form.
  const hasLargeText = useFontScale() > BAR_TEXT_GROWTH;
  const addAnother = !opened && (
    <ActionButton
      kind="second"
      label="Save and add another"
      disabled={editor.busy || isBetweenPeople}
      onPress={saveAndAddAnother}
      style={styles.second}
    />
  );
  const footer = (
    <>
      {editor.problem && (
        <Callout tone="danger" message={editor.problem}>
          {editor.outdated && onReopen && (
            <ActionButton kind="link" label="Start over from the latest" onPress={onReopen} />
          )}
          {editor.offersSystemForm && (
            <ActionButton
              kind="link"
              label="Use the phone's own form"
              onPress={() => saveAndLeave(true)}
            />
          )}
        </Callout>
      )}
      <Row wrap style={styles.buttons}>
        {!hasLargeText && addAnother}
        <ActionButton
          label={isBetweenPeople ? "Done" : "Save"}
          busy={editor.busy}
          onPress={isBetweenPeople ? onBack : saveAndLeave}
          style={styles.main}
        />
      </Row>
    </>
  );

  return (
    // Each person gets a new page, which starts at its top with the first field focused.
    <Page
      key={run.count}
      title={opened ? "Edit contact" : "New contact"}
      onBack={onBack}
      footer={footer}
    >
      {run.count > 0 && <Callout urgent icon="check" message={run.message} />}
      <ContactFormFields
        form={editor.form}
        errors={editor.errors}
        directory={directory}
        contactId={opened?.deviceContactId}
        onChange={editor.change}
        onOpenContact={(contact) => router.push(pageOf(contact.deviceContactId))}
        onTagInstead={!opened && tags.tags.length > 0 ? tagInstead : undefined}
      >
        <ContactTags tags={tags.tags} onRemove={tags.remove} onAdd={() => setTagging(true)} />
      </ContactFormFields>
      {hasLargeText && addAnother}
      {tagging && <BulkTagSheet {...tags.sheet} onClose={() => setTagging(false)} />}
      {question && <UnsavedChangesSheet {...question} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: "stretch", rowGap: SPACE.xs },
  second: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  main: { flexGrow: 2, minWidth: 80 }
});
