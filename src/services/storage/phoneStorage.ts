import AsyncStorage from "@react-native-async-storage/async-storage";
import { openScopedStorage, type ScopedStorage } from "./scopedStorage";

/** What belongs to this install, whoever is signed in. */
export function openDeviceStorage(): Promise<ScopedStorage> {
  return openScopedStorage(AsyncStorage, "device");
}

export function openAccountStorage(userId: string): Promise<ScopedStorage> {
  return openScopedStorage(AsyncStorage, `user/${userId}`);
}
