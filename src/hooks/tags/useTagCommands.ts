import { useRouter } from "expo-router";
import { useTagTree } from "@/context/TaggingContext";
import { useAddPeople } from "@/hooks/contacts/useAddPeople";
import { useStartMessage } from "@/hooks/sending/useStartMessage";
import { filterToParams } from "@/logic/filter/filterParams";
import type { TagCommand } from "@/logic/tags/tagCommands";
import { placeOf, type Place } from "@/logic/tags/tagRules";
import { namesakeOf } from "@/logic/tags/treeEdits";
import { showNotice } from "@/services/notices";
import { NO_FILTER } from "@/types/tagFilter";
import { useTagChanges } from "./useTagChanges";
import { useTagDialogs } from "./useTagDialogs";

const filterBy = (id: string) => ({ ...NO_FILTER, tagIds: [id] });

/** What a tap, a drop, the menu and a screen reader's actions do on the Tags tab. */
export function useTagCommands() {
  const router = useRouter();
  const tree = useTagTree();
  const { move, createPath, keepNumbered } = useTagChanges();
  const { textFilter } = useStartMessage();
  const adding = useAddPeople();
  const { ask, dialog } = useTagDialogs();

  function drop(id: string, place: Place) {
    const refusal = move(id, place);
    if (refusal) showNotice(refusal);
  }

  function run(command: TagCommand, id: string) {
    const node = tree.nodes.get(id);
    if (!node) return;
    switch (command) {
      case "text":
        return textFilter(filterBy(id));
      case "addPeople":
        return adding.open(id);
      case "addInside":
        return router.push({ pathname: "/tag/edit", params: { parent: id } });
      case "edit":
        return router.push({ pathname: "/tag/edit", params: { id } });
      case "up":
      case "down": {
        const { parentId, position } = placeOf(tree, node);
        return drop(id, { parentId, position: position + (command === "up" ? -1 : 1) });
      }
      default:
        return ask(command, id);
    }
  }

  const [clash] = tree.clashes;

  return {
    /** Two tags that sync gave the same name and place. */
    clash: clash && {
      name: clash.tag.name,
      shownAs: clash.name,
      onMerge: () => ask("merge", clash.id, namesakeOf(tree, clash).id),
      onKeepBoth: () => keepNumbered(clash)
    },
    createPath,
    run,
    drop,
    dialog,
    addPeopleSheet: adding.sheet,
    create: (name?: string) => router.push({ pathname: "/tag/edit", params: name ? { name } : {} }),
    showPeople(id: string) {
      // `at` makes each tap a new address, so Contacts drops its search and shows the whole count.
      const params = { ...filterToParams(filterBy(id)), at: String(Date.now()) };
      router.navigate({ pathname: "/contacts", params });
    }
  };
}
