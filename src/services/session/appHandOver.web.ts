/**
 * Mailed links are HTTPS, so on a phone they open in its browser. This passes one on to the app,
 * with the token in the query, because the router drops the fragment of a custom-scheme link.
 */
export function appHandOver(path: string, token: string): (() => void) | undefined {
  if (!matchMedia("(pointer: coarse)").matches) return undefined;
  return () => location.assign(`grouptexting:/${path}?${new URLSearchParams({ token })}`);
}
