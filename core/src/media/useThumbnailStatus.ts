import { useState } from 'react';

import type { AttachmentData, AttachmentStatus } from '../api/generated';
import { selectIsOnline } from '../realtime/connectionSlice';
import { useAppSelector } from '../store/hooks';

/** `failed` means that this device could not load the file. */
export type DisplayStatus = AttachmentStatus | 'failed';

/** A failed thumbnail loads again when the connection state changes. */
export function useThumbnailStatus(attachment: AttachmentData) {
  const isOnline = useAppSelector(selectIsOnline);
  const [failure, setFailure] = useState<{ id: string; isOnline: boolean } | null>(null);
  if (failure && (failure.id !== attachment.id || failure.isOnline !== isOnline)) {
    setFailure(null);
  }
  const status: DisplayStatus =
    failure && attachment.status === 'ready' ? 'failed' : attachment.status;

  return { status, recordFailure: () => setFailure({ id: attachment.id, isOnline }) };
}
