/** Only the browser build needs to say what it is. */
export function BuildLabel() {
  return null;
}
