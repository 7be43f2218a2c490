import { buildDirectory } from "@/logic/contacts/directory";
import { listRecipients } from "@/logic/sending/audience";
import { doNotTextList } from "@/logic/sending/doNotText";
import * as drafts from "@/logic/sending/draft";
import * as cardRules from "@/logic/sending/previewCards";
import { leftOutGroups, notesOn, warningGroups } from "@/logic/sending/previewNotes";
import { sendError } from "@/logic/sending/sendRules";
import { digestText, textedLookup } from "@/logic/sending/texted";
import { isSameNumber } from "@/logic/numbers/sameNumber";
import type { Contact } from "@/types/contact";
import type { CardChange, Draft } from "@/types/draft";

export const NOW = new Date(2026, 5, 15, 12).getTime();

export const aDraft = (fields: Partial<Draft> = {}): Draft => ({
  ...drafts.EMPTY_DRAFT,
  body: "Hi {First Name}",
  ...fields
});

interface World {
  doNotText?: string[];
  texted?: [to: Contact, message: string, at: number][];
  /** From a number to the name of its left-out tag. */
  leftOutTags?: Record<string, string>;
}

/** What Preview shows for these people. Each action gives the Preview that follows it. */
export function preview(people: Contact[], stored = aDraft(), world: World = {}) {
  const { doNotText = [], texted = [], leftOutTags = {} } = world;
  const draft = drafts.currentDraft(stored);
  const directory = buildDirectory(people);
  const textsTo = (number: string) =>
    texted
      .filter(([to]) => isSameNumber(to.phones[0]!.number, number))
      .map(([, message, at]) => ({
        at,
        message: digestText(message),
        text: "",
        send: "1",
        item: ""
      }));
  const record = { isEmpty: texted.length === 0, textsTo, unfinished: new Set<string>() };
  const facts: cardRules.CardFacts = {
    wording: draft,
    doNotText: doNotTextList(doNotText),
    texted: textedLookup(record, NOW, drafts.messageOf(draft)),
    leftOutTagOf: (number) => leftOutTags[number]
  };
  const unchanged = cardRules.buildCards(listRecipients(directory.contacts, "US"), facts);
  const cards = cardRules.applyChanges(unchanged, directory, draft.cardChanges, facts);
  const included = cardRules.includedCards(cards);

  const cardOf = (id: string) => cards.find((card) => card.contact.deviceContactId === id)!;
  const redraft = (next: (draft: Draft) => Draft) => preview(people, next(stored), world);
  const change = (id: string, to: (card: cardRules.PreviewCard) => CardChange) =>
    redraft((now) => drafts.changeCards(now, cardRules.changesTo([cardOf(id)], to)));

  return {
    draft: stored,
    cards,
    texts: included.map((card) => cardRules.cardText(card, draft)),
    numbers: included.map((card) => card.number?.dialable),
    sent: cardRules.peopleToSend(cards, draft),
    leftOut: leftOutGroups(cards).map((group) => group.label),
    toCheck: warningGroups(cards).map((group) => group.label),
    error: sendError(draft, included),
    notes: (id: string) => notesOn(cardOf(id), facts).map((note) => note.text),
    redraft,
    change,
    leaveOut: (id: string) => change(id, cardRules.leaveOut),
    putBack: (id: string) => change(id, (card) => cardRules.putBack(card)),
    edit: (id: string, text: string) =>
      change(id, (card) => cardRules.editText(card, draft.body, text))
  };
}
