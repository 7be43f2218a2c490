import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";

interface NoContactsProps {
  hasContacts: boolean;
  /** Given when the filter is one tag that nobody has. */
  onAddPeople?: () => void;
  onAddContact: () => void;
  onClear: () => void;
}

/** Why the Contacts tab lists nobody, and what to do about it. */
export function NoContacts({ hasContacts, onAddPeople, onAddContact, onClear }: NoContactsProps) {
  if (!hasContacts) {
    return (
      <EmptyState
        icon="account-plus-outline"
        title="No contacts yet"
        message="People in your phone's address book show up here, ready to tag and text."
      >
        <ActionButton label="Add a contact" onPress={onAddContact} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="account-search-outline"
      title="No contacts match"
      message={onAddPeople && "Nobody has this tag yet."}
    >
      {onAddPeople && (
        <ActionButton
          kind="second"
          icon="account-plus-outline"
          label="Add people"
          onPress={onAddPeople}
        />
      )}
      <ActionButton
        kind={onAddPeople ? "link" : "second"}
        label="Clear filters"
        onPress={onClear}
      />
    </EmptyState>
  );
}
