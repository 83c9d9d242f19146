import { useEffect, useEffectEvent, useRef } from 'react';

import { toAppError } from '../api/errors';
import { useGetInviteQuery } from '../api/generated';
import { useServerTime } from '../meetings/useServerTime';
import { useAppSelector } from '../store/hooks';
import { selectInvite } from './invitesSlice';

/**
 * Returns the group's stored invite while it fetches the current one. `onReplaced` is called when
 * the returned invite changes to another, whichever device replaced it.
 */
export function useInvite(groupId: string, onReplaced?: () => void) {
  const { error, isFetching, refetch } = useGetInviteQuery({ groupId });
  const invite = useAppSelector((state) => selectInvite(state, groupId));
  const now = useServerTime();
  const token = invite?.token;
  const previousToken = useRef(token);
  const reportReplacement = useEffectEvent(() => onReplaced?.());

  useEffect(() => {
    if (previousToken.current && token && previousToken.current !== token) {
      reportReplacement();
    }
    previousToken.current = token;
  }, [token]);

  return {
    invite,
    isExpired: invite !== undefined && (invite.isExpired || Date.parse(invite.expiresAt) <= now),
    error: error && !isFetching ? toAppError(error) : null,
    refetchInvite: refetch,
  };
}
