import * as SecureStore from "expo-secure-store";
import type { TokenVault } from "./sessionStore";

// A token never moves to another phone through a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault = (key: string): TokenVault => ({
  read: () => SecureStore.getItemAsync(key, OPTIONS),
  write: (token) => SecureStore.setItemAsync(key, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(key, OPTIONS)
});
