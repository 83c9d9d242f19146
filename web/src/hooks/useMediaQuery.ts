import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { BREAKPOINTS } from '@/utils/breakpoints';

const MEDIA_QUERIES = {
  tablet: `(min-width: ${BREAKPOINTS.tablet})`,
  desktop: `(min-width: ${BREAKPOINTS.desktop})`,
  touch: '(pointer: coarse)',
};

export function useMediaQuery(name: keyof typeof MEDIA_QUERIES): boolean {
  const queryList = useMemo(() => matchMedia(MEDIA_QUERIES[name]), [name]);
  const subscribeToChanges = useCallback(
    (onChange: () => void) => {
      queryList.addEventListener('change', onChange);
      return () => queryList.removeEventListener('change', onChange);
    },
    [queryList],
  );
  return useSyncExternalStore(subscribeToChanges, () => queryList.matches);
}
