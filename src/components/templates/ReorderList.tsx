import type { ReactNode } from "react";
import { View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { useReducedMotion } from "react-native-reanimated";
import { layout } from "@/components/ui/Layout";
import { themedStyles } from "@/components/ui/themedStyles";
import { CORNER, SPACE } from "@/constants/tokens";

interface ReorderListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** `grab` starts dragging that row. */
  renderRow: (item: Item, grab: () => void) => ReactNode;
  onMove: (from: number, to: number) => void;
}

export function ReorderList<Item>({ items, keyOf, renderRow, onMove }: ReorderListProps<Item>) {
  const styles = useStyles();
  const stiffness = useReducedMotion() ? 100_000 : 400;

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={keyOf}
      activationDistance={5}
      animationConfig={{ stiffness, overshootClamping: true }}
      windowSize={5}
      containerStyle={layout.fill}
      contentContainerStyle={styles.list}
      onDragEnd={({ from, to }) => from !== to && onMove(from, to)}
      renderItem={({ item, drag, isActive }) => (
        <View testID={isActive ? "lifted-row" : undefined} style={isActive && styles.lifted}>
          {renderRow(item, drag)}
        </View>
      )}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  list: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
  lifted: { borderRadius: CORNER.md, backgroundColor: palette.tint }
}));
