import { QuestionSheet } from "@/components/ui/QuestionSheet";

interface DeleteCategorySheetProps {
  name: string;
  onDelete: () => void;
  onClose: () => void;
}

export function DeleteCategorySheet({ name, onDelete, onClose }: DeleteCategorySheetProps) {
  return (
    <QuestionSheet
      title={`Delete “${name}”?`}
      message="Its templates are kept, and become uncategorised."
      onClose={onClose}
      answers={[
        { label: "Keep category", onPress: onClose },
        { label: "Delete category", kind: "danger", onPress: onDelete }
      ]}
    />
  );
}
