import { FlatList, StyleSheet } from "react-native";
import type { Template } from "@protocol/records";
import { AppText } from "@/components/ui/AppText";
import { Sheet } from "@/components/ui/Sheet";
import { Tappable } from "@/components/ui/Tappable";
import { SPACE } from "@/constants/tokens";
import { templateListRows, type TemplateGroup } from "@/logic/templates/templateGroups";
import { GroupHeading, TemplateSummary } from "./TemplateCard";

interface TemplatePickerSheetProps {
  groups: readonly TemplateGroup[];
  onPick: (template: Template) => void;
  onClose: () => void;
}

export function TemplatePickerSheet({ groups, onPick, onClose }: TemplatePickerSheetProps) {
  const rows = templateListRows(groups.filter((group) => group.templates.length > 0));

  return (
    <Sheet list={rows.length > 0} title="Choose a template" onClose={onClose}>
      {rows.length === 0 ? (
        <AppText tone="muted">No templates yet. Write a message, then save it as one.</AppText>
      ) : (
        <FlatList
          data={rows}
          keyExtractor={(row) => row.key}
          windowSize={5}
          renderItem={({ item: { group, template } }) =>
            template ? (
              <Tappable
                label={`${template.title}: ${template.body}`}
                onPress={() => onPick(template)}
                style={styles.row}
              >
                <TemplateSummary template={template} />
              </Tappable>
            ) : (
              <GroupHeading name={group.name} />
            )
          }
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACE.sm } });
