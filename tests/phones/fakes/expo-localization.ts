import { Platform } from "react-native";

/**
 * `regionCode` is where the user lives. Android reports the language's country instead, which is
 * the same place unless `languageCountry` is set.
 */
export const fakeLocale = { regionCode: "US", languageCountry: undefined };

export function getLocales() {
  const languageCountry = fakeLocale.languageCountry ?? fakeLocale.regionCode;
  const regionCode = Platform.OS === "android" ? languageCountry : fakeLocale.regionCode;
  return [{ languageTag: `en-${languageCountry}`, languageCode: "en", regionCode }];
}

export function reset() {
  Object.assign(fakeLocale, { regionCode: "US", languageCountry: undefined });
}
