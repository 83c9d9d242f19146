import { type EngawaLink, parseEngawaLink } from '@engawa/core/text/engawaLinks';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useMemo, useState } from 'react';

import type { Services } from '@/services/types';

import { PendingLinkContext, type PendingLinkControls } from './PendingLinkContext';

const PENDING_URL_KEY = 'engawa:pendingUrl';

interface PendingLinkProviderProps {
  services: Services;
  children: ReactNode;
}

/** Receives invite and transfer links. It stores them, since the process can end during sign-in. */
export function PendingLinkProvider({ services, children }: PendingLinkProviderProps) {
  const { incomingUrls, crashReporter } = services;
  const [pendingLink, setPendingLink] = useState<EngawaLink | null>(null);

  useEffect(() => {
    function receiveUrl(url: string | null) {
      const link = url && parseEngawaLink(url);
      if (link) {
        AsyncStorage.setItem(PENDING_URL_KEY, url).catch(crashReporter.reportError);
        setPendingLink(link);
      }
    }

    // The initial URL is last, so that it replaces an older stored link.
    Promise.all([AsyncStorage.getItem(PENDING_URL_KEY), incomingUrls.getInitialUrl()])
      .then((urls) => urls.forEach(receiveUrl))
      .catch(crashReporter.reportError);
    return incomingUrls.addListener(receiveUrl);
  }, [crashReporter, incomingUrls]);

  const controls = useMemo<PendingLinkControls>(
    () => ({
      pendingLink,
      clearPendingLink: () => {
        AsyncStorage.removeItem(PENDING_URL_KEY).catch(crashReporter.reportError);
        setPendingLink(null);
      },
    }),
    [crashReporter, pendingLink],
  );

  return <PendingLinkContext value={controls}>{children}</PendingLinkContext>;
}
