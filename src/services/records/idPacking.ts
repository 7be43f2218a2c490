const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const ESCAPED = "=";
const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, "0"));

/** The same few ids come up thousands of times, and this way they also share one string. */
function remembering(convert: (text: string) => string) {
  const known = new Map<string, string>();
  return (text: string) => {
    let converted = known.get(text);
    if (converted === undefined) known.set(text, (converted = convert(text)));
    return converted;
  };
}

/** A UUID's 36 characters as 22, in base 64. Any other text is marked and escaped. */
export const packId = remembering((id) => {
  if (!UUID.test(id)) return ESCAPED + encodeURIComponent(id);
  const hex = id.replaceAll("-", "");
  let bytes = "";
  for (let at = 0; at < 32; at += 2)
    bytes += String.fromCharCode(parseInt(hex.slice(at, at + 2), 16));
  return btoa(bytes).slice(0, 22);
});

export const unpackId = remembering((packed) => {
  if (packed.startsWith(ESCAPED)) return decodeURIComponent(packed.slice(1));
  const bytes = atob(`${packed}==`);
  if (bytes.length !== 16) throw new Error("A stored id is cut short");
  let hex = "";
  for (let at = 0; at < 16; at++) hex += HEX[bytes.charCodeAt(at)];
  return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
});
