import { useRouter } from "expo-router";
import { useState } from "react";
import { GroupHeading } from "@/components/templates/GroupHeading";
import { ReorderList } from "@/components/templates/ReorderList";
import { TemplateCard } from "@/components/templates/TemplateCard";
import { TemplateMenu } from "@/components/templates/TemplateMenu";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Page } from "@/components/ui/Page";
import { useStartMessage } from "@/hooks/sending/useStartMessage";
import { useTemplateActions } from "@/hooks/templates/useTemplateActions";
import { useTemplateGroups } from "@/hooks/templates/useTemplateGroups";
import { landingPlace, templateListRows } from "@/logic/templates/templateGroups";

export default function TemplatesRoute() {
  const router = useRouter();
  const groups = useTemplateGroups();
  const actions = useTemplateActions(groups);
  const { textTemplate } = useStartMessage();
  const [menuId, setMenuId] = useState<string>();
  const rows = templateListRows(groups);
  const menuRow = rows.find((row) => row.key === menuId);

  function drop(from: number, to: number) {
    const template = rows[from]?.template;
    const { categoryId, position } = landingPlace(rows, from, to);
    if (template) actions.move(template, categoryId, position);
  }

  return (
    <Page
      list
      title="Templates"
      actions={
        <ActionButton
          kind="link"
          label="Categories"
          onPress={() => router.push("/template/categories")}
        />
      }
      footer={
        <ActionButton
          icon="plus"
          label="New template"
          onPress={() => router.push("/template/edit")}
        />
      }
    >
      {rows.some((row) => row.template) ? (
        <ReorderList
          items={rows}
          keyOf={(row) => row.key}
          onMove={drop}
          renderRow={({ group, template }, grab) =>
            template ? (
              <TemplateCard
                template={template}
                onGrab={grab}
                onEdit={() => router.push(`/template/edit?id=${template.id}`)}
                onUse={() => textTemplate(template)}
                onMenu={() => setMenuId(template.id)}
              />
            ) : (
              <GroupHeading name={group.name} />
            )
          }
        />
      ) : (
        <EmptyState
          icon="text-box-outline"
          title="Save a message you send often"
          message="Write it once, and each person gets it with their own name filled in."
        />
      )}
      {menuRow?.template && (
        <TemplateMenu
          groups={groups}
          group={menuRow.group}
          template={menuRow.template}
          onMove={actions.move}
          onDelete={actions.remove}
          onClose={() => setMenuId(undefined)}
        />
      )}
    </Page>
  );
}
