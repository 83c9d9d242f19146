import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FadeInView } from '@/components/ui/FadeInView';
import { Icon } from '@/components/ui/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function OfflineBanner(props: { message?: string }) {
  const { t } = useTranslation();
  const { message = t('common.offline') } = props;
  useAnnouncement(message);

  return (
    <FadeInView>
      <View className="min-h-9 flex-row items-center justify-center gap-2 bg-inverseContainer px-4 py-1.5">
        <Icon name="cloud-off" size={16} color="textOnFill" />
        <AppText variant="labelMedium" weight="medium" color="textOnFill" className="shrink">
          {message}
        </AppText>
      </View>
    </FadeInView>
  );
}
