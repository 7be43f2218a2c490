import { useEffect, useRef, useState, type ReactElement } from "react";
import { Platform, StyleSheet, View, VirtualizedList } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Heading } from "@/components/ui/Heading";
import { layout } from "@/components/ui/Layout";
import { Tappable } from "@/components/ui/Tappable";
import { Tick } from "@/components/ui/Tick";
import { useFontScale } from "@/components/ui/useFontScale";
import { useStableCallback } from "@/components/ui/useStableCallback";
import { SPACE, TOUCH_TARGET } from "@/constants/tokens";
import { numberToTellApart } from "@/logic/contacts/directory";
import { rowFrame, type ListShape } from "@/logic/contacts/listLayout";
import type { DateSection } from "@/logic/contacts/listOrder";
import { rowOfStop, type RailStop } from "@/logic/contacts/railStops";
import { countPeople } from "@/logic/counting";
import type { TagIndex } from "@/logic/filter/tagIndex";
import type { DoNotTextList } from "@/logic/sending/doNotText";
import type { Contact } from "@/types/contact";
import { ContactRow, contactRowHeight, TICK_LANE_WIDTH } from "./ContactRow";
import { LetterRail } from "./LetterRail";
import { TickLane } from "./TickLane";
import type { Ticks } from "./useTicks";

interface ContactListProps {
  index: TagIndex;
  doNotText: DoNotTextList;
  homeCountry: string;
  positions: readonly number[];
  /** The list goes back to its top when this changes. */
  subject: string;
  /** The filter's tags, which each row shows first. */
  wantedTagIds?: readonly string[];
  /** For a list that is newest first. Without them it is A–Z, and has the letter rail. */
  sections?: readonly DateSection[];
  /** Whether a section's heading may tick its people. */
  canTickSection?: (section: DateSection) => boolean;
  /** Makes the rows checkboxes. */
  ticks?: Ticks;
  onOpen?: (contact: Contact) => void;
  onLongPress?: (row: number) => void;
  header?: ReactElement;
  empty: ReactElement;
}

// Screenfuls of rows to keep rendered: few while typing or jumping, more ahead of a moving finger.
const WINDOW = { resting: 1.2, scrolling: 7 };
const NO_SECTIONS: readonly DateSection[] = [];
const NO_TAG_IDS: readonly string[] = [];

