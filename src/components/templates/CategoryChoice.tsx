import { FieldLabel } from "@/components/ui/FieldLabel";
import { Column, Row } from "@/components/ui/Layout";
import { PillButton } from "@/components/ui/Pill";
import { groupOf, type TemplateGroup } from "@/logic/templates/templateGroups";

interface CategoryChoiceProps {
  groups: readonly TemplateGroup[];
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
  onCreate: () => void;
}

export function CategoryChoice({ groups, categoryId, onChange, onCreate }: CategoryChoiceProps) {
  const chosen = groupOf(groups, categoryId);

  return (
    <Column gap="xs">
      <FieldLabel>Category</FieldLabel>
      <Row wrap gap="xs" role="radiogroup" aria-label="Category">
        {groups.map((group) => (
          <PillButton
            key={group.categoryId}
            role="radio"
            label={group.name}
            selected={group === chosen}
            onPress={() => onChange(group.categoryId)}
          />
        ))}
        <PillButton icon="plus" label="New category" onPress={onCreate} />
      </Row>
    </Column>
  );
}
