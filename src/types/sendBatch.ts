export type SendMode = "individual" | "group";

export type ItemStatus = "pending" | "sent" | "cancelled" | "failed";

/** The part of a batch that the queue moves along. */
export interface QueueState {
  mode: SendMode;
  status: "draft" | "sending" | "paused" | "done";
  /** One for each item, in order. */
  results: readonly (ItemStatus | "excluded")[];
  /** The first pending item's sheet may have opened, and nobody has said what came of it. */
  sheetOpened: boolean;
}

export interface SendBatch extends QueueState {
  id: string;
  templateId: string | null;
  createdAt: string;
  /** The start of the message, to know the batch by. */
  excerpt: string;
}

export interface SendItem {
  batchId: string;
  contactKey: string;
  phone: string;
  renderedText: string;
  edited: boolean;
  excluded: boolean;
  status: ItemStatus;
}

/** What never changes once a batch has started. */
export type ItemContent = Pick<SendItem, "contactKey" | "phone" | "renderedText" | "edited">;

/** "unknown" is all that Android ever says. After "busy" or "unavailable", no sheet opened. */
export type SheetOutcome = "sent" | "cancelled" | "failed" | "unknown" | "busy" | "unavailable";

export type PauseCause = "busy" | "unavailable" | "notStored" | "unreadable";

/** What the user says of a sheet that gave no result. "keep" leaves it to be opened again. */
export type SheetAnswer = "sent" | "cancelled" | "keep";
