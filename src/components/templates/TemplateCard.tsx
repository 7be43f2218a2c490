import { StyleSheet } from "react-native";
import type { Template } from "@protocol/records";
import { ActionButton } from "@/components/ui/ActionButton";
import { DragHandle } from "@/components/ui/DragHandle";
import { IconAction } from "@/components/ui/IconAction";
import { OutlinedCard } from "@/components/ui/Layout";
import { Tappable } from "@/components/ui/Tappable";
import { SPACE } from "@/constants/tokens";
import { TemplateSummary } from "./TemplateSummary";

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
      <DragHandle onGrab={onGrab} testID={`drag-${title}`} />
      <Tappable label={`Edit ${title}: ${template.body}`} onPress={onEdit} style={styles.summary}>
        <TemplateSummary template={template} />
      </Tappable>
      <ActionButton kind="link" label="Use" spokenLabel={`Use ${title}`} onPress={onUse} />
      <IconAction icon="dots-vertical" tone="muted" label={`More for ${title}`} onPress={onMenu} />
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 0, padding: 0, marginVertical: 4 },
  summary: { flex: 1, paddingVertical: SPACE.sm }
});
