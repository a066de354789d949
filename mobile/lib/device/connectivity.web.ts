// In Chromium NetInfo listens only to `navigator.connection`, which can miss going offline and back.
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  const report = (): void => listener(navigator.onLine);
  const watching = new AbortController();
  window.addEventListener("online", report, { signal: watching.signal });
  window.addEventListener("offline", report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
