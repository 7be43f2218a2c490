import { useState } from "react";
import { StyleSheet } from "react-native";
import { cleanName } from "@protocol/text";
import { FirstSyncNote } from "@/components/account/FirstSyncNote";
import { AddPeopleSheet } from "@/components/contacts/AddPeopleSheet";
import { CreatePathRow } from "@/components/tags/CreatePathRow";
import { TagDialog } from "@/components/tags/TagDialog";
import { TagMatchCount } from "@/components/tags/TagMatchCount";
import type { TagRowAction } from "@/components/tags/TagRow";
import { TagTreeList } from "@/components/tags/TagTreeList";
import { UndoButton } from "@/components/tags/UndoButton";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { EmptyState } from "@/components/ui/EmptyState";
import type { GlyphName } from "@/components/ui/Glyph";
import { Column, layout, Row } from "@/components/ui/Layout";
import { MenuSheet } from "@/components/ui/MenuSheet";
import { Page } from "@/components/ui/Page";
import { SearchField } from "@/components/ui/SearchField";
import { useStableCallback } from "@/components/ui/useStableCallback";
import { SPACE, TOUCH_TARGET } from "@/constants/tokens";
import { useUndoHistory } from "@/context/UndoContext";
import { useFirstSync } from "@/hooks/account/useSyncDetails";
import { useTagBrowser } from "@/hooks/tags/useTagBrowser";
import { useTagCommands } from "@/hooks/tags/useTagCommands";
import { commandsFor, roomToMove, TAG_COMMANDS, type TagCommand } from "@/logic/tags/tagCommands";
import { quoted } from "@/logic/tags/tagNames";
import { readPath, type TagPath } from "@/logic/tags/tagPaths";
import { tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";

export default function TagsRoute() {
  const { tree, rows, query, matchCount, isAnyOpen, ...browser } = useTagBrowser();
  const commands = useTagCommands();
  const firstSync = useFirstSync("tags");
  const undoHistory = useUndoHistory();
  const [menuId, setMenuId] = useState<string>();
  const menuNode = menuId === undefined ? undefined : tree.nodes.get(menuId);
  const isSearching = matchCount !== undefined;

  const onDrop = useStableCallback(commands.drop);
  const onAction = useStableCallback((action: TagRowAction, id: string) => {
    if (action === "toggle") browser.toggle(tree.nodes.get(id)!);
    else if (action === "openMenu") setMenuId(id);
    else if (action === "showPeople") commands.showPeople(id);
    else commands.run(action, id);
  });

  function create() {
    commands.create(matchCount === 0 ? cleanName(query) : undefined);
    browser.setQuery("");
  }
  function createPath(path: TagPath) {
    browser.setQuery("");
    commands.createPath(path);
  }
  const footer = (
    <Row>
      <UndoButton {...undoHistory} />
      <ActionButton icon="plus" label="New tag" onPress={create} style={layout.fill} />
    </Row>
  );

  if (tree.order.length === 0) {
    return (
      <Page list title="Tags" footer={footer}>
        {firstSync ? (
          <FirstSyncNote {...firstSync} />
        ) : (
          <EmptyState
            icon="tag-multiple-outline"
            title="Create your first tag"
            message="Tags gather the people you text together. Put one inside another, like Hot Leads inside Clients, and Clients finds them all."
          />
        )}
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
      footer={footer}
    >
      <Column gap="xs" style={styles.search}>
        <SearchField label="Search tags" value={query} onChangeText={browser.setQuery} />
        {commands.clash && !isSearching && <ClashNote {...commands.clash} />}
        <CreatePathRow tree={tree} path={readPath(tree, query)} onCreate={createPath} />
      </Column>
      {matchCount === 0 ? (
        <EmptyState
          icon="tag-search-outline"
          title="No tag has that name"
          message="Check the spelling, or create it above. A path such as Clients/Hot works too."
        />
      ) : (
        <TagTreeList
          key={isSearching ? "found" : "all"}
          {...{ tree, rows, onAction, onDrop }}
          isCovered={commands.dialog !== undefined}
          counts={browser.counts}
          highlightedId={browser.highlightedId}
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
      {commands.addPeopleSheet && <AddPeopleSheet {...commands.addPeopleSheet} />}
      {commands.dialog && <TagDialog {...commands.dialog} />}
    </Page>
  );
}

interface ClashNoteProps {
  name: string;
  shownAs: string;
  onMerge: () => void;
  onKeepBoth: () => void;
}

function ClashNote({ name, shownAs, onMerge, onKeepBoth }: ClashNoteProps) {
  return (
    <Callout message={`Two tags are named ${quoted(name)}. The newer shows as ${quoted(shownAs)}.`}>
      <ActionButton kind="link" label="Merge them" onPress={onMerge} />
      <ActionButton kind="link" label="Keep both" onPress={onKeepBoth} />
    </Callout>
  );
}

const COMMAND_ICONS: Record<TagCommand, GlyphName> = {
  text: "message-text-outline",
  addPeople: "account-plus-outline",
  addInside: "tag-plus-outline",
  edit: "pencil-outline",
  move: "file-tree-outline",
  up: "arrow-up",
  down: "arrow-down",
  merge: "call-merge",
  delete: "trash-can-outline"
};

interface TagMenuSheetProps {
  tree: TagTree;
  node: TagNode;
  onCommand: (command: TagCommand, id: string) => void;
  onClose: () => void;
}

function TagMenuSheet({ tree, node, onCommand, onClose }: TagMenuSheetProps) {
  const items = commandsFor(roomToMove(tree, node)).map((command) => ({
    label: TAG_COMMANDS[command],
    icon: COMMAND_ICONS[command],
    danger: command === "delete",
    onPress: () => onCommand(command, node.id)
  }));
  return <MenuSheet title={tagLabel(tree, node.id)} items={items} onClose={onClose} />;
}

const styles = StyleSheet.create({
  actions: { minHeight: TOUCH_TARGET },
  search: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs }
});
