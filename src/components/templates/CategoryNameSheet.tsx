import { useState } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Field } from "@/components/ui/Field";
import { Sheet } from "@/components/ui/Sheet";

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
