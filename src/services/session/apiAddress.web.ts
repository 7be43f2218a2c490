/** The server hands out the browser build, so by default the page's own origin is the API. */
export function apiAddress(): string {
  return process.env.EXPO_PUBLIC_API_URL || location.origin;
}
