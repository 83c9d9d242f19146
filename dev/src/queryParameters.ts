/** Reads a query parameter and keeps it for this tab, since navigation rewrites the URL. */
export function readPersistentParameter(name: string): string | null {
  const storageKey = `preview.${name}`;
  const value = new URLSearchParams(window.location.search).get(name);
  if (value !== null) {
    sessionStorage.setItem(storageKey, value);
  }
  return sessionStorage.getItem(storageKey);
}
