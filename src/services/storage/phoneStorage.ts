import AsyncStorage from "@react-native-async-storage/async-storage";
import { openScopedStorage, type ScopedStorage } from "./scopedStorage";

const ACCOUNT_KEY = /^groupTexting\/user\/([^/]+)\//;

let lastOpened: { userId: string; storage: Promise<ScopedStorage> } | undefined;

/** What belongs to this install, whoever is signed in. */
export function openDeviceStorage(): Promise<ScopedStorage> {
  return openScopedStorage(AsyncStorage, "device");
}

export function openAccountStorage(userId: string): Promise<ScopedStorage> {
  lastOpened = { userId, storage: openScopedStorage(AsyncStorage, `user/${userId}`) };
  return lastOpened.storage;
}

/** The accounts that have data on this phone, signed in or not. */
export const storedAccounts = {
  async ids(): Promise<string[]> {
    const keys = await AsyncStorage.getAllKeys();
    return [...new Set(keys.flatMap((key) => ACCOUNT_KEY.exec(key)?.[1] ?? []))];
  },

  async erase(userId: string): Promise<void> {
    // Through the copy that screens hold, if there is one, so that their last writes are ignored.
    const storage =
      lastOpened?.userId === userId
        ? lastOpened.storage
        : openScopedStorage(AsyncStorage, `user/${userId}`);
    await (await storage).erase();
  }
};
