export const fakeClipboard = { text: "" };

export async function setStringAsync(text) {
  fakeClipboard.text = text;
  return true;
}

export function reset() {
  fakeClipboard.text = "";
}
