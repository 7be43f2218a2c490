import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FirstSyncNote } from "@/components/account/FirstSyncNote";
import { AddPeopleSheet } from "@/components/contacts/AddPeopleSheet";
import { BulkTagSheet } from "@/components/contacts/BulkTagSheet";
import { ContactList } from "@/components/contacts/ContactList";
import { ContactsGate } from "@/components/contacts/ContactsGate";
import { HeaderActions } from "@/components/contacts/HeaderActions";
import { LimitedAccessNote } from "@/components/contacts/LimitedAccessNote";
import { NoContacts } from "@/components/contacts/NoContacts";
import { NotFoundNote } from "@/components/contacts/NotFoundNote";
import { SelectionFooter } from "@/components/contacts/SelectionFooter";
import { FilterPickerSheet } from "@/components/filter/FilterPickerSheet";
import { TagFilterBar } from "@/components/filter/TagFilterBar";
import { UndoButton } from "@/components/tags/UndoButton";
import { ActionButton, type ActionButtonProps } from "@/components/ui/ActionButton";
import { Column, layout, Row } from "@/components/ui/Layout";
import { Page } from "@/components/ui/Page";
import { SearchField } from "@/components/ui/SearchField";
import { useFontScale } from "@/components/ui/useFontScale";
import { SPACE } from "@/constants/tokens";
import { useMissingKinds } from "@/context/RecordsContext";
import { useUndoHistory } from "@/context/UndoContext";
import { useFirstSync } from "@/hooks/account/useSyncDetails";
import { useAddPeople } from "@/hooks/contacts/useAddPeople";
import { useBulkTagging } from "@/hooks/contacts/useBulkTagging";
import { useContactResults } from "@/hooks/contacts/useContactResults";
import { useContactSelection } from "@/hooks/contacts/useContactSelection";
import { useContactsGate } from "@/hooks/contacts/useContactsGate";
import { useNotFoundNote } from "@/hooks/contacts/useNotFoundNote";
import { useDoNotTextActions } from "@/hooks/sending/useDoNotText";
import { useStartMessage } from "@/hooks/sending/useStartMessage";
import { useTagChanges } from "@/hooks/tags/useTagChanges";
import { contactIdsAt } from "@/logic/contacts/listOrder";
import type { Contact } from "@/types/contact";

// On a shorter screen, or with larger text, the controls scroll away with the list.
const ROOM_FOR_FIXED_CONTROLS = 640;

export default function ContactsRoute() {
  // Tapping a tag on the Tags tab sends a new `at`, which clears the search and the selection.
  const { at } = useLocalSearchParams<{ at?: string }>();
  const [visit, setVisit] = useState(at);
  if (at !== undefined && at !== visit) setVisit(at);
  return <ContactsTab key={visit} />;
}

