import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { layout } from "@/components/ui/Layout";
import { SearchField } from "@/components/ui/SearchField";
import { useFontScale } from "@/components/ui/useFontScale";
import { SPACE } from "@/constants/tokens";
import { railStops, rowOfStop } from "@/logic/contacts/railStops";
import { rowTags } from "@/logic/contacts/rowTags";
import { isSelected, type Selection } from "@/logic/contacts/selection";
import { tagsOfPerson, type TagIndex } from "@/logic/filter/tagIndex";
import type { Contact } from "@/types/contact";
import { ContactList, type ContactListHandle } from "./ContactList";
import { ContactRow } from "./ContactRow";
import { LetterRail } from "./LetterRail";

interface ContactBrowserProps {
  index: TagIndex;
  positions: readonly number[];
  subject: string;
  query: string;
  onSearch: (query: string) => void;
  /** The filter's tags, which each row shows first. */
  wantedTagIds: readonly string[];
  alphabetical: boolean;
  selection?: Selection;
  onPress: (contact: Contact) => void;
  onLongPress: (contact: Contact) => void;
  empty: ReactElement;
  /** The controls under the search box. */
  children: ReactNode;
}

// On a shorter screen, or with larger text, the controls scroll away with the list.
const ROOM_FOR_FIXED_CONTROLS = 720;

export function ContactBrowser(props: ContactBrowserProps) {
  const { index, positions, subject, wantedTagIds, selection, onPress, onLongPress } = props;
  const list = useRef<ContactListHandle>(null);
  const { height } = useWindowDimensions();
  const fontScale = useFontScale();
  // Settled once, or an opening keyboard would move the controls and close their sheet.
  const [cramped] = useState(height / fontScale < ROOM_FOR_FIXED_CONTROLS);
  const stops = railStops(index.directory);
  const hasRail = props.alphabetical && positions.length > 0;
  const controls = (
    <View style={[styles.controls, cramped && hasRail && styles.besideRail]}>
      <View style={styles.search}>
        <SearchField label="Search contacts" value={props.query} onChangeText={props.onSearch} />
      </View>
      {props.children}
    </View>
  );

  function renderRow(position: number) {
    const contact = index.directory.contacts[position];
    if (!contact) return null;
    return (
      <ContactRow
        {...{ contact, onPress, onLongPress }}
        tags={rowTags(index.tree, tagsOfPerson(index, position), wantedTagIds)}
        selected={selection && isSelected(selection, contact)}
      />
    );
  }

  return (
    <>
      {!cramped && controls}
      <View style={[layout.fill, styles.listAndRail]}>
        <ContactList
          ref={list}
          {...{ positions, subject, renderRow }}
          header={cramped ? controls : undefined}
          empty={props.empty}
        />
        {hasRail && (
          <LetterRail
            stops={stops}
            onJump={(stop) => list.current?.jumpTo(rowOfStop(positions, stop))}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.md, paddingBottom: 4 },
  search: { paddingBottom: 4 },
  besideRail: { paddingEnd: 0 },
  listAndRail: { flexDirection: "row" }
});
