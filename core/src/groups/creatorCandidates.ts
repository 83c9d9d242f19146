import type { ProfileData } from '../api/generated';
import { selectProfiles } from '../chat/chatsSlice';
import type { RootState } from '../store/reducer';

export function canBecomeCreator({ isMember, isGuest, role }: ProfileData): boolean {
  return isMember && !isGuest && role !== 'creator';
}

export function selectHasCreatorCandidate(state: RootState, groupId: string): boolean {
  return Object.values(selectProfiles(state, groupId) ?? {}).some(canBecomeCreator);
}
