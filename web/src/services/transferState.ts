import { toAppError, type AppError } from '@engawa/core/api/errors';
import type { DeviceCredential, TransferPreview, TransferResult } from '@engawa/core/api/generated';
import { sendRequest } from '@engawa/core/api/http';

import { getOrCreateDeviceKey } from './deviceKey';
import { fetchGuestGroups } from './guestApi';

export type TransferRefusal =
  | { status: 'alreadyLinked' | 'otherProfile'; groupId: string }
  | { status: 'invalid'; error: AppError }
  | { status: 'banned' };

type TransferState = TransferRefusal | { status: 'confirmable'; preview: TransferPreview };
type AcceptanceResult = TransferRefusal | { status: 'accepted'; groupId: string };

/** Returns the state that explains `cause`, or throws `cause` if it is not a refusal. */
function convertToRefusal(cause: unknown): TransferRefusal {
  const error = toAppError(cause);
  switch (error.code) {
    case 'transfer_not_found':
    case 'transfer_expired':
    case 'transfer_used':
    case 'account_suspended':
      return { status: 'invalid', error };
    case 'member_banned':
      return { status: 'banned' };
    case 'already_member':
      return { status: 'otherProfile', groupId: String(error.params.groupId) };
    default:
      throw cause;
  }
}

/** Does not consume the link. */
export function fetchTransferState(token: string): Promise<TransferState> {
  return sendRequest<TransferPreview>({ url: `/guests/transfers/${token}` }).then(
    (preview) => ({ status: 'confirmable', preview }),
    convertToRefusal,
  );
}

export async function acceptTransfer(token: string): Promise<AcceptanceResult> {
  // The server gives a browser that is already linked the same response as a new one.
  const { items: previousGroups } = await fetchGuestGroups();
  const url = `/guests/transfers/${token}/accept`;
  const body: DeviceCredential = { deviceKey: getOrCreateDeviceKey() };
  return sendRequest<TransferResult>({ url, method: 'POST', body }).then(({ profile }) => {
    const wasLinked = previousGroups.some((group) => group.currentProfile.id === profile.id);
    return { status: wasLinked ? 'alreadyLinked' : 'accepted', groupId: profile.groupId };
  }, convertToRefusal);
}
