import { useContext, useMemo } from 'react';

import { AccountContext } from '@/account/AccountContext';
import type { MediaSource } from '@/services/media/types';
import { useServices } from '@/services/ServicesContext';

/** Returns the expo-image or expo-video source of a server-relative `url` or of a local file URI. */
export function useMediaSource(url: string | null | undefined): MediaSource | null {
  const { apiUrl } = useServices();
  const state = useContext(AccountContext)?.state;
  const token = state?.status === 'signedIn' ? state.account.token : null;

  return useMemo(() => {
    if (!url) {
      return null;
    }
    const headers = token ? { Authorization: `Bearer ${token}` } : undefined;
    return url.startsWith('/') ? { uri: `${apiUrl}${url}`, headers } : { uri: url };
  }, [apiUrl, token, url]);
}
