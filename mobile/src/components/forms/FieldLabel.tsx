import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface FieldLabelProps {
  label: string;
  isOptional?: boolean;
  trailing?: ReactNode;
}

export function FieldLabel({ label, isOptional = false, trailing }: FieldLabelProps) {
  const { t } = useTranslation();

  return (
    <View className="mb-1.5 flex-row items-end gap-3">
      <View className="flex-1 flex-row flex-wrap gap-x-1">
        <AppText variant="labelMedium">{label}</AppText>
        {isOptional && (
          <AppText variant="labelMedium" weight="regular" color="textMuted">
            {t('common.optional')}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}
