import type { Claim } from "@/logic/matching/claim";
import type { ClaimIndex, Remembering } from "@/logic/matching/claimIndex";
import {
  afterKeeping,
  findDeletedContacts,
  hasReturned,
  MOST_DELETED_UNASKED,
  planRemoval,
  planRestore,
  type DeletedContacts
} from "@/logic/matching/deletedContacts";
import type { LinkPlan } from "@/logic/matching/linkEdits";
import { observe, planRepair, repairFor } from "@/logic/matching/linkRepairs";
import { countUnmatched, linksOfDeletedTags } from "@/logic/matching/looseLinks";
import type { TagTree } from "@/logic/tags/tagTree";
import type { AddressBookState } from "@/services/addressBook/addressBookStore";
import type { RecordStore } from "@/services/records/recordStore";

const CLAIMS_PER_TURN = 200;
/** A long review lets the screen show its list first. */
const AFTER_PAINT_MS = 1000;
const NONE_DELETED: DeletedContacts = { count: 0, claims: [] };

export interface LooseEnds {
  /** Tagged people who have no contact on this phone. */
  unmatchedCount: number;
  /** Contacts who went at once, when there are too many to untag without asking. Else 0. */
  missingCount: number;
}

interface UpkeepOptions {
  claims: ClaimIndex;
  records: RecordStore;
  tree(): TagTree;
  book(): Pick<AddressBookState, "status" | "access">;
  /** Stores these and matches their claims again. */
  remember(matches: readonly Remembering[]): void;
  onLooseEnds(looseEnds: LooseEnds): void;
  onSettleDue(): void;
}

/**
 * The work that no screen waits for. Claims are reviewed a few at a time, to remember whom they
 * match. Links are rewritten only after a pull: a newer stamp would undo another phone's untagging.
 */
export function openLinkUpkeep(options: UpkeepOptions) {
  const { claims, records, tree, book, remember } = options;
  const isWholeBook = () => book().status === "ready" && book().access === "granted";
  const unreviewed = new Set<Claim>();
  const due = new Set<Claim>();
  let deleted = NONE_DELETED;
  let areLooseEndsStale = true;
  let hasSweptDeletedTags = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function review(batch: Iterable<Claim>, limit = Infinity) {
    const people = claims.people();
    const news: Remembering[] = [];
    let count = 0;
    for (const claim of batch) {
      if (count++ === limit) break;
      unreviewed.delete(claim);
      due.delete(claim);
      if (claim.resolution.kind === "unknown") continue;
      const last = claims.recall(claim);
      const seen = observe(claim, last, people, isWholeBook());
      if (!seen) continue;
      if (seen !== last) news.push([claim, seen]);
      if (hasReturned(claim, seen, people) || repairFor(claim, seen, people)) due.add(claim);
    }
    claims.note(news);
  }

  function countLooseEnds() {
    if (!areLooseEndsStale) return;
    deleted = NONE_DELETED;
    if (book().status === "loading") return;
    areLooseEndsStale = false;
    if (isWholeBook()) deleted = findDeletedContacts(claims, tree());
    options.onLooseEnds({
      unmatchedCount: countUnmatched(claims, tree()),
      missingCount: deleted.count > MOST_DELETED_UNASKED ? deleted.count : 0
    });
  }

  const mayRemoveUnasked = () => deleted.count > 0 && deleted.count <= MOST_DELETED_UNASKED;

  function takeTurn() {
    timer = undefined;
    review(unreviewed, CLAIMS_PER_TURN);
    if (unreviewed.size > 0) return schedule();
    countLooseEnds();
    if (due.size > 0 || mayRemoveUnasked()) options.onSettleDue();
  }

  function schedule(delay = 0) {
    clearTimeout(timer);
    timer = setTimeout(takeTurn, delay);
  }

  function removeDeleted() {
    const { links, matches } = planRemoval(deleted);
    if (links.length === 0) return;
    records.commit({ contactTags: links });
    remember(matches((id) => records.entries("contactTags").get(id)?.record.updatedAt ?? ""));
  }

  function planSettling(): LinkPlan {
    const plan: LinkPlan = { links: [], matches: [] };
    const now = records.now();
    for (const claim of due) {
      const last = claims.recall(claim);
      if (!last) continue;
      if (hasReturned(claim, last, claims.people())) {
        planRestore(claim, last, { tree: tree(), now }, plan);
      } else planRepair(claims, claim, last, plan);
    }
    if (!hasSweptDeletedTags) {
      // A deletion that is still to be pushed may yet lose to another phone's later edit.
      const tags = [...records.entries("tags").values()].flatMap(({ record, pushState }) =>
        pushState === "pushed" ? record : []
      );
      for (const link of linksOfDeletedTags(claims, tags, now)) {
        plan.links.push({ ...link, deleted: true });
      }
    }
    return plan;
  }

  return {
    /** `hasUnmatched` says that the unmatched links, or their tags, may have changed. */
    queue(changed: Iterable<Claim>, hasUnmatched: boolean) {
      for (const claim of changed) unreviewed.add(claim);
      areLooseEndsStale ||= hasUnmatched;
      if (unreviewed.size > CLAIMS_PER_TURN) schedule(AFTER_PAINT_MS);
      else if (unreviewed.size > 0 || areLooseEndsStale) schedule();
    },
    finishReview: () => review(unreviewed),
    settle() {
      review(unreviewed, CLAIMS_PER_TURN);
      review([...due]);
      const { links, matches } = planSettling();
      due.clear();
      hasSweptDeletedTags = true;
      if (links.length > 0) records.commit({ contactTags: links });
      remember(matches);
      countLooseEnds();
      if (mayRemoveUnasked()) removeDeleted();
    },
    /** Does nothing if the number has changed since the user was shown it. */
    answerMissing(answer: "keep" | "remove", shownCount: number) {
      countLooseEnds();
      if (deleted.count !== shownCount) return;
      if (answer === "keep") remember(afterKeeping(deleted));
      else removeDeleted();
      countLooseEnds();
    },
    stop() {
      clearTimeout(timer);
      timer = undefined;
    }
  };
}
