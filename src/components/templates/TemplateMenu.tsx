import type { Template } from "@protocol/records";
import { MenuSheet } from "@/components/ui/MenuSheet";
import type { TemplateGroup } from "@/logic/templates/templateGroups";
import { moveMenuItems } from "./ReorderList";

interface TemplateMenuProps {
  groups: readonly TemplateGroup[];
  group: TemplateGroup;
  template: Template;
  onMove: (template: Template, categoryId: string | null, position?: number) => void;
  onDelete: (template: Template) => void;
  onClose: () => void;
}

export function TemplateMenu(props: TemplateMenuProps) {
  const { groups, group, template, onMove, onDelete, onClose } = props;
  const { templates, categoryId } = group;

  return (
    <MenuSheet
      title={template.title}
      onClose={onClose}
      items={[
        ...moveMenuItems(templates.indexOf(template), templates.length, (position) =>
          onMove(template, categoryId, position)
        ),
        ...groups
          .filter((other) => other !== group)
          .map((other) => ({
            label: `Move to ${other.name}`,
            icon: "folder-move-outline" as const,
            onPress: () => onMove(template, other.categoryId)
          })),
        {
          label: "Delete template",
          icon: "trash-can-outline",
          danger: true,
          onPress: () => onDelete(template)
        }
      ]}
    />
  );
}
