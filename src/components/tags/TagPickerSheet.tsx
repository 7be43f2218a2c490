import { useState, type ReactNode } from "react";
import { FlatList, StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Callout } from "@/components/ui/Callout";
import { SearchField } from "@/components/ui/SearchField";
import { Sheet } from "@/components/ui/Sheet";
import { SPACE } from "@/constants/tokens";
import { readPath, type TagPath } from "@/logic/tags/tagPaths";
import { placeRefusal } from "@/logic/tags/tagRules";
import { isWithin, nodeOf, tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import { searchTree } from "@/logic/tags/treeRows";
import { CreatePathRow } from "./CreatePathRow";
import { TagMatchCount } from "./TagMatchCount";
import { TagPickerRow, type TagChoice } from "./TagPickerRow";
import { useDrawsAhead } from "./useDrawsAhead";
import { toggled, useTreeRows } from "./useTreeRows";

/** A bigger tree starts closed, since scrolling all of it would be slower than opening it. */
const MOST_TAGS_SHOWN_OPEN = 80;

/** The least height that the title, the search field and the footer take from the rows. */
const AROUND_ROWS = 220;

const STILL_LOADING = "Your account's tags haven't loaded yet, so some may be missing here.";

interface TagPickerSheetProps {
  title: string;
  tree: TagTree;
  choiceFor: (node: TagNode) => TagChoice;
  onClose: () => void;
  /** A tag that is being given a parent: it is left out, with its subtree. */
  hiddenId?: string;
  /** Tags whose ancestors are open. */
  revealIds?: readonly string[];
  /** Rows above the tree, such as "Top level". They make way for a search. */
  header?: ReactNode;
  footer?: ReactNode;
  error?: string;
  /** The account may have tags that are not on this phone yet. */
  isLoading?: boolean;
  onType?: (text: string) => void;
  /** Offers to create a typed name or path. */
  onCreate?: (path: TagPath) => void;
}

/** The one searchable tree picker. Its caller says what each row shows and does. */
export function TagPickerSheet(props: TagPickerSheetProps) {
  const { title, tree, choiceFor, onClose, hiddenId, header, footer, error, onCreate } = props;
  const hidden = nodeOf(tree, hiddenId ?? null);
  const [hasScrolled, setHasScrolled] = useState(false);
  const drawsAhead = useDrawsAhead();
  const rowsInView = Math.ceil((useWindowDimensions().height - AROUND_ROWS) / SPACE.xxl);
  const [startsOpen] = useState(tree.order.length <= MOST_TAGS_SHOWN_OPEN);
  const [flipped, setFlipped] = useState<ReadonlySet<string>>(() =>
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
  const path = readPath(tree, query);
  const isInHidden = hidden && path?.parent && isWithin(path.parent, hidden);

  return (
    <Sheet list title={title} onClose={onClose} footer={footer}>
      <SearchField
        label={onCreate ? "Search or create a tag" : "Search tags"}
        value={query}
        onChangeText={(text) => {
          setQuery(text);
          props.onType?.(text);
        }}
      />
      {error ? <Callout tone="danger" message={error} /> : null}
      <FlatList
        key={matchCount === undefined ? "all" : "found"}
        data={rows}
        style={styles.list}
        initialNumToRender={Math.max(1, rowsInView)}
        // Every row drawn ahead slows opening and closing the sheet, so most wait for a scroll.
        windowSize={hasScrolled ? 5 : drawsAhead ? 1.5 : 1}
        onScroll={() => setHasScrolled(true)}
        keyExtractor={(row) => row.node.id}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={styles.aside}>
            {props.isLoading && <Callout icon="cloud-download-outline" message={STILL_LOADING} />}
            {matchCount === undefined ? header : <TagMatchCount count={matchCount} />}
            {hidden && matchCount === 0 && <HiddenMatchNote {...{ tree, hidden, query, path }} />}
            {onCreate && !isInHidden && <CreatePathRow {...{ tree, path, onCreate }} />}
          </View>
        }
        ListFooterComponent={
          matchCount === undefined ? (
            <AppText size="secondary" tone="muted" style={[styles.aside, styles.hint]}>
              {hintFor(rows.length > 0, onCreate !== undefined)}
            </AppText>
          ) : null
        }
        renderItem={({ item }) => (
          <TagPickerRow
            row={item}
            label={tagLabel(tree, item.node.id)}
            choiceFor={choiceFor}
            onToggle={toggle}
          />
        )}
      />
    </Sheet>
  );
}

function hintFor(hasRows: boolean, canCreate: boolean): string {
  if (canCreate) return "Type a name to create a tag, or Clients/Hot for one inside another.";
  return hasRows ? "" : "There are no tags to choose from.";
}

interface HiddenMatchNoteProps {
  tree: TagTree;
  hidden: TagNode;
  query: string;
  path: TagPath | undefined;
}

/** Says why a tag that the search would have found or made is not offered. */
function HiddenMatchNote({ tree, hidden, query, path }: HiddenMatchNoteProps) {
  const [found] = searchTree(tree, query)?.matches ?? [];
  const match = found ?? path?.parent;
  const message = match && isWithin(match, hidden) && placeRefusal(tree, hidden.tag, match.id);
  return message ? <Callout urgent message={message} /> : null;
}

function ancestorIds(tree: TagTree, ids: readonly string[] = []): Set<string> {
  const ancestors = new Set<string>();
  for (const id of ids) {
    let above = tree.nodes.get(id)?.parentId;
    for (; above && !ancestors.has(above); above = tree.nodes.get(above)?.parentId) {
      ancestors.add(above);
    }
  }
  return ancestors;
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACE.sm },
  aside: { gap: SPACE.xs, paddingHorizontal: SPACE.sm },
  hint: { paddingVertical: SPACE.sm }
});
