import { displayName } from "@/logic/contacts/names";
import { countOf, formatNumber } from "@/logic/counting";
import type { Contact } from "@/types/contact";
import type { LeftOutReason } from "@/types/sendBatch";
import { textError } from "./messageLength";
import { cardText, repeatAt } from "./previewCards";
import type { CardFacts, PreviewCard, Warning } from "./previewCards";
import { PLACEHOLDERS, placeholdersIn, valueFor } from "./rendering";

/** "Ana, Bob and 12 more". */
export function listNames(people: readonly Contact[], most: number): string {
  const names = people.slice(0, most).map(displayName).join(", ");
  return people.length > most ? `${names} and ${formatNumber(people.length - most)} more` : names;
}

interface NoteTexts {
  /** For the top of Preview. */
  counted(count: number): string;
  onCard(card: PreviewCard, facts: CardFacts): string;
}

const counted = (words: string) => (count: number) => `${formatNumber(count)} ${words}`;
const dialableOf = (card: PreviewCard) => card.number?.dialable ?? "";

const REASONS: Record<LeftOutReason, NoteTexts> = {
  doNotText: { counted: counted("on Do not text"), onCard: () => "On your Do not text list." },
  leftOutTag: {
    counted: counted("with a number in a left-out tag"),
    onCard: (card, { leftOutTagOf }) =>
      `This number belongs to someone in ${leftOutTagOf(dialableOf(card))}.`
  },
  repeat: {
    counted: counted("already got this message"),
    onCard(card, { wording, texted }) {
      const at = repeatAt(card.contact, dialableOf(card), wording, texted);
      return `Already got this message${at === undefined ? "" : ` ${texted.describe(at)}`}.`;
    }
  },
  shortCode: {
    counted: counted("with a short code or emergency number"),
    onCard: ({ number }) =>
      number?.kind === "emergency"
        ? "This is an emergency number."
        : "This is a short code, not a person's number."
  },
  sameNumber: {
    counted: (count) => countOf(count, "repeated number"),
    onCard: ({ sameNumberAs, contact }) => `Same number as ${displayName(sameNumberAs ?? contact)}.`
  },
  noNumber: {
    counted: counted("with no number to text"),
    onCard: ({ contact: { phones } }) =>
      phones.length === 0
        ? "No number to text."
        : `Can't be texted: ${phones.map((phone) => phone.number).join(", ")}`
  },
  byHand: { counted: counted("left out by you"), onCard: () => "Left out by you." }
};

const WARNINGS: Record<Warning, NoteTexts> = {
  unsendable: {
    counted: (count) => `${countOf(count, "text")} too long or empty`,
    onCard: (card, { wording }) => textError(cardText(card, wording)) ?? ""
  },
  greeting: {
    counted: (count) => countOf(count, "odd greeting"),
    onCard: ({ contact }) => `“${contact.firstName?.trim()}” may not read as a first name.`
  },
  emptyPlaceholder: {
    counted: counted("with an empty placeholder"),
    onCard({ contact }, { wording }) {
      const used = placeholdersIn(wording.body);
      const empty = PLACEHOLDERS.filter((each) => used.includes(each) && !valueFor(each, contact));
      return `No ${empty.map((each) => each.label).join(" or ")} to fill in.`;
    }
  },
  typedPlaceholder: {
    counted: counted("with a placeholder typed in by hand"),
    onCard: () => "Placeholders aren't filled in once a text is edited."
  },
  notMobile: {
    counted: counted("with no mobile number"),
    onCard: () => "Not a mobile number, so it may not take texts."
  },
  textedToday: { counted: counted("texted today"), onCard: () => "Last texted today." }
};

export interface CardNote {
  kind: LeftOutReason | Warning | "lastTexted";
  text: string;
}

/** What one card says under its text. A reason that was overruled is still said. */
export function notesOn(card: PreviewCard, facts: CardFacts): CardNote[] {
  const notes: CardNote[] = [];
  for (const kind of card.reasons) notes.push({ kind, text: REASONS[kind].onCard(card, facts) });
  if (card.leftOut) return notes;
  for (const kind of card.warnings) notes.push({ kind, text: WARNINGS[kind].onCard(card, facts) });

  const isSaid = card.reasons.includes("repeat") || card.warnings.includes("textedToday");
  const lastAt = isSaid ? undefined : facts.texted.lastAt(dialableOf(card));
  if (lastAt !== undefined) {
    notes.push({ kind: "lastTexted", text: `Last texted ${facts.texted.describe(lastAt)}.` });
  }
  return notes;
}

/** The name that a flagged greeting can be changed to in one tap. */
export function likelyNameOf({ oddGreeting, warnings }: PreviewCard): string | undefined {
  return warnings.includes("greeting") ? oddGreeting?.likely : undefined;
}

/** One line at the top of Preview. */
export interface CardGroup<Kind> {
  kind: Kind;
  label: string;
  cards: readonly PreviewCard[];
}

function groupsOf<Kind extends string>(
  texts: Record<Kind, NoteTexts>,
  cards: readonly PreviewCard[],
  belongs: (card: PreviewCard, kind: Kind) => boolean
): CardGroup<Kind>[] {
  return (Object.keys(texts) as Kind[]).flatMap((kind) => {
    const found = cards.filter((card) => belongs(card, kind));
    return found.length > 0 ? { kind, label: texts[kind].counted(found.length), cards: found } : [];
  });
}

/** Everyone who won't be texted, each under one reason. */
export function leftOutGroups(cards: readonly PreviewCard[]): CardGroup<LeftOutReason>[] {
  const leftOut = cards.filter((card) => card.leftOut);
  return groupsOf(REASONS, leftOut, (card, kind) => card.leftOut === kind);
}

export function warningGroups(cards: readonly PreviewCard[]): CardGroup<Warning>[] {
  const warned = cards.filter((card) => !card.leftOut && card.warnings.length > 0);
  return groupsOf(WARNINGS, warned, (card, kind) => card.warnings.includes(kind));
}

/** Whom "Leave out" on a warning's line covers: also those who would take over a shared number. */
export function cardsWith(warning: Warning, cards: readonly PreviewCard[]): PreviewCard[] {
  return cards.filter(
    ({ leftOut, warnings }) => (!leftOut || leftOut === "sameNumber") && warnings.includes(warning)
  );
}
