import { TEXT_LIMITS } from "@protocol/limits";
import { shortHash } from "@/logic/matching/digests";
import { isSamePerson } from "@/logic/matching/samePerson";
import { numberMap } from "@/logic/numbers/sameNumber";
import type { Contact, Directory } from "@/types/contact";
import type { CardChange, Draft, PersonMark, Wording } from "@/types/draft";
import type { LeftOutReason, NewSend } from "@/types/sendBatch";
import type { Recipient, RecipientNumber } from "./audience";
import type { DoNotTextList } from "./doNotText";
import { messageOf } from "./draft";
import { textError } from "./messageLength";
import { nearMissesIn } from "./nearMisses";
import { locateMarks, markOf, laterEntriesOf } from "./personMarks";
import { placeholdersIn, renderMessage, valueFor, withoutPlaceholders } from "./rendering";
import type { TextedLookup } from "./texted";

export type Warning =
  "unsendable" | "greeting" | "emptyPlaceholder" | "typedPlaceholder" | "notMobile" | "textedToday";

export interface PreviewCard extends Recipient {
  /** The one that will be texted. */
  number?: RecipientNumber;
  /** Every reason to leave this person out, the most important first, overruled or not. */
  reasons: readonly LeftOutReason[];
  /** The first of them that the user has not overruled. */
  leftOut?: LeftOutReason;
  warnings: readonly Warning[];
  /** What the user changed, and the mark that it is kept under. */
  change?: CardChange;
  mark?: PersonMark;
  sameNumberAs?: Contact;
}

/** Everything beyond the address book that a card depends on. */
export interface CardFacts {
  wording: Wording;
  doNotText: DoNotTextList;
  texted: TextedLookup;
  /** The name of a left-out tag that this number's owner is in. */
  leftOutTagOf(dialable: string): string | undefined;
}

export const numberDigest = ({ dialable }: { dialable: string }) => shortHash(dialable);

/** The one source of both what a card shows and what reaches the message sheet. */
export function cardText(card: PreviewCard, wording: Wording): string {
  if (wording.mode === "group") return messageOf(wording);
  return card.change?.text ?? renderMessage(wording.body, valuesOf(card, card.change));
}

function valuesOf({ contact, oddGreeting }: Recipient, change: CardChange | undefined): Contact {
  const likely = change?.likelyName ? oddGreeting?.likely : undefined;
  return likely === undefined ? contact : { ...contact, firstName: likely };
}

const FULL_NAME = /\{first\sname\}\s+\{last\sname\}/i;

/** Gives the warnings about one person's text. It renders only a text that could be unsendable. */
function textChecker({ mode, body }: Wording) {
  const used = placeholdersIn(body);
  const greets = used.some(({ field }) => field === "firstName");
  const canBeEmpty = withoutPlaceholders(body) === "";
  const usesFullName = FULL_NAME.test(body);

  function greetsOddly({ contact, oddGreeting: odd }: Recipient): boolean {
    if (!odd?.likely || !usesFullName) return odd !== undefined;
    // A title in the first name reads well before a last name, as in "Dr. Patel".
    const lastNames = contact.lastName?.toLowerCase().split(" ") ?? [];
    return !odd.likely
      .toLowerCase()
      .split(" ")
      .some((word) => lastNames.includes(word));
  }

  return (recipient: Recipient, change?: CardChange): Warning[] => {
    const warnings: Warning[] = [];
    if (mode === "group") return warnings;
    if (change?.text !== undefined) {
      if (textError(change.text)) warnings.push("unsendable");
      if (hasPlaceholder(change.text)) warnings.push("typedPlaceholder");
      return warnings;
    }
    const values = valuesOf(recipient, change);
    let longest = body.length;
    let hasGap = false;
    for (const placeholder of used) {
      const { length } = valueFor(placeholder, values);
      longest += length;
      hasGap ||= length === 0;
    }
    const mayBeUnsendable = canBeEmpty || longest > TEXT_LIMITS.templateBody;
    if (mayBeUnsendable && textError(renderMessage(body, values))) warnings.push("unsendable");
    if (greets && values === recipient.contact && greetsOddly(recipient)) warnings.push("greeting");
    if (hasGap) warnings.push("emptyPlaceholder");
    return warnings;
  };
}

const hasPlaceholder = (text: string) =>
  placeholdersIn(text).length > 0 || nearMissesIn(text).length > 0;

const firstNotOverruled = (reasons: readonly LeftOutReason[], change: CardChange | undefined) =>
  reasons.find((reason) => !canPutBack(reason) || !change?.putBack?.includes(reason));

export const canPutBack = (reason: LeftOutReason) =>
  reason !== "doNotText" && reason !== "noNumber";

function cardMaker({ wording, doNotText, texted, leftOutTagOf }: CardFacts) {
  const checkText = textChecker(wording);

  return (recipient: Recipient, change?: CardChange, mark?: PersonMark): PreviewCard => {
    const { contact, numbers, oddGreeting, sharesNumber } = recipient;
    const chosen = change?.number && numbers.find((each) => numberDigest(each) === change.number);
    const number = chosen || numbers[0];
    const reasons: LeftOutReason[] = [];
    const warnings = checkText(recipient, change);

    if (doNotText.hasContact(contact)) reasons.push("doNotText");
    else if (!number) reasons.push("noNumber");
    else {
      const { dialable, kind } = number;
      if (leftOutTagOf(dialable) !== undefined) reasons.push("leftOutTag");
      if (kind === "notMobile") warnings.push("notMobile");
      else if (kind !== "mobile") reasons.push("shortCode");
      if (!texted.isEmpty) {
        const lastAt = texted.lastAt(dialable);
        if (repeatAt(contact, dialable, wording, texted) !== undefined) reasons.push("repeat");
        else if (lastAt !== undefined && texted.isToday(lastAt)) warnings.push("textedToday");
      }
      if (change?.excluded) reasons.push("byHand");
    }
    const leftOut = firstNotOverruled(reasons, change);
    return {
      contact,
      numbers,
      oddGreeting,
      sharesNumber,
      number,
      reasons,
      leftOut,
      warnings,
      change,
      mark
    };
  };
}

