import { displayName } from "@/logic/contacts/names";
import { countPeople, formatNumber } from "@/logic/counting";
import type { Wording } from "@/types/draft";
import type { SendMode } from "@/types/sendBatch";
import { groupTextOf } from "./draft";
import { lengthError } from "./messageLength";
import type { PreviewCard } from "./previewCards";
import { placeholdersIn, renderMessage, withoutPlaceholders } from "./rendering";

export const RECIPIENT_LIMITS = { individual: 200, group: 30 } as const;
const LARGE_GROUP = 10;

export function bodyError(body: string): string | undefined {
  return body.trim() === "" ? "Write what you want to say first." : lengthError(body);
}

export function limitError(mode: SendMode, count: number): string | undefined {
  const limit = RECIPIENT_LIMITS[mode];
  if (count <= limit) return undefined;
  const holder = mode === "group" ? "A group text" : "A batch";
  return `That's ${formatNumber(count - limit)} too many. ${holder} can go to ${countPeople(limit)}.`;
}

export function largeGroupWarning(mode: SendMode, count: number): string | undefined {
  if (mode !== "group" || count <= LARGE_GROUP || count > RECIPIENT_LIMITS.group) return undefined;
  return `Some carriers split or drop a group text to more than ${countPeople(LARGE_GROUP)}.`;
}

export function groupHasPlaceholder(message: Wording): boolean {
  return message.mode === "group" && placeholdersIn(groupTextOf(message)).length > 0;
}

export function textError(text: string): string | undefined {
  return text.trim() === "" ? "This text is empty." : lengthError(text);
}

function cardTextError(included: readonly PreviewCard[], body: string): string | undefined {
  const canComeOutEmpty = withoutPlaceholders(body) === "";
  const unfit = included.find(({ editedText, recipient }) =>
    editedText === undefined
      ? canComeOutEmpty && renderMessage(body, recipient.contact) === ""
      : textError(editedText)
  );
  if (!unfit) return undefined;
  const fault = unfit.editedText?.trim() ? "too long" : "empty";
  return `The text to ${displayName(unfit.recipient.contact)} is ${fault}. Edit it or leave it out.`;
}

/** Why these texts can't be sent yet, in a few words for beside the button. */
export function obstacleTo(message: Wording, included: readonly PreviewCard[]): string | undefined {
  if (included.length === 0) return "There is nobody left to text.";
  if (limitError(message.mode, included.length)) return "Leave some people out first.";
  if (groupHasPlaceholder(message)) return "Remove the placeholders or switch mode first.";
  if (message.mode === "group") return bodyError(groupTextOf(message));
  return bodyError(message.body) ?? cardTextError(included, message.body);
}
