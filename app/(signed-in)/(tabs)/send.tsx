import { useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { ContactsGate } from "@/components/contacts/ContactsGate";
import { LimitedAccessNote } from "@/components/contacts/LimitedAccessNote";
import { PickPeopleSheet } from "@/components/contacts/PickPeopleSheet";
import { CannotTextNote } from "@/components/sending/CannotTextNote";
import { TemplateOfferSheet } from "@/components/sending/DraftQuestions";
import { MessageField } from "@/components/sending/MessageField";
import { ModeChoice } from "@/components/sending/ModeChoice";
import { RecipientsStep } from "@/components/sending/RecipientsStep";
import { WaitingSendNotes } from "@/components/sending/WaitingSendNotes";
import { TemplatePickerSheet } from "@/components/templates/TemplatePickerSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { Heading } from "@/components/ui/Heading";
import { Column, Row, Words } from "@/components/ui/Layout";
import { Page } from "@/components/ui/Page";
import { useFontScale } from "@/components/ui/useFontScale";
import { SPACE } from "@/constants/tokens";
import { useMissingKinds } from "@/context/RecordsContext";
import { useContactsGate } from "@/hooks/contacts/useContactsGate";
import { usePickList } from "@/hooks/contacts/usePickList";
import { useCanText } from "@/hooks/sending/useCanText";
import { useComposing, useTemplateOffer } from "@/hooks/sending/useComposing";
import { useWaitingSends } from "@/hooks/sending/useSends";
import { useOfferTemplate } from "@/hooks/sending/useStartMessage";
import { useKeyboardShown } from "@/hooks/shell/useKeyboardShown";
import { useTemplateGroups } from "@/hooks/templates/useTemplateGroups";

/** In a window shorter than this, at the usual text size, a pinned switch would crowd the form. */
const HEIGHT_TO_PIN_MODE = 640;

export default function SendRoute() {
  const router = useRouter();
  const { gate, limited } = useContactsGate();
  const composing = useComposing();
  const { draft, audience, startOver, undoStartOver } = composing;
  const canText = useCanText();
  const waiting = useWaitingSends();
  const templateGroups = useTemplateGroups();
  const offerTemplate = useOfferTemplate();
  const offer = useTemplateOffer(draft);
  const list = usePickList();
  const tagsAreLoading = useMissingKinds().includes("tags");
  const [picking, setPicking] = useState<"people" | "template">();
  const closePicker = () => setPicking(undefined);
  const isTyping = useKeyboardShown();
  const pinsMode = useWindowDimensions().height / useFontScale() >= HEIGHT_TO_PIN_MODE;

  const actions = (
    <>
      {startOver && !gate && <ActionButton kind="link" label="Start over" onPress={startOver} />}
      <ActionButton
        kind="link"
        icon="history"
        label="History"
        onPress={() => router.navigate("/send/history")}
      />
    </>
  );
  if (gate) {
    return (
      <Page list title="Send" actions={actions}>
        <ContactsGate {...gate} />
      </Page>
    );
  }

  // It is either pinned or first, so that it never needs scrolling to.
  const modeChoice = (
    <ModeChoice
      wording={draft}
      recipientCount={composing.recipientCount}
      onChange={composing.setMode}
      onRemovePlaceholders={composing.removePlaceholders}
    />
  );
  const footer = (
    <>
      {pinsMode && !isTyping && modeChoice}
      <ActionButton label="Preview" onPress={composing.openPreview} />
    </>
  );

  return (
    <Page key={composing.arrivals} title="Send" actions={actions} footer={footer}>
      {!pinsMode && modeChoice}
      {undoStartOver && (
        <Callout urgent message="The message and its people were cleared.">
          <ActionButton kind="link" label="Undo" onPress={undoStartOver} />
        </Callout>
      )}
      <WaitingSendNotes {...waiting} />
      {draft.replaces !== null && (
        <Callout message="This message will take the place of the texts that are still waiting." />
      )}
      {!canText && <CannotTextNote onCopy={composing.copyBody} />}
      {limited && <LimitedAccessNote {...limited} />}
      <RecipientsStep
        source={draft.source}
        filter={draft.filter}
        audience={audience}
        tagsAreLoading={tagsAreLoading}
        error={composing.peopleError}
        onSource={composing.setSource}
        onFilter={composing.setFilter}
        onChoosePeople={() => setPicking("people")}
      />
      <Column gap="xs">
        <Row wrap style={styles.heading}>
          <Words>
            <Heading>What do you want to say?</Heading>
          </Words>
          <ActionButton kind="link" label="Use a template" onPress={() => setPicking("template")} />
        </Row>
        <MessageField
          hideLabel
          label="Message"
          placeholder="Hi {First Name}, …"
          value={draft.body}
          error={composing.messageError}
          onChangeText={composing.setBody}
        />
        {draft.body.trim() !== "" && (
          <Row>
            <ActionButton kind="link" label="Save as template" onPress={composing.saveAsTemplate} />
          </Row>
        )}
      </Column>

      {picking === "people" && (
        <PickPeopleSheet
          list={list}
          picked={audience.people}
          onPick={composing.pick}
          onClose={closePicker}
        />
      )}
      {picking === "template" && (
        <TemplatePickerSheet
          groups={templateGroups}
          onPick={(template) => {
            closePicker();
            offerTemplate(template);
          }}
          onClose={closePicker}
        />
      )}
      {offer && <TemplateOfferSheet {...offer} />}
    </Page>
  );
}

// The link's touch target reaches into the gaps, so the row takes no more room than its heading.
const styles = StyleSheet.create({ heading: { marginTop: -SPACE.sm, marginBottom: -SPACE.xs } });
