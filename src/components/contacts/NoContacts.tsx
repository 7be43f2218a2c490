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

export function NoContactsMatch({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState icon="account-search-outline" title="No contacts match">
      <ActionButton kind="second" label="Clear filters" onPress={onClear} />
    </EmptyState>
  );
}
