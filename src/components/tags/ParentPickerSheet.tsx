import { Glyph } from "@/components/ui/Glyph";
import { MenuRow } from "@/components/ui/MenuRow";
import type { DraftTags } from "@/logic/tags/tagPaths";
import type { TagTree } from "@/logic/tags/tagTree";
import type { TagDraft } from "@/logic/tags/treeEdits";
import { TagPickerSheet } from "./TagPickerSheet";

interface ParentPickerSheetProps {
  title: string;
  tree: TagTree;
  parentId: string | null;
  /** Left out, with its subtree. */
  hiddenId?: string;
  error?: string;
  draftTags: DraftTags;
  /** `created` holds the new levels of a typed path, which the caller is to store. */
  onPick: (parentId: string | null, created?: readonly TagDraft[]) => void;
  onClose: () => void;
}

export function ParentPickerSheet(props: ParentPickerSheetProps) {
  const { parentId, draftTags, onPick, ...sheet } = props;
  return (
    <TagPickerSheet
      {...sheet}
      revealIds={parentId === null ? [] : [parentId]}
      onCreate={(path) => {
        const created = draftTags(sheet.tree, path);
        onPick(created.at(-1)!.id, created);
      }}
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
