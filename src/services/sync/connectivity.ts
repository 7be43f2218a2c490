import NetInfo from "@react-native-community/netinfo";

// Left on, this test would poll a Google address from iPhones.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function watchConnection(listener: (isConnected: boolean) => void): () => void {
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
