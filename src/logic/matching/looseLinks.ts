import type { ContactTag, Tag } from "@protocol/records";
import type { TagTree } from "@/logic/tags/tagTree";
import { liveLinks, type Claim } from "./claim";
import type { ClaimIndex } from "./claimIndex";
import { hasTagIn } from "./deletedContacts";

const TIME_TO_UNDO_MS = 7 * 24 * 60 * 60 * 1000;

/** How many tagged people have no contact on this phone. */
export function countUnmatched(claims: ClaimIndex, tree: TagTree): number {
  const missing = new Set<string>();
  for (const claim of claims.unmatched) {
    if (!hasTagIn(tree, claim) || claims.recall(claim)?.followed) continue;
    if (!isEarlierNumber(claims, claim)) missing.add(`${claim.number}|${claim.nameHint}`);
  }
  return missing.size;
}

/** Another phone left these links behind when it moved the same tags to a new number. */
function isEarlierNumber(claims: ClaimIndex, claim: Claim): boolean {
  const namesakes = claim.nameHint === null ? [] : claims.people().named(claim.nameHint);
  return namesakes.some((person) => {
    const held = claims.tagsOf(person);
    return liveLinks(claim).every((link) => held.includes(link.tagId));
  });
}

/**
 * Links made on one phone while another deleted their tag. They show nowhere, and wait a week in
 * case the deletion is undone. A tag that is merely absent may still arrive, so its links stay.
 */
export function linksOfDeletedTags(claims: ClaimIndex, tags: Tag[], now: string): ContactTag[] {
  const cutOff = new Date(Date.parse(now) - TIME_TO_UNDO_MS).toISOString();
  const ids = new Set(tags.flatMap((tag) => (tag.deleted && tag.updatedAt < cutOff ? tag.id : [])));
  if (ids.size === 0) return [];
  return [...claims.all].flatMap(liveLinks).filter((link) => ids.has(link.tagId));
}
