import type { Contact } from "./contact";

export type SendMode = "individual" | "group";

/** What the phone or the user says came of a sheet. */
export type SheetResult = "sent" | "cancelled" | "failed";

/** Why no sheet was opened for someone who passed Preview. "replaced" got a changed message. */
export type SkipReason = "doNotText" | "repeat" | "numberChanged" | "contactGone" | "replaced";

export type ItemStatus = "pending" | "excluded" | "noNumber" | SheetResult | SkipReason;

export const LEFT_OUT_REASONS = [
  "noNumber",
  "doNotText",
  "repeat",
  "sameNumber",
  "leftOutTag",
  "shortCode",
  "byHand"
] as const;

/** Why Preview left someone out. */
export type LeftOutReason = (typeof LEFT_OUT_REASONS)[number];

/** The part of a batch that the queue moves along. */
export interface QueueState {
  mode: SendMode;
  /** A "draft" has not been started: it waits behind the earlier batches of its send. */
  status: "draft" | "sending" | "paused" | "done";
  /** One for each item, in order. */
  results: readonly ItemStatus[];
  /** The first pending item's sheet may have opened, and nobody has said what came of it. */
  sheetOpened: boolean;
}

export interface SendBatch extends QueueState {
  id: string;
  /** Shared by the batches that one tap on Send made. */
  sendId: string;
  /** This is batch `part` of `parts`, counting from 1. */
  part: number;
  parts: number;
  templateId: string | null;
  createdAt: string;
  /** When the queue last moved. */
  activeAt: string;
  /** The start of the message, to know the batch by. */
  excerpt: string;
  /** The `digestText` of the message. */
  messageDigest: string;
  /** Who it was for, such as "In Buyers". Format 1 did not record it. */
  audience: string;
}

/** One person's text, as Preview showed it. */
export interface SendItem {
  /** Their `PersonMark`. Format 1 has only `contactId`. */
  mark?: string;
  contactId?: string;
  phone: string;
  renderedText: string;
  edited: boolean;
  /** The user knew that this number had got the message, or would, and still chose to text it. */
  putBack: boolean;
  leftOut?: LeftOutReason;
}

/** What Preview hands to the queue. */
export interface NewSend {
  mode: SendMode;
  templateId: string | null;
  /** As written, with its placeholders. */
  message: string;
  audience: string;
  /** The send whose waiting texts this one takes the place of. */
  replaces?: string;
  /** The whole audience, including those who are left out. */
  people: readonly {
    contact: Contact;
    /** Dialable, or "" if they have none. */
    number: string;
    text: string;
    edited: boolean;
    putBack?: boolean;
    leftOut?: LeftOutReason;
  }[];
}

/** "unknown" is all that Android ever says. After "busy" or "unavailable", no sheet opened. */
export type SheetOutcome = SheetResult | "unknown" | "busy" | "unavailable";

export type PauseCause =
  "busy" | "unavailable" | "notStored" | "unreadable" | "notSynced" | "noContacts";

/** What the user says of a sheet that gave no result. "keep" leaves it to be opened again. */
export type SheetAnswer = "sent" | "cancelled" | "keep";

/** What the user says of a text whose number is no longer its contact's. */
export type NumberAnswer = "newNumber" | "oldNumber" | "skip";

/**
 * What the queue's screen shows. "asking" follows a sheet that gave no result, "pausedAsking" also a
 * stop or a restart, "gap" a cancelled sheet, and "checking" the gate's question about a number.
 */
export type QueuePhase =
  "draft" | "waiting" | "gap" | "checking" | "asking" | "pausedAsking" | "paused" | "done";

export type PracticeAction = "send" | "cancel";

export interface PracticeSheetProps {
  numbers: string[];
  body: string;
  onClose(action: PracticeAction): void;
}
