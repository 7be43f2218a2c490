import type { TokenVault } from "./sessionStore";

/** A browser has no keychain. */
export const tokenVault = (key: string): TokenVault => ({
  read: async () => localStorage.getItem(key),
  write: async (token) => localStorage.setItem(key, token),
  clear: async () => localStorage.removeItem(key)
});
