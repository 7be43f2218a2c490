import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BoxSwitch } from "@/components/ui/BoxSwitch";
import { Callout } from "@/components/ui/Callout";
import { IconAction } from "@/components/ui/IconAction";
import { Row, Words } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { useFontScale } from "@/components/ui/useFontScale";
import { describeFilter } from "@/logic/filter/describeFilter";
import { hasChoiceOfMatch } from "@/logic/filter/filterEditing";
import { isEmptyFilter, missingTagIds } from "@/logic/filter/matchFilter";
import type { TagIndex } from "@/logic/filter/tagIndex";
import type { TagTree } from "@/logic/tags/tagTree";
import { NO_FILTER, type TagFilter } from "@/types/tagFilter";
import { FilterPickerSheet } from "./FilterPickerSheet";
import { FilterPills } from "./FilterPills";

interface TagFilterBarProps {
  index?: TagIndex;
  tree?: TagTree;
  filter: TagFilter;
  onChange: (filter: TagFilter) => void;
  /** People in each tag's subtree, for the picker. */
  counts?: ReadonlyMap<string, number>;
  /** For the picker, which covers the screen's own count. */
  matchCount?: number;
}

const MATCHES = [
  { value: "all", label: "All" },
  { value: "any", label: "Any" }
] as const;
const MATCH_WIDTH = 104;

export function TagFilterBar(props: TagFilterBarProps) {
  const { index, filter, onChange, counts, matchCount } = props;
  const tree = index?.tree ?? props.tree!;
  const [picking, setPicking] = useState(false);
  const fontScale = useFontScale();
  if (tree.order.length === 0 && isEmptyFilter(filter)) return null;

  return (
    <View role="group" aria-label="Tag filter">
      <FilterPills {...{ tree, filter, onChange }} onOpenPicker={() => setPicking(true)} />
      {!isEmptyFilter(filter) && (
        <Row wrap gap="xs" style={styles.summary}>
          <Words>
            <LiveText size="pill" numberOfLines={4}>
              {describeFilter(tree, filter)}
            </LiveText>
          </Words>
          {hasChoiceOfMatch(filter) && (
            <BoxSwitch
              compact
              label="Tags to match"
              options={MATCHES}
              value={filter.match}
              onChange={(match) => onChange({ ...filter, match })}
              style={{ width: MATCH_WIDTH * fontScale }}
            />
          )}
          <IconAction
            icon="close"
            tone="muted"
            label="Remove the tag filter"
            onPress={() => onChange(NO_FILTER)}
          />
        </Row>
      )}
      {missingTagIds(tree, filter).length > 0 && (
        <Callout
          urgent
          tone="warning"
          message="A tag in this filter has been deleted. Tap its pill to take it out."
        />
      )}
      {picking && (
        <FilterPickerSheet
          {...{ tree, filter, onChange, counts, matchCount }}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { justifyContent: "flex-end" } });
