import type { AttachmentData } from '@engawa/core/api/generated';
import type { DisplayStatus } from '@engawa/core/media/useThumbnailStatus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';

import { DurationBadge } from './DurationBadge';

interface TileOverlayProps {
  attachment: AttachmentData;
  status: DisplayStatus;
  isSmall: boolean;
}

/** A video's play symbol and duration, or the reason why an attachment cannot be shown. */
export function TileOverlay({ attachment, status, isSmall }: TileOverlayProps) {
  const { t } = useTranslation();

  if (status !== 'ready') {
    const isConverting = status === 'converting';
    return (
      <View className="absolute inset-0 items-center justify-center gap-1.5 p-1">
        {isConverting && <View className="absolute inset-0 bg-mediaOverlay" />}
        {isConverting ? (
          <Spinner color="textOnFill" />
        ) : (
          <Icon name={status === 'failed' ? 'cloud-off' : 'hide-image'} />
        )}
        {!isSmall && (
          <AppText
            variant="bodySmall"
            color={isConverting ? 'textOnFill' : 'textMuted'}
            numberOfLines={2}
            className="text-center"
          >
            {t(`media.status.${status}`)}
          </AppText>
        )}
      </View>
    );
  }
  if (attachment.kind === 'photo') {
    return null;
  }
  return (
    <>
      <View className={`rounded-full bg-mediaOverlay ${isSmall ? 'p-1' : 'p-1.5'}`}>
        <Icon name="play-arrow" size={isSmall ? 24 : 32} color="textOnFill" />
      </View>
      <DurationBadge seconds={attachment.durationSec} />
    </>
  );
}
