import type { SessionReply } from "@protocol/api";

export const TOKEN_KEY = "groupTexting.token";

/** The stored value that says whose token this install holds. */
export function installMarker(user: SessionReply["user"]) {
  return { "groupTexting/device/tokenOwner": JSON.stringify({ format: 1, data: { user } }) };
}

/** The localStorage entries of a browser that is signed in. */
export function browserSessionEntries({ token, user }: SessionReply) {
  return { [TOKEN_KEY]: token, ...installMarker(user) };
}
