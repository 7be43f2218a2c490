import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { LiveText } from "@/components/ui/LiveText";
import { useFontScale } from "@/components/ui/useFontScale";
import { BAR_TEXT_GROWTH, COLUMN_WIDTH, SPACE } from "@/constants/tokens";
import { filterClauses } from "@/logic/filter/describeFilter";
import type { TagTree } from "@/logic/tags/tagTree";
import type { TagFilter } from "@/types/tagFilter";

interface FilterSummaryProps {
  tree: TagTree;
  filter: TagFilter;
  /** "12 contacts". */
  count: string;
  countTestID?: string;
}

const LETTER_WIDTH = 7.5;
const FEWEST_LETTERS_INCLUDED = 12;
const TEXT = { size: "pill", maxFontSizeMultiplier: BAR_TEXT_GROWTH } as const;

/**
 * The count and the filter's sentence, on one line. The included tags are cut short first, and
 * left-out ones that still don't fit get a line of their own.
 */
export function FilterSummary({ tree, filter, count, countTestID }: FilterSummaryProps) {
  const { included, leftOut } = filterClauses(tree, filter);
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 2 * SPACE.md;
  const room = width / (LETTER_WIDTH * Math.min(useFontScale(), BAR_TEXT_GROWTH));
  const needed = count.length + Math.min(included.length, FEWEST_LETTERS_INCLUDED) + leftOut.length;
  const fits = needed <= room;
  const exclusion = leftOut !== "" && (
    <AppText {...TEXT} tone="danger" numberOfLines={fits ? 1 : 3} style={styles.whole}>
      {leftOut}
    </AppText>
  );

  return (
    <View style={styles.summary}>
      <View style={styles.line}>
        <LiveText {...TEXT} strong testID={countTestID} style={[styles.whole, styles.count]}>
          {count}
        </LiveText>
        {included !== "" && (
          <AppText {...TEXT} tone="muted" numberOfLines={1} style={styles.shortened}>
            {included}
          </AppText>
        )}
        {fits && exclusion}
      </View>
      {!fits && exclusion}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 3 },
  line: { flexDirection: "row", columnGap: 4 },
  count: { marginEnd: 4 },
  whole: { flexShrink: 0 },
  shortened: { flexShrink: 1 }
});
