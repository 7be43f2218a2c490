import type { ContactTag } from "@protocol/records";
import { shortHash } from "./digests";

/** All that a link says about whose it is. */
export type Identity = Pick<ContactTag, "contactKey" | "nameHint">;

export type Resolution =
  | { kind: "matched"; person: number }
  /** The person's tags have moved on to a new key. Untagging them still deletes these links. */
  | { kind: "former"; person: number }
  /** This phone had the contact, and has no trace of them now. */
  | { kind: "gone"; person?: undefined }
  | { kind: "unknown"; person?: undefined };

/** The links with one identity, deleted ones included. They always belong to the same person. */
export interface Claim extends Identity {
  deviceId: string;
  number: string;
  links: ContactTag[];
  resolution: Resolution;
}

/** What this install remembers of the contact that a claim last matched. */
export interface LastMatch {
  idHash: string;
  /** A digest, as in `nameHint`. */
  name: string;
  /** How many people had the number or, for a claim with no number, the name. */
  sharers: number;
  /** The claim has no number, and the contact was seen without one too. */
  numberless: boolean;
  /** The name changed on this phone, and the links' hint has yet to. */
  renamed: boolean;
  /** The tags were copied to the contact's new key. */
  followed: boolean;
  /** The contact's absence has been dealt with, so it deletes nothing more. */
  excused: boolean;
  /** The links that this install deleted with the contact: their stamp and their tags' hashes. */
  removed?: { at: string; tagHashes: string[] };
}

export interface MatchMemory {
  recall(key: string): LastMatch | undefined;
  /** Undefined forgets. */
  update(matches: ReadonlyMap<string, LastMatch | undefined>): void;
}

/** `sharers` is stored as one character. */
export const MOST_SHARERS_COUNTED = 35;

export const UNKNOWN: Resolution = { kind: "unknown" };

export function makeContactKey(deviceId: string, number: string): string {
  return `${deviceId}|${number}`;
}

export function splitContactKey(contactKey: string): { deviceId: string; number: string } {
  const bar = contactKey.lastIndexOf("|");
  if (bar < 0) return { deviceId: contactKey, number: "" };
  return { deviceId: contactKey.slice(0, bar), number: contactKey.slice(bar + 1) };
}

/** Short, because there is one for each tagged contact. It opens with the hash of the key's id. */
export function memoryKey({ contactKey, nameHint }: Identity): string {
  const { deviceId, number } = splitContactKey(contactKey);
  return shortHash(deviceId) + shortHash(`${number}|${nameHint ?? ""}`);
}

export function liveLinks(claim: Claim): ContactTag[] {
  return claim.links.filter((link) => !link.deleted);
}