/** Rows have one known height, so neither a new result nor a jump costs more in a longer list. */
export function ContactList(props: ContactListProps) {
  const { index, doNotText, positions, subject, ticks, header, onOpen, onLongPress } = props;
  const { directory } = index;
  const { sections = NO_SECTIONS, wantedTagIds = NO_TAG_IDS, canTickSection } = props;
  const list = useRef<VirtualizedList<number>>(null);
  const offset = useRef(0);
  const fontScale = useFontScale();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [headerScrolled, setHeaderScrolled] = useState(0);
  const [scrolledSubject, setScrolledSubject] = useState<string>();
  // VirtualizedList can leave a jump's rows undrawn until it next renders, so each jump renders it.
  const [jumpedTo, setJumpedTo] = useState<RailStop>();
  const startScrolling = () => setScrolledSubject(subject);
  const shape: ListShape = {
    rowCount: positions.length,
    sections,
    header: headerHeight,
    heading: Math.max(TOUCH_TARGET, 24 * fontScale),
    row: contactRowHeight(fontScale)
  };

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  function scrollTo(to: number) {
    offset.current = to;
    startScrolling();
    list.current?.scrollToOffset({ offset: to, animated: false });
  }

  function jumpTo(stop: RailStop) {
    setScrolledSubject(undefined);
    setJumpedTo(stop);
    list.current?.scrollToIndex({ index: rowOfStop(positions, stop), animated: false });
  }

  const press = useStableCallback((row: number) => {
    const contact = directory.contacts[positions[row] ?? -1];
    if (ticks) ticks.toggle(row);
    else if (contact) onOpen?.(contact);
  });
  const longPress = useStableCallback((row: number) => onLongPress?.(row));
  const tickUpTo = useStableCallback((row: number) => ticks?.tickUpTo(row));
  const ticksFor = (section: DateSection) => (canTickSection?.(section) ? ticks : undefined);

  function renderRow(position: number, row: number) {
    const contact = directory.contacts[position];
    const section = sections.find(({ start }) => start === row);
    if (!contact) return null;
    return (
      <>
        {section && (
          <SectionHeading section={section} height={shape.heading} ticks={ticksFor(section)} />
        )}
        <ContactRow
          {...{ row, contact, index, position, wantedTagIds }}
          number={numberToTellApart(directory, position, props.homeCountry)}
          doNotText={doNotText.hasContact(contact)}
          ticked={ticks?.isTicked(contact)}
          onPress={press}
          onLongPress={onLongPress && longPress}
          onTickUpTo={tickUpTo}
        />
      </>
    );
  }

  const isEmpty = positions.length === 0;
  const hasRail = !props.sections && !isEmpty;
  return (
    <View style={styles.listAndRail}>
      <VirtualizedList<number>
        ref={list}
        data={positions}
        extraData={jumpedTo}
        getItemCount={countOfRows}
        getItem={rowAt}
        keyExtractor={keyOfRow}
        getItemLayout={(_, row) => rowFrame(shape, row)}
        renderItem={({ item, index: row }) => renderRow(item, row)}
        ListHeaderComponent={
          header && (
            <View
              onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}
              style={[styles.header, isEmpty && styles.endMargin]}
            >
              {header}
            </View>
          )
        }
        ListEmptyComponent={props.empty}
        initialNumToRender={10}
        windowSize={scrolledSubject === subject ? WINDOW.scrolling : WINDOW.resting}
        {...Platform.select<object>({
          web: { onWheel: startScrolling, onTouchMove: startScrolling, onKeyUp: startScrolling },
          default: { onScrollBeginDrag: startScrolling, ...PUT_KEYBOARD_AWAY }
        })}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
          setHeaderScrolled(Math.max(0, Math.min(offset.current, headerHeight)));
        }}
        scrollEventThrottle={16}
        keyboardShouldPersistTaps="handled"
        style={layout.fill}
        contentContainerStyle={[styles.content, !hasRail && !isEmpty && styles.endMargin]}
      />
      {ticks && !isEmpty && (
        <TickLane
          {...{ shape, ticks, scrollTo }}
          top={Math.max(0, headerHeight - headerScrolled)}
          scrollOffset={() => offset.current}
          onHeading={(section) => ticksFor(section)?.toggleSection(section)}
        />
      )}
      {hasRail && <LetterRail directory={directory} onJump={jumpTo} />}
    </View>
  );
}

interface SectionHeadingProps {
  section: DateSection;
  height: number;
  ticks?: Ticks;
}

function SectionHeading({ section, height, ticks }: SectionHeadingProps) {
  const people = countPeople(section.end - section.start);
  const Title = ticks ? AppText : Heading;
  const words = (
    <>
      <Title strong size="secondary">
        {section.title}
      </Title>
      <AppText size="pill" tone="muted" numberOfLines={1} style={layout.fill}>
        {people}
      </AppText>
    </>
  );
  if (!ticks) return <View style={[styles.heading, { height }]}>{words}</View>;

  const isTicked = ticks.isSectionTicked(section);
  return (
    <Tappable
      role="checkbox"
      label={`${section.title}, ${people}`}
      aria-checked={isTicked}
      onPress={() => ticks.toggleSection(section)}
      style={[styles.heading, { height }]}
    >
      <View style={styles.tick}>
        <Tick checked={isTicked} />
      </View>
      {words}
    </Tappable>
  );
}

// Phones only. In a browser, scrolling each new result to the top would close the keyboard too.
const PUT_KEYBOARD_AWAY = { keyboardDismissMode: "on-drag" } as const;
const countOfRows = (positions: readonly number[]) => positions.length;
const rowAt = (positions: readonly number[], index: number) => positions[index] ?? -1;
// By place, not by person: a new result then refills the rows on screen instead of replacing them.
const keyOfRow = (_: number, index: number) => String(index);

const styles = StyleSheet.create({
  listAndRail: { flex: 1, flexDirection: "row" },
  content: { flexGrow: 1 },
  header: { paddingStart: SPACE.md },
  endMargin: { paddingEnd: SPACE.md },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingStart: SPACE.md },
  tick: { width: TICK_LANE_WIDTH - SPACE.md - SPACE.sm, alignItems: "center" }
});
