import removeAccents from "remove-accents";

const BEYOND_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /[‘’ʼ]/g;

/** Lower case, without accents, and with one kind of apostrophe: for searching and sorting. */
export function foldText(text: string): string {
  const lower = text.toLowerCase();
  if (!BEYOND_ASCII.test(lower)) return lower;
  return removeAccents(lower.normalize("NFKD").replace(ACCENTS, "")).replace(APOSTROPHES, "'");
}
