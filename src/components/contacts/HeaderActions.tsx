import { ActionButton } from "@/components/ui/ActionButton";
import { IconAction } from "@/components/ui/IconAction";

interface HeaderActionsProps {
  hasContacts: boolean;
  isSelecting: boolean;
  listedCount: number;
  allInView: boolean;
  onAdd: () => void;
  onSelect: () => void;
  onToggleAll: () => void;
  onStopSelecting: () => void;
}

/** One component for both states, so that a button keeps the focus when selecting starts or stops. */
export function HeaderActions(props: HeaderActionsProps) {
  const { hasContacts, isSelecting, listedCount, allInView } = props;
  return isSelecting ? (
    <>
      <ActionButton
        kind="link"
        label={allInView ? "Deselect all" : "Select all"}
        disabled={listedCount === 0}
        onPress={props.onToggleAll}
      />
      <IconAction icon="close" label="Stop selecting" onPress={props.onStopSelecting} />
    </>
  ) : (
    <>
      {hasContacts && <ActionButton kind="link" label="Select" onPress={props.onSelect} />}
      <IconAction icon="plus" label="Add contact" onPress={props.onAdd} />
    </>
  );
}
