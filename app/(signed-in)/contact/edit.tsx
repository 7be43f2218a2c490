import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { ContactFormFields } from "@/components/contacts/ContactFormFields";
import { MissingContact } from "@/components/contacts/MissingContact";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { Page } from "@/components/ui/Page";
import { UnsavedChangesSheet } from "@/components/ui/UnsavedChangesSheet";
import { useContact } from "@/hooks/contacts/useContact";
import { useContactEditor } from "@/hooks/contacts/useContactEditor";
import { useContactsGate } from "@/hooks/contacts/useContactsGate";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { useLeaveGuard } from "@/hooks/shell/useLeaveGuard";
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
  const editor = useContactEditor(opened);
  const { question, leave } = useLeaveGuard(editor.changed);

  async function saveAndLeave() {
    const id = await editor.save();
    if (id === undefined) return;
    leave(opened ? onBack : () => router.replace({ pathname: "/contact/[id]", params: { id } }));
  }

  const footer = (
    <>
      {editor.problem && (
        <Callout tone="danger" message={editor.problem}>
          {editor.outdated && onReopen && (
            <ActionButton kind="link" label="Start over from the latest" onPress={onReopen} />
          )}
        </Callout>
      )}
      <ActionButton label="Save" busy={editor.busy} onPress={saveAndLeave} />
    </>
  );

  return (
    <Page title={opened ? "Edit contact" : "New contact"} onBack={onBack} footer={footer}>
      <ContactFormFields form={editor.form} errors={editor.errors} onChange={editor.change} />
      {question && <UnsavedChangesSheet {...question} />}
    </Page>
  );
}
