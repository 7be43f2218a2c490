import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { MessageField } from "@/components/sending/MessageField";
import { CategoryNameSheet } from "@/components/templates/CategorySheets";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { Field } from "@/components/ui/Field";
import { FieldLabel } from "@/components/ui/FieldLabel";
import { Column, OutlinedCard, Row } from "@/components/ui/Layout";
import { Page } from "@/components/ui/Page";
import { PillButton } from "@/components/ui/Pill";
import { UnsavedChangesSheet } from "@/components/ui/UnsavedChangesSheet";
import { useTemplateEditor } from "@/hooks/templates/useTemplateEditor";
import { renderMessage } from "@/logic/sending/rendering";
import { groupOf, type TemplateGroup } from "@/logic/templates/templateGroups";
import type { Contact } from "@/types/contact";

export default function TemplateEditorRoute() {
  const { id, from } = useLocalSearchParams<{ id?: string; from?: "message" }>();
  const editor = useTemplateEditor(id, from === "message");
  const { form, errors, change } = editor;
  const [namingCategory, setNamingCategory] = useState(false);

  return (
    <Page
      title={editor.isNew ? "New template" : "Edit template"}
      onBack={editor.goBack}
      footer={
        <>
          {editor.wasDeleted && (
            <Callout
              urgent
              tone="warning"
              message="This template was deleted on another phone. Its text is still here, and saving brings it back."
            />
          )}
          <ActionButton label="Save template" onPress={editor.save} />
        </>
      }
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
      {!editor.isNew && !editor.wasDeleted && (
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

const EXAMPLE_PERSON: Contact = {
  deviceContactId: "",
  firstName: "Jamie",
  lastName: "Lowell",
  company: "Fernway Homes",
  phones: [],
  emails: []
};

function TemplateSample({ body }: { body: string }) {
  const text = renderMessage(body, EXAMPLE_PERSON);
  return (
    <OutlinedCard gap="xs">
      <AppText size="secondary" tone="muted">
        Sample, for Jamie Lowell of Fernway Homes
      </AppText>
      <AppText tone={text ? "text" : "muted"}>{text || "Your message will show here."}</AppText>
    </OutlinedCard>
  );
}

interface CategoryChoiceProps {
  groups: readonly TemplateGroup[];
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
  onCreate: () => void;
}

function CategoryChoice({ groups, categoryId, onChange, onCreate }: CategoryChoiceProps) {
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
