import { useAccountStorage, useRecordStore } from "@/context/RecordsContext";
import { useTaggingEngine } from "@/context/TaggingContext";
import { useUndoableCommit } from "@/context/UndoContext";
import { isKept } from "@/logic/matching/cards";
import { quoted } from "@/logic/tags/tagNames";
import { describeNewPath, type TagPath } from "@/logic/tags/tagPaths";
import { deleteTag, mergeTag, type ChildrenFate } from "@/logic/tags/tagRemoval";
import { afterCreating, moveTag, type Place } from "@/logic/tags/tagRules";
import { tagLabel, treeWith, type TagNode } from "@/logic/tags/tagTree";
import { describeDeletion, describeMove, tagsInside } from "@/logic/tags/tagWording";
import { treeEdits, type TagDraft } from "@/logic/tags/treeEdits";
import { openTagsOf } from "@/services/openTags";
import { useDraftTags } from "./useDraftTags";

/** Changes to the tree, each one step of Undo. A refused one answers with the reason. */
export function useTagChanges() {
  const engine = useTaggingEngine();
  const records = useRecordStore();
  const commit = useUndoableCommit();
  const draftTags = useDraftTags();
  const openTags = openTagsOf(useAccountStorage());

  const currentTree = () => engine.store.getState().index.tree;
  const links = () => records.all("contactTags").filter(isKept);

  return {
    /** Gives the id of the last level. */
    createPath(path: TagPath) {
      const tree = currentTree();
      const tags = draftTags(tree, path);
      commit(`Created ${describeNewPath(tree, path).what}.`, { tags });
      const { id } = tags.at(-1)!;
      openTags.reveal(currentTree(), id);
      return id;
    },

    move(id: string, place: Place, created: readonly TagDraft[] = []) {
      const tree = currentTree();
      const result = afterCreating(tree, created, (grown) => moveTag(grown, id, place));
      if (!result.ok) return result.message;
      commit(describeMove(treeWith(tree, created), tree.nodes.get(id)!, place), result.edits);
      openTags.reveal(currentTree(), id);
      return undefined;
    },

    merge(id: string, targetId: string, created: readonly TagDraft[]) {
      const tree = currentTree();
      const result = afterCreating(tree, created, (grown) =>
        mergeTag(grown, links(), id, targetId)
      );
      if (!result.ok) return result.message;
      const grown = treeWith(tree, created);
      const [source, target] = [id, targetId].map((each) => quoted(tagLabel(grown, each)));
      commit(`Merged ${source} into ${target}.`, result.edits);
      return undefined;
    },

    remove(node: TagNode, children: ChildrenFate, keepsPeople: boolean) {
      const tree = currentTree();
      const result = deleteTag(tree, links(), node.id, children, keepsPeople);
      if (!result.ok) return result.message;
      const alsoDeleted = children === "delete" ? tagsInside(node) : 0;
      const keptIn = keepsPeople && node.parentId ? tagLabel(tree, node.parentId) : undefined;
      commit(describeDeletion(node, alsoDeleted, result.renamings, keptIn), result.edits);
      return undefined;
    },

    /** Saves the name that the tag is shown with, such as "VIP (2)", so that it stops clashing. */
    keepNumbered({ tag, name }: TagNode) {
      const edits = treeEdits(currentTree(), [{ ...tag, name }]);
      commit(`Kept both. The newer one is named ${quoted(name)}.`, edits);
    }
  };
}
