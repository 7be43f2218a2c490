import { contactTagId } from "@protocol/records";
import type { RecordDraft } from "@/types/recordEdits";
import { liveLinks, makeContactKey, MOST_SHARERS_COUNTED, type LastMatch } from "./claim";
import type { ClaimIndex, Remembering } from "./claimIndex";
import type { People } from "./people";

export type LinkDraft = RecordDraft<"contactTags">;

/** Links to write, and what to remember along with them. */
export interface LinkPlan {
  links: LinkDraft[];
  matches: Remembering[];
}

export interface TagChange {
  add?: readonly string[];
  remove?: readonly string[];
}

export function matchOf(people: People, person: number, number: string): LastMatch {
  return {
    idHash: people.idHashOf(person),
    name: people.nameOf(person),
    sharers: Math.min(people.countSharers(person, number), MOST_SHARERS_COUNTED),
    numberless: number === "" && people.primaryNumberOf(person) === "",
    renamed: false,
    followed: false,
    excused: false
  };
}

export function planTagging(
  claims: ClaimIndex,
  contactIds: Iterable<string>,
  { add = [], remove = [] }: TagChange
): LinkPlan {
  const plan: LinkPlan = { links: [], matches: [] };
  const removed = new Set(remove.filter((tagId) => !add.includes(tagId)));
  for (const contactId of new Set(contactIds)) {
    const person = claims.people().directory.positionOf.get(contactId);
    if (person === undefined) continue;

    const held = claims.tagsOf(person);
    for (const tagId of add) if (!held.includes(tagId)) planLink(claims, person, tagId, plan);
    if (removed.size === 0) continue;
    for (const link of claims.claimsOf(person).flatMap(liveLinks)) {
      if (removed.has(link.tagId)) plan.links.push({ ...link, deleted: true });
    }
  }
  return plan;
}

/** The links that have carried these tags on to their people's new keys, from `since` on. */
export function copiesOf(claims: ClaimIndex, made: readonly LinkDraft[], since: string) {
  const madeIds = new Set(made.map((link) => link.id));
  return made.flatMap(({ contactKey, tagId, deleted }) => {
    if (deleted) return [];
    const claim = claims
      .withKey(contactKey)
      .find(({ links }) => links.some((link) => link.tagId === tagId));
    const person = claim?.resolution.person;
    return (person === undefined ? [] : claims.claimsOf(person))
      .flatMap(liveLinks)
      .filter((link) => link.tagId === tagId && link.updatedAt >= since && !madeIds.has(link.id));
  });
}

/** Adds to `plan` a link under the person's present key. */
export function planLink(claims: ClaimIndex, person: number, tagId: string, plan: LinkPlan): void {
  const people = claims.people();
  const number = people.primaryNumberOf(person);
  const ownKey = makeContactKey(people.idOf(person), number);
  // Phones reuse ids, so another phone's link for someone else can have this very key. Writing
  // over it would take their tag away, so this link gets an id that no contact has.
  const isTaken = isSomeoneElses(claims, ownKey, person, tagId);
  const contactKey = isTaken
    ? makeContactKey(`${people.idOf(person)}~${people.nameOf(person)}`, number)
    : ownKey;

  const keyIdentifies = number !== "" && !isTaken;
  const needsHint = !keyIdentifies || people.countSharers(person, number) > 1;
  const nameHint = needsHint ? people.nameOf(person) : null;
  const link = { id: contactTagId(tagId, contactKey), tagId, contactKey, nameHint, deleted: false };
  plan.links.push(link);
  if (!keyIdentifies) plan.matches.push([link, matchOf(people, person, number)]);
}

function isSomeoneElses(claims: ClaimIndex, contactKey: string, person: number, tagId: string) {
  return claims.withKey(contactKey).some(({ nameHint, resolution, links }) => {
    if (nameHint === null || resolution.person === person) return false;
    return nameHint === claims.people().nameOf(person)
      ? resolution.kind === "matched"
      : links.some((link) => link.tagId === tagId);
  });
}
