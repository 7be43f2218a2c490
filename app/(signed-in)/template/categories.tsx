import { useState } from "react";
import { CategoryMenu } from "@/components/templates/CategoryMenu";
import { CategoryNameSheet } from "@/components/templates/CategoryNameSheet";
import { CategoryRow } from "@/components/templates/CategoryRow";
import { DeleteCategorySheet } from "@/components/templates/DeleteCategorySheet";
import { ReorderList } from "@/components/templates/ReorderList";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { useCategories } from "@/hooks/templates/useCategories";
import { useTemplateGroups } from "@/hooks/templates/useTemplateGroups";
import { countTemplatesIn } from "@/logic/templates/categoryRules";

export default function CategoriesRoute() {
  const goBack = useGoBack("/templates");
  const groups = useTemplateGroups();
  const { categories, saveName, move, remove } = useCategories();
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
          onSave={(typed) => saveName(typed, category?.id).refusal}
          onClose={close}
        />
      )}
      {open?.sheet === "menu" && category && (
        <CategoryMenu
          name={category.name}
          position={position}
          categoryCount={categories.length}
          onRename={() => setOpen({ ...open, sheet: "name" })}
          onMove={(to) => move(position, to)}
          onDelete={() => setOpen({ ...open, sheet: "delete" })}
          onClose={close}
        />
      )}
      {open?.sheet === "delete" && category && (
        <DeleteCategorySheet
          name={category.name}
          onDelete={() => remove(category)}
          onClose={close}
        />
      )}
    </Page>
  );
}
