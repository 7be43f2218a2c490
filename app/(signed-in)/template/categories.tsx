import { useState } from "react";
import { View } from "react-native";
import { UndoBar } from "@/components/tags/UndoBar";
import { UndoButton } from "@/components/tags/UndoButton";
import {
  CategoryMenu,
  CategoryNameSheet,
  DeleteCategorySheet
} from "@/components/templates/CategorySheets";
import { ReorderList } from "@/components/templates/ReorderList";
import { ActionButton } from "@/components/ui/ActionButton";
import { DragHandle } from "@/components/ui/DragHandle";
import { EmptyState } from "@/components/ui/EmptyState";
import { layout, Row } from "@/components/ui/Layout";
import { MenuRow } from "@/components/ui/MenuRow";
import { Page } from "@/components/ui/Page";
import { useUndoHistory, useUndoOffer } from "@/context/UndoContext";
import { useGoBack } from "@/hooks/shell/useGoBack";
import { useCategories } from "@/hooks/templates/useCategories";
import { useTemplateGroups } from "@/hooks/templates/useTemplateGroups";
import { countOf } from "@/logic/counting";
import { countTemplatesIn } from "@/logic/templates/categoryRules";

export default function CategoriesRoute() {
  const goBack = useGoBack("/templates");
  const groups = useTemplateGroups();
  const { categories, saveName, move, remove } = useCategories();
  const undoOffer = useUndoOffer({ sinceOpened: true });
  const undoHistory = useUndoHistory();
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
        <Row>
          <UndoButton {...undoHistory} />
          <ActionButton
            icon="plus"
            label="New category"
            onPress={() => setOpen({ sheet: "name" })}
            style={layout.fill}
          />
        </Row>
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
            <Row gap="xs">
              <View style={layout.fill}>
                <MenuRow
                  label={one.name}
                  detail={countOf(countTemplatesIn(groups, one.id), "template")}
                  endIcon="dots-horizontal"
                  onPress={() => setOpen({ sheet: "menu", id: one.id })}
                />
              </View>
              <DragHandle onGrab={grab} testID={`drag-${one.name}`} />
            </Row>
          )}
        />
      )}
      {undoOffer && <UndoBar {...undoOffer} />}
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
          onDelete={() => {
            close();
            remove(category);
          }}
          onClose={close}
        />
      )}
    </Page>
  );
}
