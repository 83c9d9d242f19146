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
  /** Deletes the account's token and data from this device. It sends no request. */
  eraseAccount: (reason?: SignOutReason) => Promise<void>;
}

export const AccountContext = createContext<AccountControls | null>(null);

export function useAccount(): AccountControls {
  return useRequiredContext(AccountContext, 'AccountContext');
}
