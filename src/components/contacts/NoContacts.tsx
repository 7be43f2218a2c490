import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";

export function NoContactsYet({ onAdd }: { onAdd: () => void }) {
  return (
    <EmptyState
      icon="account-plus-outline"
      title="No contacts yet"
      message="People in your phone's address book show up here, ready to tag and text."
    >
      <ActionButton label="Add a contact" onPress={onAdd} />
    </EmptyState>
  );
}

const HOW_TO_TAG = "Nobody has this tag yet. Clear the filter, choose Select, then Add tags.";

interface NoContactsMatchProps {
  isEmptyTag: boolean;
  onClear: () => void;
}

export function NoContactsMatch({ isEmptyTag, onClear }: NoContactsMatchProps) {
  return (
    <EmptyState
      icon="account-search-outline"
      title="No contacts match"
      message={isEmptyTag ? HOW_TO_TAG : undefined}
    >
      <ActionButton kind="second" label="Clear filters" onPress={onClear} />
    </EmptyState>
  );
}
