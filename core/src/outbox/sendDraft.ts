import { clearDraft, selectDraft } from '../drafts/draftsSlice';
import { selectClockOffset } from '../groups/groupsSlice';
import type { AppThunk } from '../store/context';
import { enqueueMessage } from './outboxSlice';

/** Moves the group's draft to the outbox. */
export function sendDraft(groupId: string): AppThunk {
  return (dispatch, getState, { createUuid }) => {
    const draft = selectDraft(getState(), groupId);
    const createdAt = new Date(Date.now() + selectClockOffset(getState())).toISOString();
    dispatch(enqueueMessage({ ...draft, groupId, clientId: createUuid(), createdAt }));
    dispatch(clearDraft(groupId));
  };
}
