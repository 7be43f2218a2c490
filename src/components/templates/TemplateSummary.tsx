import type { Template } from "@protocol/records";
import { AppText } from "@/components/ui/AppText";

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
