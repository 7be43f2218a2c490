import { useState } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Field } from "@/components/ui/Field";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { Sheet } from "@/components/ui/Sheet";
import { moveMenuItems } from "./ReorderList";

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

interface CategoryNameSheetProps {
  /** Undefined for a new category. */
  currentName?: string;
  /** Returns why the name is refused, if it is. */
  onSave: (name: string) => string | undefined;
  onClose: () => void;
}

export function CategoryNameSheet({ currentName, onSave, onClose }: CategoryNameSheetProps) {
  const [name, setName] = useState(currentName ?? "");
  const [error, setError] = useState<string>();

  function save() {
    const refusal = onSave(name);
    if (refusal === undefined) onClose();
    else setError(refusal);
  }

  return (
    <Sheet
      title={currentName === undefined ? "New category" : "Rename category"}
      onClose={onClose}
      footer={<ActionButton label="Save category" onPress={save} />}
    >
      <Field
        autoFocus
        label="Category name"
        value={name}
        error={error}
        onChangeText={setName}
        onSubmitEditing={save}
      />
    </Sheet>
  );
}

interface DeleteCategorySheetProps {
  name: string;
  onDelete: () => void;
  onClose: () => void;
}

export function DeleteCategorySheet({ name, onDelete, onClose }: DeleteCategorySheetProps) {
  return (
    <QuestionSheet
      title={`Delete “${name}”?`}
      message="Its templates are kept, and become uncategorized."
      onClose={onClose}
      answers={[
        { label: "Keep category", onPress: onClose },
        { label: "Delete category", kind: "danger", onPress: onDelete }
      ]}
    />
  );
}
