import { countOf, countPeople, formatNumber } from "@/logic/counting";
import { quoted } from "@/logic/tags/tagNames";
import { subtreeOf, tagLabel, type TagNode, type TagTree } from "@/logic/tags/tagTree";
import {
  whoStays,
  type Holders,
  type Staying,
  type TagChanges,
  type TagsOfPeople
} from "./bulkTagging";

/** "“Hot”", "“Hot” and “Warm”", or "3 tags". */
export function nameTags(tree: TagTree, ids: readonly string[]): string {
  if (ids.length > 2) return countOf(ids.length, "tag");
  return ids.map((id) => quoted(tagLabel(tree, id))).join(" and ");
}

/** The second line of a tag's row: who is in it now, and how. */
export function describeHolders(
  tree: TagTree,
  node: TagNode,
  holders: ReadonlyMap<string, Holders>,
  peopleCount: number
): string | undefined {
  const { direct = 0, within = 0 } = holders.get(node.id) ?? {};
  if (direct === peopleCount) return peopleCount > 1 ? "All have it" : undefined;
  if (within === 0) return undefined;

  const share = `${formatNumber(within)} of ${formatNumber(peopleCount)}`;
  if (direct === within) return share;
  const inside = subtreeOf(tree, node).filter(
    ({ id }) => id !== node.id && holders.get(id)?.direct
  );
  const names = inside.map(({ name }) => name).join(" and ");
  const through = `through ${inside.length > 2 ? `${formatNumber(inside.length)} tags inside` : names}`;
  if (peopleCount === 1) return `In it ${through}`;
  return `${share}, ${direct > 0 ? `${formatNumber(within - direct)} of them ` : ""}${through}`;
}

/**
 * "Added “VIP” to 12 people.", naming and counting only what really changes. `onlyName` stands for
 * a selection of one. Undefined if nothing changes.
 */
export function describeTagChanges(
  tree: TagTree,
  people: TagsOfPeople,
  changes: TagChanges,
  onlyName?: string
): string | undefined {
  function sentence(verb: string, ids: readonly string[], link: string, mustHave: boolean) {
    const isChanged = (tagIds: readonly string[], id: string) => tagIds.includes(id) === mustHave;
    const changedIds = ids.filter((id) => people.some((tagIds) => isChanged(tagIds, id)));
    const { length } = people.filter((tagIds) => changedIds.some((id) => isChanged(tagIds, id)));
    const who = onlyName ?? countPeople(length);
    return length > 0 && `${verb} ${nameTags(tree, changedIds)} ${link} ${who}.`;
  }
  const sentences = [
    sentence("Added", changes.add, "to", false),
    sentence("Removed", changes.remove, "from", true)
  ].filter(Boolean);
  if (sentences.length === 0) return undefined;

  const staying = whoStays(tree, people, changes);
  if (staying) sentences.push(describeStaying(tree, staying, onlyName));
  return sentences.join(" ");
}

/** "8 people are still in “Buyers” through “First-time” and “Investors”." */
export function describeStaying(tree: TagTree, staying: Staying, onlyName?: string): string {
  const who = onlyName ? `${onlyName} is` : countOf(staying.count, "person is", "people are");
  const [parents, through] = [staying.parentIds, staying.throughIds].map((ids) =>
    nameTags(tree, ids)
  );
  return `${who} still in ${parents} through ${through}.`;
}
