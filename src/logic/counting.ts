const numberFormat = new Intl.NumberFormat("en-US");

export function formatNumber(count: number): string {
  return numberFormat.format(count);
}

/** "1 tag", "1,204 contacts". */
export function countOf(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function countPeople(count: number): string {
  return countOf(count, "person", "people");
}
