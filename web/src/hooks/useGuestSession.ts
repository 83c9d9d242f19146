import { createContext, use } from 'react';

import type { GuestSessionController } from '@/services/GuestSessionController';

type GuestSession = Pick<GuestSessionController, 'eraseLocalData'>;

export const GuestSessionContext = createContext<GuestSession | null>(null);

export function useGuestSession(): GuestSession {
  const session = use(GuestSessionContext);
  if (!session) throw new Error('GuestSessionContext is null: render inside GroupPage');
  return session;
}
