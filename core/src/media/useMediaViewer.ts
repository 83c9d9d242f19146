import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttachmentData, MediaItemData, MessageData } from '../api/generated';
import { selectProfile } from '../chat/chatsSlice';
import { useDateFormats } from '../i18n/useDateFormats';
import { getProfileName } from '../profiles/names';
import { useServerEvent } from '../realtime/useServerEvent';
import { useAppSelector } from '../store/hooks';
import { updateMediaItems } from './mediaItems';
import type { DisplayStatus } from './useThumbnailStatus';

export interface MediaViewerOptions {
  groupId: string;
  items: MediaItemData[];
  initialIndex: number;
}

/** The state of the full-screen viewer. Its items follow conversions and deletions. */
export function useMediaViewer(options: MediaViewerOptions) {
  const { t } = useTranslation();
  const { formatDayTime } = useDateFormats();
  const [items, setItems] = useState(options.items);
  const [index, setIndex] = useState(options.initialIndex);
  const [failedIds, setFailedIds] = useState<string[]>([]);
  const item = items[index];
  if (!item) {
    throw new RangeError(`index ${index} is outside the ${items.length} items`);
  }
  const sender = useAppSelector((state) =>
    selectProfile(state, options.groupId, item.senderProfileId),
  );

  const applyMessage = (message: MessageData) =>
    setItems((currentItems) => updateMediaItems(currentItems, message));
  useServerEvent('message:edit', applyMessage);
  useServerEvent('message:delete', applyMessage);

  return {
    items,
    item,
    index,
    setIndex,
    sender: {
      id: item.senderProfileId,
      displayName: getProfileName(t, sender),
      avatarUrl: sender?.avatarUrl,
    },
    timeText: formatDayTime(item.createdAt),
    positionText:
      items.length > 1
        ? t('media.viewer.position', { position: index + 1, total: items.length })
        : null,
    getStatus: useCallback(
      ({ id, status }: AttachmentData): DisplayStatus =>
        status === 'ready' && failedIds.includes(id) ? 'failed' : status,
      [failedIds],
    ),
    recordFailure: useCallback((id: string) => setFailedIds((ids) => [...ids, id]), []),
    retryLoading: () => setFailedIds([]),
  };
}

export type MediaViewerState = ReturnType<typeof useMediaViewer>;
