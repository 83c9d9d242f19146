import type { PageRequest } from '@engawa/core/chat/messageWindow';
import { useCallback, useState } from 'react';

/** Each jump creates a new object, so that repeating a jump scrolls again. */
export type ScrollTarget =
  { type: 'firstUnread' } | { type: 'latest' } | { type: 'message'; sequence: number };

/** `showPage` loads a page and, unless it only extends the list, makes it the scroll target. */
export function useScrollTarget(loadPage: (request: PageRequest) => Promise<boolean>) {
  const [scrollTarget, setScrollTarget] = useState<ScrollTarget>({ type: 'firstUnread' });

  const showPage = useCallback(
    (request: PageRequest) => {
      // The outbox rows are at the end of the list even if the page fails to load.
      if (request === 'latest') {
        setScrollTarget({ type: 'latest' });
      }
      void loadPage(request).then((isLoaded) => {
        if (isLoaded && typeof request === 'object') {
          setScrollTarget({ type: 'message', sequence: request.aroundSequence });
        }
      });
    },
    [loadPage],
  );

  return { scrollTarget, showPage };
}
