import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StateMessage } from '@/components/feedback/StateMessage';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import { useIsShortScreen } from '@/hooks/useScreenSize';
import { useServices } from '@/services/ServicesContext';
import type { PermissionKind } from '@/services/types';

import { ModalSheet } from './ModalSheet';

const ICONS: Record<PermissionKind, IconName> = {
  camera: 'no-photography',
  photos: 'hide-image',
  microphone: 'mic-off',
  notifications: 'notifications-off',
};

const STEP_COMPONENTS = { strong: <AppText variant="bodyMedium" weight="semibold" /> };

export interface PermissionSheetProps {
  kind: PermissionKind;
  isOpen: boolean;
  onClose: () => void;
}

export function PermissionSheet({ kind, isOpen, onClose }: PermissionSheetProps) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const isShortScreen = useIsShortScreen();
  const stepKeys = [
    'permissions.openSettingsStep',
    `permissions.${kind}.allowStep`,
    `permissions.${kind}.returnStep`,
  ] as const;

  return (
    <ModalSheet isOpen={isOpen} onClose={onClose}>
      <StateMessage
        hasIllustration={!isShortScreen}
        icon={ICONS[kind]}
        title={t(`permissions.${kind}.title`)}
        message={t(`permissions.${kind}.description`)}
      />
      <View className="my-5 gap-4 rounded-card bg-neutralContainer px-4 py-3.5">
        {stepKeys.map((stepKey, index) => (
          <View key={stepKey} accessible className="flex-row items-center gap-3">
            <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-backgroundElevated">
              <AppText variant="labelMedium" color="primaryForeground">
                {index + 1}
              </AppText>
            </View>
            <AppText variant="bodyMedium" className="flex-1">
              <Trans t={t} i18nKey={stepKey} components={STEP_COMPONENTS} />
            </AppText>
          </View>
        ))}
      </View>
      <AppButton label={t('permissions.openSettings')} onPress={permissions.openSettings} />
      <AppButton
        variant="text"
        label={t('permissions.notNow')}
        className="mt-1"
        onPress={onClose}
      />
    </ModalSheet>
  );
}
