/** The list with `id` at its end, or without it. */
export function withId(ids: readonly string[], id: string, isListed: boolean): string[] {
  return ids.filter((other) => other !== id).concat(isListed ? id : []);
}
