import { type AppError, toAppError } from '../api/errors';
import type { AttachmentData } from '../api/generated';
import type { LocalMedia } from '../media/localMedia';
import { uploadMedia } from '../media/uploadMedia';
import { selectIsOnline } from '../realtime/connectionSlice';
import type { AppThunk } from '../store/context';
import { acknowledgeMessage } from '../sync/actions';
import {
  clearUploadProgress,
  type OutboxEntry,
  recordSendFailure,
  recordUpload,
  removeOutboxEntry,
  selectOutboxEntry,
  setUploadProgress,
} from './outboxSlice';

const RETRY_DELAY_MS = 1500;

function uploadAttachment(
  { clientId, groupId }: OutboxEntry,
  media: LocalMedia,
  signal: AbortSignal,
): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const { fileId } = media;
    const onProgress = (fraction: number) => dispatch(setUploadProgress({ fileId, fraction }));
    const request = {
      url: `/media?groupId=${groupId}`,
      method: 'POST',
      signal,
      onProgress,
    } as const;
    try {
      const attachment = await dispatch(uploadMedia<AttachmentData>(media, request));
      dispatch(recordUpload({ clientId, fileId, attachmentId: attachment.id }));
      return attachment.id;
    } finally {
      dispatch(clearUploadProgress(fileId));
    }
  };
}

/** Records the failure if it counts as an attempt, and returns the delay before the next send. */
function handleFailure(clientId: string, error: AppError): AppThunk<Promise<number>> {
  return async (dispatch, getState, { connection }) => {
    if (error.code === 'rate_limited') {
      return Number(error.params.retryAfterSeconds) * 1000;
    }
    // Time offline uses no attempt, including the time before the socket detects it.
    const isUnanswered = error.code === 'timeout' || error.code === 'network_error';
    if (!selectIsOnline(getState()) || (isUnanswered && !(await connection.restartSocket()))) {
      return 0;
    }
    dispatch(recordSendFailure({ clientId, error }));
    const entry = selectOutboxEntry(getState(), clientId);
    return entry && !entry.error ? entry.failureCount * RETRY_DELAY_MS : 0;
  };
}

/** Makes one attempt to deliver `entry`, and returns the delay in ms before the next send. */
export function deliverEntry(entry: OutboxEntry, signal: AbortSignal): AppThunk<Promise<number>> {
  return async (dispatch, _, { connection }) => {
    const { groupId, clientId, body } = entry;
    try {
      const attachmentIds = [];
      for (const media of entry.attachments) {
        const uploadedId = entry.attachmentIds[media.fileId];
        attachmentIds.push(uploadedId ?? (await dispatch(uploadAttachment(entry, media, signal))));
      }
      if (!signal.aborted) {
        const request = { groupId, clientId, body, replyToId: entry.replyTo?.id, attachmentIds };
        dispatch(acknowledgeMessage(await connection.emitEvent('message:send', request)));
        dispatch(removeOutboxEntry(clientId));
      }
      return 0;
    } catch (error) {
      return signal.aborted ? 0 : dispatch(handleFailure(clientId, toAppError(error)));
    }
  };
}
