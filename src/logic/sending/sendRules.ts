import type { RecordKind } from "@protocol/records";
import { displayName } from "@/logic/contacts/names";
import { countPeople, formatNumber } from "@/logic/counting";
import type { Draft, Wording } from "@/types/draft";
import type { SendMode } from "@/types/sendBatch";
import { leftOutTagIds, messageOf } from "./draft";
import { lengthError } from "./messageLength";
import { SEND_LIMIT } from "./newBatch";
import { cardText, type PreviewCard } from "./previewCards";
import { placeholdersIn } from "./rendering";

const GROUP_LIMIT = 30;
const LARGE_GROUP = 10;
const KINDS_BEHIND_A_FILTER: readonly RecordKind[] = ["tags", "contactTags", "joins"];

export function bodyError(body: string): string | undefined {
  return body.trim() === "" ? "Write what you want to say first." : lengthError(body);
}

export function limitError(mode: SendMode, count: number): string | undefined {
  const [sender, limit] =
    mode === "group" ? ["A group text", GROUP_LIMIT] : ["One send", SEND_LIMIT];
  if (count <= limit) return undefined;
  return `That's ${formatNumber(count - limit)} too many. ${sender} can go to ${countPeople(limit)}.`;
}

export function largeGroupWarning(mode: SendMode, count: number): string | undefined {
  if (mode !== "group" || count <= LARGE_GROUP || count > GROUP_LIMIT) return undefined;
  return `Some carriers split or drop a group text to more than ${countPeople(LARGE_GROUP)}.`;
}

export function groupHasPlaceholder(wording: Wording): boolean {
  return wording.mode === "group" && placeholdersIn(messageOf(wording)).length > 0;
}

/** With links missing, someone in a left-out tag would look untagged, or outside it. */
export function missingTagsError(draft: Draft, missing: readonly RecordKind[]) {
  const leavesTagsOut =
    leftOutTagIds(draft).length > 0 || (draft.source === "filter" && draft.filter.untagged);
  if (!leavesTagsOut || !missing.some((kind) => KINDS_BEHIND_A_FILTER.includes(kind))) {
    return undefined;
  }
  return "Some tags are still to download, so someone you left out could be texted. Go online and wait for the sync.";
}

/** Why these texts can't be sent yet, in a few words for beside the button. */
export function sendError(wording: Wording, included: readonly PreviewCard[]): string | undefined {
  if (included.length === 0) return "There is nobody left to text.";
  if (limitError(wording.mode, included.length)) return "Choose fewer people first.";
  if (groupHasPlaceholder(wording)) return "Remove the placeholders or switch mode first.";

  const unfit = included.find((card) => card.warnings.includes("unsendable"));
  const error = bodyError(messageOf(wording));
  if (error || !unfit) return error;
  const fault = cardText(unfit, wording).trim() ? "too long" : "empty";
  return `The text to ${displayName(unfit.contact)} is ${fault}. Edit it or leave it out.`;
}
