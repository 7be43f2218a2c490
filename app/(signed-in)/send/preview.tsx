import { ContactsGate } from "@/components/contacts/ContactsGate";
import { CannotTextNote } from "@/components/sending/CannotTextNote";
import { DiscardEditsSheet } from "@/components/sending/DiscardEditsSheet";
import { MessageProblems, PeopleProblems } from "@/components/sending/DraftProblems";
import { GroupTextCard } from "@/components/sending/GroupTextCard";
import { PreviewList } from "@/components/sending/PreviewList";
import { PreviewSummary } from "@/components/sending/PreviewSummary";
import { SendButton } from "@/components/sending/SendButton";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { useContactsGate } from "@/hooks/contacts/useContactsGate";
import { useDraftActions } from "@/hooks/sending/useDraftActions";
import { useDraftProblems } from "@/hooks/sending/useDraftProblems";
import { usePreview } from "@/hooks/sending/usePreview";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { countHandEdits, editsAreBehind } from "@/logic/sending/draft";
import { copyText } from "@/services/clipboard";
import { sheetPlatform } from "@/services/messageSheet/messageSheet";

export default function PreviewRoute() {
  const goBack = useGoBack("/send");
  const { gate } = useContactsGate();
  const preview = usePreview();
  const { draft, cards, numberless, sentence, obstacle, canText, catchUp } = preview;
  const actions = useDraftActions();
  const problems = useDraftProblems(preview);
  const counted = { mode: draft.mode, recipientCount: preview.included.length };
  const onCopy = canText ? undefined : copyText;

  if (gate || preview.isEmpty) {
    return (
      <Page list title="Preview" onBack={goBack}>
        {gate ? (
          <ContactsGate {...gate} />
        ) : (
          <EmptyState
            icon="message-text-outline"
            title="Nothing to preview"
            message="Choose some people and write to them first."
          >
            <ActionButton label="Write a message" onPress={goBack} />
          </EmptyState>
        )}
      </Page>
    );
  }

  const footer = catchUp ? (
    <>
      <Callout urgent tone="warning" message="The recipients changed while you were looking." />
      <ActionButton label="Show the new list" onPress={catchUp} />
    </>
  ) : (
    <SendButton {...counted} obstacle={obstacle} onPress={preview.send} />
  );

  return (
    <Page list title="Preview" onBack={goBack} footer={footer}>
      <PreviewList
        cards={cards}
        wording={draft}
        onEdit={actions.editCard}
        onExclude={actions.setExcluded}
        onCopy={onCopy}
      >
        {!canText && <CannotTextNote />}
        <PreviewSummary {...counted} sentence={sentence} numberless={numberless} />
        <PeopleProblems {...problems} />
        <MessageProblems {...problems} />
        {draft.mode === "group" && (
          <GroupTextCard
            wording={draft}
            isAndroid={sheetPlatform() === "android"}
            onEdit={actions.editGroupText}
            onCopy={onCopy}
          />
        )}
      </PreviewList>
      {editsAreBehind(draft) && (
        <DiscardEditsSheet
          editCount={countHandEdits(draft)}
          onKeep={actions.keepEdits}
          onDiscard={actions.discardEdits}
          onClose={actions.keepEdits}
        />
      )}
    </Page>
  );
}
