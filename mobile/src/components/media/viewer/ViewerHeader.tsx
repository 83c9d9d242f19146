import type { MediaViewerState } from '@engawa/core/media/useMediaViewer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Spinner } from '@/components/ui/Spinner';
import { useShareAttachment } from '@/hooks/media/useShareAttachment';

export function ViewerHeader({
  viewer,
  onClose,
}: {
  viewer: MediaViewerState;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { isSharing, shareAttachment } = useShareAttachment(viewer.item);

  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1">
      <IconButton icon="close" label={t('common.close')} color="textOnFill" onPress={onClose} />
      <ProfileAvatar profile={viewer.sender} size={32} />
      <View accessible className="flex-1 px-1.5">
        <AppText variant="titleMedium" color="textOnFill" numberOfLines={1}>
          {viewer.sender.displayName}
        </AppText>
        <AppText variant="bodySmall" color="textOnFill" className="opacity-75">
          {viewer.timeText}
        </AppText>
      </View>
      <AppText variant="bodyMedium" color="textOnFill">
        {viewer.positionText}
      </AppText>
      <View className="w-11">
        {isSharing && <Spinner color="textOnFill" />}
        {!isSharing && viewer.item.status === 'ready' && (
          <IconButton
            icon="ios-share"
            iconSize={22}
            label={t('media.viewer.share')}
            color="textOnFill"
            onPress={shareAttachment}
          />
        )}
      </View>
    </View>
  );
}
