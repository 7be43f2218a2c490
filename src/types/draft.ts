import type { SendMode } from "./sendBatch";
import type { TagFilter } from "./tagFilter";

/** Stands for a contact in storage without holding their name or number. See `markOf`. */
export type PersonMark = string;

/** What the user changed on one person's preview card. */
export interface CardChange {
  text?: string;
  excluded?: boolean;
}

/** The message being written. */
export interface Draft {
  source: "filter" | "everyone" | "picked";
  /** Here an empty filter means nobody, so taking its last tag away never reaches everyone. */
  filter: TagFilter;
  picks: ReadonlyMap<PersonMark, true>;
  body: string;
  templateId: string | null;
  mode: SendMode;
  cardChanges: ReadonlyMap<PersonMark, CardChange>;
  /** The hand edit of a group's one text. */
  groupText: string | null;
  /** The body that the hand edits were made from, or last kept for. */
  editedFrom: string;
}

export type Wording = Pick<Draft, "mode" | "body" | "groupText">;
