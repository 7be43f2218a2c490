import { z } from "zod";
import { createStore } from "zustand/vanilla";
import { ancestorsOf, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import type { ScopedStorage } from "@/services/storage/scopedStorage";
import { openStoredState } from "@/services/storage/storedState";

const schema = z.object({ openByDefault: z.boolean(), exceptions: z.array(z.string()) });

/** Which tags are open on the Tags tab, and which one it should bring into view. */
function createOpenTags(storage: ScopedStorage) {
  const state = openStoredState(storage, "openTags", schema, {
    openByDefault: true,
    exceptions: []
  });
  const highlight = createStore<{ tagId?: string }>(() => ({}));

  function setOpen(nodes: readonly TagNode[], open: boolean) {
    const { openByDefault, exceptions } = state.getState();
    const next = new Set(exceptions);
    for (const { id } of nodes) {
      if (open === openByDefault) next.delete(id);
      else next.add(id);
    }
    if (next.size !== exceptions.length) state.setState({ exceptions: [...next] });
  }

  return {
    state,
    highlight,
    setOpen,
    setAllOpen: (open: boolean) => state.setState({ openByDefault: open, exceptions: [] }),
    /** For a tag that has just been made or changed, with the tree that shows it so. */
    reveal(tree: TagTree, tagId: string) {
      const node = tree.nodes.get(tagId);
      if (node) setOpen(ancestorsOf(tree, node), true);
      highlight.setState({ tagId });
    }
  };
}

const byStorage = new WeakMap<ScopedStorage, ReturnType<typeof createOpenTags>>();

/** One for each account, shared by the Tags tab and the Tag editor. */
export function openTagsOf(storage: ScopedStorage) {
  if (!byStorage.has(storage)) byStorage.set(storage, createOpenTags(storage));
  return byStorage.get(storage)!;
}
