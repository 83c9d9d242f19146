import type { EngawaLink } from '@engawa/core/text/engawaLinks';
import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

export interface PendingLinkControls {
  /** The last link that reached the app, until its screen opens. */
  pendingLink: EngawaLink | null;
  clearPendingLink: () => void;
}

export const PendingLinkContext = createContext<PendingLinkControls | null>(null);

export function usePendingLink(): PendingLinkControls {
  return useRequiredContext(PendingLinkContext, 'PendingLinkContext');
}
