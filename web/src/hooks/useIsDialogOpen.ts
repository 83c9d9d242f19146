import { useSyncExternalStore } from 'react';

function subscribeToDialogs(onChange: () => void): () => void {
  const observer = new MutationObserver(onChange);
  observer.observe(document.body, { subtree: true, attributeFilter: ['open'] });
  return () => observer.disconnect();
}

/** Whether any dialog covers the page. */
export function useIsDialogOpen(): boolean {
  return useSyncExternalStore(
    subscribeToDialogs,
    () => document.querySelector('dialog[open]') !== null,
  );
}
