import { useState } from "react";
import { UnsavedChangesSheet } from "@/components/ui/UnsavedChangesSheet";
import { contactIdsAt, contactsAt } from "@/logic/contacts/listOrder";
import { NOBODY_SELECTED, selectedPositions, withSelected } from "@/logic/contacts/selection";
import { countPeople } from "@/logic/counting";
import { tagLabel } from "@/logic/tags/tagTree";
import { PickPeopleSheet, type PickList } from "./PickPeopleSheet";

export interface AddPeopleSheetProps {
  list: PickList;
  tagId: string;
  /** Returns why not, if they can't be added. */
  onAdd: (contactIds: readonly string[]) => string | undefined;
  onClose: () => void;
}

/** Picks from the people who are not in a tag yet, and adds them to it. */
export function AddPeopleSheet({ list, tagId, onAdd, onClose }: AddPeopleSheetProps) {
  const { directory, tree } = list.index;
  const [selection, setSelection] = useState(NOBODY_SELECTED);
  const [error, setError] = useState<string>();
  const [leaving, setLeaving] = useState(false);
  const chosen = selectedPositions(selection, directory);

  function add() {
    const refusal = onAdd(contactIdsAt(directory, chosen));
    setError(refusal);
    if (!refusal) onClose();
  }

  if (leaving) return <UnsavedChangesSheet onStay={() => setLeaving(false)} onLeave={onClose} />;
  return (
    <PickPeopleSheet
      {...{ list, error }}
      title={`Add people to ${tagLabel(tree, tagId)}`}
      withoutTagId={tagId}
      picked={contactsAt(directory, chosen)}
      onPick={(people) => setSelection(withSelected(NOBODY_SELECTED, people, true))}
      done={{
        label: chosen.length > 0 ? `Add ${countPeople(chosen.length)}` : "Add",
        disabled: chosen.length === 0,
        onPress: add
      }}
      onClose={chosen.length > 0 ? () => setLeaving(true) : onClose}
    />
  );
}
