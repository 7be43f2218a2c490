import type { GlyphName } from "@/components/ui/Glyph";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { commandsFor, roomToMove, TAG_COMMANDS, type TagCommand } from "@/logic/tags/tagCommands";
import { tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";

const ICONS: Record<TagCommand, GlyphName> = {
  text: "message-text-outline",
  addPeople: "account-plus-outline",
  addInside: "tag-plus-outline",
  edit: "pencil-outline",
  move: "file-tree-outline",
  up: "arrow-up",
  down: "arrow-down",
  merge: "call-merge",
  delete: "trash-can-outline"
};

interface TagMenuSheetProps {
  tree: TagTree;
  node: TagNode;
  onCommand: (command: TagCommand, id: string) => void;
  onClose: () => void;
}

export function TagMenuSheet({ tree, node, onCommand, onClose }: TagMenuSheetProps) {
  const items = commandsFor(roomToMove(tree, node)).map((command) => ({
    label: TAG_COMMANDS[command],
    icon: ICONS[command],
    danger: command === "delete",
    onPress: () => onCommand(command, node.id)
  }));
  return <MenuSheet title={tagLabel(tree, node.id)} items={items} onClose={onClose} />;
}
