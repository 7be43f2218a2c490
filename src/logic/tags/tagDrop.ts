import { placeOf, placeRefusal, type Place } from "./tagRules";
import type { TagNode, TagTree } from "./tagTree";
import { describePlace, whereIs } from "./tagWording";
import { siblingsBesides } from "./treeEdits";
import type { TreeRow } from "./treeRows";

/** A part of a row that a dragged tag is over. "end" is the space below the last row. */
export interface DropSpot {
  index: number;
  zone: "before" | "inside" | "after" | "end";
}

/** The share of a row's height, at its top and at its bottom, that means "beside" it. */
const EDGE = 0.27;

/** What is under the middle of row `from` once it has been dragged `distance` downwards. */
export function spotUnder(
  rows: readonly TreeRow[],
  heightOf: (row: TreeRow) => number,
  from: number,
  distance: number
): DropSpot {
  let index = from;
  let within = heightOf(rows[from]!) / 2 + distance;
  while (within < 0 && index > 0) within += heightOf(rows[--index]!);
  while (within >= heightOf(rows[index]!)) {
    if (index === rows.length - 1) return { index, zone: "end" };
    within -= heightOf(rows[index++]!);
  }

  const share = within / heightOf(rows[index]!);
  if (share < EDGE) return { index, zone: "before" };
  if (share <= 1 - EDGE) return { index, zone: "inside" };
  // The line below an open tag is the line above its first child.
  return rows[index]!.open ? { index: index + 1, zone: "before" } : { index, zone: "after" };
}

/** What letting go would do. There is no `place` while the tag would stay where it is. */
export function landingOf(tree: TagTree, node: TagNode, over: TagNode, zone: DropSpot["zone"]) {
  const place = placeForDrop(tree, node, over, zone);
  const refusal = place && placeRefusal(tree, { ...node.tag, name: node.name }, place.parentId);
  const destination =
    place && (zone === "inside" ? whereIs(tree, over.id) : describePlace(tree, node.id, place));
  return { node, over, zone, place, refusal, destination };
}

function placeForDrop(
  tree: TagTree,
  dragged: TagNode,
  over: TagNode,
  zone: DropSpot["zone"]
): Required<Place> | undefined {
  if (over === dragged && zone !== "end") return undefined;
  const parentId = zone === "end" ? null : zone === "inside" ? over.id : over.parentId;
  const siblings = siblingsBesides(tree, parentId, dragged.id);
  const isBeside = zone === "before" || zone === "after";
  const position = isBeside ? siblings.indexOf(over) + (zone === "after" ? 1 : 0) : siblings.length;

  const current = placeOf(tree, dragged);
  const isCurrent = current.parentId === parentId && current.position === position;
  return isCurrent ? undefined : { parentId, position };
}
