import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { layout } from "@/components/ui/Layout";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { SPACE } from "@/constants/tokens";
import { allPositions } from "@/logic/contacts/listOrder";
import { formatNumber } from "@/logic/counting";
import type { TagIndex } from "@/logic/filter/tagIndex";
import type { DoNotTextList } from "@/logic/sending/doNotText";
import type { Contact } from "@/types/contact";
import { ContactList } from "./ContactList";
import { TickCount } from "./SelectionFooter";
import { useTicks } from "./useTicks";

export interface PickList {
  index: TagIndex;
  doNotText: DoNotTextList;
  homeCountry: string;
  query: string;
  /** Undefined while nothing is searched for. */
  found: readonly number[] | undefined;
  onQuery: (query: string) => void;
}

export interface PickPeopleSheetProps {
  list: PickList;
  title?: string;
  /** Its members are not listed. */
  withoutTagId?: string;
  /** Without it there are no ticks: a tap picks that one person. */
  picked?: readonly Contact[];
  onPick: (people: readonly Contact[]) => void;
  /** The main button under the ticks. By default it says "Done" and closes the sheet. */
  done?: { label: string; disabled?: boolean; onPress: () => void };
  error?: string;
  onClose: () => void;
}

export function PickPeopleSheet(props: PickPeopleSheetProps) {
  const { list, title = "Choose people", withoutTagId = "", picked, done, onPick, onClose } = props;
  const { index, doNotText, homeCountry, query, found, onQuery } = list;
  const { directory } = index;
  const members = index.subtrees.get(withoutTagId)?.people;
  const matches = found ?? allPositions(directory);
  const positions = members ? matches.filter((position) => !members.has(position)) : matches;
  const pickedIds = new Set(picked?.map((contact) => contact.deviceContactId));
  const ticks = useTicks({
    directory,
    positions,
    isTicked: (contact) => pickedIds.has(contact.deviceContactId),
    setTicked(contacts, ticked) {
      const changed = new Set(contacts.map((contact) => contact.deviceContactId));
      const others = (picked ?? []).filter((contact) => !changed.has(contact.deviceContactId));
      onPick(ticked ? [...others, ...contacts] : others);
    }
  });

  useEffect(() => () => onQuery(""), [onQuery]);

  const whyEmpty = found ? "Nobody matches. Try fewer letters." : "Add someone on Contacts first.";
  return (
    <Sheet
      list
      {...{ title, onClose }}
      footer={picked && <ActionButton {...(done ?? { label: "Done", onPress: onClose })} />}
    >
      <SearchField label="Search people" value={query} onChangeText={onQuery} />
      {props.error ? <Callout tone="danger" message={props.error} /> : null}
      <View style={styles.list}>
        <ContactList
          {...{ index, doNotText, homeCountry, positions }}
          subject={query}
          ticks={picked && ticks}
          onOpen={(contact) => onPick([contact])}
          empty={
            <AppText tone="muted" style={[layout.centeredText, styles.empty]}>
              {matches.length > 0 ? "They are all in this tag already." : whyEmpty}
            </AppText>
          }
        />
      </View>
      {picked && (
        <TickCount
          text={picked.length > 0 ? `${formatNumber(picked.length)} chosen` : undefined}
          ticks={ticks}
        >
          {picked.length > 0 && (
            <ActionButton kind="link" label="Clear all" onPress={() => onPick([])} />
          )}
        </TickCount>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACE.md },
  empty: { padding: SPACE.md }
});
