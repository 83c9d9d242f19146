import { createDateFormats } from '@engawa/core/i18n/dateFormats';
import { LANGUAGES, NATIVE_LANGUAGE_NAMES } from '@engawa/core/i18n/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardScreen } from '@/components/layout/CardScreen';
import { Card } from '@/components/lists/Card';
import { RadioRow } from '@/components/lists/RadioRow';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppText } from '@/components/ui/AppText';
import { useLanguagePreference } from '@/language/LanguageContext';

const ROW_HEIGHT = 64;

export function LanguageScreen() {
  const { t, i18n } = useTranslation();
  const { preference, deviceLanguage, changePreference } = useLanguagePreference();
  const [today] = useState(() => new Date());

  return (
    <CardScreen header={<TopAppBar title={t('common.language')} />} contentClassName="gap-3 p-4">
      <View role="radiogroup" aria-label={t('common.language')} className="gap-3">
        <Card>
          <RadioRow
            title={t('settings.language.system')}
            description={t('settings.language.current', {
              language: t(`common.languageNames.${deviceLanguage}`),
            })}
            minHeight={ROW_HEIGHT}
            isSelected={preference === 'system'}
            onSelect={() => changePreference('system')}
          />
        </Card>
        <Card dividerInset={50}>
          {LANGUAGES.map((language) => (
            <RadioRow
              key={language}
              title={NATIVE_LANGUAGE_NAMES[language]}
              description={t(`common.languageNames.${language}`)}
              value={createDateFormats(i18n, language, today).formatWeekdayDate(today)}
              minHeight={ROW_HEIGHT}
              isSelected={preference === language}
              onSelect={() => changePreference(language)}
            />
          ))}
        </Card>
      </View>
      <AppText variant="bodyMedium" color="textMuted">
        {t('settings.language.note')}
      </AppText>
    </CardScreen>
  );
}
