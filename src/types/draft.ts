import type { LeftOutReason, SendMode } from "./sendBatch";
import type { TagFilter } from "./tagFilter";

/** Stands for a contact in storage without holding their name or number. See `markOf`. */
export type PersonMark = string;

/** What the user changed on one person's Preview card. */
export interface CardChange {
  text?: string;
  /** Left out by hand. */
  excluded?: boolean;
  /** The reasons that the user overruled. One that arises later still leaves the person out. */
  putBack?: readonly LeftOutReason[];
  /** Greets them by the likely name that the card offered. */
  likelyName?: boolean;
  /** A digest of the number that the user chose. */
  number?: string;
}

/** The message being written. */
export interface Draft {
  source: "filter" | "picked";
  /** Here an empty filter means nobody, so taking its last tag away never reaches everyone. */
  filter: TagFilter;
  picks: ReadonlyMap<PersonMark, true>;
  /** The tags left out of the list that the picks came from. They still hold by number. */
  pickedWithout: readonly string[];
  body: string;
  templateId: string | null;
  mode: SendMode;
  cardChanges: ReadonlyMap<PersonMark, CardChange>;
  /** The hand edit of a group's one text. */
  groupText: string | null;
  /** The body that the changes in Preview were made for, or last kept for. */
  editedFrom: string;
  /** The `audienceKey` that those changes, and `replaces`, were made for. */
  editedFor: readonly string[];
  /** The unfinished send whose waiting texts this message takes the place of. */
  replaces: string | null;
}

export type Wording = Pick<Draft, "mode" | "body" | "groupText">;
