import { StyleSheet } from "react-native";
import { OutlinedCard } from "@/components/ui/Layout";
import { MenuRow, type MenuRowProps } from "@/components/ui/MenuRow";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { countOf } from "@/logic/counting";
import { quoted } from "@/logic/tags/tagNames";
import type { ChildrenFate } from "@/logic/tags/tagRemoval";
import { tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import { tagsInside, whereIs } from "@/logic/tags/tagWording";

export interface PeopleCounts {
  /** With this very tag. */
  direct: number;
  subtree: number;
}

interface DeleteTagSheetProps {
  tree: TagTree;
  node: TagNode;
  /** Undefined while contacts can't be read. */
  people: PeopleCounts | undefined;
  onDelete: (children: ChildrenFate) => void;
  onClose: () => void;
}

const REASSURANCE = "No contact is deleted, and you can undo this.";

function whoLoses(count: number | undefined, what: string): string {
  if (count === undefined) return `Anyone tagged loses ${what}.`;
  if (count === 0) return `Nobody on this phone loses ${what}.`;
  return `${countOf(count, "person loses", "people lose")} ${what}.`;
}

export function DeleteTagSheet({ tree, node, people, onDelete, onClose }: DeleteTagSheetProps) {
  const title = `Delete ${quoted(tagLabel(tree, node.id))}?`;
  const keep = { label: "Keep it", kind: "second", onPress: onClose } as const;
  const inside = tagsInside(node);

  if (inside === 0) {
    return (
      <QuestionSheet
        title={title}
        message={`${whoLoses(people?.direct, "this tag")} ${REASSURANCE}`}
        answers={[keep, { label: "Delete tag", kind: "danger", onPress: () => onDelete("delete") }]}
        onClose={onClose}
      />
    );
  }

  const staying = `${countOf(inside, "tag stays", "tags stay")}, ${whereIs(tree, node.parentId)}.`;
  return (
    <QuestionSheet
      title={title}
      message={`It has ${countOf(inside, "tag")} inside. ${REASSURANCE}`}
      answers={[keep]}
      onClose={onClose}
    >
      <Option
        icon="arrow-up-left"
        label="Move its children up"
        detail={`${staying} ${whoLoses(people?.direct, quoted(node.name))}`}
        onPress={() => onDelete("moveUp")}
      />
      <Option
        danger
        icon="trash-can-outline"
        label="Delete its children too"
        detail={`${countOf(inside + 1, "tag")} go. ${whoLoses(people?.subtree, "a tag")}`}
        onPress={() => onDelete("delete")}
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
