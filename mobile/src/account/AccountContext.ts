import type { Client } from '@engawa/core/store/client';
import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { Account } from './accountStorage';

export type SignOutReason = 'sessionExpired' | 'accountDeleted';

export type AccountState =
  | { status: 'loading' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | { status: 'signedIn'; account: Account; client: Client };

export interface AccountControls {
  state: AccountState;
  /** Stores the account and starts its client. */
  openAccount: (account: Account) => Promise<void>;
  /** Deletes the account's data from this device. It does not wait for the server. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, and then its data on this device. */
  deleteAccount: () => Promise<void>;
}

export const AccountContext = createContext<AccountControls | null>(null);

export function useAccount(): AccountControls {
  return useRequiredContext(AccountContext, 'AccountContext');
}
