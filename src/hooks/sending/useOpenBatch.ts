import { useRouter } from "expo-router";

export function useOpenBatch(): (id: string) => void {
  const router = useRouter();
  return (id) => router.navigate({ pathname: "/send/queue", params: { id } });
}
