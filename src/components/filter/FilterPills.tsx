import { memo, useDeferredValue, useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { PillButton, type PillButtonProps } from "@/components/ui/Pill";
import { themedStyles } from "@/components/ui/themedStyles";
import { useStableCallback } from "@/components/ui/useStableCallback";
import { SPACE } from "@/constants/tokens";
import { countPeople, formatNumber } from "@/logic/counting";
import { drillTo, offeredTags, roleOf, withRole } from "@/logic/filter/filterEditing";
import type { TagIndex } from "@/logic/filter/tagIndex";
import { tagLabel } from "@/logic/tags/tagTree";
import type { TagFilter } from "@/types/tagFilter";

interface FilterPillsProps {
  index: TagIndex;
  filter: TagFilter;
  onChange: (filter: TagFilter) => void;
  onOpenPicker: () => void;
}

const UNTAGGED = "(untagged)";
/** After the open tag's own pill, these more than fill the strip. */
const CHILDREN_IN_VIEW = 4;

/**
 * The way back up, the open tag and its children, then the top level. What was chosen elsewhere
 * comes to the front of its part, and a pill that is tapped here stays under the finger.
 */
export function FilterPills({ index, filter, onChange, onOpenPicker }: FilterPillsProps) {
  const { tree } = index;
  const styles = useStyles();
  const strip = useRef<ScrollView>(null);
  const isScrolled = useRef(false);
  const [tappedHere, setTappedHere] = useState<readonly string[]>([]);
  const offered = offeredTags(tree, filter);
  const { open, up } = offered;

  const active = [...filter.tagIds, ...filter.withoutIds, ...(filter.untagged ? [UNTAGGED] : [])];
  const isChild = (id: string) => open !== undefined && tree.nodes.get(id)?.parentId === open.id;
  const children = offered.children.map((node) => node.id);
  const topLevel = [...offered.topLevel.map((node) => node.id), UNTAGGED];
  const staysInPlace = (id: string) =>
    tappedHere.includes(id) && (children.includes(id) || topLevel.includes(id));
  const front = active.filter((id) => id !== open?.id && !staysInPlace(id));
  const inside = [...new Set([...front.filter(isChild), ...children])];
  const outside = [...new Set([...front.filter((id) => !isChild(id)), ...topLevel])];
  // The pills that are out of view don't hold up the new list.
  const hasJustOpened = useDeferredValue(open?.id) !== open?.id;
  const start = [open?.id, ...front].join();

  useEffect(() => {
    if (isScrolled.current) strip.current?.scrollTo({ x: 0, animated: false });
  }, [start]);

  const toggle = useStableCallback((id: string) => {
    const node = tree.nodes.get(id);
    const others = tappedHere.filter((other) => other !== id && active.includes(other));
    setTappedHere(active.includes(id) ? others : [...others, id]);
    if (id === UNTAGGED) onChange({ ...filter, untagged: !filter.untagged });
    else if (node && !active.includes(id)) onChange(drillTo(tree, filter, node));
    else onChange(withRole(filter, id, "unused"));
  });

  function lookOf(id: string) {
    if (id === UNTAGGED) return { label: "Untagged" };
    const label = tagLabel(tree, id);
    const node = tree.nodes.get(id);
    if (!node) return { label, tone: "warning", icon: "alert-outline" } as const;
    if (roleOf(filter, id) === "leftOut") {
      return { label: `Not ${label}`, tone: "danger", icon: "minus" } as const;
    }
    if (!isChild(id)) return { label };
    const count = index.subtrees.get(id)?.count ?? 0;
    return {
      label: `${node.name} · ${formatNumber(count)}`,
      spokenLabel: `${label}, ${countPeople(count)}`
    };
  }

  const pill = (id: string) => (
    <TagPill key={id} tagId={id} {...lookOf(id)} selected={active.includes(id)} onToggle={toggle} />
  );
  const more = (key: string, spokenLabel: string) => (
    <PillButton key={key} label="More…" spokenLabel={spokenLabel} onPress={onOpenPicker} />
  );

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      onScroll={({ nativeEvent }) => void (isScrolled.current = nativeEvent.contentOffset.x !== 0)}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {/* One keyed list, so that a pill keeps the focus when it moves. */}
      {[
        up && (
          <PillButton
            key="up"
            icon="chevron-left"
            label={up.name}
            spokenLabel={`Back up to ${tagLabel(tree, up.id)}`}
            onPress={() => onChange(drillTo(tree, filter, up))}
          />
        ),
        open && active.includes(open.id) && pill(open.id),
        ...(hasJustOpened ? inside.slice(0, CHILDREN_IN_VIEW) : inside).map(pill),
        open && offered.hasMoreChildren && more("inside", `More tags in ${open.name}`),
        open && <View key="divider" style={styles.divider} />,
        ...outside.map(pill),
        offered.hasMoreTopLevel && more("outside", "More tags")
      ]}
    </ScrollView>
  );
}

type TagPillProps = PillButtonProps & { tagId: string; onToggle: (tagId: string) => void };

/** Its props are plain values, so a change of filter redraws only the pills that it alters. */
const TagPill = memo(function TagPill({ tagId, onToggle, ...pill }: TagPillProps) {
  return <PillButton role="checkbox" {...pill} onPress={() => onToggle(tagId)} />;
});

const useStyles = themedStyles((palette) => ({
  strip: { gap: SPACE.xs },
  divider: { width: 1, margin: SPACE.sm, marginHorizontal: 4, backgroundColor: palette.outline }
}));
