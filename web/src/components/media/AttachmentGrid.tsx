import type { MessageData } from '@engawa/core/api/generated';
import { listMediaItems } from '@engawa/core/media/mediaItems';
import { getAttachmentLabel } from '@engawa/core/media/mediaText';
import { useTranslation } from 'react-i18next';

import { useOpenViewer } from '@/hooks/media/useOpenViewer';

import { AttachmentTile } from './AttachmentTile';
import { MediaGrid } from './MediaGrid';

export function AttachmentGrid({ message }: { message: MessageData }) {
  const { t } = useTranslation();
  const openViewer = useOpenViewer();

  return (
    <MediaGrid
      items={message.attachments}
      renderTile={({ item, index, isSmall, hiddenCount }) => (
        <AttachmentTile
          attachment={item}
          label={getAttachmentLabel(t, item, index, message.attachments.length)}
          isSmall={isSmall}
          isCovered={hiddenCount > 0}
          onClick={() => openViewer({ items: listMediaItems(message), initialIndex: index })}
        />
      )}
    />
  );
}
