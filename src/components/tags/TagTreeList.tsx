import { StyleSheet, View } from "react-native";
import DraggableFlatList, { type RenderItemParams } from "react-native-draggable-flatlist";
import { layout } from "@/components/ui/Layout";
import { SPACE } from "@/constants/tokens";
import { reachOf } from "@/logic/tags/tagCommands";
import type { Place } from "@/logic/tags/tagRules";
import { isWithin, tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import { describePlace } from "@/logic/tags/tagWording";
import type { TreeRow } from "@/logic/tags/treeRows";
import { DropCaption } from "./DropCaption";
import { LiftedTag } from "./LiftedTag";
import { TagCell } from "./TagCell";
import { TAG_ROW_HEIGHT, type TagRowProps } from "./TagRow";
import { useScrollToRow } from "./useScrollToRow";
import { useSteadyCallback } from "./useSteadyCallback";
import { useTreeDrag } from "./useTreeDrag";
import { VacatedRow } from "./VacatedRow";

const NO_BOUNCE = { damping: 40, mass: 0.4, stiffness: 900, overshootClamping: true };

interface TagTreeListProps {
  tree: TagTree;
  rows: TreeRow[];
  counts: ReadonlyMap<string, number> | undefined;
  /** A tag that has just changed: it is tinted and brought into view. */
  spotlightId: string | undefined;
  onAction: TagRowProps["onAction"];
  onDrop: (id: string, place: Place) => void;
}

export function TagTreeList({ tree, rows, counts, spotlightId, ...events }: TagTreeListProps) {
  const { listProps, frameRef, values, landing, ...drag } = useTreeDrag(tree, rows, events.onDrop);
  const { listRef, noteViewable, onScrollToIndexFailed } = useScrollToRow(rows, spotlightId);
  const onAction = useSteadyCallback(events.onAction);

  function lookOf(node: TagNode) {
    if (landing) return isWithin(node, landing.node) ? "travelling" : undefined;
    return node.id === spotlightId ? "spotlit" : undefined;
  }

  function renderItem({ item, drag: startDrag, isActive }: RenderItemParams<TreeRow>) {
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
        {...reachOf(tree, node)}
        look={isActive ? "lifted" : lookOf(node)}
        dropZone={aim?.zone}
        isDropRefused={Boolean(aim?.refusal)}
        startDrag={startDrag}
        onGrab={drag.grab}
        onHeight={drag.noteHeight}
        onAction={onAction}
      />
    );
  }

  return (
    <View ref={frameRef} collapsable={false} style={layout.fill}>
      <DraggableFlatList
        {...listProps}
        ref={listRef}
        testID="tag-tree"
        data={rows}
        renderItem={renderItem}
        renderPlaceholder={({ item }) => <VacatedRow node={item.node} />}
        onViewableItemsChanged={({ viewableItems }) => {
          drag.holdRowsStill();
          noteViewable(viewableItems);
        }}
        onScrollToIndexFailed={onScrollToIndexFailed}
        animationConfig={NO_BOUNCE}
        autoscrollThreshold={TAG_ROW_HEIGHT / 2}
        autoscrollSpeed={4 * TAG_ROW_HEIGHT}
        initialNumToRender={12}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.container}
        contentContainerStyle={styles.content}
      />
      {landing && values && (
        <>
          <LiftedTag node={landing.node} values={values} />
          <DropCaption
            destination={landing.place && describePlace(tree, landing.node.id, landing.place)}
            refusal={landing.refusal}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: "hidden" },
  // The room above and below the rows is where a tag is dropped to come first or last.
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACE.xs,
    paddingTop: SPACE.lg,
    paddingBottom: TAG_ROW_HEIGHT
  }
});
