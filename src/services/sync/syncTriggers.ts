import { AppState } from "react-native";
import { watchConnection } from "./connectivity";
import type { SyncEngine } from "./syncEngine";

/** Syncs at launch, on foreground, on reconnect and after edits, until told to stop. */
export function keepInSync(engine: SyncEngine): () => void {
  engine.start();
  const stopWatching = watchConnection(engine.setConnected);
  const appState = AppState.addEventListener("change", (state) => {
    const isLeavingWithEdits = state === "background" && engine.status.getState().queued > 0;
    if (state === "active" || isLeavingWithEdits) void engine.sync();
  });

  return () => {
    appState.remove();
    stopWatching();
    engine.stop();
  };
}
