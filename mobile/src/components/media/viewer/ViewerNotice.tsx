import type { MediaViewerState } from '@engawa/core/media/useMediaViewer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

const ICONS = {
  converting: 'hourglass-top',
  unavailable: 'hide-image',
  failed: 'cloud-off',
} as const;

/** Why the current item cannot be shown. It is outside the gallery, which captures all touches. */
export function ViewerNotice({ viewer }: { viewer: MediaViewerState }) {
  const { t } = useTranslation();
  const status = viewer.getStatus(viewer.item);
  if (status === 'ready') {
    return null;
  }

  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-0 items-center justify-center gap-4 px-8"
    >
      <Icon name={ICONS[status]} size={40} color="textOnFill" />
      <AppText color="textOnFill" className="text-center">
        {t(`media.status.${status}`)}
      </AppText>
      {status === 'failed' && (
        <AppButton isCompact label={t('common.retry')} onPress={viewer.retryLoading} />
      )}
    </View>
  );
}
