import { numberToText, textableNumbers, type TextableNumber } from "@/logic/numbers/numberToText";
import { normalizeNumber } from "@/logic/numbers/phoneNumbers";
import type { Contact, Directory } from "@/types/contact";
import type { PauseCause, SendBatch, SendItem, SkipReason } from "@/types/sendBatch";
import { isListed, type DoNotTextList } from "./doNotText";
import { sheetPositions } from "./queue";
import { findContact } from "./sendItems";
import { digestText, isSamePlace, placeOf, REPEAT_MS, type TextedRecord } from "./texted";

/** What the phone knows at the moment that a sheet would open. */
export interface GateFacts {
  /** Undefined while the account may hold numbers that this phone has not downloaded. */
  doNotText: DoNotTextList | undefined;
  /** Undefined when the address book can't be read. */
  directory: Directory | undefined;
  homeCountry: string;
  texted: TextedRecord;
}

export interface NumberQuestion {
  position: number;
  reason: "numberChanged" | "contactGone";
  /** For someone who is gone, the contact of another name that is in their place, if any. */
  contact?: Contact;
  /** The number that they would be texted at now, if they have one. */
  newNumber?: TextableNumber;
}

export type GateVerdict =
  | { type: "open"; positions: number[]; numbers: string[]; text: string }
  | { type: "skip"; position: number; reason: SkipReason }
  | { type: "ask"; question: NumberQuestion }
  | { type: "pause"; cause: PauseCause };

/**
 * Decides whether the batch's next sheet may open. Every sheet passes through here. `confirmed`
 * holds the positions that the user has just chosen to text at their old number.
 */
export function checkNextSheet(
  batch: SendBatch,
  items: readonly SendItem[] | undefined,
  { doNotText, directory, homeCountry, texted }: GateFacts,
  confirmed: ReadonlySet<number>
): GateVerdict {
  if (!doNotText) return { type: "pause", cause: "notSynced" };
  if (!directory) return { type: "pause", cause: "noContacts" };
  const positions = sheetPositions(batch);
  const numbers = new Set<string>();
  let text = "";

  for (const position of positions) {
    const item = items?.[position];
    if (!item) return { type: "pause", cause: "unreadable" };
    const { contact, isRenamed } = findContact(directory, item);
    if (isListed(doNotText, item.phone, contact)) {
      return { type: "skip", position, reason: "doNotText" };
    }
    if (alreadyGot(batch, position, item, texted)) {
      return { type: "skip", position, reason: "repeat" };
    }
    if (!confirmed.has(position)) {
      if (!contact || isRenamed) {
        return { type: "ask", question: { position, reason: "contactGone", contact } };
      }
      if (!holds(contact, item.phone, homeCountry)) {
        const newNumber = numberToText(contact, homeCountry);
        return { type: "ask", question: { position, reason: "numberChanged", contact, newNumber } };
      }
    }
    numbers.add(item.phone);
    text = item.renderedText;
  }
  return { type: "open", positions, numbers: [...numbers], text };
}

/** Put back allows for texts sent before Preview. One sent since then still makes a repeat. */
function alreadyGot(batch: SendBatch, position: number, item: SendItem, texted: TextedRecord) {
  const previewedAt = Date.parse(batch.createdAt);
  const place = placeOf(batch, position);
  return texted.textsTo(item.phone).some((sent) => {
    // A group's sheet holds each number once, however many of its people share it.
    const mayShare = item.putBack || batch.mode === "group";
    const isOwn = mayShare ? sent.send === place.send : isSamePlace(sent, place);
    const counts = !isOwn && sent.at > previewedAt - (item.putBack ? 0 : REPEAT_MS);
    return (
      counts &&
      (sent.message === batch.messageDigest || sent.text === digestText(item.renderedText))
    );
  });
}

/** Stricter than `isSameNumber`: adding an area code or a foreign country's code is a correction. */
function holds(contact: Contact, dialable: string, homeCountry: string): boolean {
  const held = textableNumbers(contact, homeCountry).map((number) => number.dialable);
  const inFull = (number: string) => normalizeNumber(number, homeCountry);
  return held.includes(dialable) || held.map(inFull).includes(inFull(dialable));
}
