import { useAccountStorage } from "@/context/RecordsContext";
import { useTagTree } from "@/context/TaggingContext";
import { useUndoableCommit } from "@/context/UndoContext";
import { moveTag, type Place } from "@/logic/tags/tagRules";
import { describeMove } from "@/logic/tags/tagWording";
import { openTagsOf } from "@/services/openTags";

/** Moves a tag with Undo on offer, and answers with the reason if it is refused. */
export function useMoveTag(): (id: string, place: Place) => string | undefined {
  const tree = useTagTree();
  const commit = useUndoableCommit();
  const openTags = openTagsOf(useAccountStorage());

  return (id, place) => {
    const ruling = moveTag(tree, id, place);
    if (!ruling.ok) return ruling.message;
    commit(describeMove(tree, tree.nodes.get(id)!, place), ruling.edits);
    openTags.reveal(tree, id, place.parentId);
    return undefined;
  };
}
