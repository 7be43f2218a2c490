import { Platform } from "react-native";

const listeners = new Set();
let reachabilityShouldRun = () => true;

export const fakeNetwork = {
  isConnected: true,
  /** Whether the real package would have polled its Google address. */
  polledGoogle: false,
  setConnected(isConnected) {
    fakeNetwork.isConnected = isConnected;
    for (const listener of listeners) listener({ isConnected });
  }
};

export default {
  configure(configuration) {
    reachabilityShouldRun = configuration.reachabilityShouldRun ?? (() => true);
    listeners.clear();
  },
  addEventListener(listener) {
    if (Platform.OS === "ios" && reachabilityShouldRun()) fakeNetwork.polledGoogle = true;
    listeners.add(listener);
    listener({ isConnected: fakeNetwork.isConnected });
    return () => listeners.delete(listener);
  }
};

export function reset() {
  Object.assign(fakeNetwork, { isConnected: true, polledGoogle: false });
}
