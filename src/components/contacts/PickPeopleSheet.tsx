import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { layout, Row } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { SPACE } from "@/constants/tokens";
import { formatNumber } from "@/logic/counting";
import type { TagIndex } from "@/logic/filter/tagIndex";
import type { Contact } from "@/types/contact";
import { ContactList } from "./ContactList";
import { ContactRow } from "./ContactRow";

export interface PickList {
  index: TagIndex;
  query: string;
  /** Undefined while nothing is searched for. */
  found: readonly number[] | undefined;
  onQuery: (query: string) => void;
}

export interface PickPeopleSheetProps {
  list: PickList;
  title?: string;
  /** Without it there are no ticks: a tap picks that one person. */
  picked?: readonly Contact[];
  onPick: (people: readonly Contact[]) => void;
  /** The main button under the ticks. By default it says "Done" and closes the sheet. */
  done?: { label: string; disabled?: boolean; onPress: () => void };
  onClose: () => void;
}

export function PickPeopleSheet(props: PickPeopleSheetProps) {
  const { list, title = "Choose people", picked, done, onPick, onClose } = props;
  const { query, found, onQuery } = list;
  const { directory } = list.index;
  const pickedNow = new Set(picked);
  const everyone = directory.contacts.map((_, position) => position);

  useEffect(() => () => onQuery(""), [onQuery]);

  const toggle = (contact: Contact) =>
    onPick(
      pickedNow.has(contact)
        ? [...pickedNow].filter((each) => each !== contact)
        : [...pickedNow, contact]
    );

  return (
    <Sheet
      list
      {...{ title, onClose }}
      footer={picked && <ActionButton {...(done ?? { label: "Done", onPress: onClose })} />}
    >
      <SearchField label="Search people" value={query} onChangeText={onQuery} />
      {picked && (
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
      )}
      <View style={styles.list}>
        <ContactList
          positions={found ?? everyone}
          subject={query}
          renderRow={(position) => {
            const contact = directory.contacts[position];
            if (!contact) return null;
            return (
              <ContactRow
                contact={contact}
                selected={picked && pickedNow.has(contact)}
                onPress={toggle}
              />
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
