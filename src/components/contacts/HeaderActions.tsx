import { useWindowDimensions } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { IconAction } from "@/components/ui/IconAction";
import { useFontScale } from "@/components/ui/useFontScale";

const SORTS = {
  az: { name: "A–Z", icon: "sort-alphabetical-ascending", other: "added" },
  added: { name: "Date added", icon: "sort-clock-descending-outline", other: "az" }
} as const;
const WIDTH_FOR_SORT_NAME = 375;

interface HeaderActionsProps {
  hasContacts: boolean;
  sortMode: keyof typeof SORTS;
  isSelecting: boolean;
  /** Only a searched or filtered list can be selected whole. */
  canSelectAll: boolean;
  allSelected: boolean;
  onSort: (sortMode: keyof typeof SORTS) => void;
  onAdd: () => void;
  onSelect: () => void;
  onToggleAll: () => void;
  onStopSelecting: () => void;
}

/** One component for both states, so that a button keeps the focus when selecting starts or stops. */
export function HeaderActions(props: HeaderActionsProps) {
  const { hasContacts, isSelecting, canSelectAll, allSelected } = props;
  const isWide = useWindowDimensions().width / useFontScale() >= WIDTH_FOR_SORT_NAME;
  const { name, icon, other } = SORTS[props.sortMode];
  const label = `Sorted by ${name}. Sort by ${SORTS[other].name}`;
  const sort = () => props.onSort(other);

  return (
    <>
      {hasContacts &&
        (isWide && !(isSelecting && canSelectAll) ? (
          <ActionButton kind="link" icon={icon} label={name} spokenLabel={label} onPress={sort} />
        ) : (
          <IconAction {...{ icon, label }} onPress={sort} />
        ))}
      {isSelecting
        ? canSelectAll && (
            <ActionButton
              kind="link"
              label={allSelected ? "Deselect all" : "Select all"}
              onPress={props.onToggleAll}
            />
          )
        : hasContacts && <ActionButton kind="link" label="Select" onPress={props.onSelect} />}
      {isSelecting ? (
        <IconAction icon="close" label="Stop selecting" onPress={props.onStopSelecting} />
      ) : (
        <IconAction icon="plus" label="Add contact" onPress={props.onAdd} />
      )}
    </>
  );
}
