import { type LegalLanguage, NATIVE_LANGUAGE_NAMES } from '@engawa/core/i18n/languages';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardScreen } from '@/components/layout/CardScreen';
import { Card } from '@/components/lists/Card';
import { ListItem } from '@/components/lists/ListItem';
import { ListSection } from '@/components/lists/ListSection';
import { TopAppBar } from '@/components/navigation/TopAppBar';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useLegalDocuments } from '@/hooks/useLegalDocuments';

const TOPICS = [
  { name: 'storage', icon: 'lock-open' },
  { name: 'transport', icon: 'lock' },
  { name: 'profiles', icon: 'badge' },
] as const;

const POLICY_LANGUAGES: LegalLanguage[] = ['en', 'ja'];

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { openDocument, languageNote } = useLegalDocuments();

  return (
    <CardScreen
      header={<TopAppBar title={t('settings.privacy.title')} />}
      contentClassName="px-4 py-6"
    >
      <AppText role="heading" variant="headlineSmall">
        {t('settings.privacy.heading')}
      </AppText>
      <Card dividerInset={0} className="mb-6 mt-4">
        {TOPICS.map(({ name, icon }) => (
          <View key={name} accessible className="flex-row gap-3 p-4">
            <Icon name={icon} size={22} color="primaryForeground" />
            <View className="flex-1 gap-0.5">
              <AppText variant="titleMedium">{t(`settings.privacy.${name}.title`)}</AppText>
              <AppText variant="bodyMedium" color="textMuted">
                {t(`settings.privacy.${name}.message`)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
      <ListSection title={t('settings.privacy.policy')} footnote={languageNote}>
        {POLICY_LANGUAGES.map((language) => (
          <ListItem
            key={language}
            role="link"
            icon="description"
            title={NATIVE_LANGUAGE_NAMES[language]}
            trailingIcon="open-in-new"
            onPress={() => openDocument('privacy', language)}
          />
        ))}
      </ListSection>
    </CardScreen>
  );
}
