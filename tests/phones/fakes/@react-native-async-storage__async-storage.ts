import { Platform } from "react-native";
import { memoryKeyValueStore } from "../../support/memoryKeyValueStore";

const ANDROID_READ_LIMIT = 2 * 1024 * 1024;

export const fakeStorage = memoryKeyValueStore();

export default {
  ...fakeStorage,
  async multiGet(keys) {
    const pairs = await fakeStorage.multiGet(keys);
    if (Platform.OS === "android" && pairs.some(([, text]) => text?.length > ANDROID_READ_LIMIT)) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return pairs;
  }
};

export function reset() {
  fakeStorage.values.clear();
  fakeStorage.failWrites = false;
}
