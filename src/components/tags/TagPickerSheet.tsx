import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { cleanName, nameKey } from "@protocol/text";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { MenuRow } from "@/components/ui/MenuRow";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { SPACE } from "@/constants/tokens";
import { quoted } from "@/logic/tags/tagNames";
import { placeRefusal } from "@/logic/tags/tagRules";
import { ancestorsOf, tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import { searchTree } from "@/logic/tags/treeRows";
import { TagMatchCount } from "./TagMatchCount";
import { TagPickerRow, type TagChoice } from "./TagPickerRow";
import { toggled, useTreeRows } from "./useTreeRows";

/** A bigger tree starts closed, since scrolling all of it would be slower than opening it. */
const MOST_TAGS_SHOWN_OPEN = 80;

interface TagPickerSheetProps {
  title: string;
  tree: TagTree;
  choiceFor: (node: TagNode) => TagChoice;
  onClose: () => void;
  /** A tag that is being given a parent: it is left out, with its subtree. */
  hiddenId?: string;
  /** Tags whose ancestors start open. */
  revealIds?: readonly string[];
  /** Rows above the tree, such as "Top level". They make way for a search. */
  header?: ReactNode;
  footer?: ReactNode;
  error?: string;
  /** Offers to create the searched name at the top level. */
  onCreate?: (name: string) => void;
}

/** The one searchable tree picker. Its caller says what each row shows and does. */
export function TagPickerSheet(props: TagPickerSheetProps) {
  const { title, tree, choiceFor, onClose, hiddenId, header, footer, error, onCreate } = props;
  const hidden = hiddenId === undefined ? undefined : tree.nodes.get(hiddenId);
  const [hasScrolled, setHasScrolled] = useState(false);
  const [startsOpen] = useState(tree.order.length <= MOST_TAGS_SHOWN_OPEN);
  const [flipped, setFlipped] = useState(() =>
    ancestorIds(tree, startsOpen ? [] : props.revealIds)
  );
  const { query, setQuery, matchCount, rows, toggle } = useTreeRows(
    tree,
    {
      isOpen: (node) => startsOpen !== flipped.has(node.id),
      toggle: (node) => setFlipped(toggled(flipped, node.id))
    },
    hidden
  );
  const newName = cleanName(query);
  const newKey = nameKey(query);
  // A name in use at any depth is far more likely being looked for than wanted twice.
  const canCreate = onCreate && newName !== "" && !tree.order.some((node) => node.key === newKey);

  return (
    <Sheet list title={title} onClose={onClose} footer={footer}>
      <SearchField
        label={onCreate ? "Search or create a tag" : "Search tags"}
        value={query}
        onChangeText={setQuery}
      />
      {error ? <Callout tone="danger" message={error} /> : null}
      {matchCount !== undefined && <TagMatchCount count={matchCount} />}
      {hidden && matchCount === 0 && <HiddenMatchNote {...{ tree, hidden, query }} />}
      {canCreate && (
        <MenuRow
          icon="plus"
          label={`Create ${quoted(newName)}`}
          onPress={() => onCreate(newName)}
        />
      )}
      {rows.length === 0 && matchCount === undefined && (
        <AppText tone="muted">
          {onCreate ? "Type a name to create your first tag." : "There are no tags to choose from."}
        </AppText>
      )}
      <View style={styles.list}>
        <FlashList
          key={matchCount === undefined ? "all" : "found"}
          data={rows}
          // Every row drawn ahead slows opening and closing the sheet, so they wait for a scroll.
          drawDistance={hasScrolled ? undefined : SPACE.xxl}
          onScroll={() => setHasScrolled(true)}
          ListHeaderComponent={
            matchCount === undefined ? <View style={styles.header}>{header}</View> : null
          }
          keyExtractor={(row) => row.node.id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <TagPickerRow
              row={item}
              label={tagLabel(tree, item.node.id)}
              choice={choiceFor(item.node)}
              onToggle={() => toggle(item.node)}
            />
          )}
        />
      </View>
    </Sheet>
  );
}

/** Says why a tag that the search would have found is not offered. */
function HiddenMatchNote({
  tree,
  hidden,
  query
}: {
  tree: TagTree;
  hidden: TagNode;
  query: string;
}) {
  const [match] = searchTree(tree, query)?.matches ?? [];
  const message = match && placeRefusal(tree, hidden.tag, match.id);
  return message ? <Callout urgent message={message} /> : null;
}

function ancestorIds(tree: TagTree, ids: readonly string[] = []): ReadonlySet<string> {
  const nodes = ids.flatMap((id) => tree.nodes.get(id) ?? []);
  return new Set(nodes.flatMap((node) => ancestorsOf(tree, node)).map((node) => node.id));
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACE.sm },
  header: { paddingHorizontal: SPACE.sm }
});
