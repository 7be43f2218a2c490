import { SOFT_DELETE_LIFETIME_MS } from "@protocol/limits";
import type { TagTree } from "@/logic/tags/tagTree";
import { liveLinks, type Claim, type LastMatch } from "./claim";
import type { ClaimIndex, Remembering } from "./claimIndex";
import { shortHash } from "./digests";
import type { LinkPlan } from "./linkEdits";
import type { People } from "./people";

/** When more contacts than this go at once, an account was probably switched off. */
export const MOST_DELETED_UNASKED = 5;

export interface DeletedContacts {
  count: number;
  claims: (readonly [Claim, LastMatch])[];
}

/** Tagged contacts that this install had matched. Only a whole, non-empty read can show them. */
export function findDeletedContacts(claims: ClaimIndex, tree: TagTree): DeletedContacts {
  const gone: [Claim, LastMatch][] = [];
  for (const claim of claims.unmatched) {
    const last = claim.resolution.kind === "gone" && hasTagIn(tree, claim) && claims.recall(claim);
    if (last && !last.excused) gone.push([claim, last]);
  }
  // Links under an old number go only together with those under the new one.
  const ids = new Set(gone.flatMap(([, last]) => (last.followed ? [] : last.idHash)));
  return { count: ids.size, claims: gone.filter(([, last]) => ids.has(last.idHash)) };
}

export function afterKeeping({ claims }: DeletedContacts): Remembering[] {
  return claims.map(([claim, last]) => [claim, { ...last, excused: true }]);
}

/** `matches` takes the stamp that the store gave each deletion. */
export function planRemoval(deleted: DeletedContacts) {
  const going = deleted.claims.map(([claim, last]) => ({ claim, last, links: liveLinks(claim) }));
  return {
    links: going.flatMap(({ links }) => links.map((link) => ({ ...link, deleted: true }))),
    matches: (stampOf: (linkId: string) => string): Remembering[] =>
      going.map(({ claim, last, links }) => {
        const at = links.map((link) => stampOf(link.id)).reduce((a, b) => (a > b ? a : b));
        const tagHashes = links.map((link) => shortHash(link.tagId));
        return [claim, { ...last, excused: true, removed: { at, tagHashes } }];
      })
  };
}

/** Someone else who now has the number is not the contact coming back. */
export function hasReturned({ resolution }: Claim, last: LastMatch, people: People): boolean {
  if (!last.removed || resolution.person === undefined) return false;
  return people.nameOf(resolution.person) === last.name;
}

export function planRestore(
  claim: Claim,
  { removed, ...last }: LastMatch,
  { tree, now }: { tree: TagTree; now: string },
  plan: LinkPlan
): void {
  plan.matches.push([claim, { ...last, excused: false }]);
  if (!removed || Date.parse(now) - Date.parse(removed.at) > SOFT_DELETE_LIFETIME_MS) return;
  for (const link of claim.links) {
    // Sync may lower a stamp, but any later change raises it.
    const isAsLeft = link.deleted && link.updatedAt <= removed.at;
    if (
      isAsLeft &&
      tree.nodes.has(link.tagId) &&
      removed.tagHashes.includes(shortHash(link.tagId))
    ) {
      plan.links.push({ ...link, deleted: false });
    }
  }
}

export function hasTagIn(tree: TagTree, claim: Claim): boolean {
  return claim.links.some((link) => !link.deleted && tree.nodes.has(link.tagId));
}
