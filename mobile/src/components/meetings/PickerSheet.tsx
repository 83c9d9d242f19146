import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ModalSheet } from '@/components/modals/ModalSheet';
import { AppButton } from '@/components/ui/AppButton';
import type { DateTimePickerProps } from '@/services/meeting/types';

interface PickerSheetProps extends Pick<DateTimePickerProps, 'isOpen' | 'title' | 'onClose'> {
  children: ReactNode;
}

export function PickerSheet({ isOpen, title, onClose, children }: PickerSheetProps) {
  const { t } = useTranslation();

  return (
    <ModalSheet isOpen={isOpen} title={title} onClose={onClose}>
      <View className="items-center py-3">{children}</View>
      <AppButton label={t('meetings.form.done')} onPress={onClose} />
    </ModalSheet>
  );
}
