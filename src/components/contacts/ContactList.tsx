import { useEffect, useImperativeHandle, useRef, useState } from "react";
import type { ReactElement, Ref } from "react";
import { Platform, View, VirtualizedList } from "react-native";
import { layout } from "@/components/ui/Layout";
import { useFontScale } from "@/components/ui/useFontScale";
import { contactRowHeight } from "./ContactRow";

export interface ContactListHandle {
  jumpTo(index: number): void;
}

interface ContactListProps {
  positions: readonly number[];
  renderRow: (position: number) => ReactElement | null;
  /** The list goes back to its top when this changes. */
  subject?: string;
  header?: ReactElement;
  empty?: ReactElement;
  ref?: Ref<ContactListHandle>;
}

// Screenfuls of rows to keep rendered: few while typing or jumping, more ahead of a moving finger.
const WINDOW = { resting: 1.2, scrolling: 7 };

/** Rows have one known height, so neither a new result nor a jump costs more in a longer list. */
export function ContactList({
  positions,
  renderRow,
  subject,
  header,
  empty,
  ref
}: ContactListProps) {
  const list = useRef<VirtualizedList<number>>(null);
  const rowHeight = contactRowHeight(useFontScale());
  const [headerHeight, setHeaderHeight] = useState(0);
  const [scrolled, setScrolled] = useState<{ subject?: string }>();
  const scrolling = scrolled !== undefined && scrolled.subject === subject;
  const startScrolling = () => {
    if (!scrolling) setScrolled({ subject });
  };

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [subject]);

  useImperativeHandle(ref, () => ({
    jumpTo(index) {
      setScrolled(undefined);
      list.current?.scrollToIndex({ index, animated: false });
    }
  }));

  return (
    <VirtualizedList<number>
      ref={list}
      data={positions}
      getItemCount={countOfRows}
      getItem={rowAt}
      keyExtractor={keyOfRow}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: headerHeight + index * rowHeight
      })}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={
        header && (
          <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            {header}
          </View>
        )
      }
      ListEmptyComponent={empty}
      initialNumToRender={7}
      windowSize={scrolling ? WINDOW.scrolling : WINDOW.resting}
      {...Platform.select<object>({
        web: { onWheel: startScrolling, onTouchMove: startScrolling, onKeyUp: startScrolling },
        default: { onScrollBeginDrag: startScrolling, ...PUT_KEYBOARD_AWAY }
      })}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      style={layout.fill}
      contentContainerStyle={GROW}
    />
  );
}

// Not in a browser, where the list's own return to the top would also end the typing.
const PUT_KEYBOARD_AWAY = { keyboardDismissMode: "on-drag" } as const;
const GROW = { flexGrow: 1 };
const countOfRows = (positions: readonly number[]) => positions.length;
const rowAt = (positions: readonly number[], index: number) => positions[index] ?? -1;
// By place, not by person: a new result then refills the rows on screen instead of replacing them.
const keyOfRow = (_: number, index: number) => String(index);
