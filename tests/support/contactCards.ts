const LISTS = ["phones", "emails", "urlAddresses", "socialProfiles"];

/** A contact as a phone holds it. Entries get ids such as "phones0". */
export function aCard(fields) {
  const lists = LISTS.map((list) => [
    list,
    (fields[list] ?? []).map((entry, index) => ({ id: list + index, ...entry }))
  ]);
  return { id: "7", ...fields, ...Object.fromEntries(lists) };
}
