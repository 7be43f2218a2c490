import * as SecureStore from "expo-secure-store";
import type { TokenVault } from "./sessionStore";

const KEY = "groupTexting.token";

// The token never moves to another phone through a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS)
};
