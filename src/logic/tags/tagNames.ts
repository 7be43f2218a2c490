import { TEXT_LIMITS } from "@protocol/limits";
import { cleanName, nameKey } from "@protocol/text";
import type { TagNode } from "./tagTree";

/** Every name that these tags are shown or stored under. */
export function keysInUse(nodes: readonly TagNode[]): Set<string> {
  const keys = new Set<string>();
  for (const node of nodes) {
    keys.add(node.key);
    if (node.name !== node.tag.name) keys.add(nameKey(node.tag.name));
  }
  return keys;
}

/** The first of "Hot (2)", "Hot (3)"… that is free, cut to fit. Adds it to `taken`. */
export function claimNumberedName(name: string, taken: Set<string>): string {
  for (let number = 2; ; number++) {
    const ending = ` (${number})`;
    const start = [...name].slice(0, TEXT_LIMITS.tagName - ending.length).join("");
    const numbered = cleanName(start + ending);
    if (!taken.has(nameKey(numbered))) {
      taken.add(nameKey(numbered));
      return numbered;
    }
  }
}

export function quoted(name: string): string {
  return `“${name}”`;
}
