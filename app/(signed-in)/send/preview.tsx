import { useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ContactsGate } from "@/components/contacts/ContactsGate";
import { CannotTextNote } from "@/components/sending/CannotTextNote";
import { DiscardEditsSheet } from "@/components/sending/DraftQuestions";
import { EditableText } from "@/components/sending/EditableText";
import { ModeProblems } from "@/components/sending/ModeChoice";
import { PreviewList } from "@/components/sending/PreviewList";
import { ToCheck, WhoIsTexted } from "@/components/sending/PreviewOverview";
import { UndoBar } from "@/components/tags/UndoBar";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { EmptyState } from "@/components/ui/EmptyState";
import { Heading } from "@/components/ui/Heading";
import { IconAction } from "@/components/ui/IconAction";
import { layout, OutlinedCard } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { Page } from "@/components/ui/Page";
import { SearchField } from "@/components/ui/SearchField";
import { SPACE } from "@/constants/tokens";
import { useAddressBook } from "@/context/AddressBookContext";
import { useUndoOffer } from "@/context/UndoContext";
import { useContactSearch } from "@/hooks/contacts/useContactSearch";
import { useContactsGate } from "@/hooks/contacts/useContactsGate";
import { usePreview } from "@/hooks/sending/usePreview";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { useWhileFocused } from "@/hooks/shell/useWhileFocused";
import { contactsAt } from "@/logic/contacts/listOrder";
import { countOf, countPeople } from "@/logic/counting";
import { countHandEdits, editsAreBehind, messageOf } from "@/logic/sending/draft";
import { BATCH_SIZE } from "@/logic/sending/newBatch";
import { copyText } from "@/services/clipboard";
import { sheetPlatform } from "@/services/messageSheet/messageSheet";

type Preview = ReturnType<typeof usePreview>;

export default function PreviewRoute() {
  const router = useRouter();
  const goBack = useGoBack("/send");
  const { gate } = useContactsGate();
  const preview = usePreview();
  const { draft, cards, facts, actions } = preview;
  // Undefined while the search field is closed.
  const [query, setQuery] = useState<string>();
  const foundIds = useFoundIds(query ?? "");
  const undoOffer = useUndoOffer({ sinceOpened: true });
  const onCopy = preview.canText ? undefined : copyText;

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

  const searchToggle = (
    <IconAction
      icon={query === undefined ? "magnify" : "magnify-close"}
      label={query === undefined ? "Search" : "Close search"}
      onPress={() => setQuery(query === undefined ? "" : undefined)}
    />
  );

  return (
    <Page
      list
      title="Preview"
      onBack={goBack}
      actions={searchToggle}
      footer={<Footer {...preview} />}
    >
      {query !== undefined && (
        <View style={styles.search}>
          <SearchField autoFocus label="Search Preview" value={query} onChangeText={setQuery} />
        </View>
      )}
      <PreviewList
        {...{ cards, facts, actions, foundIds, onCopy }}
        header={(showOnly) => (
          <>
            <Notes {...preview} />
            <WhoIsTexted
              {...preview}
              {...showOnly}
              mode={draft.mode}
              onOpenNotFound={() => router.push("/not-found-here")}
            />
            <ToCheck
              {...{ cards, actions, ...showOnly }}
              wording={draft}
              onFixPlaceholders={preview.fixPlaceholders}
            />
            {draft.mode === "group" && <GroupText {...preview} onCopy={onCopy} />}
          </>
        )}
      />
      {undoOffer && <UndoBar {...undoOffer} />}
      {editsAreBehind(draft) && (
        <DiscardEditsSheet
          editCount={countHandEdits(draft)}
          onKeep={preview.keepChanges}
          onDiscard={preview.discardEdits}
          onClose={preview.keepChanges}
        />
      )}
    </Page>
  );
}

/** What concerns the whole send. */
function Notes(preview: Preview) {
  const { waiting, earlierLeaveOuts } = preview;
  return (
    <>
      {!preview.canText && <CannotTextNote />}
      {waiting && (
        <Callout
          icon="pause-circle-outline"
          message={`This message already has ${countOf(waiting.left, "text")} waiting.`}
        >
          <ActionButton kind="link" label="Continue that send" onPress={waiting.open} />
        </Callout>
      )}
      {earlierLeaveOuts > 0 && (
        <Callout
          urgent
          message={`This is a new message, so it includes ${countPeople(earlierLeaveOuts)} you had left out of the last one.`}
        >
          <ActionButton kind="link" label="Leave them out again" onPress={preview.keepChanges} />
        </Callout>
      )}
      <ModeProblems
        wording={preview.draft}
        recipientCount={preview.recipientCount}
        onRemovePlaceholders={preview.removePlaceholders}
        onSwitchToIndividual={preview.switchToIndividual}
      />
    </>
  );
}

function GroupText({ draft, editGroupText, onCopy }: Preview & { onCopy?: typeof copyText }) {
  return (
    <>
      {sheetPlatform() === "android" && (
        <Callout message="Some Android phones keep only the first number. Check the recipients in your messaging app before you send." />
      )}
      <OutlinedCard gap="xs" style={styles.groupText}>
        <Heading size="secondary">To the whole group</Heading>
        <EditableText
          addressee="the group"
          text={messageOf(draft)}
          edited={draft.groupText !== null}
          onEdit={editGroupText}
          onUndo={editGroupText}
          onCopy={onCopy}
        />
      </OutlinedCard>
    </>
  );
}

function Footer({ draft, recipientCount, error, showNewList, send }: Preview) {
  if (showNewList) {
    return (
      <>
        <Callout urgent tone="warning" message="The recipients changed while you were looking." />
        <ActionButton label="Show the new list" onPress={showNewList} />
      </>
    );
  }
  const batches = Math.ceil(recipientCount / BATCH_SIZE);
  return (
    <>
      {error && (
        <LiveText urgent size="secondary" tone="danger" style={layout.centeredText}>
          {error}
        </LiveText>
      )}
      {!error && batches > 1 && (
        <AppText size="caption" tone="muted" style={layout.centeredText}>
          {`In ${batches} batches of up to ${BATCH_SIZE}. Each waits until you start it.`}
        </AppText>
      )}
      <ActionButton
        label={
          draft.mode === "group" ? "Send group text" : `Send ${countOf(recipientCount, "text")}`
        }
        disabled={error !== undefined}
        onPress={send}
      />
    </>
  );
}

/** The ids of the contacts that a search finds, or undefined for a blank one. */
function useFoundIds(query: string): ReadonlySet<string> | undefined {
  const directory = useWhileFocused(useAddressBook((book) => book.directory));
  const found = useContactSearch(query);
  return found && new Set(contactsAt(directory, found).map((each) => each.deviceContactId));
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
  groupText: { padding: SPACE.sm }
});
