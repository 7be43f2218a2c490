import { childrenOf, type TagNode, type TagTree } from "./tagTree";

/** Everything that can be done to a tag, in the order that its menu lists them. */
export const TAG_COMMANDS = {
  text: "Text these people",
  addPeople: "Add people",
  addInside: "Add tag inside",
  edit: "Rename or edit",
  move: "Move to…",
  up: "Move up",
  down: "Move down",
  merge: "Merge into…",
  delete: "Delete"
} as const;

export type TagCommand = keyof typeof TAG_COMMANDS;

export interface RoomToMove {
  isFirst: boolean;
  isLast: boolean;
  isOnlyTag: boolean;
}

export function roomToMove(tree: TagTree, node: TagNode): RoomToMove {
  const siblings = childrenOf(tree, node.parentId);
  const isOnlyTag = tree.order.length === 1;
  return { isFirst: siblings[0] === node, isLast: siblings.at(-1) === node, isOnlyTag };
}

export function commandsFor({ isFirst, isLast, isOnlyTag }: RoomToMove): TagCommand[] {
  const isPointless: Partial<Record<TagCommand, boolean>> = {
    up: isFirst,
    down: isLast,
    move: isOnlyTag,
    merge: isOnlyTag
  };
  return (Object.keys(TAG_COMMANDS) as TagCommand[]).filter((command) => !isPointless[command]);
}
