import { useState } from 'react';

import { type AppError, toAppError } from '../api/errors';
import { api, type BanCreate, type ProfileData } from '../api/generated';
import { useAppDispatch, useClientContext } from '../store/hooks';
import type { ModerationRequest } from './moderationRequest';

export type ConfirmedAction = Exclude<ModerationRequest['action'], 'report'>;

const { banMember, blockProfile, removeMember, unbanMember } = api.endpoints;

/** The request behind the confirmation dialog of `action`. */
export function useMemberMutation(action: ConfirmedAction, profile: ProfileData) {
  const dispatch = useAppDispatch();
  const { synchronizer } = useClientContext();
  const [state, setState] = useState<{ isPending: boolean; error?: AppError }>({
    isPending: false,
  });
  const { id: profileId, groupId } = profile;

  /** Resolves with whether the action succeeded. */
  async function applyAction(banOptions: BanCreate = {}): Promise<boolean> {
    const requests = {
      block: () => dispatch(blockProfile.initiate({ profileId })),
      remove: () => dispatch(removeMember.initiate({ groupId, profileId })),
      ban: () => dispatch(banMember.initiate({ groupId, profileId, body: banOptions })),
      unban: () => dispatch(unbanMember.initiate({ groupId, profileId })),
    };
    setState({ isPending: true });
    const { error } = await requests[action]();
    setState({ isPending: false, error: error && toAppError(error) });
    if (!error) {
      // The change also arrives as an event, but only while the socket is connected.
      void synchronizer.getGroup(groupId).synchronizeGroup();
    }
    return !error;
  }

  return { ...state, applyAction };
}
