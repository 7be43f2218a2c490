import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { BulkTagSheet } from "@/components/contacts/BulkTagSheet";
import { ChannelButtons } from "@/components/contacts/ChannelButtons";
import { ContactFields } from "@/components/contacts/ContactFields";
import { ContactHeader } from "@/components/contacts/ContactHeader";
import { ContactTags } from "@/components/contacts/ContactTags";
import { DestinationSheet } from "@/components/contacts/DestinationSheet";
import { MissingContact } from "@/components/contacts/MissingContact";
import { PracticeSheet } from "@/components/sending/PracticeSheet";
import { UndoBar } from "@/components/tags/UndoBar";
import { ActionButton } from "@/components/ui/ActionButton";
import { Page } from "@/components/ui/Page";
import { useUndoOffer } from "@/context/UndoContext";
import { useContact } from "@/hooks/contacts/useContact";
import { useContactsGate } from "@/hooks/contacts/useContactsGate";
import { useContactTags } from "@/hooks/contacts/useContactTags";
import { useReachContact } from "@/hooks/contacts/useReachContact";
import { usePracticeSheet } from "@/hooks/sending/usePracticeSheet";
import { useGoBack } from "@/hooks/shell/useGoBack";
import type { Contact } from "@/types/contact";

export default function ContactRoute() {
  const contact = useContact(useLocalSearchParams<{ id: string }>().id);
  const { gate } = useContactsGate();
  const goBack = useGoBack("/contacts");

  if (gate || !contact) return <MissingContact gate={gate} onBack={goBack} />;
  return <ContactDetail contact={contact} onBack={goBack} />;
}

function ContactDetail({ contact, onBack }: { contact: Contact; onBack: () => void }) {
  const id = contact.deviceContactId;
  const router = useRouter();
  const { reach, choice } = useReachContact(contact);
  const { tags, remove, sheet } = useContactTags(id);
  const [tagging, setTagging] = useState(false);
  const practiceSheet = usePracticeSheet();
  const offer = useUndoOffer();
  // An offer made on an earlier screen is not about this person.
  const [earlierOffer] = useState(offer?.message);

  const edit = () => router.push({ pathname: "/contact/edit", params: { id } });

  return (
    <>
      <Page
        title="Contact"
        onBack={onBack}
        actions={<ActionButton kind="link" label="Edit" onPress={edit} />}
      >
        <ContactHeader contact={contact} />
        <ChannelButtons contact={contact} onPress={reach} />
        <ContactTags tags={tags} onRemove={remove} onAdd={() => setTagging(true)} />
        <ContactFields contact={contact} />
        {choice && <DestinationSheet {...choice} />}
        {tagging && <BulkTagSheet {...sheet} onClose={() => setTagging(false)} />}
      </Page>
      {practiceSheet && <PracticeSheet {...practiceSheet} />}
      {offer && offer.message !== earlierOffer && <UndoBar {...offer} />}
    </>
  );
}
