import { useRouter } from "expo-router";
import { useState } from "react";
import { FirstSyncNote } from "@/components/account/FirstSyncNote";
import { UndoButton } from "@/components/tags/UndoButton";
import { ReorderList } from "@/components/templates/ReorderList";
import { GroupHeading, TemplateCard } from "@/components/templates/TemplateCard";
import { TemplateMenu } from "@/components/templates/TemplateMenu";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { layout, Row } from "@/components/ui/Layout";
import { Page } from "@/components/ui/Page";
import { useUndoHistory } from "@/context/UndoContext";
import { useFirstSync } from "@/hooks/account/useSyncDetails";
import { useStartMessage } from "@/hooks/sending/useStartMessage";
import { useTemplateActions } from "@/hooks/templates/useTemplateActions";
import { useTemplateGroups } from "@/hooks/templates/useTemplateGroups";
import { landingPlace, templateListRows } from "@/logic/templates/templateGroups";

export default function TemplatesRoute() {
  const router = useRouter();
  const groups = useTemplateGroups();
  const actions = useTemplateActions(groups);
  const { textTemplate } = useStartMessage();
  const firstSync = useFirstSync("templates");
  const undoHistory = useUndoHistory();
  const [menuId, setMenuId] = useState<string>();
  const rows = templateListRows(groups);
  const menuRow = rows.find((row) => row.key === menuId);

  function drop(from: number, to: number) {
    const { template, group } = rows[from] ?? {};
    const { categoryId, position } = landingPlace(rows, from, to);
    // A drop above the first heading may leave it where it was.
    const stays = categoryId === group?.categoryId && group.templates[position] === template;
    if (template && !stays) actions.move(template, categoryId, position);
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
        <Row>
          <UndoButton {...undoHistory} />
          <ActionButton
            icon="plus"
            label="New template"
            onPress={() => router.push("/template/edit")}
            style={layout.fill}
          />
        </Row>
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
              <GroupHeading name={group.name} isEmpty={group.templates.length === 0} />
            )
          }
        />
      ) : firstSync ? (
        <FirstSyncNote {...firstSync} />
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
