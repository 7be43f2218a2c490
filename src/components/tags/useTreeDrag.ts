import { useRef, useState } from "react";
import { Platform } from "react-native";
import type { DraggableFlatListProps } from "react-native-draggable-flatlist";
import { State } from "react-native-gesture-handler";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { useStableCallback } from "@/components/ui/useStableCallback";
import type { KeyedRows } from "@/logic/tags/rowKeys";
import { landingOf, spotUnder, type DropSpot } from "@/logic/tags/tagDrop";
import type { Place } from "@/logic/tags/tagRules";
import type { TagTree } from "@/logic/tags/tagTree";
import type { TreeRow } from "@/logic/tags/treeRows";
import { distanceDragged, type DragValues } from "./dragValues";
import type { RowLayouts } from "./rowLayouts";

/** `drags` is part of the row's key, and the list notices a new key only if it is in the data. */
type ListRow = TreeRow & { drags?: number };
type ListProps = DraggableFlatListProps<ListRow>;

interface Drag {
  from: number;
  spot: DropSpot;
  /** The rows that the two indexes refer to. */
  rows: readonly TreeRow[];
}

/**
 * Turns the list's flat reordering into dropping on a tree. The list supplies the gesture and
 * the spring back; its rows stay still, so that one can be aimed at.
 */
export function useTreeDrag(
  tree: TagTree,
  { rows, keys }: KeyedRows,
  layouts: RowLayouts,
  onDrop: (id: string, place: Place) => void
) {
  const [values, setValues] = useState<DragValues>();
  const [drag, setDrag] = useState<Drag>();
  // A quick drag can end before its last spot is drawn.
  const newestSpot = useRef<DropSpot>(undefined);
  const [lastDrag, setLastDrag] = useState({ id: "", count: 0 });

  function forgetDrag() {
    const id = drag?.rows[drag.from]?.node.id;
    if (id) setLastDrag(({ count }) => ({ id, count: count + 1 }));
    setDrag(undefined);
  }

  // A sync can add or remove rows under the finger. The list then ends the drag, and so do we.
  const current = drag && hasSameTags(drag.rows, rows) ? drag : undefined;
  const from = current?.from;
  if (drag && !current) forgetDrag();

  function landingAt(spot: DropSpot | undefined) {
    if (from === undefined || !spot) return undefined;
    return landingOf(tree, rows[from]!.node, rows[spot.index]!.node, spot.zone);
  }

  const follow = useStableCallback((distance: number) => {
    if (from === undefined) return;
    const spot = spotUnder(rows, layouts.heightOf, from, distance);
    newestSpot.current = spot;
    setDrag((last) => {
      const isSame = last?.spot.index === spot.index && last.spot.zone === spot.zone;
      return !last || isSame ? last : { ...last, spot };
    });
  });

  useAnimatedReaction(
    () => {
      const isUnderWay = values?.isDraggingCell.get() && values.touchTranslate.get() !== 0;
      return values && isUnderWay ? distanceDragged(values) : undefined;
    },
    (distance, before) => {
      if (distance !== undefined && distance !== before) scheduleOnRN(follow, distance);
    }
  );

  // The list shifts only the rows that it thinks are in view, so this tells it that none are.
  const holdRowsStill = () => values?.viewableIndexMax.set(-1);

  function begin(index: number) {
    if (!values) return;
    holdRowsStill();
    // In a browser the list measures a row wrongly once it has scrolled, so it gets our figures.
    const { offset, length } = layouts.layoutOf(rows, index);
    values.activeCellOffset.set(offset);
    values.activeCellSize.set(length);
    values.touchTranslate.set(0);
    // The list opens no gap, so the dragged tag springs back to where it started.
    values.spacerIndexAnim.set(-1);
    values.placeholderOffset.set(offset);
    newestSpot.current = undefined;
    setDrag({ from: index, spot: { index, zone: "inside" }, rows });
  }

  function finish() {
    values?.activeIndexAnim.set(-1);
    forgetDrag();
  }

  const listProps = {
    dragItemOverflow: true,
    // A browser starts the drag at once, or its first moves are lost. On a phone, 0 allows scrolling.
    activationDistance: Platform.select({ web: 1, default: 0 }),
    onAnimValInit: (listValues) => setValues((first) => first ?? (listValues as DragValues)),
    // On a phone a dragged cell keeps its last offset until it is laid out, so it gets a new key.
    data: rows.map((row): ListRow =>
      row.node.id === lastDrag.id ? { ...row, drags: lastDrag.count } : row
    ),
    keyExtractor: ({ node, drags }) =>
      drags ? `${keys.get(node.id)}:${drags}` : keys.get(node.id)!,
    onDragBegin: begin,
    onRelease() {
      const landing = landingAt(newestSpot.current);
      // The system can take the touch away, for a call or an edge swipe. That is no drop.
      if (!landing || values?.panGestureState.get() === State.CANCELLED) return;
      const { node, place, refusal } = landing;
      if (place) onDrop(node.id, place);
      // Otherwise the tag springs back first.
      if (place && !refusal) {
        values?.touchTranslate.set(0);
        finish();
      }
    },
    onDragEnd: finish,
    // After a quick grab Android may scroll instead, and the list would hold the row for good.
    onScrollBeginDrag: () => drag && finish()
  } satisfies Partial<ListProps>;

  return {
    listProps,
    values,
    holdRowsStill,
    /** In a browser the list misses a touch that is cancelled before it has moved. */
    onPointerCancel: () => values?.isTouchActiveNative.set(false),
    landing: landingAt(current?.spot)
  };
}

function hasSameTags(a: readonly TreeRow[], b: readonly TreeRow[]): boolean {
  return a === b || (a.length === b.length && a.every((row, at) => row.node.id === b[at]!.node.id));
}
