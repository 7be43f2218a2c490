import { useState } from "react";
import { quoted } from "@/logic/tags/tagNames";
import type { ChildrenFate } from "@/logic/tags/tagRemoval";
import { tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import { DeleteTagSheet, type PeopleCounts } from "./DeleteTagSheet";
import { MergeTagSheet } from "./MergeTagSheet";
import { ParentPickerSheet } from "./ParentPickerSheet";

export interface TagDialogProps {
  kind: "move" | "merge" | "delete";
  tree: TagTree;
  node: TagNode;
  people: PeopleCounts | undefined;
  /** Answers with the reason if the move is refused. */
  onMove: (parentId: string | null) => string | undefined;
  onMerge: (targetId: string) => void;
  onDelete: (children: ChildrenFate) => void;
  onClose: () => void;
}

export function TagDialog({ kind, people, onMove, onMerge, onDelete, ...shared }: TagDialogProps) {
  const [refusal, setRefusal] = useState<string>();
  const { tree, node, onClose } = shared;

  if (kind === "delete") return <DeleteTagSheet {...shared} people={people} onDelete={onDelete} />;
  if (kind === "merge") {
    return <MergeTagSheet {...shared} peopleCount={people?.subtree} onMerge={onMerge} />;
  }
  return (
    <ParentPickerSheet
      title={`Move ${quoted(tagLabel(tree, node.id))} to…`}
      tree={tree}
      parentId={node.parentId}
      error={refusal}
      onPick={(parentId) => setRefusal(onMove(parentId))}
      onClose={onClose}
    />
  );
}
