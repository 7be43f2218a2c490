import { useRouter, type Href } from "expo-router";

/** Goes back, or to `home` when the screen was opened by a link and has nothing behind it. */
export function useGoBack(home: Href): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.back() : router.replace(home));
}
