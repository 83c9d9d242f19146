import { useCallback } from 'react';

import { useRequest } from '@/hooks/useRequest';
import { fetchMediaBlob } from '@/services/operatorMedia';

import { useSessionContext } from './useSessionContext';

/** Downloads a reported file. `attachBlob` is the `ref` of the element that displays it. */
export function useMediaBlob(url: string) {
  const { token } = useSessionContext();
  const fetchBlob = useCallback(() => fetchMediaBlob(url, token), [url, token]);
  const { data: blob, error, refetch } = useRequest(fetchBlob);

  const attachBlob = useCallback(
    (element: HTMLImageElement | HTMLVideoElement | null) => {
      if (!element || !blob) return;
      const objectUrl = URL.createObjectURL(blob);
      element.setAttribute('src', objectUrl);
      return () => URL.revokeObjectURL(objectUrl);
    },
    [blob],
  );

  return { isLoaded: blob !== undefined, attachBlob, error, refetch };
}
