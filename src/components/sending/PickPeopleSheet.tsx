import { StyleSheet, View } from "react-native";
import { ContactList } from "@/components/contacts/ContactList";
import { ContactRow } from "@/components/contacts/ContactRow";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { layout, Row } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { SPACE } from "@/constants/tokens";
import { formatNumber } from "@/logic/counting";
import type { Contact, Directory } from "@/types/contact";

interface PickPeopleSheetProps {
  directory: Directory;
  query: string;
  /** Undefined while nothing is searched for. */
  found: readonly number[] | undefined;
  picked: readonly Contact[];
  onQuery: (query: string) => void;
  onPick: (people: readonly Contact[]) => void;
  onClose: () => void;
}

export function PickPeopleSheet(props: PickPeopleSheetProps) {
  const { directory, query, found, picked, onQuery, onPick, onClose } = props;
  const pickedNow = new Set(picked);
  const everyone = directory.contacts.map((_, position) => position);

  const toggle = (contact: Contact) =>
    onPick(
      pickedNow.has(contact) ? picked.filter((each) => each !== contact) : [...picked, contact]
    );

  return (
    <Sheet
      list
      title="Choose people"
      onClose={onClose}
      footer={<ActionButton label="Done" onPress={onClose} />}
    >
      <SearchField label="Search people" value={query} onChangeText={onQuery} />
      <Row>
        <LiveText size="secondary" tone="muted" style={layout.fill}>
          {`${formatNumber(picked.length)} chosen`}
        </LiveText>
        <ActionButton
          kind="link"
          label="Clear all"
          disabled={picked.length === 0}
          onPress={() => onPick([])}
        />
      </Row>
      <View style={styles.list}>
        <ContactList
          positions={found ?? everyone}
          subject={query}
          renderRow={(position) => {
            const contact = directory.contacts[position];
            if (!contact) return null;
            return (
              <ContactRow contact={contact} selected={pickedNow.has(contact)} onPress={toggle} />
            );
          }}
          empty={
            <AppText tone="muted" style={layout.centredText}>
              {found ? "Nobody matches. Try fewer letters." : "Add someone on Contacts first."}
            </AppText>
          }
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flex: 1, marginStart: -SPACE.md } });
