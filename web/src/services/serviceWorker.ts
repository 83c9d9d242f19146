/** Insecure origins and some in-app browsers have no service workers; the chat works without one. */
export function registerServiceWorker(): void {
  if ('serviceWorker' in navigator) navigator.serviceWorker.register('/sw.js').catch(console.warn);
}
