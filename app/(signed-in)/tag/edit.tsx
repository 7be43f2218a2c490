import { useLocalSearchParams } from "expo-router";
import { ParentField } from "@/components/tags/ParentField";
import { TagDialog } from "@/components/tags/TagDialog";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Field } from "@/components/ui/Field";
import { Column } from "@/components/ui/Layout";
import { Page } from "@/components/ui/Page";
import { UnsavedChangesSheet } from "@/components/ui/UnsavedChangesSheet";
import { useTagEditor, type TagEditorParams } from "@/hooks/tags/useTagEditor";

export default function TagEditorRoute() {
  const { tree, node, ...editor } = useTagEditor(useLocalSearchParams<TagEditorParams>());

  if (editor.isMissing) {
    return (
      <Page list title="Edit tag" onBack={editor.goBack}>
        {!editor.isDone && (
          <EmptyState icon="tag-off-outline" title="This tag has been deleted">
            <ActionButton kind="second" label="Back to Tags" onPress={editor.goBack} />
          </EmptyState>
        )}
      </Page>
    );
  }

  return (
    <Page
      title={node ? "Edit tag" : "New tag"}
      onBack={editor.goBack}
      footer={<ActionButton label="Save" onPress={editor.save} />}
    >
      <Field
        label="Name"
        value={editor.name}
        error={editor.error}
        autoFocus={!node}
        autoCapitalize="words"
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={editor.setName}
        onSubmitEditing={editor.save}
      />
      <ParentField
        tree={tree}
        tagId={node?.id}
        parentId={editor.parentId}
        created={editor.created}
        draftTags={editor.draftTags}
        onChange={editor.setParent}
      />
      {node && (
        <Column gap="xs">
          {tree.order.length > 1 && (
            <ActionButton
              kind="second"
              label="Merge into…"
              onPress={() => editor.ask("merge", node.id)}
            />
          )}
          <ActionButton
            kind="danger"
            label="Delete"
            onPress={() => editor.ask("delete", node.id)}
          />
        </Column>
      )}
      {editor.dialog && <TagDialog {...editor.dialog} />}
      {editor.leaveQuestion && <UnsavedChangesSheet {...editor.leaveQuestion} />}
    </Page>
  );
}
