import { UNKNOWN, type Claim, type LastMatch, type Resolution } from "./claim";
import type { People } from "./people";

const GONE: Resolution = { kind: "gone" };

/**
 * Decides whose links these are. Any doubt leaves them unmatched, because a wrong match would
 * have someone texted by mistake. `recall` is called only when the key alone does not settle it.
 */
export function resolveClaim(
  claim: Claim,
  people: People,
  recall: (claim: Claim) => LastMatch | undefined
): Resolution {
  if (people.directory.contacts.length === 0) return UNKNOWN;
  const keyed = byKey(claim, people);
  if (keyed !== undefined) return { kind: "matched", person: keyed };

  const last = recall(claim);
  const person = (claim.number === "" ? byName : byNumber)(claim, people, last);
  if (person !== undefined) return { kind: "matched", person };
  return last ? traceOf(claim, people, last) : UNKNOWN;
}

/** A hint still has to agree: on another phone, Bob may have both Ana's id and her landline. */
function byKey({ deviceId, number, nameHint }: Claim, people: People): number | undefined {
  const person = people.directory.positionOf.get(deviceId);
  if (person === undefined || number === "" || !people.holds(person, number)) return undefined;
  return nameHint === null || nameHint === people.nameOf(person) ? person : undefined;
}

function byNumber({ number, nameHint }: Claim, people: People, last: LastMatch | undefined) {
  const holders = people.holdersOf(number);
  // A number that was seen to be shared needs the name, even before its links have their hint.
  const hint = nameHint ?? (last && last.sharers > 1 ? last.name : null);
  const sole = hint === null ? onlyOne(holders) : undefined;
  if (sole !== undefined && (!last || people.idHashOf(sole) === last.idHash)) return sole;

  const hasLastId = (person: number) => people.idHashOf(person) === last?.idHash;
  const names = people.holdersByName(number);
  // One person's tags show on one of their entries.
  const holderNamed = (name: string) => names.get(name)?.find(hasLastId) ?? names.get(name)?.[0];
  const hinted = hint === null ? undefined : holderNamed(hint);
  if (hinted !== undefined) return hinted;

  if (last && !last.followed) {
    // Their id changed, or else their number was edited.
    const remembered = holderNamed(last.name) ?? withSameIdAndName(people, last);
    if (remembered !== undefined) return remembered;
    // Their name was edited, unless they left and someone who shared the number has their id.
    const renamed = people.withIdHash(last.idHash).find((person) => people.holds(person, number));
    if (renamed !== undefined && !last.excused && names.size >= last.sharers) return renamed;
  }
  return hint === null && names.size === 1 ? holders[0] : undefined;
}

function byName({ nameHint }: Claim, people: People, last: LastMatch | undefined) {
  if (nameHint === null || last?.followed) return undefined;
  const remembered = last && withSameIdAndName(people, last);
  if (remembered !== undefined) return remembered;
  // Being the only one left with a name that was shared proves nothing.
  return last && last.sharers > 1 ? undefined : onlyOne(people.named(nameHint));
}

function traceOf({ number, nameHint }: Claim, people: People, last: LastMatch): Resolution {
  const [withId] = people.withIdHash(last.idHash);
  if (last.followed) {
    const person = withSameIdAndName(people, last) ?? onlyOne(people.named(last.name)) ?? withId;
    return person === undefined ? GONE : { kind: "former", person };
  }

  const isAmbiguous = nameHint === null && last.sharers <= 1 && people.holdersOf(number).length > 0;
  const mayBeHere = withId !== undefined || isAmbiguous || people.named(last.name).length > 0;
  return mayBeHere ? UNKNOWN : GONE;
}

function withSameIdAndName(people: People, last: LastMatch): number | undefined {
  return people.withIdHash(last.idHash).find((person) => people.nameOf(person) === last.name);
}

function onlyOne(candidates: readonly number[]): number | undefined {
  return candidates.length === 1 ? candidates[0] : undefined;
}
