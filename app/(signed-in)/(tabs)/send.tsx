import { useRouter } from "expo-router";
import { useDeferredValue, useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useStore } from "zustand";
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
import { useComposer } from "@/context/ComposerContext";
import { useMissingKinds } from "@/context/RecordsContext";
import { useContactsGate } from "@/hooks/contacts/useContactsGate";
import { usePickList } from "@/hooks/contacts/usePickList";
import { useCanText } from "@/hooks/sending/useCanText";
import { useWaitingSends } from "@/hooks/sending/useHistory";
import { useCards, useDraftAudience } from "@/hooks/sending/usePreview";
import { useOfferTemplate, useTemplateOffer } from "@/hooks/sending/useStartMessage";
import { useKeyboardShown } from "@/hooks/shell/useKeyboardShown";
import { useTemplateGroups } from "@/hooks/templates/useTemplateGroups";
import * as drafts from "@/logic/sending/draft";
import { lengthError } from "@/logic/sending/messageLength";
import { includedCards } from "@/logic/sending/previewCards";
import { withoutPlaceholders } from "@/logic/sending/rendering";
import { bodyError } from "@/logic/sending/sendRules";
import { copyText } from "@/services/clipboard";
import type { Contact } from "@/types/contact";
import type { Draft, Wording } from "@/types/draft";
import type { SendMode } from "@/types/sendBatch";
import type { TagFilter } from "@/types/tagFilter";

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
    <Page key={composing.freshStarts} title="Send" actions={actions} footer={footer}>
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

/** The Send tab only counts people, so typing need not work out their cards again. */
const ANY_WORDING: Wording = { mode: "group", body: "", groupText: null };

/** The Send tab's view of the draft, and what can be done to it there. */
function useComposing() {
  const router = useRouter();
  const composer = useComposer();
  const update = composer.draft.setState;
  const { stored, draft, audience } = useDraftAudience();
  const { cards } = useCards(useDeferredValue(audience), draft, ANY_WORDING);
  const freshStarts = useStore(composer.freshStarts);
  const [wasRefused, setWasRefused] = useState(false);
  const [cleared, setCleared] = useState<Draft>();
  if (cleared && stored !== drafts.EMPTY_DRAFT && stored !== cleared) setCleared(undefined);

  const { body } = draft;
  const isForNobody = audience.people.length === 0;
  const hasContent = body !== "" || draft.picks.size > 0 || drafts.audienceKey(draft).length > 0;

  function startOver() {
    setCleared(stored);
    setWasRefused(false);
    update(drafts.EMPTY_DRAFT, true);
  }

  return {
    draft,
    audience,
    freshStarts,
    recipientCount: includedCards(cards).length,
    peopleError: wasRefused && isForNobody ? "Choose at least one person first." : undefined,
    messageError: wasRefused ? bodyError(body) : lengthError(body),
    startOver: hasContent ? startOver : undefined,
    undoStartOver: cleared && !hasContent ? () => update(cleared) : undefined,
    setSource: (source: Draft["source"]) => update({ source }),
    setFilter: (filter: TagFilter) => update({ filter, source: "filter" }),
    setMode: (mode: SendMode) => update({ mode }),
    setBody: (text: string) => update((now) => drafts.writeBody(now, text)),
    pick: (people: readonly Contact[]) => update((now) => drafts.adjustPicks(now, people)),
    removePlaceholders: () => update((now) => drafts.correctMessage(now, withoutPlaceholders)),
    openPreview() {
      const isReady = !isForNobody && bodyError(body) === undefined;
      setWasRefused(!isReady);
      if (isReady) router.navigate("/send/preview");
    },
    copyBody: () => (body.trim() === "" ? setWasRefused(true) : void copyText(body)),
    saveAsTemplate: () => router.navigate("/template/edit?from=message")
  };
}

// The link's touch target reaches into the gaps, so the row takes no more room than its heading.
const styles = StyleSheet.create({ heading: { marginTop: -SPACE.sm, marginBottom: -SPACE.xs } });
