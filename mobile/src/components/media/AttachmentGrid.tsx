import type { MessageData } from '@engawa/core/api/generated';
import { listMediaItems } from '@engawa/core/media/mediaItems';
import { getAttachmentLabel } from '@engawa/core/media/mediaText';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useAppNavigation } from '@/navigation/types';

import { AttachmentTile } from './AttachmentTile';
import { MediaGrid } from './MediaGrid';

interface AttachmentGridProps {
  message: MessageData;
  width: number;
  onLongPress?: () => void;
}

export function AttachmentGrid({ message, width, onLongPress }: AttachmentGridProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { groupId, attachments } = message;

  function openViewer(initialIndex: number) {
    Keyboard.dismiss();
    navigation.navigate('MediaViewer', { groupId, items: listMediaItems(message), initialIndex });
  }

  return (
    <MediaGrid
      items={attachments}
      width={width}
      renderTile={({ item, index, isSmall, hiddenCount }) => (
        <AttachmentTile
          aria-label={getAttachmentLabel(t, item, index, attachments.length)}
          attachment={item}
          isSmall={isSmall}
          isCovered={hiddenCount > 0}
          accessibilityActions={[{ name: 'longpress', label: t('chat.message.actions') }]}
          onAccessibilityAction={onLongPress}
          onLongPress={onLongPress}
          onPress={() => openViewer(index)}
        />
      )}
    />
  );
}
