import { type OutboxEntry, selectUploadProgress } from '../outbox/outboxSlice';
import type { RootState } from '../store/reducer';

/** Returns the mean upload progress of the files of `entry`, from 0 to 1. */
export function selectUploadFraction(state: Pick<RootState, 'outbox'>, entry: OutboxEntry): number {
  const fractions = entry.attachments.map(({ fileId }) =>
    fileId in entry.attachmentIds ? 1 : (selectUploadProgress(state, fileId) ?? 0),
  );
  return fractions.reduce((sum, fraction) => sum + fraction, 0) / Math.max(fractions.length, 1);
}
