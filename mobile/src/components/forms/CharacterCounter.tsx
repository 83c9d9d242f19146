import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';

export interface CharacterCounterProps {
  length: number;
  maxLength: number;
}

export function CharacterCounter({ length, maxLength }: CharacterCounterProps) {
  const { t } = useTranslation();
  const isOverLimit = length > maxLength;

  return (
    <AppText
      aria-label={t('common.characterCounter', { length, maxLength })}
      variant="bodySmall"
      weight={isOverLimit ? 'semibold' : 'regular'}
      color={isOverLimit ? 'errorForeground' : 'textMuted'}
    >
      {length}/{maxLength}
    </AppText>
  );
}
