import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';

export function SetupStep({ step }: { step: 1 | 2 }) {
  const { t } = useTranslation();

  return (
    <AppText variant="bodyMedium" color="textMuted" maxFontSizeMultiplier={1.3} className="px-3">
      {t('groups.step', { step })}
    </AppText>
  );
}
