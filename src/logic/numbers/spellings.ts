import { trunkPrefixOf, type FullNumber } from "./countries";

/** Gives every spelling of a national number, today's first, or nothing if it has only one. */
type Respelling = (national: string) => string[] | undefined;

const RESPELLINGS: Record<string, Respelling> = {
  // Until 2019 a Mexican mobile had a 1 from abroad, and 044 or 045 at home.
  52(national) {
    const number = /^(?:1|44|45)?(\d{10})$/.exec(national)?.[1];
    return number ? ["", "1", "01", "044", "045"].map((prefix) => prefix + number) : undefined;
  },
  // An Argentine mobile has a 9 from abroad, and 15 after its area code at home.
  54(national) {
    const number = national.replace(/^9(?=\d{10}$)|^(11|\d{3,4}?)15(?=\d{6,8}$)/, (all, area) =>
      national.length > 10 ? (area ?? "") : all
    );
    if (number.length !== 10) return undefined;
    const areaCodeLengths = number.startsWith("11") ? [2] : [3, 4];
    const atHome = areaCodeLengths.map((end) => `${number.slice(0, end)}15${number.slice(end)}`);
    return [`9${number}`, number, ...atHome];
  },
  // Brazil put a 9 before each mobile by 2016.
  55(national) {
    const [, area, local] = /^(\d\d)9?([6-9]\d{7})$/.exec(national) ?? [];
    return area && local ? [`${area}9${local}`, area + local] : undefined;
  },
  // In 2021 Côte d'Ivoire put the carrier's prefix before each mobile.
  225(national) {
    const [, carrier, old] = /^(0[157])?([04-9]\d{7})$/.exec(national) ?? [];
    if (!old) return undefined;
    const expected = old.charAt(1) < "4" ? "01" : old.charAt(1) < "7" ? "05" : "07";
    return (carrier ?? expected) === expected ? [expected + old, old] : undefined;
  },
  // In 2024 Benin put 01 before every number.
  229(national) {
    const old = /^(?:01)?(\d{8})$/.exec(national)?.[1];
    return old ? [`01${old}`, old] : undefined;
  }
};

export const CODES_WITH_TWO_SPELLINGS = Object.keys(RESPELLINGS);

/** The ways that a number is written after its calling code. Most numbers have only one. */
export function spellingsOf({ code, national }: FullNumber): string[] {
  const number = trunkPrefixOf(code) === "0" ? national.replace(/^0/, "") : national;
  return RESPELLINGS[code]?.(number) ?? [number];
}
