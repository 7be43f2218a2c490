import { useState } from "react";
import type { TagDialogProps } from "@/components/tags/TagDialog";
import { useNotFound, useTagIndex } from "@/context/TaggingContext";
import { deletionCost } from "@/logic/tags/deletionCosts";
import type { ChildrenFate } from "@/logic/tags/tagRemoval";
import type { TagNode } from "@/logic/tags/tagTree";
import { showNotice } from "@/services/notices";
import { useDraftTags } from "./useDraftTags";
import { useContactsAreRead } from "./useContactsAreRead";
import { useTagChanges } from "./useTagChanges";

interface Asked {
  kind: TagDialogProps["kind"];
  id: string;
  targetId?: string;
}

/** Move to, Merge into and Delete. `onRemoved` runs once the tag has been merged or deleted. */
export function useTagDialogs(onRemoved?: () => void) {
  const index = useTagIndex();
  const contactsAreRead = useContactsAreRead();
  const changes = useTagChanges();
  const draftTags = useDraftTags();
  const [asked, setAsked] = useState<Asked>();
  const notFound = useNotFound(asked?.kind === "delete");

  const { tree } = index;
  const onClose = () => setAsked(undefined);
  const askedNode = asked && tree.nodes.get(asked.id);
  // Another phone deleted it. If it comes back, the dialog must not come back with it.
  if (asked && !askedNode) onClose();

  function finishRemoval(refusal: string | undefined) {
    onClose();
    if (refusal) showNotice(refusal);
    else onRemoved?.();
  }

  function dialogFor({ kind, targetId }: Asked, node: TagNode): TagDialogProps {
    const shared = { tree, node, onClose };
    if (kind === "move") {
      return {
        ...{ kind, draftTags, ...shared },
        onMove(parentId, created) {
          const staysPut = parentId === node.parentId;
          const refusal = staysPut ? undefined : changes.move(node.id, { parentId }, created);
          if (!refusal) onClose();
          return refusal;
        }
      };
    }
    if (kind === "merge") {
      return {
        ...{ kind, draftTags, targetId, ...shared },
        peopleCount: contactsAreRead ? (index.subtrees.get(node.id)?.count ?? 0) : undefined,
        onMerge: (into, created) => finishRemoval(changes.merge(node.id, into, created))
      };
    }
    const costOf = (children: ChildrenFate) =>
      contactsAreRead ? deletionCost(index, notFound, node, children) : undefined;
    return {
      ...{ kind, ...shared },
      costs: { moveUp: costOf("moveUp"), delete: costOf("delete") },
      onDelete: (children, keepsPeople) =>
        finishRemoval(changes.remove(node, children, keepsPeople))
    };
  }

  return {
    ask: (kind: Asked["kind"], id: string, targetId?: string) => setAsked({ kind, id, targetId }),
    dialog: asked && askedNode && dialogFor(asked, askedNode)
  };
}
