export const fakeLocale = { regionCode: "US" };

export function getLocales() {
  return [{ languageTag: "en-US", languageCode: "en", regionCode: fakeLocale.regionCode }];
}

export function reset() {
  fakeLocale.regionCode = "US";
}
