import { useMemo } from 'react';

import { useServices } from '@/services/ServicesContext';

interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Returns the expo-image or expo-video source of a server-relative `url` or of a local file URI. */
export function useMediaSource(url: string | null | undefined): MediaSource | null {
  const { apiUrl } = useServices();

  return useMemo(() => {
    if (!url) {
      return null;
    }
    return url.startsWith('/') ? { uri: `${apiUrl}${url}` } : { uri: url };
  }, [apiUrl, url]);
}
