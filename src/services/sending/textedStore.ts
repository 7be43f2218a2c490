import { z } from "zod";
import { numberMap } from "@/logic/numbers/sameNumber";
import { isSamePlace, textsToKeep, type SentText } from "@/logic/sending/texted";
import { openChunkedTable } from "@/services/storage/chunkedTable";
import type { ScopedStorage } from "@/services/storage/scopedStorage";

const SEEDED = "textedSeeded";

/** A number, then its texts as "time,message,text,send,item", with spaces between. */
type Row = [number: string, texts: string];

export interface TextTo extends SentText {
  number: string;
}

function readTexts(row: Row | undefined): SentText[] {
  return (row?.[1].split(" ") ?? []).map((written) => {
    const [at = "", message = "", text = "", send = "", item = ""] = written.split(",");
    return { at: parseInt(at, 36), message, text, send, item };
  });
}

function writeTexts(texts: readonly SentText[]): string {
  return texts
    .map(({ at, message, text, send, item }) => [at.toString(36), message, text, send, item].join())
    .join(" ");
}

/**
 * Who was texted what and when. It outlives the batches, and is filled from them (`inHistory`) if
 * it is new or was damaged.
 */
export function openTextedStore(storage: ScopedStorage, inHistory: () => TextTo[]) {
  const table = openChunkedTable<Row>(storage, {
    name: "texted",
    rowsPerChunk: 50,
    keyOf: ([number]) => number,
    encode: (rows) => rows,
    decoder: z.array(z.tuple([z.string(), z.string().regex(/^[\da-z,. ]+$/)])),
    onDamaged: () => storage.remove(SEEDED)
  });
  const spellings = numberMap<string>();
  table.rows.forEach((_, number) => spellings.add(number, number));

  function change(texts: readonly TextTo[], edit: (had: SentText[], text: SentText) => SentText[]) {
    const rows = new Map<string, Row>();
    for (const { number, ...text } of texts) {
      const had = readTexts(rows.get(number) ?? table.rows.get(number));
      rows.set(number, [number, writeTexts(edit(had, text))]);
      if (!spellings.get(number).includes(number)) spellings.add(number, number);
    }
    const emptied = [...rows.keys()].filter((number) => rows.get(number)?.[1] === "");
    for (const number of emptied) rows.delete(number);
    table.update(rows.values(), emptied);
  }

  const withText = (had: SentText[], text: SentText) =>
    had.some((each) => isSamePlace(each, text)) ? had : [...had, text];

  if (!storage.read(SEEDED, z.literal(true))) {
    change(inHistory(), withText);
    storage.write(SEEDED, true);
  }

  return {
    isEmpty: () => table.rows.size === 0,
    textsTo: (dialable: string): SentText[] =>
      spellings.get(dialable).flatMap((number) => readTexts(table.rows.get(number))),
    /** A text that is already there keeps its time. */
    add: (texts: readonly TextTo[], unfinished: ReadonlySet<string>) =>
      change(texts, (had, text) => withText(textsToKeep(had, text.at, unfinished), text)),
    remove: (texts: readonly TextTo[]) =>
      change(texts, (had, text) => had.filter((each) => !isSamePlace(each, text)))
  };
}
