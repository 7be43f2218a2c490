import type { ContactTag } from "@protocol/records";
import { isSameNumber } from "@/logic/numbers/sameNumber";

/** A number and a name's digest. A link with no digest has `#` and the end of its id instead. */
export interface Card {
  number: string;
  name: string;
  /** The contact's id in a link's key. */
  deviceId?: string;
}

/** Enough to tell apart the people who share a number, and too little to work out a name from. */
const NAME_LENGTH = 3;
const LONGEST_NUMBER = 18;
const NOT_DIALED = /[^+\d]/g;
const JOIN = /^([^:|]*):([^:|]+)\|([^:|]*):([^:|]+)/;

export const makeContactKey = (deviceId: string, number: string) => `${deviceId}|${number}`;
export const isUnnamed = (card: Card) => card.name[0] === "#";
export const isSameCard = (a: Card, b: Card) => a.name === b.name && isAlike(a.number, b.number);

/** Parked links went with their contact or their tag, and may come back. */
export const isKept = (record: { deleted: boolean; parked?: boolean }) =>
  !record.deleted || record.parked === true;

export function makeCard(number: string, digest: string, deviceId = "") {
  return { number, name: number === "" ? digest : digest.slice(0, NAME_LENGTH), deviceId };
}

export function cardOfLink({ contactKey, nameHint }: Pick<ContactTag, "contactKey" | "nameHint">) {
  const bar = contactKey.lastIndexOf("|");
  const deviceId = bar < 0 ? contactKey : contactKey.slice(0, bar);
  const number = contactKey.slice(deviceId.length + 1).replace(NOT_DIALED, "");
  if (nameHint !== null) return makeCard(number, nameHint, deviceId);
  return { number, name: `#${deviceId.slice(-16).replace(/\W/g, "")}`, deviceId };
}

/** Where the names agree, a country code is not compared: a phone may have guessed it wrongly. */
export function isAlike(a: string, b: string): boolean {
  if (a === b) return true;
  const digits = a.length < 9 || b.length < 9 ? Math.max(7, Math.min(a.length, b.length)) : 9;
  return a.slice(-digits) === b.slice(-digits) || isSameNumber(a, b);
}

/** A stored format, as in `+12025550101:k3x|+12025550199:k3x`. */
export function joinId(a: Card, b: Card): string {
  const texts = [a, b].map(({ number, name }) => `${number.slice(-LONGEST_NUMBER)}:${name}`);
  return texts.sort().join("|");
}

export function cardsInJoin(id: string): Card[] {
  const parts = JOIN.exec(id);
  if (!parts) return [];
  return [
    { number: parts[1]!, name: parts[2]!, deviceId: undefined },
    { number: parts[3]!, name: parts[4]!, deviceId: undefined }
  ];
}
