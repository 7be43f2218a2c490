import { useState } from "react";
import { CategoryNameSheet } from "@/components/templates/CategoryNameSheet";
import { CategoryRow } from "@/components/templates/CategoryRow";
import { moveMenuItems } from "@/components/templates/moveMenuItems";
import { ReorderList } from "@/components/templates/ReorderList";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { Page } from "@/components/ui/Page";
import { QuestionSheet } from "@/components/ui/QuestionSheet";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { useCategories } from "@/hooks/templates/useCategories";
import { useTemplateGroups } from "@/hooks/templates/useTemplateGroups";
import { countTemplatesIn } from "@/logic/templates/categoryRules";

export default function CategoriesRoute() {
  const goBack = useGoBack("/templates");
  const groups = useTemplateGroups();
  const { categories, name, move, remove } = useCategories();
  const [open, setOpen] = useState<{ sheet: "menu" | "name" | "delete"; id?: string }>();
  const position = categories.findIndex((one) => one.id === open?.id);
  const category = categories[position];
  const close = () => setOpen(undefined);

  return (
    <Page
      list
      title="Categories"
      onBack={goBack}
      footer={
        <ActionButton icon="plus" label="New category" onPress={() => setOpen({ sheet: "name" })} />
      }
    >
      {categories.length === 0 ? (
        <EmptyState
          icon="folder-outline"
          title="No categories yet"
          message="Make one for each kind of message, such as Invitations or Follow-ups."
        />
      ) : (
        <ReorderList
          items={categories}
          keyOf={(one) => one.id}
          onMove={move}
          renderRow={(one, grab) => (
            <CategoryRow
              name={one.name}
              templateCount={countTemplatesIn(groups, one.id)}
              onGrab={grab}
              onMenu={() => setOpen({ sheet: "menu", id: one.id })}
            />
          )}
        />
      )}
      {open?.sheet === "name" && (
        <CategoryNameSheet
          currentName={category?.name}
          onSave={(typed) => name(typed, category?.id).refusal}
          onClose={close}
        />
      )}
      {open?.sheet === "menu" && category && (
        <MenuSheet
          title={category.name}
          onClose={close}
          items={[
            {
              label: "Rename",
              icon: "pencil-outline",
              onPress: () => setOpen({ ...open, sheet: "name" })
            },
            ...moveMenuItems(position, categories.length, (to) => move(position, to)),
            {
              label: "Delete category",
              icon: "trash-can-outline",
              danger: true,
              onPress: () => setOpen({ ...open, sheet: "delete" })
            }
          ]}
        />
      )}
      {open?.sheet === "delete" && category && (
        <QuestionSheet
          title={`Delete “${category.name}”?`}
          message="Its templates are kept, and become uncategorised."
          onClose={close}
          answers={[
            { label: "Keep category", onPress: close },
            { label: "Delete category", kind: "danger", onPress: () => remove(category) }
          ]}
        />
      )}
    </Page>
  );
}
