import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { ContactsGate, type ContactsGateProps } from "./ContactsGate";

interface MissingContactProps {
  /** The reason, when it is that the address book can't be read. */
  gate?: ContactsGateProps;
  onBack: () => void;
}

export function MissingContact({ gate, onBack }: MissingContactProps) {
  return (
    <Page list title="Contact" onBack={onBack}>
      {gate ? (
        <ContactsGate {...gate} />
      ) : (
        <EmptyState
          icon="account-question-outline"
          title="This contact isn't here"
          message="They may have been deleted or merged in your address book. Look for them in Contacts."
        >
          <ActionButton label="Go back" onPress={onBack} />
        </EmptyState>
      )}
    </Page>
  );
}
