import { toAppError } from '@engawa/core/api/errors';
import type { InvitePreview } from '@engawa/core/api/generated';

import { fetchInviteMembership, fetchInvitePreview } from './guestApi';

export type InviteRefusal =
  { status: 'invalid'; memberGroupId?: string } | { status: 'banned' } | { status: 'full' };

type InviteState =
  | InviteRefusal
  | { status: 'joinable'; invite: InvitePreview }
  | { status: 'member'; invite: InvitePreview; groupId: string; displayName: string };

/** Returns the page that explains `error`, or throws `error` if it is not a refusal. */
export function convertToRefusal(error: unknown): InviteRefusal {
  switch (toAppError(error).code) {
    case 'invite_not_found':
    case 'invite_revoked':
    case 'invite_expired':
      return { status: 'invalid' };
    case 'member_banned':
      return { status: 'banned' };
    case 'group_full':
      return { status: 'full' };
    default:
      throw error;
  }
}

async function fetchInviteState(token: string): Promise<InviteState> {
  const [preview, membership] = await Promise.allSettled([
    fetchInvitePreview(token),
    fetchInviteMembership(token),
  ]);
  if (membership.status === 'rejected') return convertToRefusal(membership.reason);

  const { groupId, displayName, isBanned } = membership.value;
  if (preview.status === 'rejected') {
    const refusal = convertToRefusal(preview.reason);
    return groupId ? { status: 'invalid', memberGroupId: groupId } : refusal;
  }

  const invite = preview.value;
  if (groupId && displayName) return { status: 'member', invite, groupId, displayName };
  if (isBanned) return { status: 'banned' };
  return invite.isFull ? { status: 'full' } : { status: 'joinable', invite };
}

interface InvitePreload {
  promise: Promise<InviteState>;
  state?: InviteState;
}

const preloads = new Map<string, InvitePreload>();

export function preloadInviteState(token: string): void {
  const preload: InvitePreload = { promise: fetchInviteState(token) };
  // The page handles a rejection, but may not have mounted when it occurs.
  preload.promise.then((state) => (preload.state = state)).catch(() => undefined);
  preloads.set(token, preload);
}

/** Returns the preloaded state if it has arrived, so that the first render needs no skeleton. */
export function getPreloadedInviteState(token: string): InviteState | undefined {
  return preloads.get(token)?.state;
}

/** Uses a preloaded state once; every later call fetches the current one. */
export function loadInviteState(token: string): Promise<InviteState> {
  const statePromise = preloads.get(token)?.promise ?? fetchInviteState(token);
  preloads.delete(token);
  return statePromise;
}
