import { displayName } from "@/logic/contacts/names";
import { isMobile } from "@/logic/numbers/phoneNumbers";
import { countOf, formatNumber } from "@/logic/counting";
import type { Directory } from "@/types/contact";
import type { Draft, PersonMark, Wording } from "@/types/draft";
import { groupTextOf } from "./draft";
import { locateMarks } from "./personMarks";
import type { Recipient } from "./recipients";
import { placeholdersIn, renderMessage, valueFor, type Placeholder } from "./rendering";

export interface PreviewCard {
  recipient: Recipient;
  /** Under which the user's changes to this card are kept, if there are any. */
  mark?: PersonMark;
  excluded: boolean;
  editedText?: string;
  /** The placeholders that have no value for this person. */
  gaps: readonly Placeholder[];
}

/** No text is rendered here: a card's text is made when it is shown or sent. */
export function buildCards(
  directory: Directory,
  recipients: readonly Recipient[],
  { mode, body, cardChanges }: Pick<Draft, "mode" | "body" | "cardChanges">
): PreviewCard[] {
  const placeholders = mode === "individual" ? [...new Set(placeholdersIn(body))] : [];
  const marks = new Map<string | undefined, PersonMark>();
  for (const [position, mark] of locateMarks(directory, cardChanges.keys()).found) {
    marks.set(directory.contacts[position]?.deviceContactId, mark);
  }

  return recipients.map((recipient) => {
    const mark = marks.get(recipient.contact.deviceContactId);
    const change = mark === undefined ? undefined : cardChanges.get(mark);
    const editedText = mode === "individual" ? change?.text : undefined;
    const isMissing = (each: Placeholder) => valueFor(each, recipient.contact) === "";
    return {
      recipient,
      mark,
      editedText,
      excluded: change?.excluded ?? recipient.repeats !== undefined,
      gaps: editedText === undefined ? placeholders.filter(isMissing) : []
    };
  });
}

/** The one source of both what a card shows and what reaches the message sheet. */
export function cardText({ recipient, editedText }: PreviewCard, message: Wording): string {
  if (message.mode === "group") return groupTextOf(message);
  return editedText ?? renderMessage(message.body, recipient.contact);
}

export function includedCards(cards: readonly PreviewCard[]): PreviewCard[] {
  return cards.filter((card) => !card.excluded);
}

interface WarningRule {
  applies(card: PreviewCard): boolean;
  onCard(card: PreviewCard): string;
  counted(count: number): string;
}

const WARNING_RULES: readonly WarningRule[] = [
  {
    applies: (card) => !card.excluded && !isMobile(card.recipient.phone),
    onCard: () => "No mobile number. This one may not take texts.",
    counted: (count) => `${formatNumber(count)} with no mobile number`
  },
  {
    applies: (card) => !card.excluded && card.gaps.length > 0,
    onCard: ({ gaps }) => `No ${gaps.map((gap) => gap.label).join(" or ")} to fill in.`,
    counted: (count) => `${formatNumber(count)} with an empty placeholder`
  },
  {
    applies: (card) => card.recipient.repeats !== undefined,
    onCard: ({ recipient }) =>
      `Same number as ${displayName(recipient.repeats ?? recipient.contact)}.`,
    counted: (count) => countOf(count, "repeated number")
  },
  {
    applies: ({ excluded, editedText }) =>
      !excluded && editedText !== undefined && placeholdersIn(editedText).length > 0,
    onCard: () => "Placeholders aren't filled in once a text is edited.",
    counted: (count) => `${formatNumber(count)} with a placeholder typed in by hand`
  }
];

export function warningsOf(card: PreviewCard): string[] {
  return WARNING_RULES.filter((rule) => rule.applies(card)).map((rule) => rule.onCard(card));
}

/** "2 with no mobile number, 1 repeated number", or "" if there is nothing to check. */
export function countWarnings(cards: readonly PreviewCard[]): string {
  return WARNING_RULES.flatMap((rule) => {
    const count = cards.filter(rule.applies).length;
    return count > 0 ? rule.counted(count) : [];
  }).join(", ");
}
