/** In the app there is nowhere to hand a mailed link over to. */
export function appHandOver(_path: string, _token: string): (() => void) | undefined {
  return undefined;
}