function ContactsTab() {
  const router = useRouter();
  const { gate, limited } = useContactsGate();
  const { textFilter, textPeople } = useStartMessage();
  const results = useContactResults();
  const { index, doNotText, homeCountry, positions, filter, found, isNarrowed } = results;
  const picked = useContactSelection(index.directory, positions);
  const { setSelection: setDoNotText } = useDoNotTextActions();
  const missing = useMissingKinds();
  const isFirstSync = missing.includes("contactTags");
  const tagsAreLoading = missing.includes("tags");
  const notFound = useNotFoundNote();
  const { createPath } = useTagChanges();
  const adding = useAddPeople();
  const [sheet, setSheet] = useState<"tags" | "filter">();
  const room = useWindowDimensions().height / useFontScale();
  // Measured once, since the keyboard opening would otherwise move the controls and close a sheet.
  const [cramped] = useState(room < ROOM_FOR_FIXED_CONTROLS);

  if (gate) {
    return (
      <Page list title="Contacts">
        <ContactsGate {...gate} />
      </Page>
    );
  }

  const hasContacts = index.directory.contacts.length > 0;
  const pickedIds = picked.contacts.map((contact) => contact.deviceContactId);
  const withNumbers = picked.contacts.filter((contact) => contact.phones.length > 0);
  const [onlyTagId = ""] = filter.tagIds.length === 1 ? filter.tagIds : [];
  const isEmptyTag = index.subtrees.get(onlyTagId)?.count === 0;
  const filtering = {
    index,
    filter,
    matchCount: positions.length,
    isLoading: tagsAreLoading,
    onChange: results.setFilter,
    createPath
  };
  const closeSheet = () => setSheet(undefined);
  const addContact = () => router.push("/contact/edit");
  const openContact = ({ deviceContactId: id }: Contact) =>
    router.push({ pathname: "/contact/[id]", params: { id } });

  function mainAction(): ActionButtonProps {
    if (isNarrowed) {
      return {
        icon: "message-text-outline",
        label: "Text filtered",
        disabled: positions.length === 0,
        onPress: () =>
          found ? textPeople(contactIdsAt(index.directory, positions), filter) : textFilter(filter)
      };
    }
    return index.tree.order.length > 0 || isFirstSync
      ? { icon: "tune-variant", label: "Choose who to text", onPress: () => setSheet("filter") }
      : { icon: "tag-outline", label: "Tag your first people", onPress: picked.start };
  }

  const actions = (
    <HeaderActions
      hasContacts={hasContacts}
      sortMode={results.sortMode}
      isSelecting={picked.selecting}
      canSelectAll={isNarrowed && positions.length > 0}
      allSelected={picked.allInView}
      onSort={results.setSortMode}
      onAdd={addContact}
      onSelect={picked.start}
      onToggleAll={picked.toggleAll}
      onStopSelecting={picked.stop}
    />
  );

  const search = (
    <SearchField label="Search contacts" value={results.query} onChangeText={results.onQuery} />
  );
  const controls = (
    <Column gap="xs">
      {limited && <LimitedAccessNote {...limited} />}
      {notFound && <NotFoundNote {...notFound} />}
      <TagFilterBar {...filtering} search={{ field: search, found }} />
    </Column>
  );

  const footer = picked.selecting ? (
    <SelectionFooter
      count={pickedIds.length}
      hasTags={index.tree.order.length > 0}
      hiddenCount={picked.hiddenCount}
      goneCount={picked.goneCount}
      ticks={picked.ticks}
      allDoNotText={
        withNumbers.length > 0 && withNumbers.every((contact) => doNotText.hasContact(contact))
      }
      onDropHidden={picked.keepOnlyInView}
      onDoNotText={(on) => {
        setDoNotText(picked.contacts, on);
        picked.stop();
      }}
      onAddTags={() => setSheet("tags")}
      onText={() => textPeople(pickedIds, filter)}
    />
  ) : (
    hasContacts && <MainButton {...mainAction()} />
  );

  return (
    <Page list title="Contacts" actions={actions} footer={footer}>
      {!cramped && <View style={styles.controls}>{controls}</View>}
      <ContactList
        {...{ index, doNotText, homeCountry, positions }}
        subject={results.subject}
        wantedTagIds={filter.tagIds}
        sections={results.sections}
        // Without a filter, "Earlier" is all but the whole address book.
        canTickSection={({ title }) => isNarrowed || title !== "Earlier"}
        ticks={picked.selecting ? picked.ticks : undefined}
        onOpen={openContact}
        onLongPress={picked.ticks.toggle}
        header={cramped ? controls : undefined}
        empty={
          isFirstSync && filter.tagIds.length + filter.withoutIds.length > 0 ? (
            <SyncProgress />
          ) : (
            <NoContacts
              hasContacts={hasContacts}
              onAddPeople={isEmptyTag ? () => adding.open(onlyTagId) : undefined}
              onAddContact={addContact}
              onClear={results.clearFilters}
            />
          )
        }
      />
      {sheet === "filter" && <FilterPickerSheet {...filtering} onClose={closeSheet} />}
      {sheet === "tags" && (
        <TagsSheet contactIds={pickedIds} onClose={closeSheet} onSaved={picked.stop} />
      )}
      {adding.sheet && <AddPeopleSheet {...adding.sheet} />}
    </Page>
  );
}

/** A component of its own, so that each downloaded page doesn't draw the list again. */
function SyncProgress() {
  const firstSync = useFirstSync("contactTags");
  return firstSync && <FirstSyncNote {...firstSync} />;
}

function MainButton(action: ActionButtonProps) {
  return (
    <Row gap="xs">
      <UndoButton {...useUndoHistory()} />
      <ActionButton {...action} style={layout.fill} />
    </Row>
  );
}

interface TagsSheetProps {
  contactIds: readonly string[];
  onClose: () => void;
  onSaved: () => void;
}

/** A component of its own, so that the selection's tags are counted only while it is open. */
function TagsSheet({ contactIds, ...events }: TagsSheetProps) {
  return <BulkTagSheet {...useBulkTagging(contactIds)} {...events} />;
}

const styles = StyleSheet.create({ controls: { paddingHorizontal: SPACE.md } });
