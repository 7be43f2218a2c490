import { useRef, useState } from "react";
import type { View } from "react-native";
import type { DraggableFlatListProps } from "react-native-draggable-flatlist";
import { useAnimatedReaction, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { placeForDrop, spotUnder, type DropSpot } from "@/logic/tags/tagDrop";
import { placeRefusal, type Place } from "@/logic/tags/tagRules";
import type { TagTree } from "@/logic/tags/tagTree";
import type { TreeRow } from "@/logic/tags/treeRows";
import { TAG_ROW_HEIGHT } from "./TagRow";
import { useSteadyCallback } from "./useSteadyCallback";

type ListProps = DraggableFlatListProps<TreeRow>;

type ListValues = Parameters<NonNullable<ListProps["onAnimValInit"]>>[0];

/** The list's typings date from before shared values had `get` and `set`. */
export type DragValues = {
  [Name in keyof ListValues]: ListValues[Name] extends { value: infer Value }
    ? SharedValue<Value>
    : never;
};

interface Drag {
  from: number;
  spot: DropSpot;
  /** The rows that the two indexes refer to. */
  rows: readonly TreeRow[];
}

/**
 * Turns the list's flat reordering into dropping on a tree. The list supplies the gesture, the
 * scrolling at its edges and the spring back; its rows stay still, so that one can be aimed at.
 */
export function useTreeDrag(
  tree: TagTree,
  rows: readonly TreeRow[],
  onDrop: (id: string, place: Place) => void
) {
  const [values, setValues] = useState<DragValues>();
  const [drag, setDrag] = useState<Drag>();
  const [lastDrag, setLastDrag] = useState({ id: "", count: 0 });
  const heights = useRef(new Map<string, number>());
  const frameRef = useRef<View>(null);

  // A sync can add or remove rows under the finger. The list then ends the drag, and so do we.
  const current = drag && hasSameTags(drag.rows, rows) ? drag : undefined;
  const from = current?.from;

  const heightOf = (row: TreeRow) => heights.current.get(row.node.id) ?? TAG_ROW_HEIGHT;

  function landingAt(start: number, { index, zone }: DropSpot) {
    const { node } = rows[start]!;
    const over = rows[index]!.node;
    const place = placeForDrop(tree, node, over, zone);
    return {
      node,
      over,
      zone,
      place,
      refusal: place && placeRefusal(tree, node.tag, place.parentId)
    };
  }

  const follow = useSteadyCallback((distance: number) => {
    if (from === undefined) return;
    const spot = spotUnder(rows, heightOf, from, distance);
    setDrag((last) => {
      const isSame = last?.spot.index === spot.index && last.spot.zone === spot.zone;
      return !last || isSame ? last : { ...last, spot };
    });
  });

  const distance = values?.hoverAnim;
  const isHeld = values?.isDraggingCell;
  useAnimatedReaction(
    () => (isHeld?.get() ? distance?.get() : undefined),
    (now, before) => {
      if (now !== undefined && now !== before) scheduleOnRN(follow, now);
    }
  );

  // The list moves aside only the rows that it takes to be in view.
  const holdRowsStill = () => values?.viewableIndexMax.set(-1);

  /** Call it with the row's view, in place of the list's `drag`. */
  function grab(row: View | null, startDrag: () => void) {
    if (!values || values.disabled.get()) return;
    values.touchTranslate.set(0);
    holdRowsStill();
    startDrag();
    // In a browser the list's own measure of a row is out by however far it was scrolled then.
    frameRef.current?.measureInWindow((_x, frameTop) =>
      row?.measureInWindow((_rowX, rowTop) => {
        const offset = rowTop - frameTop + values.scrollOffset.get();
        values.spacerIndexAnim.set(-1);
        values.activeCellOffset.set(offset);
        values.placeholderOffset.set(offset);
      })
    );
  }

  function finish() {
    values?.activeIndexAnim.set(-1);
    const id = drag?.rows[drag.from]?.node.id;
    if (id) setLastDrag(({ count }) => ({ id, count: count + 1 }));
    setDrag(undefined);
  }

  const listProps = {
    onAnimValInit: (listValues) => setValues(listValues as DragValues),
    // On a phone a dragged cell keeps its last offset until it is laid out, so it gets a new key.
    keyExtractor: ({ node: { id } }) => (id === lastDrag.id ? `${id}:${lastDrag.count}` : id),
    onDragBegin: (index) => setDrag({ from: index, spot: { index, zone: "inside" }, rows }),
    onRelease() {
      if (!current) return;
      const { node, place, refusal } = landingAt(current.from, current.spot);
      if (place) onDrop(node.id, place);
      // Otherwise the tag springs back first.
      if (place && !refusal) {
        values?.touchTranslate.set(0);
        finish();
      }
    },
    onDragEnd: finish
  } satisfies Partial<ListProps>;

  return {
    listProps,
    frameRef,
    values,
    holdRowsStill,
    grab: useSteadyCallback(grab),
    noteHeight: useSteadyCallback((id: string, height: number) => heights.current.set(id, height)),
    landing: current && landingAt(current.from, current.spot)
  };
}

function hasSameTags(a: readonly TreeRow[], b: readonly TreeRow[]): boolean {
  return a === b || (a.length === b.length && a.every((row, at) => row.node.id === b[at]!.node.id));
}
