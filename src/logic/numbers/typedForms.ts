import { getCountryCallingCode, isSupportedCountry } from "libphonenumber-js/max";
import { trunkPrefixOf } from "./countries";
import { digitsOf } from "./dialableNumber";

const INTERNATIONAL = /^\D*(?:\+|00)/;

/**
 * Gives a number's digits as someone might search for them, with "|" between the forms: a home
 * number both with its calling code and with its trunk prefix. It parses nothing, which would take
 * seconds for a large address book.
 */
export function typedFormsIn(homeCountry: string): (number: string) => string {
  if (!isSupportedCountry(homeCountry)) return digitsOf;
  const code: string = getCountryCallingCode(homeCountry);
  const trunk = trunkPrefixOf(code);

  return (number) => {
    if (INTERNATIONAL.test(number)) {
      const written = digitsOf(number.replace("(0)", ""));
      const digits = written.startsWith("00") ? written.slice(2) : written;
      if (!digits.startsWith(code) || code.endsWith(trunk)) return written;
      return `${written}|${trunk}${digits.slice(code.length)}`;
    }
    const digits = digitsOf(number);
    const national = digits.startsWith(trunk) ? digits.slice(trunk.length) : digits;
    return code.endsWith(trunk) ? code + national : `${code}${national}|${trunk}${national}`;
  };
}
