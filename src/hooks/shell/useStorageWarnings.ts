import { useStore } from "zustand";
import type { StorageWarningsProps } from "@/components/shell/StorageWarnings";
import type { ScopedStorage } from "@/services/storage/scopedStorage";

export function useStorageWarnings(storage: ScopedStorage): StorageWarningsProps {
  const { writeFailed, setAside } = useStore(storage.health);
  return {
    writeFailed,
    dataSetAside: setAside.length > 0,
    // Another failure leaves the warning in place.
    onRetry: () => void storage.flush().catch(() => {}),
    onDismiss: () => storage.health.setState({ setAside: [] })
  };
}
