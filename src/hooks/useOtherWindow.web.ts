import { useEffect, useState } from "react";

const reload = () => location.reload();

/**
 * Tabs share storage but not memory, so the newest takes over. Once this one has been displaced,
 * returns the way to take over again, which also happens on coming back to it.
 */
export function useOtherWindow(): (() => void) | undefined {
  const [displaced, setDisplaced] = useState(false);

  useEffect(() => {
    if (displaced) {
      addEventListener("focus", reload);
      return () => removeEventListener("focus", reload);
    }
    const tabs = new BroadcastChannel("group-texting");
    tabs.onmessage = () => setDisplaced(true);
    tabs.postMessage("opened");
    return () => tabs.close();
  }, [displaced]);

  return displaced ? reload : undefined;
}
