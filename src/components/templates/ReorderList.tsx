import { useRef, useState, type ReactNode } from "react";
import { Platform, View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { GestureHandlerRootView, State } from "react-native-gesture-handler";
import { layout } from "@/components/ui/Layout";
import type { MenuRowProps } from "@/components/ui/MenuRow";
import { themedStyles } from "@/components/ui/themedStyles";
import { useReducedMotion } from "@/components/ui/useReducedMotion";
import { CORNER, SPACE } from "@/constants/tokens";

interface ReorderListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** `grab` starts dragging that row. */
  renderRow: (item: Item, grab: () => void) => ReactNode;
  onMove: (from: number, to: number) => void;
}

// On a phone any distance puts a pan over the whole list, which then often refuses to scroll.
const ACTIVATION_DISTANCE = Platform.select({ web: 5 });

export function ReorderList<Item>({ items, keyOf, renderRow, onMove }: ReorderListProps<Item>) {
  const styles = useStyles();
  const stiffness = useReducedMotion() ? 100_000 : 400;
  const gestureState = useRef<{ value: number }>(undefined);
  /** The indexes that the current drag has passed. */
  const passed = useRef<number[]>([]);
  const [redraws, setRedraws] = useState<Record<string, number>>({});
  const rows = items.map((item) => ({ item, key: `${keyOf(item)}:${redraws[keyOf(item)] ?? 0}` }));

  // On a phone a row that moved aside keeps its offset until it is laid out again, which a drop
  // that leaves it in place never causes. New keys redraw those rows, and make the list let go.
  function endDrag() {
    if (passed.current.length === 0) return;
    const moved = items.slice(Math.min(...passed.current), Math.max(...passed.current) + 1);
    const counts = moved.map(keyOf).map((key) => [key, (redraws[key] ?? 0) + 1] as const);
    passed.current = [];
    setRedraws({ ...redraws, ...Object.fromEntries(counts) });
  }

  function drop({ from, to }: { from: number; to: number }) {
    const wasCancelled = gestureState.current?.value === State.CANCELLED;
    const isUnderWay = passed.current.length > 0;
    passed.current.push(...[from, to].filter((index) => index >= 0));
    endDrag();
    if (isUnderWay && !wasCancelled && to >= 0 && from !== to) onMove(from, to);
  }

  return (
    <GestureHandlerRootView>
      <DraggableFlatList
        testID="reorder-list"
        data={rows}
        keyExtractor={(row) => row.key}
        activationDistance={ACTIVATION_DISTANCE}
        animationConfig={{ stiffness, overshootClamping: true }}
        windowSize={5}
        containerStyle={layout.fill}
        contentContainerStyle={styles.list}
        onAnimValInit={({ panGestureState }) => void (gestureState.current = panGestureState)}
        onDragBegin={(index) => void (passed.current = [index])}
        onPlaceholderIndexChange={(index) =>
          passed.current.length > 0 && passed.current.push(index)
        }
        onDragEnd={drop}
        // After a quick grab Android may scroll instead, and the list would hold the row for good.
        onScrollBeginDrag={endDrag}
        renderItem={({ item: { item }, drag, isActive }) => (
          <View testID={isActive ? "lifted-row" : undefined} style={isActive && styles.lifted}>
            {renderRow(item, drag)}
          </View>
        )}
      />
    </GestureHandlerRootView>
  );
}

/** What a menu offers in place of a drag, for the item at `position` of `count`. */
export function moveMenuItems(
  position: number,
  count: number,
  moveTo: (position: number) => void
): MenuRowProps[] {
  return [
    {
      label: "Move up",
      icon: "arrow-up",
      disabled: position === 0,
      onPress: () => moveTo(position - 1)
    },
    {
      label: "Move down",
      icon: "arrow-down",
      disabled: position === count - 1,
      onPress: () => moveTo(position + 1)
    }
  ];
}

const useStyles = themedStyles((palette) => ({
  list: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  lifted: { borderRadius: CORNER.md, backgroundColor: palette.tint }
}));
