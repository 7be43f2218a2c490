import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { MessageField } from "@/components/sending/MessageField";
import { CategoryChoice } from "@/components/templates/CategoryChoice";
import { CategoryNameSheet } from "@/components/templates/CategoryNameSheet";
import { TemplateSample } from "@/components/templates/TemplateSample";
import { ActionButton } from "@/components/ui/ActionButton";
import { Field } from "@/components/ui/Field";
import { Page } from "@/components/ui/Page";
import { UnsavedChangesSheet } from "@/components/ui/UnsavedChangesSheet";
import { useTemplateEditor } from "@/hooks/templates/useTemplateEditor";

export default function TemplateEditorRoute() {
  const { id, from } = useLocalSearchParams<{ id?: string; from?: "message" }>();
  const editor = useTemplateEditor(id, from === "message");
  const { form, errors, change } = editor;
  const [namingCategory, setNamingCategory] = useState(false);

  return (
    <Page
      title={editor.exists ? "Edit template" : "New template"}
      onBack={editor.goBack}
      footer={<ActionButton label="Save template" onPress={editor.save} />}
    >
      <Field
        label="Title"
        value={form.title}
        error={errors.title}
        onChangeText={(title) => change({ title })}
      />
      <MessageField
        label="Template message"
        value={form.body}
        error={errors.body}
        onChangeText={(text) => change({ body: text })}
      />
      <TemplateSample body={form.body} />
      <CategoryChoice
        groups={editor.groups}
        categoryId={form.categoryId}
        onChange={(categoryId) => change({ categoryId })}
        onCreate={() => setNamingCategory(true)}
      />
      {editor.exists && (
        <ActionButton kind="danger" label="Delete template" onPress={editor.remove} />
      )}
      {namingCategory && (
        <CategoryNameSheet
          onSave={editor.fileUnderNewCategory}
          onClose={() => setNamingCategory(false)}
        />
      )}
      {editor.leaveQuestion && <UnsavedChangesSheet {...editor.leaveQuestion} />}
    </Page>
  );
}
