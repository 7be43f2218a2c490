import { useEffect, useState } from "react";
import { Platform } from "react-native";

// The router forgets the address when its screens unmount, so it is put back before reloading.
function reopenAt(address: string) {
  history.replaceState(null, "", address);
  location.reload();
}

/**
 * Browser tabs share storage but not memory, so the newest takes over. Once this one has been displaced,
 * returns the way to take over again, which also happens on coming back to it.
 */
export function useOtherWindow(): (() => void) | undefined {
  const [displacedAt, setDisplacedAt] = useState<string>();

  useEffect(() => {
    if (Platform.OS !== "web") return;
    if (displacedAt) {
      const reopen = () => reopenAt(displacedAt);
      addEventListener("focus", reopen);
      return () => removeEventListener("focus", reopen);
    }
    const tabs = new BroadcastChannel("group-texting");
    tabs.onmessage = () => setDisplacedAt(location.href);
    tabs.postMessage("opened");
    return () => tabs.close();
  }, [displacedAt]);

  return displacedAt ? () => reopenAt(displacedAt) : undefined;
}
