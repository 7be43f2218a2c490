import { StyleSheet } from "react-native";
import { TagPickerSheet } from "@/components/tags/TagPickerSheet";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Glyph } from "@/components/ui/Glyph";
import { layout } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { MenuRow } from "@/components/ui/MenuRow";
import { Tappable } from "@/components/ui/Tappable";
import { SPACE, BAR_TEXT_GROWTH } from "@/constants/tokens";
import { countPeople } from "@/logic/counting";
import { describeFilter } from "@/logic/filter/describeFilter";
import { stanceOf, toggleStance } from "@/logic/filter/filterEditing";
import { isEmptyFilter } from "@/logic/filter/matchFilter";
import { tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import type { TagFilter } from "@/types/tagFilter";

interface FilterPickerSheetProps {
  tree: TagTree;
  filter: TagFilter;
  counts?: ReadonlyMap<string, number>;
  matchCount?: number;
  onChange: (filter: TagFilter) => void;
  onClose: () => void;
}

export function FilterPickerSheet(props: FilterPickerSheetProps) {
  const { tree, filter, counts, matchCount, onChange, onClose } = props;
  const matches = matchCount === undefined ? "" : `: ${countPeople(matchCount)}`;
  // On Contacts an empty filter is everyone, and on Send it is nobody.
  const isForNobody = isEmptyFilter(filter) && matchCount === 0;

  function choiceFor({ id }: TagNode) {
    const stance = stanceOf(filter, id);
    const leftOut = stance === "leftOut";
    return {
      checked: stance === "included",
      mark: leftOut ? <Glyph name="cancel" size={24} tone="danger" /> : undefined,
      detail: counts && countPeople(counts.get(id) ?? 0),
      onPress: () => onChange(toggleStance(filter, id, "included")),
      end: (
        <Tappable
          role="checkbox"
          label={`Leave out ${tagLabel(tree, id)}`}
          aria-checked={leftOut}
          onPress={() => onChange(toggleStance(filter, id, "leftOut"))}
          style={styles.leaveOut}
        >
          <AppText strong size="caption" tone={leftOut ? "danger" : "accent"}>
            Leave out
          </AppText>
        </Tappable>
      )
    };
  }

  return (
    <TagPickerSheet
      title="Filter by tags"
      {...{ tree, choiceFor, onClose }}
      revealIds={[...filter.tagIds, ...filter.withoutIds]}
      header={
        <MenuRow
          role="checkbox"
          aria-checked={filter.untagged}
          icon="tag-off-outline"
          label="Untagged"
          endIcon={filter.untagged ? "check-circle" : "checkbox-blank-circle-outline"}
          onPress={() => onChange({ ...filter, untagged: !filter.untagged })}
        />
      }
      footer={
        <>
          <LiveText
            size="secondary"
            numberOfLines={3}
            maxFontSizeMultiplier={BAR_TEXT_GROWTH}
            style={layout.centredText}
          >
            {isForNobody ? "No tags chosen yet" : describeFilter(tree, filter) + matches}
          </LiveText>
          <ActionButton label="Done" onPress={onClose} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ leaveOut: { paddingStart: SPACE.xs, paddingEnd: SPACE.sm } });
