import { useState } from "react";
import { TagPickerSheet } from "@/components/tags/TagPickerSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { UnsavedChangesSheet } from "@/components/ui/UnsavedChangesSheet";
import {
  coverageAfter,
  coverageOf,
  cycleTag,
  NO_TAG_CHANGES,
  withNewTags,
  type NewTag,
  type TagChanges
} from "@/logic/contacts/bulkTagging";
import { formatNumber } from "@/logic/counting";
import type { TagNode, TagTree } from "@/logic/tags/tagTree";

export interface BulkTagging {
  tree: TagTree;
  /** "Ana Diaz", or "12 people". */
  who: string;
  peopleCount: number;
  holders: ReadonlyMap<string, number>;
  newTag: (name: string) => NewTag;
  /** Returns why not, if the changes can't be saved. */
  onSave: (changes: TagChanges) => string | undefined;
}

interface BulkTagSheetProps extends BulkTagging {
  onClose: () => void;
  /** Called just after `onClose`, when something was saved. */
  onSaved?: () => void;
}

export function BulkTagSheet(props: BulkTagSheetProps) {
  const { tree, who, peopleCount, holders, newTag, onSave, onClose, onSaved } = props;
  const [changes, setChanges] = useState(NO_TAG_CHANGES);
  const [error, setError] = useState<string>();
  const [leaving, setLeaving] = useState(false);
  const grown = withNewTags(tree, changes.created);
  const changed = changes.add.length + changes.remove.length + changes.created.length > 0;

  function choiceFor({ id }: TagNode) {
    const count = holders.get(id) ?? 0;
    const now = coverageOf(count, peopleCount);
    const checked = coverageAfter(changes, id, now);
    const share =
      now === true ? "All have it" : `${formatNumber(count)} of ${formatNumber(peopleCount)}`;
    const standing = now && peopleCount > 1 ? share : undefined;
    return {
      checked,
      detail: checked === now ? standing : checked ? "Will be added" : "Will be removed",
      onPress: () => setChanges(cycleTag(changes, id, now))
    };
  }

  function create(name: string) {
    const tag = newTag(name);
    const created = [...changes.created, tag];
    const ruling = withNewTags(tree, created);
    setError(ruling.ok ? undefined : ruling.message);
    if (ruling.ok) setChanges({ ...changes, created, add: [...changes.add, tag.id] });
  }

  function save() {
    const refusal = changed ? onSave(changes) : undefined;
    setError(refusal);
    if (refusal) return;
    onClose();
    if (changed) onSaved?.();
  }

  if (leaving) return <UnsavedChangesSheet onStay={() => setLeaving(false)} onLeave={onClose} />;
  return (
    <TagPickerSheet
      title={`Tags for ${who}`}
      tree={grown.ok ? grown.tree : tree}
      choiceFor={choiceFor}
      revealIds={[...holders.keys()]}
      error={error}
      onCreate={create}
      onClose={changed ? () => setLeaving(true) : onClose}
      footer={<ActionButton label="Save tags" onPress={save} />}
    />
  );
}
