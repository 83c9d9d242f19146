import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { MeetingData, MessageData, ProfileData } from '../api/generated';
import { selectBlockedIds } from '../blocks/blocksSlice';
import { selectProfiles } from '../chat/chatsSlice';
import { selectGroup } from '../groups/groupsSlice';
import { useDateFormats } from '../i18n/useDateFormats';
import { hasMeetingStarted } from '../meetings/schedule';
import { useServerTime } from '../meetings/useServerTime';
import { getServerEventAction } from '../realtime/events';
import { useServerEvent } from '../realtime/useServerEvent';
import type { AppThunk } from '../store/context';
import { useAppDispatch } from '../store/hooks';
import type { RootState } from '../store/reducer';
import {
  buildMeetingNotification,
  buildMessageNotification,
  type GroupNotification,
  type NotificationContext,
} from './groupNotifications';

type GroupContext = Pick<NotificationContext, 'group' | 'author' | 'blockedIds'>;

const meetingUpdate = getServerEventAction('meeting:update');

/** Fetches the group's profiles first when the author is not cached. */
function loadGroupContext(
  groupId: string,
  isAuthor: (profile: ProfileData) => boolean,
): AppThunk<Promise<GroupContext | undefined>> {
  return async (_dispatch, getState, { synchronizer }) => {
    const findAuthor = () =>
      Object.values(selectProfiles(getState(), groupId) ?? {}).find(isAuthor);
    if (!findAuthor()) {
      await synchronizer.getGroup(groupId).synchronizeGroup();
    }
    const group = selectGroup(getState(), groupId);
    const author = findAuthor();
    return group && author && { group, author, blockedIds: selectBlockedIds(getState()) };
  };
}

/** Uses a store listener, because `useServerEvent` runs after the old meeting is replaced. */
function useSavedMeeting(handleSave: (meeting: MeetingData, previousId?: string) => unknown): void {
  const dispatch = useAppDispatch();
  const onSave = useEffectEvent(handleSave);
  useEffect(() => {
    const listener = {
      actionCreator: meetingUpdate,
      effect: (
        { payload }: ReturnType<typeof meetingUpdate>,
        { getOriginalState }: { getOriginalState: () => unknown },
      ) => {
        const previousGroup = selectGroup(getOriginalState() as RootState, payload.groupId);
        if (payload.meeting) {
          onSave(payload.meeting, previousGroup?.meeting?.id);
        }
      },
    };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch]);
}

/** Calls `showNotification` for each message and meeting that arrives while connected. */
export function useGroupNotifications(
  showNotification: (notification: GroupNotification) => void,
): void {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const formats = useDateFormats();
  const now = useServerTime();

  async function notifyOfMessage(message: MessageData) {
    const context = await dispatch(
      loadGroupContext(message.groupId, ({ id }) => id === message.senderProfileId),
    );
    const notification = context && buildMessageNotification({ ...context, t, formats }, message);
    if (notification) {
      showNotification(notification);
    }
  }

  async function notifyOfMeeting(meeting: MeetingData, previousId?: string) {
    const context = await dispatch(
      loadGroupContext(meeting.groupId, ({ role, isMember }) => role === 'creator' && isMember),
    );
    const notification =
      context && buildMeetingNotification({ ...context, t, formats }, meeting, previousId);
    if (notification && !hasMeetingStarted(meeting, now)) {
      showNotification(notification);
    }
  }

  useServerEvent('message:new', (message) => void notifyOfMessage(message));
  useSavedMeeting(notifyOfMeeting);
}
