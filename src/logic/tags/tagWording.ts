import { countOf, countPeople } from "@/logic/counting";
import { quoted } from "./tagNames";
import type { MergeOutcome } from "./tagRemoval";
import type { Place } from "./tagRules";
import { tagLabel, type TagNode, type TagTree } from "./tagTree";
import { siblingsBesides, type Renaming } from "./treeEdits";

const MOST_RENAMINGS_LISTED = 3;

export function tagsInside(node: TagNode): number {
  return node.end - node.index - 1;
}

export function whereIs(tree: TagTree, parentId: string | null): string {
  return parentId === null ? "at the top level" : `inside ${quoted(tagLabel(tree, parentId))}`;
}

/** "inside “Clients”, after “Hot”". */
export function describePlace(tree: TagTree, id: string, { parentId, position }: Place): string {
  const siblings = siblingsBesides(tree, parentId, id);
  const previous = siblings[(position ?? siblings.length) - 1];
  const where = whereIs(tree, parentId);
  if (previous) return `${where}, after ${quoted(previous.name)}`;
  return siblings[0] ? `${where}, before ${quoted(siblings[0].name)}` : where;
}

export function describeMove(tree: TagTree, node: TagNode, place: Place): string {
  return `${quoted(node.name)} is now ${describePlace(tree, node.id, place)}.`;
}

/** "2 tags move up into “Areas”, with the 3 inside them." */
export function describeChildrenMoving(tree: TagTree, node: TagNode): string {
  const { length } = node.children;
  const deeper = tagsInside(node) - length;
  const where =
    node.parentId === null ? "to the top level" : `into ${quoted(tagLabel(tree, node.parentId))}`;
  const along = `, with the ${countOf(deeper, "tag")} inside ${length === 1 ? "it" : "them"}`;
  return `${countOf(length, "tag moves", "tags move")} up ${where}${deeper > 0 ? along : ""}.`;
}

/** Says how name clashes were settled, too. */
export function describeDeletion(
  node: TagNode,
  alsoDeleted: number,
  renamings: Renaming[],
  keptIn?: string
) {
  const others = alsoDeleted > 0 ? ` and the ${countOf(alsoDeleted, "tag")} inside it` : "";
  const sentences = [`Deleted ${quoted(node.name)}${others}.`];
  if (keptIn) sentences.push(`Its people stay in ${quoted(keptIn)}.`);
  for (const { from, to } of renamings.slice(0, MOST_RENAMINGS_LISTED)) {
    sentences.push(`The name ${quoted(from)} was taken, so that tag is now ${quoted(to)}.`);
  }
  const unlisted = renamings.length - MOST_RENAMINGS_LISTED;
  if (unlisted > 0) sentences.push(`${countOf(unlisted, "more was", "more were")} numbered too.`);
  return sentences.join(" ");
}

/** What merging will do, for the question before it. Names come quoted. */
export function describeMerge(
  source: string,
  target: string,
  people: number | undefined,
  { joinedCount, movedCount }: MergeOutcome
): string {
  const who = people === undefined ? "Its people" : `Its ${countPeople(people)}`;
  return [
    people !== 0 && `${who} will be in ${target}.`,
    movedCount > 0 && `${countOf(movedCount, "tag")} inside it will move across.`,
    joinedCount > 0 &&
      `${countOf(joinedCount, "tag")} inside it will join the one of the same name there.`,
    `${source} will then be deleted.`
  ]
    .filter(Boolean)
    .join(" ");
}
