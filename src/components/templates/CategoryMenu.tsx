import { MenuSheet } from "@/components/ui/MenuSheet";
import { moveMenuItems } from "./moveMenuItems";

interface CategoryMenuProps {
  name: string;
  position: number;
  categoryCount: number;
  onRename: () => void;
  onMove: (position: number) => void;
  onDelete: () => void;
  onClose: () => void;
}

export function CategoryMenu(props: CategoryMenuProps) {
  const { name, position, categoryCount, onRename, onMove, onDelete, onClose } = props;
  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        { label: "Rename", icon: "pencil-outline", onPress: onRename },
        ...moveMenuItems(position, categoryCount, onMove),
        { label: "Delete category", icon: "trash-can-outline", danger: true, onPress: onDelete }
      ]}
    />
  );
}
