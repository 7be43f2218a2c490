import { useRouter } from "expo-router";
import { useSyncStatus } from "@/context/SyncContext";

export function useSyncBanner() {
  const router = useRouter();
  return {
    isOffline: useSyncStatus((status) => status.isOffline),
    hasFailed: useSyncStatus((status) => status.problem !== undefined),
    refusedCount: useSyncStatus((status) => status.refused),
    onReview: () => router.navigate("/settings/account")
  };
}
