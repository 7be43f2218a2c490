import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { IconAction } from "@/components/ui/IconAction";
import { layout, Row } from "@/components/ui/Layout";
import { LiveText } from "@/components/ui/LiveText";
import { Tappable } from "@/components/ui/Tappable";
import { themedStyles } from "@/components/ui/themedStyles";
import { useFontScale } from "@/components/ui/useFontScale";
import { BAR_TEXT_GROWTH, CORNER, SPACE } from "@/constants/tokens";
import { countOf, countPeople, formatNumber } from "@/logic/counting";
import { describeFilter } from "@/logic/filter/describeFilter";
import { hasChoiceOfMatch } from "@/logic/filter/filterEditing";
import {
  countMatches,
  followMerges,
  isEmptyFilter,
  missingTagIds
} from "@/logic/filter/matchFilter";
import type { TagIndex } from "@/logic/filter/tagIndex";
import { NO_FILTER, type TagFilter } from "@/types/tagFilter";
import type { TagPath } from "@/logic/tags/tagPaths";
import { FilterPickerSheet } from "./FilterPickerSheet";
import { FilterPills } from "./FilterPills";
import { FilterSummary } from "./FilterSummary";

interface TagFilterBarProps {
  index: TagIndex;
  filter: TagFilter;
  /** How many people the screen is about, for the picker, which covers the screen's own count. */
  matchCount: number;
  /** The account may have tags that are not on this phone yet. */
  isLoading: boolean;
  onChange: (filter: TagFilter) => void;
  createPath?: (path: TagPath) => string;
  /** Above a list of contacts: its search box, and whom that has found. The count shows too. */
  search?: { field: ReactNode; found: readonly number[] | undefined };
}

export function TagFilterBar(props: TagFilterBarProps) {
  const { index, matchCount, isLoading, onChange, createPath, search } = props;
  const { tree } = index;
  const styles = useStyles();
  const lacksTags = missingTagIds(tree, props.filter).length > 0;
  // While tags are loading, a missing one has no name yet, so the filter isn't shown.
  const filter = lacksTags && isLoading ? NO_FILTER : followMerges(tree, props.filter);
  const [picking, setPicking] = useState(false);
  const hasLargeText = useFontScale() > BAR_TEXT_GROWTH;
  const isOn = !isEmptyFilter(filter);
  const canFilter = isOn || tree.order.length > 0;
  if (!canFilter && !search) return null;

  const openPicker = () => setPicking(true);
  const filterButton =
    isOn || hasLargeText ? (
      <IconAction icon="tune-variant" label="Filter by tags" onPress={openPicker} />
    ) : (
      <ActionButton
        kind="link"
        icon="tune-variant"
        label="Filter"
        spokenLabel="Filter by tags"
        onPress={openPicker}
        style={styles.filter}
      />
    );
  const removeButton = isOn && (
    <IconAction
      icon="filter-remove-outline"
      label="Remove the tag filter"
      onPress={() => onChange(NO_FILTER)}
    />
  );

  return (
    <View>
      {search && (
        <View style={layout.row}>
          <View style={[layout.fill, canFilter && styles.search]}>{search.field}</View>
          {canFilter && filterButton}
          {removeButton}
        </View>
      )}
      {canFilter && (
        <Row role="group" aria-label="Tag filter" gap="xs">
          {!search && filterButton}
          <FilterPills {...{ index, filter, onChange }} onOpenPicker={openPicker} />
          {hasChoiceOfMatch(filter) && (
            <MatchSwitch
              value={filter.match}
              countFor={(match) => countMatches(index, { ...filter, match }, search?.found)}
              onChange={(match) => onChange({ ...filter, match })}
            />
          )}
        </Row>
      )}
      {search && (
        <FilterSummary
          {...{ tree, filter }}
          count={countOf(matchCount, "contact")}
          countTestID="match-count"
        />
      )}
      {!search && isOn && (
        <Row>
          <LiveText size="pill" style={layout.fill}>
            {describeFilter(tree, filter)}
          </LiveText>
          {removeButton}
        </Row>
      )}
      {lacksTags && !isLoading && (
        <Callout
          urgent
          tone="warning"
          message="A tag in this filter has been deleted. Tap its pill to take it out."
        />
      )}
      {picking && (
        <FilterPickerSheet
          {...{ index, filter, onChange, createPath, matchCount, isLoading }}
          onClose={() => setPicking(false)}
        />
      )}
    </View>
  );
}

type Match = TagFilter["match"];

interface MatchSwitchProps {
  value: Match;
  countFor: (match: Match) => number;
  onChange: (match: Match) => void;
}

/** All or Any, each above the count that it would give. */
function MatchSwitch({ value, countFor, onChange }: MatchSwitchProps) {
  const styles = useStyles();

  function box(match: Match, name: string) {
    const isChosen = match === value;
    const count = countFor(match);
    const text = {
      size: "caption",
      strong: isChosen,
      tone: isChosen ? "accent" : "muted",
      maxFontSizeMultiplier: BAR_TEXT_GROWTH
    } as const;
    return (
      <Tappable
        role="radio"
        label={`${name}, ${countPeople(count)}`}
        aria-checked={isChosen}
        onPress={() => onChange(match)}
      >
        <View style={[styles.box, isChosen && styles.chosen]}>
          <AppText {...text}>{name}</AppText>
          <AppText {...text}>{formatNumber(count)}</AppText>
        </View>
      </Tappable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Tags to match" style={styles.boxes}>
      {box("all", "All")}
      {box("any", "Any")}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  search: { marginEnd: SPACE.xs },
  // As wide as the two icons that replace it, so that nothing beside it moves.
  filter: { minWidth: 88 },
  boxes: { flexDirection: "row", gap: 4 },
  box: {
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
    paddingVertical: 1,
    borderRadius: CORNER.sm,
    borderWidth: 1,
    borderColor: palette.outline
  },
  chosen: { backgroundColor: palette.tint, borderColor: palette.accent }
}));
