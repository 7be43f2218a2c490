import type { ContactTag } from "@protocol/records";
import {
  memoryKey,
  splitContactKey,
  UNKNOWN,
  type Claim,
  type Identity,
  type LastMatch,
  type MatchMemory
} from "./claim";
import type { People } from "./people";
import { resolveClaim } from "./resolveClaim";

export interface LinkChange {
  before: ContactTag | undefined;
  after: ContactTag | undefined;
}

/** What a change reached. */
export interface Reach {
  claims: Set<Claim>;
  people: Set<number>;
  hasUnmatched: boolean;
}

export type Remembering = readonly [identity: Identity, match: LastMatch];

export type ClaimIndex = ReturnType<typeof indexClaims>;

/** Every link, grouped into claims, and each claim's person. It changes in place. */
export function indexClaims(links: Iterable<ContactTag>, memory: MatchMemory, nobody: People) {
  const claimsByKey = new Map<string, Claim[]>();
  const all = new Set<Claim>();
  const unmatched = new Set<Claim>();
  let claimsByPerson: (Claim[] | undefined)[] = [];
  let people = nobody;

  const recall = (identity: Identity) => memory.recall(memoryKey(identity));
  const find = ({ contactKey, nameHint }: Identity) =>
    claimsByKey.get(contactKey)?.find((claim) => claim.nameHint === nameHint);

  function file(link: ContactTag): Claim {
    let claim = find(link);
    if (!claim) {
      const { contactKey, nameHint } = link;
      const { deviceId, number } = splitContactKey(contactKey);
      claim = { contactKey, nameHint, deviceId, number, links: [], resolution: UNKNOWN };
      claimsByKey.set(contactKey, claimsByKey.get(contactKey)?.concat(claim) ?? [claim]);
      all.add(claim);
    }
    claim.links.push(link);
    return claim;
  }

  function place(claim: Claim) {
    claim.resolution = resolveClaim(claim, people, recall);
    const { person } = claim.resolution;
    if (person === undefined) unmatched.add(claim);
    else (claimsByPerson[person] ??= []).push(claim);
  }

  function placeAgain(claims: Set<Claim>): Reach {
    const reach: Reach = { claims, people: new Set(), hasUnmatched: false };
    const forgotten = new Map<string, undefined>();
    for (const claim of claims) {
      const others = (list: Claim[] = []) => list.filter((other) => other !== claim);
      const was = claim.resolution.person;
      if (was !== undefined) {
        claimsByPerson[was] = others(claimsByPerson[was]);
        reach.people.add(was);
      }
      if (unmatched.delete(claim)) reach.hasUnmatched = true;

      if (claim.links.length === 0) {
        claimsByKey.set(claim.contactKey, others(claimsByKey.get(claim.contactKey)));
        all.delete(claim);
        claim.resolution = UNKNOWN;
        forgotten.set(memoryKey(claim), undefined);
        continue;
      }
      place(claim);
      if (claim.resolution.person === undefined) reach.hasUnmatched = true;
      else reach.people.add(claim.resolution.person);
    }
    if (forgotten.size > 0) memory.update(forgotten);
    return reach;
  }

  /** A link's new hint keeps its match if it names that contact, or if the key alone matched. */
  function carriedOver({ before, after }: LinkChange): [string, LastMatch][] {
    if (!before || !after || before.deleted || before.nameHint === after.nameHint) return [];
    const last = recall(before);
    if (!last || recall(after)) return [];
    const key = memoryKey(after);
    const matchedByKey = before.nameHint === null && key.startsWith(last.idHash);
    return matchedByKey || after.nameHint === last.name ? [[key, { ...last, renamed: false }]] : [];
  }

  // One person's links are stored together, which saves looking most of them up.
  let latest: Claim | undefined;
  for (const link of links) {
    const isSame = latest?.contactKey === link.contactKey && latest.nameHint === link.nameHint;
    if (isSame) latest?.links.push(link);
    else latest = file(link);
  }

  return {
    all: all as ReadonlySet<Claim>,
    unmatched: unmatched as ReadonlySet<Claim>,
    people: () => people,
    find,
    recall,
    withKey: (contactKey: string): readonly Claim[] => claimsByKey.get(contactKey) ?? [],
    /** Former ones too. */
    claimsOf: (person: number): readonly Claim[] => claimsByPerson[person] ?? [],

    tagsOf(person: number): string[] {
      const tagIds: string[] = [];
      const claims = claimsByPerson[person] ?? [];
      for (const claim of claims) {
        if (claim.resolution.kind !== "matched") continue;
        for (const link of claim.links) if (!link.deleted) tagIds.push(link.tagId);
      }
      return claims.length > 1 ? [...new Set(tagIds)] : tagIds;
    },

    matchAll(next: People) {
      people = next;
      claimsByPerson = new Array(next.directory.contacts.length);
      unmatched.clear();
      all.forEach(place);
    },

    changeLinks(changes: readonly LinkChange[]): Reach {
      const carried = new Map(changes.flatMap(carriedOver));
      if (carried.size > 0) memory.update(carried);
      const claims = new Set<Claim>();
      for (const { before, after } of changes) {
        const old = before && find(before);
        if (old) {
          old.links = old.links.filter((link) => link.tagId !== before.tagId);
          claims.add(old);
        }
        if (after) claims.add(file(after));
      }
      return placeAgain(claims);
    },

    /** For what leaves each claim with the person it has. */
    note(matches: readonly Remembering[]) {
      if (matches.length === 0) return;
      memory.update(new Map(matches.map(([identity, match]) => [memoryKey(identity), match])));
    },

    matchAgain(identities: readonly Identity[]): Reach {
      return placeAgain(new Set(identities.flatMap((identity) => find(identity) ?? [])));
    }
  };
}
