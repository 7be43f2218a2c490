import { useState } from "react";
import { StyleSheet } from "react-native";
import { cleanName } from "@protocol/text";
import { TagDialog } from "@/components/tags/TagDialog";
import { TagMatchCount } from "@/components/tags/TagMatchCount";
import { TagMenuSheet } from "@/components/tags/TagMenuSheet";
import type { TagRowAction } from "@/components/tags/TagRow";
import { TagTreeList } from "@/components/tags/TagTreeList";
import { ActionButton } from "@/components/ui/ActionButton";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column, Row } from "@/components/ui/Layout";
import { Page } from "@/components/ui/Page";
import { SearchField } from "@/components/ui/SearchField";
import { useSteadyCallback } from "@/components/ui/useSteadyCallback";
import { SPACE, TOUCH_TARGET } from "@/constants/tokens";
import { useTagBrowser } from "@/hooks/tags/useTagBrowser";
import { useTagCommands } from "@/hooks/tags/useTagCommands";

export default function TagsRoute() {
  const { tree, rows, query, matchCount, isAnyOpen, ...browser } = useTagBrowser();
  const commands = useTagCommands();
  const [menuId, setMenuId] = useState<string>();
  const menuNode = menuId === undefined ? undefined : tree.nodes.get(menuId);
  const isSearching = matchCount !== undefined;

  const onDrop = useSteadyCallback(commands.drop);
  const onAction = useSteadyCallback((action: TagRowAction, id: string) => {
    if (action === "toggle") browser.toggle(tree.nodes.get(id)!);
    else if (action === "openMenu") setMenuId(id);
    else if (action === "showPeople") commands.showPeople(id);
    else commands.run(action, id);
  });

  function create() {
    commands.create(matchCount === 0 ? cleanName(query) : undefined);
    browser.setQuery("");
  }
  const newTag = <ActionButton icon="plus" label="New tag" onPress={create} />;

  if (tree.order.length === 0) {
    return (
      <Page list title="Tags" footer={newTag}>
        <EmptyState
          icon="tag-multiple-outline"
          title="Create your first tag"
          message="Tags gather the people you text together. Put one inside another, like Hot Leads inside Clients, and Clients finds them all."
        />
      </Page>
    );
  }

  const foldAll = tree.roots.length < tree.order.length && !isSearching && (
    <ActionButton
      kind="link"
      label={isAnyOpen ? "Collapse all" : "Expand all"}
      onPress={() => browser.setAllOpen(!isAnyOpen)}
    />
  );

  return (
    <Page
      list
      title="Tags"
      actions={
        <Row style={styles.actions}>
          {isSearching ? <TagMatchCount count={matchCount} /> : foldAll}
        </Row>
      }
      footer={newTag}
    >
      <Column style={styles.search}>
        <SearchField label="Search tags" value={query} onChangeText={browser.setQuery} />
      </Column>
      {matchCount === 0 ? (
        <EmptyState
          icon="tag-search-outline"
          title="No tag has that name"
          message="Check the spelling, or choose New tag to create it."
        />
      ) : (
        <TagTreeList
          key={isSearching ? "found" : "all"}
          {...{ tree, rows, onAction, onDrop }}
          counts={browser.counts}
          spotlightId={browser.spotlightId}
        />
      )}
      {menuNode && (
        <TagMenuSheet
          tree={tree}
          node={menuNode}
          onCommand={commands.run}
          onClose={() => setMenuId(undefined)}
        />
      )}
      {commands.dialog && <TagDialog {...commands.dialog} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { minHeight: TOUCH_TARGET },
  search: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs }
});
