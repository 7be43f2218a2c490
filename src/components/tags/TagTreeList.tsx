import { useState } from "react";
import { StyleSheet, View } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { layout } from "@/components/ui/Layout";
import { SPACE } from "@/constants/tokens";
import { NO_KEYED_ROWS, rekey } from "@/logic/tags/rowKeys";
import { roomToMove } from "@/logic/tags/tagCommands";
import type { Place } from "@/logic/tags/tagRules";
import { isWithin, tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import type { TreeRow } from "@/logic/tags/treeRows";
import { DropCaption, LiftedTag, VacatedRow } from "./DragMarks";
import { trackRowLayouts } from "./rowLayouts";
import { TagCell } from "./TagCell";
import { TAG_ROW_HEIGHT, type TagRowProps } from "./TagRow";
import { useDrawsAhead } from "./useDrawsAhead";
import { useEdgeScroll } from "./useEdgeScroll";
import { useScrollToRow } from "./useScrollToRow";
import { useTreeDrag } from "./useTreeDrag";

const NEVER = -1;
const ROOM_ABOVE = SPACE.xs;
const NO_BOUNCE = { damping: 40, mass: 0.4, stiffness: 900, overshootClamping: true };

interface TagTreeListProps {
  tree: TagTree;
  rows: TreeRow[];
  counts: ReadonlyMap<string, number> | undefined;
  /** A tag that has just changed: it is tinted and brought into view. */
  highlightedId: string | undefined;
  /** A dialog is over the list, which then can't scroll and needs no rows drawn ahead. */
  isCovered: boolean;
  /** Must not change between renders, or every row redraws. */
  onAction: TagRowProps["onAction"];
  onDrop: (id: string, place: Place) => void;
}

export function TagTreeList(props: TagTreeListProps) {
  const { tree, rows, counts, highlightedId, isCovered, onAction, onDrop } = props;
  const [layouts] = useState(() => trackRowLayouts(TAG_ROW_HEIGHT, ROOM_ABOVE));
  const [lastKeyed, setLastKeyed] = useState(NO_KEYED_ROWS);
  const keyed = lastKeyed.rows === rows ? lastKeyed : rekey(lastKeyed, rows, highlightedId);
  if (keyed !== lastKeyed) setLastKeyed(keyed);
  const { listProps, values, landing, holdRowsStill, onPointerCancel } = useTreeDrag(
    tree,
    keyed,
    layouts,
    onDrop
  );
  const { listRef, noteViewable } = useScrollToRow(rows, highlightedId);
  useEdgeScroll(listRef, values, landing !== undefined);
  const drawsAhead = useDrawsAhead(isCovered);

  function lookOf(node: TagNode) {
    if (landing) return isWithin(node, landing.node) ? "traveling" : undefined;
    return node.id === highlightedId ? "highlighted" : undefined;
  }

  function renderItem({ item, drag, isActive }: RenderItemParams<TreeRow>) {
    const { node } = item;
    const aim = landing?.place && landing.over.id === node.id ? landing : undefined;
    return (
      <TagCell
        id={node.id}
        name={node.name}
        label={tagLabel(tree, node.id)}
        depth={node.depth}
        childCount={node.children.length}
        peopleCount={counts?.get(node.id)}
        open={item.open}
        isContext={item.isContext}
        {...roomToMove(tree, node)}
        look={isActive ? "lifted" : lookOf(node)}
        dropZone={aim?.zone}
        isDropRefused={Boolean(aim?.refusal)}
        onGrab={drag}
        onHeight={layouts.noteHeight}
        onAction={onAction}
      />
    );
  }

  return (
    <View style={layout.fill} onPointerCancel={onPointerCancel}>
      <GestureHandlerRootView>
        <DraggableFlatList
          {...listProps}
          ref={listRef}
          testID="tag-tree"
          renderItem={renderItem}
          renderPlaceholder={({ item }) => <VacatedRow node={item.node} />}
          onViewableItemsChanged={({ viewableItems }) => {
            holdRowsStill();
            noteViewable(viewableItems);
          }}
          getItemLayout={(data, index) => layouts.layoutOf(data ?? rows, index)}
          animationConfig={NO_BOUNCE}
          autoscrollThreshold={NEVER}
          initialNumToRender={10}
          windowSize={drawsAhead ? 3 : 1}
          keyboardShouldPersistTaps="handled"
          containerStyle={styles.container}
          contentContainerStyle={styles.content}
        />
      </GestureHandlerRootView>
      {landing && values && (
        <>
          <LiftedTag node={landing.node} values={values} />
          <DropCaption destination={landing.destination} refusal={landing.refusal} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
  // A tag dropped in the room below the rows goes last at the top level.
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.xs,
    paddingTop: ROOM_ABOVE,
    paddingBottom: TAG_ROW_HEIGHT
  }
});
