import { useState } from "react";
import { quoted } from "@/logic/tags/tagNames";
import type { DraftTags } from "@/logic/tags/tagPaths";
import { tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import type { TagDraft } from "@/logic/tags/treeEdits";
import { DeleteTagSheet, type DeleteTagSheetProps } from "./DeleteTagSheet";
import { MergeTagSheet, type MergeTagSheetProps } from "./MergeTagSheet";
import { ParentPickerSheet } from "./ParentPickerSheet";

interface MoveTagSheetProps {
  tree: TagTree;
  node: TagNode;
  draftTags: DraftTags;
  /** Answers with the reason if the move is refused. */
  onMove: (parentId: string | null, created?: readonly TagDraft[]) => string | undefined;
  onClose: () => void;
}

export type TagDialogProps =
  | ({ kind: "move" } & MoveTagSheetProps)
  | ({ kind: "merge" } & MergeTagSheetProps)
  | ({ kind: "delete" } & DeleteTagSheetProps);

export function TagDialog(props: TagDialogProps) {
  if (props.kind === "delete") return <DeleteTagSheet {...props} />;
  return props.kind === "merge" ? <MergeTagSheet {...props} /> : <MoveTagSheet {...props} />;
}

function MoveTagSheet({ tree, node, draftTags, onMove, onClose }: MoveTagSheetProps) {
  const [refusal, setRefusal] = useState<string>();
  return (
    <ParentPickerSheet
      title={`Move ${quoted(tagLabel(tree, node.id))} to…`}
      {...{ tree, draftTags, onClose }}
      parentId={node.parentId}
      error={refusal}
      onPick={(parentId, created) => setRefusal(onMove(parentId, created))}
    />
  );
}
