import { type Action, isAnyOf } from '@reduxjs/toolkit';

import { getServerEventAction } from '../realtime/events';
import { acknowledgeMessage, type GroupChange } from './actions';

const isMessageAction = isAnyOf(
  getServerEventAction('message:new'),
  getServerEventAction('message:edit'),
  getServerEventAction('message:delete'),
  getServerEventAction('reaction:toggle'),
  acknowledgeMessage,
);
const profileUpdate = getServerEventAction('profile:update');
const groupUpdate = getServerEventAction('group:update');
const meetingUpdate = getServerEventAction('meeting:update');
const rsvpSet = getServerEventAction('rsvp:set');

/** Returns the change in a server event or an acknowledgement, or null for any other action. */
export function extractChange(action: Action): GroupChange | null {
  if (isMessageAction(action)) {
    const { groupId, revision } = action.payload;
    return { groupId, revision, type: 'message', message: action.payload };
  }
  if (profileUpdate.match(action)) {
    const { groupId, revision } = action.payload;
    return { groupId, revision, type: 'profile', profile: action.payload };
  }
  if (groupUpdate.match(action)) {
    const { id, revision } = action.payload;
    return { groupId: id, revision, type: 'group', group: action.payload };
  }
  if (rsvpSet.match(action)) {
    const { groupId, revision } = action.payload;
    return { groupId, revision, type: 'meeting', meeting: action.payload };
  }
  return meetingUpdate.match(action) ? { ...action.payload, type: 'meeting' } : null;
}
