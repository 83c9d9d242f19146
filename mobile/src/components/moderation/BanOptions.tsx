import type { BanCreate } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CheckboxRow } from '@/components/lists/CheckboxRow';
import { AppText } from '@/components/ui/AppText';

const OPTION_NAMES = ['deleteMessages', 'replaceInvite'] as const;

interface BanOptionsProps {
  options: BanCreate;
  isGuest: boolean;
  disabled: boolean;
  onChange: (options: BanCreate) => void;
}

export function BanOptions({ options, isGuest, disabled, onChange }: BanOptionsProps) {
  const { t } = useTranslation();

  return (
    <View>
      {OPTION_NAMES.map((optionName) => (
        <CheckboxRow
          key={optionName}
          hasPadding={false}
          title={t(`moderation.ban.${optionName}.label`)}
          description={t(`moderation.ban.${optionName}.description`)}
          disabled={disabled}
          isChecked={options[optionName] ?? false}
          onChange={(isChecked) => onChange({ ...options, [optionName]: isChecked })}
        />
      ))}
      {isGuest && (
        <AppText variant="bodySmall" weight="medium" className="mt-1">
          {t('moderation.ban.guestNote')}
        </AppText>
      )}
    </View>
  );
}
