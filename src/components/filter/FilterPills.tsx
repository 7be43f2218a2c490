import { useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Row } from "@/components/ui/Layout";
import { PillButton } from "@/components/ui/Pill";
import { SPACE } from "@/constants/tokens";
import { quickTagIds, stanceOf, toggleStance } from "@/logic/filter/filterEditing";
import { tagLabel, type TagTree } from "@/logic/tags/tagTree";
import type { TagFilter } from "@/types/tagFilter";

interface FilterPillsProps {
  tree: TagTree;
  filter: TagFilter;
  onChange: (filter: TagFilter) => void;
  onOpenPicker: () => void;
}

const UNTAGGED = "(untagged)";

/** What was chosen elsewhere comes to the front; a pill that is tapped here stays under the finger. */
export function FilterPills({ tree, filter, onChange, onOpenPicker }: FilterPillsProps) {
  const strip = useRef<ScrollView>(null);
  const [tappedHere, setTappedHere] = useState<readonly string[]>([]);
  const offered = [...quickTagIds(tree), UNTAGGED];
  const active = [...filter.tagIds, ...filter.withoutIds, ...(filter.untagged ? [UNTAGGED] : [])];
  const front = active.filter((id) => !tappedHere.includes(id) || !offered.includes(id));
  const frontKey = front.join();

  useEffect(() => {
    if (frontKey !== "") strip.current?.scrollTo({ x: 0, animated: false });
  }, [frontKey]);

  function toggle(id: string) {
    const others = tappedHere.filter((other) => other !== id && active.includes(other));
    setTappedHere(active.includes(id) ? others : [...others, id]);
    if (id === UNTAGGED) onChange({ ...filter, untagged: !filter.untagged });
    else onChange(toggleStance(filter, id, active.includes(id) ? "ignored" : "included"));
  }

  function lookOf(id: string) {
    if (id === UNTAGGED) return { label: "Untagged" };
    const label = tagLabel(tree, id);
    if (!tree.nodes.has(id)) return { label, tone: "warning", icon: "alert-outline" } as const;
    if (stanceOf(filter, id) !== "leftOut") return { label };
    return { label: `Not ${label}`, tone: "danger", icon: "minus" } as const;
  }

  return (
    <Row gap="xs">
      <ActionButton
        kind="link"
        icon="tune-variant"
        label="Filter"
        spokenLabel="Filter by tags"
        onPress={onOpenPicker}
      />
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.strip}
      >
        {[...new Set([...front, ...offered])].map((id) => (
          <PillButton
            key={id}
            role="checkbox"
            {...lookOf(id)}
            selected={active.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({ strip: { gap: SPACE.xs } });
