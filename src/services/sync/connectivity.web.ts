/** In Chromium, NetInfo misses the `online` event, so the browser build listens for itself. */
export function watchConnection(listener: (isConnected: boolean) => void): () => void {
  const report = () => listener(navigator.onLine);
  const watching = new AbortController();
  window.addEventListener("online", report, { signal: watching.signal });
  window.addEventListener("offline", report, { signal: watching.signal });
  return () => watching.abort();
}
