import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { BulkTagSheet } from "@/components/contacts/BulkTagSheet";
import { ChannelButtons } from "@/components/contacts/ChannelButtons";
import { ContactFields } from "@/components/contacts/ContactFields";
import { ContactTags } from "@/components/contacts/ContactTags";
import { DestinationSheet } from "@/components/contacts/DestinationSheet";
import { Initials } from "@/components/contacts/Initials";
import { MissingContact } from "@/components/contacts/MissingContact";
import { DoNotTextSwitch } from "@/components/sending/DoNotTextSwitch";
import { PracticeSheet } from "@/components/sending/PracticeSheet";
import { UndoBar } from "@/components/tags/UndoBar";
import { UndoButton } from "@/components/tags/UndoButton";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Heading } from "@/components/ui/Heading";
import { Column } from "@/components/ui/Layout";
import { Page } from "@/components/ui/Page";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { useAddressBook } from "@/context/AddressBookContext";
import { useTaggingEngine } from "@/context/TaggingContext";
import { useUndoableCommit, useUndoHistory, useUndoOffer } from "@/context/UndoContext";
import { useBulkTagging } from "@/hooks/contacts/useBulkTagging";
import { useChannels } from "@/hooks/contacts/useChannels";
import { useContact } from "@/hooks/contacts/useContact";
import { useContactsGate } from "@/hooks/contacts/useContactsGate";
import { useDoNotText, useDoNotTextSwitch } from "@/hooks/sending/useDoNotText";
import { usePracticeSheet } from "@/hooks/sending/usePracticeSheet";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { labelsAfter, NO_TAG_CHANGES } from "@/logic/contacts/bulkTagging";
import type { Channel } from "@/logic/contacts/channels";
import { displayName } from "@/logic/contacts/names";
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
  const { openChannel, choice } = useChannels(contact);
  const { tags, remove, sheet } = useContactTags(id);
  const shared = useSharedTags(id);
  const [tagging, setTagging] = useState(false);
  const practiceSheet = usePracticeSheet();
  const offer = useUndoOffer({ sinceOpened: true });
  const undoHistory = useUndoHistory();
  const doNotTextSwitch = useDoNotTextSwitch(contact);
  const isDoNotText = useDoNotText().hasContact(contact);
  const homeCountry = useAddressBook((book) => book.homeCountry);
  const [asked, setAsked] = useState<Channel>();

  const edit = () => router.push({ pathname: "/contact/edit", params: { id } });

  function openOrAsk(channel: Channel) {
    if (isDoNotText && (channel === "text" || channel === "whatsApp")) setAsked(channel);
    else openChannel(channel);
  }

  return (
    <>
      <Page
        title="Contact"
        onBack={onBack}
        actions={
          <>
            <UndoButton {...undoHistory} />
            <ActionButton kind="link" label="Edit" onPress={edit} />
          </>
        }
      >
        <ContactHeader contact={contact} />
        <ChannelButtons contact={contact} onPress={openOrAsk} />
        <ContactTags tags={tags} onRemove={remove} onAdd={() => setTagging(true)} />
        {shared && (
          <Callout message={shared.message}>
            <ActionButton kind="link" label="Separate them" onPress={shared.onSeparate} />
          </Callout>
        )}
        <DoNotTextSwitch {...doNotTextSwitch} />
        <ContactFields {...{ contact, homeCountry }} />
        {choice && <DestinationSheet {...choice} />}
        {tagging && <BulkTagSheet {...sheet} onClose={() => setTagging(false)} />}
        {asked && (
          <QuestionSheet
            title={`Text ${displayName(contact)}?`}
            message="They are on your Do not text list, and will stay on it."
            answers={[
              { label: "Don't text", onPress: () => setAsked(undefined) },
              {
                label: "Text anyway",
                kind: "danger",
                onPress() {
                  setAsked(undefined);
                  openChannel(asked);
                }
              }
            ]}
            onClose={() => setAsked(undefined)}
          />
        )}
      </Page>
      {practiceSheet && <PracticeSheet {...practiceSheet} />}
      {offer && <UndoBar {...offer} />}
    </>
  );
}

function ContactHeader({ contact }: { contact: Contact }) {
  const name = displayName(contact);
  const company = contact.company?.trim();
  return (
    <Column gap="xs" style={styles.centered}>
      <Initials contact={contact} size={72} />
      <Heading size="title" style={styles.line}>
        {name}
      </Heading>
      {company && company !== name ? (
        <AppText tone="muted" style={styles.line}>
          {company}
        </AppText>
      ) : null}
    </Column>
  );
}

/** One contact's tags in tree order, and the props of the sheet that changes them. */
function useContactTags(contactId: string) {
  const sheet = useBulkTagging([contactId]);
  return {
    tags: labelsAfter(sheet.tree, sheet.people[0] ?? [], NO_TAG_CHANGES),
    sheet,
    remove: (tagId: string) => void sheet.onSave({ ...NO_TAG_CHANGES, remove: [tagId] })
  };
}

/** What to say and offer when this contact and one of another name are taken for one person. */
function useSharedTags(contactId: string) {
  const commit = useUndoableCommit();
  const sharing = useStore(useTaggingEngine().store, (state) => state.findSharing)(contactId);
  if (!sharing) return undefined;

  const name = displayName(sharing.other);
  return {
    message: `This contact and ${name} count as one person, so they have the same tags.`,
    onSeparate: () => commit(`Separated from ${name}.`, sharing.edits)
  };
}

const styles = StyleSheet.create({
  centered: { alignItems: "center" },
  line: { alignSelf: "stretch", textAlign: "center" }
});
