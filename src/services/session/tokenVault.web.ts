import type { TokenVault } from "./sessionStore";

const KEY = "groupTexting.token";

/** A browser has no keychain. */
export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY)
};
