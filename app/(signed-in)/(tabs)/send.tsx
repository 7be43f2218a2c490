import { useRouter } from "expo-router";
import { useState } from "react";
import { ContactsGate } from "@/components/contacts/ContactsGate";
import { LimitedAccessNote } from "@/components/contacts/LimitedAccessNote";
import { PickPeopleSheet } from "@/components/contacts/PickPeopleSheet";
import { CannotTextNote } from "@/components/sending/CannotTextNote";
import { MessageProblems, PeopleProblems } from "@/components/sending/DraftProblems";
import { MessageStep } from "@/components/sending/MessageStep";
import { ModeStep } from "@/components/sending/ModeStep";
import { RecipientsStep } from "@/components/sending/RecipientsStep";
import { TemplateOfferSheet } from "@/components/sending/TemplateOfferSheet";
import { WaitingBatchNote } from "@/components/sending/WaitingBatchNote";
import { TemplatePickerSheet } from "@/components/templates/TemplatePickerSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { Page } from "@/components/ui/Page";
import { useBatches } from "@/context/ComposerContext";
import { usePickList } from "@/hooks/contacts/usePickList";
import { useContactsGate } from "@/hooks/contacts/useContactsGate";
import { useCanText } from "@/hooks/sending/useCanText";
import { useComposing } from "@/hooks/sending/useComposing";
import { useDraftActions } from "@/hooks/sending/useDraftActions";
import { useDraftProblems } from "@/hooks/sending/useDraftProblems";
import { useOpenBatch } from "@/hooks/sending/useOpenBatch";
import { useTemplateInComposer } from "@/hooks/sending/useTemplateInComposer";
import { useTemplateOffer } from "@/hooks/sending/useTemplateOffer";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { useTemplateGroups } from "@/hooks/templates/useTemplateGroups";
import { isUnfinished } from "@/logic/sending/batchSummary";

export default function SendRoute() {
  const router = useRouter();
  const { gate, limited } = useContactsGate();
  const composing = useComposing();
  const { draft, people } = composing;
  const actions = useDraftActions();
  const problems = useDraftProblems(composing);
  const canText = useCanText();
  const waiting = useWhileFocused(useBatches((batches) => batches.find(isUnfinished)));
  const openBatch = useOpenBatch();
  const templateGroups = useTemplateGroups();
  const offerTemplate = useTemplateInComposer();
  const offer = useTemplateOffer();
  const [picking, setPicking] = useState<"people" | "template">();
  const list = usePickList();
  const closePicker = () => setPicking(undefined);

  const history = (
    <ActionButton
      kind="link"
      icon="history"
      label="History"
      onPress={() => router.navigate("/send/history")}
    />
  );
  if (gate) {
    return (
      <Page list title="Send" actions={history}>
        <ContactsGate {...gate} />
      </Page>
    );
  }

  return (
    <Page
      key={composing.arrivals}
      title="Send"
      actions={history}
      footer={<ActionButton label="Preview" onPress={composing.openPreview} />}
    >
      {waiting && <WaitingBatchNote batch={waiting} onOpen={openBatch} />}
      {!canText && <CannotTextNote onCopy={composing.copyBody} />}
      {limited && <LimitedAccessNote {...limited} />}
      <RecipientsStep
        source={draft.source}
        filter={draft.filter}
        index={composing.index}
        people={people}
        error={composing.peopleError}
        onSource={actions.setSource}
        onFilter={actions.setFilter}
        onChoosePeople={() => setPicking("people")}
      />
      <PeopleProblems {...problems} />
      <MessageStep
        body={draft.body}
        error={composing.messageError}
        onChange={actions.setBody}
        onChooseTemplate={() => setPicking("template")}
        onSaveAsTemplate={composing.saveAsTemplate}
      />
      <ModeStep mode={draft.mode} onChange={actions.setMode} />
      <MessageProblems {...problems} />

      {picking === "people" && (
        <PickPeopleSheet list={list} picked={people} onPick={actions.pick} onClose={closePicker} />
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
