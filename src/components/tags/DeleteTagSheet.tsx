import { useState } from "react";
import { StyleSheet } from "react-native";
import { Callout } from "@/components/ui/Callout";
import { OutlinedCard } from "@/components/ui/Layout";
import { MenuRow, type MenuRowProps } from "@/components/ui/MenuRow";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { countOf } from "@/logic/counting";
import { describeCost, type DeletionCost } from "@/logic/tags/deletionCosts";
import { quoted } from "@/logic/tags/tagNames";
import type { ChildrenFate } from "@/logic/tags/tagRemoval";
import { tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import { describeChildrenMoving, tagsInside } from "@/logic/tags/tagWording";

export interface DeleteTagSheetProps {
  tree: TagTree;
  node: TagNode;
  /** Undefined while contacts can't be read. */
  costs: Record<ChildrenFate, DeletionCost | undefined>;
  onDelete: (children: ChildrenFate, keepsPeopleInParent: boolean) => void;
  onClose: () => void;
}

const REASSURANCE = "No contact is deleted, and you can undo this.";

export function DeleteTagSheet({ tree, node, costs, onDelete, onClose }: DeleteTagSheetProps) {
  const [keepsPeople, setKeepsPeople] = useState(false);
  const title = `Delete ${quoted(tagLabel(tree, node.id))}?`;
  const cancel = { label: "Keep it", kind: "second", onPress: onClose } as const;
  const inside = tagsInside(node);
  const parent = node.parentId === null ? undefined : quoted(tagLabel(tree, node.parentId));
  const costOf = (children: ChildrenFate, what: string) =>
    describeCost(costs[children], what, keepsPeople ? undefined : parent);

  const { leavingParent = 0, elsewhere = 0 } = costs.delete ?? {};
  const mayLeaveParent = !costs.delete || leavingParent + elsewhere > 0;
  const keepPeople = parent && mayLeaveParent && (
    <MenuRow
      role="checkbox"
      aria-checked={keepsPeople}
      icon={keepsPeople ? "check-circle" : "checkbox-blank-circle-outline"}
      label={`Keep its people in ${parent}`}
      onPress={() => setKeepsPeople(!keepsPeople)}
    />
  );

  if (inside === 0) {
    const cost = costOf("delete", "this tag");
    return (
      <QuestionSheet
        title={title}
        message={elsewhere > 0 ? REASSURANCE : `${cost} ${REASSURANCE}`}
        answers={[
          cancel,
          { label: "Delete tag", kind: "danger", onPress: () => onDelete("delete", keepsPeople) }
        ]}
        onClose={onClose}
      >
        {elsewhere > 0 && <Callout tone="warning" message={cost} />}
        {keepPeople}
      </QuestionSheet>
    );
  }

  return (
    <QuestionSheet
      title={title}
      message={`It has ${countOf(inside, "tag")} inside. ${REASSURANCE}`}
      answers={[cancel]}
      onClose={onClose}
    >
      {keepPeople}
      <Option
        icon="arrow-up-left"
        label="Move its children up"
        detail={`${describeChildrenMoving(tree, node)} ${costOf("moveUp", quoted(node.name))}`}
        onPress={() => onDelete("moveUp", keepsPeople)}
      />
      <Option
        danger
        icon="trash-can-outline"
        label="Delete its children too"
        detail={`${countOf(inside + 1, "tag")} go. ${costOf("delete", "a tag")}`}
        onPress={() => onDelete("delete", keepsPeople)}
      />
    </QuestionSheet>
  );
}

function Option(props: MenuRowProps) {
  return (
    <OutlinedCard style={styles.option}>
      <MenuRow {...props} />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({ option: { paddingVertical: 4 } });
