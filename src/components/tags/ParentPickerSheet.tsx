import { Glyph } from "@/components/ui/Glyph";
import { MenuRow } from "@/components/ui/MenuRow";
import type { TagTree } from "@/logic/tags/tagTree";
import { TagPickerSheet } from "./TagPickerSheet";

interface ParentPickerSheetProps {
  title: string;
  tree: TagTree;
  parentId: string | null;
  /** Left out, with its subtree. */
  hiddenId?: string;
  error?: string;
  onPick: (parentId: string | null) => void;
  onClose: () => void;
}

export function ParentPickerSheet({ parentId, onPick, ...sheet }: ParentPickerSheetProps) {
  return (
    <TagPickerSheet
      {...sheet}
      revealIds={parentId === null ? [] : [parentId]}
      header={
        <MenuRow
          icon="arrow-collapse-left"
          label="Top level"
          detail={parentId === null ? "Current place" : undefined}
          endIcon={parentId === null ? "check" : undefined}
          onPress={() => onPick(null)}
        />
      }
      choiceFor={({ id }) => ({
        onPress: () => onPick(id),
        ...(id === parentId && {
          detail: "Current place",
          mark: <Glyph name="check" tone="muted" />
        })
      })}
    />
  );
}
