import { liveLinks, type Claim, type LastMatch } from "./claim";
import type { ClaimIndex } from "./claimIndex";
import { matchOf, planLink, type LinkPlan } from "./linkEdits";
import type { People } from "./people";

// Each repair answers a change seen in this phone's address book, and is made once. A link that
// merely differs from what this phone would write is left alone, so phones never take turns at it.

/** What to remember of a claim, as the address book stands. `last` itself if nothing is new. */
export function observe(
  claim: Claim,
  last: LastMatch | undefined,
  people: People,
  isWholeBook: boolean
): LastMatch | undefined {
  const { kind, person } = claim.resolution;
  const hasTags = claim.links.some((link) => !link.deleted);
  // Another phone has removed the links. If it puts them back, they must stay.
  if (kind === "gone" && last?.excused === false && !hasTags) return { ...last, excused: true };
  if (kind !== "matched") return last;

  const seen = matchOf(people, person, claim.number);
  if (!last) return hasTags ? seen : undefined;
  const hasSameName = seen.name === last.name;
  if (last.removed && (hasSameName || !hasTags)) return last;

  if (!isWholeBook) seen.sharers = Math.max(seen.sharers, last.sharers);
  seen.numberless ||= last.numberless;
  seen.followed = last.followed && hasOldNumber(claim, last, people, person);
  seen.renamed =
    (last.renamed || !hasSameName) && claim.nameHint !== null && claim.nameHint !== seen.name;
  const fields = Object.keys(seen) as (keyof LastMatch)[];
  return fields.every((field) => seen[field] === last[field]) && !last.removed ? last : seen;
}

export function repairFor(claim: Claim, last: LastMatch, people: People) {
  const { kind, person } = claim.resolution;
  if (kind !== "matched" || last.followed || claim.links.every((link) => link.deleted)) {
    return undefined;
  }
  if (hasOldNumber(claim, last, people, person)) return "follow";
  // The phone that made the link may still have the old name, and needs the old hint.
  if (last.renamed) return claim.deviceId === people.idOf(person) ? "hint" : "follow";
  return last.sharers > 1 && claim.nameHint === null ? "hint" : undefined;
}

export function planRepair(claims: ClaimIndex, claim: Claim, last: LastMatch, plan: LinkPlan) {
  const people = claims.people();
  const repair = repairFor(claim, last, people);
  const { person } = claim.resolution;
  if (repair === undefined || person === undefined) return;

  const followed = repair === "follow";
  const nameHint = followed ? (claim.nameHint ?? last.name) : last.name;
  planHint(claim, nameHint, { ...last, renamed: false, followed }, plan);
  if (!followed) return;

  const isCurrent = (other: Claim) =>
    other.resolution.kind === "matched" &&
    other.number !== "" &&
    people.holds(person, other.number) &&
    (other.nameHint === null || other.nameHint === last.name);
  const current = claims.claimsOf(person).filter(isCurrent).flatMap(liveLinks);
  const held = new Set(current.map((link) => link.tagId));
  for (const { tagId } of liveLinks(claim)) {
    if (!held.has(tagId)) planLink(claims, person, tagId, plan);
  }
}

/**
 * A contact with a new name and a new number looks like a stranger with the old id, unless the edit
 * was made in the app. Call this before saving, and what it returns once the book is read again.
 */
export function beforeEditing(claims: ClaimIndex, contactId: string): () => LinkPlan {
  const before = claims.people().directory.positionOf.get(contactId);
  if (before === undefined) return () => ({ links: [], matches: [] });
  const oldName = claims.people().nameOf(before);
  const matched = claims.claimsOf(before).filter((claim) => claim.resolution.kind === "matched");

  return () => {
    const plan: LinkPlan = { links: [], matches: [] };
    const person = claims.people().directory.positionOf.get(contactId);
    if (person === undefined) return plan;
    for (const claim of matched.filter(({ resolution }) => resolution.person !== person)) {
      const match = matchOf(claims.people(), person, claim.number);
      planHint(claim, claim.nameHint ?? oldName, { ...match, renamed: true }, plan);
    }
    return plan;
  };
}

function planHint(claim: Claim, nameHint: string, match: LastMatch, plan: LinkPlan) {
  if (nameHint !== claim.nameHint) {
    for (const link of liveLinks(claim)) plan.links.push({ ...link, nameHint });
  }
  plan.matches.push([{ contactKey: claim.contactKey, nameHint }, match]);
}

function hasOldNumber({ number }: Claim, last: LastMatch, people: People, person: number) {
  if (number !== "") return !people.holds(person, number);
  return last.numberless && people.primaryNumberOf(person) !== "";
}
