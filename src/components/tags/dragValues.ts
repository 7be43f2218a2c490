import type { DraggableFlatListProps } from "react-native-draggable-flatlist";
import type { SharedValue } from "react-native-reanimated";

type ListValues = Parameters<NonNullable<DraggableFlatListProps<unknown>["onAnimValInit"]>>[0];

/** The list's animated values. Its typings date from before they had `get` and `set`. */
export type DragValues = {
  [Name in keyof ListValues]: ListValues[Name] extends { value: infer Value }
    ? SharedValue<Value>
    : never;
};

/** How far below the list's top edge the middle of the dragged row is, kept within the list. */
export function aimOnScreen(values: DragValues): number {
  "worklet";
  const top = values.hoverOffset.get() - values.scrollOffset.get();
  return Math.max(0, Math.min(top + values.activeCellSize.get() / 2, values.containerSize.get()));
}

/** How far that point is below where it began, scrolling included. */
export function distanceDragged(values: DragValues): number {
  "worklet";
  const start = values.activeCellOffset.get() + values.activeCellSize.get() / 2;
  return aimOnScreen(values) + values.scrollOffset.get() - start;
}
