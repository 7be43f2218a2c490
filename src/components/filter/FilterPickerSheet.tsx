import { StyleSheet, View } from "react-native";
import { TagPickerSheet } from "@/components/tags/TagPickerSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { IconAction } from "@/components/ui/IconAction";
import { layout, Row } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { MenuRow } from "@/components/ui/MenuRow";
import { BAR_TEXT_GROWTH, TOUCH_TARGET } from "@/constants/tokens";
import { countPeople } from "@/logic/counting";
import { roleOf, toggleRole } from "@/logic/filter/filterEditing";
import { isEmptyFilter } from "@/logic/filter/matchFilter";
import type { TagIndex } from "@/logic/filter/tagIndex";
import type { TagPath } from "@/logic/tags/tagPaths";
import { tagLabel, type TagNode } from "@/logic/tags/tagTree";
import type { TagFilter } from "@/types/tagFilter";
import { FilterSummary } from "./FilterSummary";

interface FilterPickerSheetProps {
  index: TagIndex;
  filter: TagFilter;
  matchCount: number;
  isLoading: boolean;
  onChange: (filter: TagFilter) => void;
  /** Makes a typed path, and gives the new tag's id. */
  createPath?: (path: TagPath) => string;
  onClose: () => void;
}

export function FilterPickerSheet(props: FilterPickerSheetProps) {
  const { index, filter, matchCount, isLoading, onChange, createPath, onClose } = props;
  const { tree } = index;

  function choiceFor({ id }: TagNode) {
    const role = roleOf(filter, id);
    const leftOut = role === "leftOut";
    const people = countPeople(index.subtrees.get(id)?.count ?? 0);
    return {
      checked: role === "included",
      detail: leftOut ? `${people} left out` : people,
      onPress: () => onChange(toggleRole(filter, id, "included")),
      end: (
        <IconAction
          role="checkbox"
          icon={leftOut ? "minus-circle" : "minus-circle-outline"}
          tone={leftOut ? "danger" : "muted"}
          label={`Leave out ${tagLabel(tree, id)}`}
          aria-checked={leftOut}
          onPress={() => onChange(toggleRole(filter, id, "leftOut"))}
        />
      )
    };
  }

  return (
    <TagPickerSheet
      title="Filter by tags"
      {...{ tree, choiceFor, isLoading, onClose }}
      revealIds={[...filter.tagIds, ...filter.withoutIds]}
      onCreate={
        createPath && ((path) => onChange(toggleRole(filter, createPath(path), "included")))
      }
      header={
        <>
          <Row wrap gap="md">
            <Row gap="xs">
              <Glyph name="check-circle" size={18} tone="accent" />
              <AppText size="pill" tone="muted">
                Include
              </AppText>
            </Row>
            <Row gap="xs">
              <Glyph name="minus-circle" size={18} tone="danger" />
              <AppText size="pill" tone="muted">
                Leave out
              </AppText>
            </Row>
          </Row>
          <View style={styles.besideLeaveOut}>
            <MenuRow
              role="checkbox"
              aria-checked={filter.untagged}
              icon="tag-off-outline"
              label="Untagged"
              endIcon={filter.untagged ? "check-circle" : "checkbox-blank-circle-outline"}
              onPress={() => onChange({ ...filter, untagged: !filter.untagged })}
            />
          </View>
        </>
      }
      footer={
        <>
          {isEmptyFilter(filter) ? (
            <LiveText
              size="pill"
              tone="muted"
              maxFontSizeMultiplier={BAR_TEXT_GROWTH}
              style={layout.centeredText}
            >
              No tags chosen yet
            </LiveText>
          ) : (
            <FilterSummary {...{ tree, filter }} count={countPeople(matchCount)} />
          )}
          <ActionButton label="Done" onPress={onClose} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ besideLeaveOut: { paddingEnd: TOUCH_TARGET } });