/** When they got this message. It uses the unedited text, so typing can't leave a card out. */
export function repeatAt(
  contact: Contact,
  dialable: string,
  wording: Wording,
  texted: TextedLookup
) {
  const { phones } = contact;
  const others = phones.length > 1 ? phones.map(({ number }) => number) : undefined;
  return texted.repeatAt(dialable, () => renderMessage(messageOf(wording), contact), others);
}

/** The cards before any change by the user. Those who already got the message come last. */
export function buildCards(recipients: readonly Recipient[], facts: CardFacts): PreviewCard[] {
  const makeCard = cardMaker(facts);
  const cards = recipients.map((recipient) => makeCard(recipient));
  const isRepeat = (card: PreviewCard) => card.reasons.includes("repeat");
  return cards.filter((card) => !isRepeat(card)).concat(cards.filter(isRepeat));
}

/** A card that nothing changed stays the same object, so typing in one card draws no other. */
export function applyChanges(
  cards: readonly PreviewCard[],
  directory: Directory,
  cardChanges: Draft["cardChanges"],
  facts: CardFacts
): PreviewCard[] {
  if (cardChanges.size === 0) return leaveOutSharedNumbers(cards);
  const makeCard = cardMaker(facts);
  const { found, doubtful } = locateMarks(directory, cardChanges.keys());
  // A Leave out outlasts an edit or a merge of one of the person's duplicate entries.
  for (const [mark, { excluded }] of cardChanges) {
    if (excluded) for (const position of laterEntriesOf(directory, mark)) found.set(position, mark);
  }
  return leaveOutSharedNumbers(
    cards.map((card) => {
      const position = directory.positionOf.get(card.contact.deviceContactId) ?? -1;
      const mark = found.get(position);
      if (mark === undefined) return card;
      const change = cardChanges.get(mark);
      // If this may be someone else, only a Leave out carries over to them.
      return makeCard(card, doubtful.has(position) ? { excluded: change?.excluded } : change, mark);
    })
  );
}

/**
 * A number goes to the first person who has it and is still in. Leaving that person out lets the
 * next one in, unless the next is a duplicate entry of theirs.
 */
function leaveOutSharedNumbers(cards: readonly PreviewCard[]): PreviewCard[] {
  const anyMayShare = cards.some((card) => card.number !== card.numbers[0]);
  const earlier = numberMap<PreviewCard>();

  return cards.map((card) => {
    if (!card.number || !(anyMayShare || card.sharesNumber)) return card;
    const holder = earlier
      .get(card.number.dialable)
      .find(({ leftOut, contact }) =>
        leftOut === "byHand" ? isSamePerson(contact, card.contact) : leftOut === undefined
      );
    let next = card;
    if (holder && card.leftOut !== "doNotText") {
      const reasons = [...card.reasons, "sameNumber" as const];
      const leftOut = firstNotOverruled(reasons, card.change);
      next = { ...card, reasons, leftOut, sameNumberAs: holder.contact };
    }
    earlier.add(card.number.dialable, next);
    return next;
  });
}

export function includedCards(cards: readonly PreviewCard[]): PreviewCard[] {
  return cards.filter((card) => card.leftOut === undefined);
}

/** The same kind of change for each of these cards, ready for `changeCards`. */
export function changesTo(
  cards: readonly PreviewCard[],
  changeOf: (card: PreviewCard) => CardChange
) {
  const changes = new Map<PersonMark, CardChange | null>();
  for (const card of cards) {
    const mark = markOf(card.contact);
    // The contact was edited since, so what they had moves to their new mark.
    const hasMoved = card.mark !== undefined && card.mark !== mark;
    if (card.mark && hasMoved) changes.set(card.mark, null);
    changes.set(mark, { ...(hasMoved && card.change), ...changeOf(card) });
  }
  return changes;
}

export const leaveOut = (): CardChange => ({ excluded: true, putBack: undefined });

/** Overrules `only` that reason, or else every reason that the card shows. */
export function putBack({ reasons, change }: PreviewCard, only?: LeftOutReason): CardChange {
  const overruled = new Set([...(change?.putBack ?? []), ...(only ? [only] : reasons)]);
  const wasByHand = overruled.delete("byHand");
  return {
    putBack: overruled.size > 0 ? [...overruled] : undefined,
    excluded: wasByHand ? undefined : change?.excluded
  };
}

/** With no text, or the text that the message gives anyway, the card is no longer edited. */
export function editText(card: PreviewCard, body: string, text?: string): CardChange {
  return { text: text === renderMessage(body, valuesOf(card, card.change)) ? undefined : text };
}

/** Choosing another number ends any Put back, since that was for the old number. */
export function chooseNumber(card: PreviewCard, number: RecipientNumber): CardChange {
  return number === card.number ? {} : { number: numberDigest(number), putBack: undefined };
}

export function peopleToSend(cards: readonly PreviewCard[], wording: Wording): NewSend["people"] {
  return cards.map((card) => {
    const { contact, number, leftOut, reasons, change } = card;
    const isIn = leftOut === undefined;
    return {
      contact,
      leftOut,
      number: number?.dialable ?? "",
      text: isIn ? cardText(card, wording) : "",
      edited: wording.mode === "group" ? wording.groupText !== null : change?.text !== undefined,
      putBack: isIn && (reasons.includes("repeat") || reasons.includes("sameNumber"))
    };
  });
}
