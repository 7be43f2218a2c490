/** A phone runs one copy of the app, so no other window ever takes its place. */
export function useOtherWindow(): (() => void) | undefined {
  return undefined;
}
