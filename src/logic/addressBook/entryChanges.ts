import type { EntryChange } from "@/types/contactEdit";
import type { EntryKey } from "./repeats";

/** A new entry has no `id`. One that keeps its label has no `label`, as not all can be written. */
interface EntryToWrite {
  id?: string;
  label?: string;
  text: string;
}

/**
 * The whole list after `changes`, since a phone deletes the entries that a patch leaves out. The
 * editor shows a repeated entry once, so a change to it is made to each repeat.
 */
export function entriesAfter(
  entries: readonly { id: string; text: string }[],
  changes: readonly EntryChange[],
  keyOf: EntryKey
): EntryToWrite[] {
  const kept = entries.flatMap(({ id, text }): EntryToWrite[] => {
    const { from, to } =
      changes.find((change) => change.from && keyOf(change.from.text) === keyOf(text)) ?? {};
    if (!from) return [{ id, text }];
    if (!to) return [];
    return [
      {
        id,
        text: to.text === from.text ? text : to.text,
        ...(to.label !== from.label && { label: to.label })
      }
    ];
  });

  const present = new Set(kept.map(({ text }) => keyOf(text)));
  const added = changes.flatMap(({ from, to }) =>
    to && !from && !present.has(keyOf(to.text)) ? [to] : []
  );
  return [...kept, ...added];
}
