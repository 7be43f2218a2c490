import { shortHash } from "@/logic/matching/digests";
import type { SendBatch } from "@/types/sendBatch";

export const DAY_MS = 24 * 60 * 60 * 1000;
export const REPEAT_MS = 3 * DAY_MS;
const RECENT_MS = 7 * DAY_MS;
const ZERO_WIDTH = /[\u200b-\u200f\u2060]/g;

/** One text that a number got, or may have: it is noted before its sheet opens. */
export interface SentText {
  at: number;
  /** Digests of the message as written, and of this person's own text. */
  message: string;
  text: string;
  /** The `sendKey` of its send, and its place in that send. */
  send: string;
  item: string;
}

/** Capitals, spacing and invisible characters don't make another message. This is a stored format. */
export function digestText(text: string): string {
  const plain = text
    .replace(ZERO_WIDTH, "")
    .normalize("NFC")
    .trim()
    .replace(/\s+/g, " ")
    .toLowerCase();
  // The hash mixes wider characters poorly.
  return shortHash(plain.replace(/[^ -~]/g, (wide) => `%${wide.charCodeAt(0).toString(36)};`));
}

export const sendKey = (sendId: string) => shortHash(sendId);

export function placeOf({ sendId, part }: SendBatch, position: number) {
  return { send: sendKey(sendId), item: `${part}.${position}` };
}

export function isSamePlace(a: Pick<SentText, "send" | "item">, b: typeof a): boolean {
  return a.send === b.send && a.item === b.item;
}

/** What is worth keeping of one number's texts: its last, and all that a rule may still ask about. */
export function textsToKeep(texts: SentText[], now: number, unfinished: ReadonlySet<string>) {
  const isInUse = ({ at, send }: SentText) => at > now - 30 * DAY_MS || unfinished.has(send);
  const lastOlder = latestOf(texts.filter((text) => !isInUse(text)));
  return texts.filter((text) => isInUse(text) || text.at === lastOlder);
}

function latestOf(texts: readonly SentText[]): number | undefined {
  return texts.length > 0 ? Math.max(...texts.map(({ at }) => at)) : undefined;
}

/** Who was texted what and when, from this phone. */
export interface TextedRecord {
  isEmpty: boolean;
  /** However that number was written at the time. */
  textsTo(dialable: string): readonly SentText[];
  /** The `sendKey`s of the sends that still have texts waiting. */
  unfinished: ReadonlySet<string>;
}

export type TextedLookup = ReturnType<typeof textedLookup>;

/** What Preview asks of the record, for one message. Times are in milliseconds. */
export function textedLookup(record: TextedRecord, now: number, message: string, replaces = "") {
  const digest = digestText(message);
  const replaced = replaces && sendKey(replaces);
  const midnight = (time: number) => new Date(time).setHours(0, 0, 0, 0);
  const daysAgo = (time: number) => Math.round((midnight(now) - midnight(time)) / DAY_MS);

  return {
    isEmpty: record.isEmpty,
    /**
     * When this number got this message, if in the last 3 days or in a send that is unfinished.
     * The person's `otherNumbers` may be shared, so there only their own text counts.
     */
    repeatAt(dialable: string, textOf: () => string, otherNumbers: readonly string[] = []) {
      let text: string | undefined;
      const isRecent = (sent: SentText) =>
        sent.at > now - REPEAT_MS || record.unfinished.has(sent.send);
      const isOwnText = (sent: SentText) =>
        isRecent(sent) && sent.text === (text ??= digestText(textOf()));
      const isRepeat = (sent: SentText) =>
        sent.send === replaced || (isRecent(sent) && sent.message === digest) || isOwnText(sent);
      return latestOf([
        ...record.textsTo(dialable).filter(isRepeat),
        ...otherNumbers.flatMap(record.textsTo).filter(isOwnText)
      ]);
    },
    /** When this number was last texted, if within a week. */
    lastAt: (dialable: string) =>
      latestOf(record.textsTo(dialable).filter(({ at }) => at > now - RECENT_MS)),
    isToday: (time: number) => daysAgo(time) <= 0,
    describe(time: number): string {
      const days = daysAgo(time);
      return days <= 0 ? "today" : days === 1 ? "yesterday" : `${days} days ago`;
    }
  };
}
