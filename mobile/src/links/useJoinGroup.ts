import { FETCH_ONCE } from '@engawa/core/api/baseApi';
import { type AppError, toAppError } from '@engawa/core/api/errors';
import { api, type InvitePreview } from '@engawa/core/api/generated';
import type { AppDispatch } from '@engawa/core/store/context';
import { useAppDispatch } from '@engawa/core/store/hooks';
import { useEffect, useState } from 'react';

import { type GroupTarget, useGroupRedirect } from './useGroupRedirect';

type JoinResult =
  | { status: 'joined'; target: GroupTarget }
  | { status: 'alreadyMember'; target: GroupTarget; preview: InvitePreview; displayName: string }
  /** `target` is set if the user is already in the group. */
  | { status: 'failed'; target: GroupTarget | null; error: AppError };

const { acceptInvite, getInviteMembership, previewInvite } = api.endpoints;

async function joinGroup(dispatch: AppDispatch, token: string): Promise<JoinResult> {
  let target: GroupTarget | null = null;
  try {
    const membershipQuery = dispatch(getInviteMembership.initiate({ token }, FETCH_ONCE));
    const { groupId, displayName } = await membershipQuery.unwrap();
    target = groupId ? { groupId, isMember: displayName !== null } : null;
    if (target && displayName) {
      const preview = await dispatch(previewInvite.initiate({ token }, FETCH_ONCE)).unwrap();
      return { status: 'alreadyMember', target, preview, displayName };
    }
    const group = await dispatch(acceptInvite.initiate({ token })).unwrap();
    return { status: 'joined', target: group.currentProfile };
  } catch (error) {
    return { status: 'failed', target, error: toAppError(error) };
  }
}

/** Accepts the invite on mount and opens the group. `result` is null while an attempt runs. */
export function useJoinGroup(token: string) {
  const dispatch = useAppDispatch();
  const openGroup = useGroupRedirect();
  const [result, setResult] = useState<JoinResult | null>(null);

  useEffect(() => {
    if (!result) {
      void joinGroup(dispatch, token).then(setResult);
    } else if (result.status === 'joined') {
      openGroup(result.target);
    }
  }, [dispatch, openGroup, result, token]);

  return { result, openGroup, retryJoin: () => setResult(null) };
}
