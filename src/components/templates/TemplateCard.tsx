import { StyleSheet } from "react-native";
import type { Template } from "@protocol/records";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { DragHandle } from "@/components/ui/DragHandle";
import { Heading } from "@/components/ui/Heading";
import { IconAction } from "@/components/ui/IconAction";
import { OutlinedCard, Row, Words } from "@/components/ui/Layout";
import { Tappable } from "@/components/ui/Tappable";
import { SPACE } from "@/constants/tokens";

interface TemplateCardProps {
  template: Template;
  onGrab: () => void;
  onEdit: () => void;
  onUse: () => void;
  onMenu: () => void;
}

export function TemplateCard({ template, onGrab, onEdit, onUse, onMenu }: TemplateCardProps) {
  const { title } = template;
  return (
    <OutlinedCard style={styles.card}>
      <Words>
        <Tappable label={`Edit ${title}: ${template.body}`} onPress={onEdit} style={styles.summary}>
          <TemplateSummary template={template} />
        </Tappable>
      </Words>
      <Row style={styles.controls}>
        <ActionButton kind="link" label="Use" spokenLabel={`Use ${title}`} onPress={onUse} />
        <IconAction
          icon="dots-horizontal"
          tone="muted"
          label={`More for ${title}`}
          onPress={onMenu}
        />
        <DragHandle onGrab={onGrab} testID={`drag-${title}`} />
      </Row>
    </OutlinedCard>
  );
}

export function TemplateSummary({ template }: { template: Template }) {
  return (
    <>
      <AppText strong>{template.title}</AppText>
      <AppText size="secondary" tone="muted" numberOfLines={2}>
        {template.body}
      </AppText>
    </>
  );
}

export function GroupHeading({ name, isEmpty }: { name: string; isEmpty?: boolean }) {
  return (
    <Row wrap style={styles.heading}>
      <Heading size="secondary" tone="muted" style={styles.name}>
        {name}
      </Heading>
      {isEmpty && (
        <AppText size="caption" tone="muted">
          Drag a template here
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "baseline", paddingTop: SPACE.md, paddingBottom: SPACE.xs },
  name: { flexShrink: 1 },
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 0,
    padding: 0,
    marginVertical: 4
  },
  summary: { paddingVertical: SPACE.sm, paddingStart: SPACE.md, paddingEnd: SPACE.xs },
  controls: { marginStart: "auto", columnGap: 0 }
});
