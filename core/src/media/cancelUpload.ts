import { selectDraft, updateDraft } from '../drafts/draftsSlice';
import { type OutboxEntry, removeOutboxEntry } from '../outbox/outboxSlice';
import type { AppThunk } from '../store/context';

/** After the last upload the message itself is sent, which cannot be cancelled. */
export function canCancelUpload({ attachments, attachmentIds, error }: OutboxEntry): boolean {
  return !error && attachments.some(({ fileId }) => !(fileId in attachmentIds));
}

/** Discards the files of `entry`, and returns its caption to the draft. */
export function cancelUpload({ clientId, groupId, body }: OutboxEntry): AppThunk {
  return (dispatch, getState) => {
    const texts = [body, selectDraft(getState(), groupId).body];
    dispatch(updateDraft({ groupId, body: texts.filter(Boolean).join('\n') }));
    dispatch(removeOutboxEntry(clientId));
  };
}
