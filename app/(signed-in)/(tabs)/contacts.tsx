import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { BulkTagSheet } from "@/components/contacts/BulkTagSheet";
import { ContactBrowser } from "@/components/contacts/ContactBrowser";
import { ContactsGate } from "@/components/contacts/ContactsGate";
import { HeaderActions } from "@/components/contacts/HeaderActions";
import { LimitedAccessNote } from "@/components/contacts/LimitedAccessNote";
import { ListSummary } from "@/components/contacts/ListSummary";
import { NoContactsMatch, NoContactsYet } from "@/components/contacts/NoContacts";
import { SelectionFooter } from "@/components/contacts/SelectionFooter";
import { TagFilterBar } from "@/components/filter/TagFilterBar";
import { ActionButton } from "@/components/ui/ActionButton";
import { Page } from "@/components/ui/Page";
import { useBulkTagging } from "@/hooks/contacts/useBulkTagging";
import { useContactResults } from "@/hooks/contacts/useContactResults";
import { useContactSelection } from "@/hooks/contacts/useContactSelection";
import { useContactsGate } from "@/hooks/contacts/useContactsGate";
import { useStartMessage } from "@/hooks/sending/useStartMessage";
import { contactIdsAt } from "@/logic/contacts/listOrder";
import { countMembers } from "@/logic/filter/tagIndex";
import type { Contact } from "@/types/contact";

const NOBODY: readonly string[] = [];

export default function ContactsRoute() {
  // Each tap on the Tags tab brings a new `at`, which leaves the last search and selection behind.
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
  const { index, positions, filter, sortMode } = results;
  const picked = useContactSelection(index.directory, positions);
  const [tagging, setTagging] = useState(false);
  const bulk = useBulkTagging(tagging ? picked.contactIds : NOBODY);
  const counts = countMembers(index);

  const addContact = () => router.push("/contact/edit");
  const openContact = ({ deviceContactId: id }: Contact) =>
    router.push({ pathname: "/contact/[id]", params: { id } });
  const textResults = () =>
    results.isSearching ? textPeople(contactIdsAt(index.directory, positions)) : textFilter(filter);

  if (gate)
    return (
      <Page list title="Contacts">
        <ContactsGate {...gate} />
      </Page>
    );
  const hasContacts = index.directory.contacts.length > 0;
  const isEmptyTag = filter.tagIds.length === 1 && counts.get(filter.tagIds[0]!) === 0;

  const actions = (
    <HeaderActions
      hasContacts={hasContacts}
      isSelecting={picked.selection !== undefined}
      listedCount={positions.length}
      allInView={picked.allInView}
      onAdd={addContact}
      onSelect={picked.start}
      onToggleAll={picked.toggleAll}
      onStopSelecting={picked.stop}
    />
  );

  const footer = picked.selection ? (
    <SelectionFooter
      count={picked.contactIds.length}
      hiddenCount={picked.hiddenCount}
      goneCount={picked.goneCount}
      onDropHidden={picked.keepOnlyInView}
      onAddTags={() => setTagging(true)}
      onText={() => textPeople(picked.contactIds)}
    />
  ) : (
    hasContacts && (
      <ActionButton
        icon="message-text-outline"
        label="Text filtered"
        disabled={positions.length === 0}
        onPress={textResults}
      />
    )
  );

  return (
    <Page list title="Contacts" actions={actions} footer={footer}>
      <ContactBrowser
        {...{ index, positions }}
        subject={results.subject}
        query={results.query}
        onSearch={results.setQuery}
        wantedTagIds={filter.tagIds}
        alphabetical={sortMode === "az"}
        selection={picked.selection}
        onPress={picked.selection ? picked.toggle : openContact}
        onLongPress={picked.toggle}
        empty={
          hasContacts ? (
            <NoContactsMatch isEmptyTag={isEmptyTag} onClear={results.clearFilters} />
          ) : (
            <NoContactsYet onAdd={addContact} />
          )
        }
      >
        {limited && <LimitedAccessNote {...limited} />}
        <TagFilterBar
          tree={index.tree}
          {...{ filter, counts }}
          matchCount={results.isSearching ? undefined : positions.length}
          onChange={results.setFilter}
        />
        <ListSummary count={positions.length} sortMode={sortMode} onSort={results.setSortMode} />
      </ContactBrowser>
      {tagging && (
        <BulkTagSheet {...bulk} onClose={() => setTagging(false)} onSaved={picked.stop} />
      )}
    </Page>
  );
}
