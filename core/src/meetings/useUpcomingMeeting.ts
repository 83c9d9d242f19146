import { selectGroup } from '../groups/groupsSlice';
import { useAppSelector } from '../store/hooks';
import { findAnswer } from './attendance';
import { hasMeetingStarted } from './schedule';
import { useServerTime } from './useServerTime';

/** Returns the group's meeting and the member's answer, or null unless the meeting is ahead. */
export function useUpcomingMeeting(groupId: string) {
  const group = useAppSelector((state) => selectGroup(state, groupId));
  const now = useServerTime();
  if (!group?.meeting || hasMeetingStarted(group.meeting, now)) {
    return null;
  }
  return { meeting: group.meeting, answer: findAnswer(group.meeting, group.currentProfile.id) };
}
