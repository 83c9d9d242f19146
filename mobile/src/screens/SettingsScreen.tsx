import { selectBlocks } from '@engawa/core/blocks/blocksSlice';
import { NATIVE_LANGUAGE_NAMES } from '@engawa/core/i18n/languages';
import { useLanguage } from '@engawa/core/i18n/useLanguage';
import { useAppSelector } from '@engawa/core/store/hooks';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { ListItem } from '@/components/lists/ListItem';
import { ListSection } from '@/components/lists/ListSection';
import { TabRootAppBar } from '@/components/navigation/TabRootAppBar';
import { NotificationsRow } from '@/components/notifications/NotificationsRow';
import { AccountSection } from '@/components/settings/AccountSection';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';
import { useLegalDocuments } from '@/hooks/useLegalDocuments';
import { useAppNavigation } from '@/navigation/types';

function GeneralSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const blockCount = useAppSelector((state) => selectBlocks(state).length);

  return (
    <ListSection title={t('settings.sections.general')}>
      <ListItem
        icon="language"
        title={t('common.language')}
        value={NATIVE_LANGUAGE_NAMES[language]}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('Language')}
      />
      <NotificationsRow />
      <ListItem
        icon="block"
        title={t('settings.blockedUsers')}
        value={blockCount > 0 ? t('settings.blockedTotal', { total: blockCount }) : undefined}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('BlockedUsers')}
      />
    </ListSection>
  );
}

function AboutSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openDocument, languageNote } = useLegalDocuments();

  return (
    <ListSection title={t('settings.sections.about')} footnote={languageNote}>
      <ListItem
        icon="privacy-tip"
        title={t('settings.privacy.title')}
        trailingIcon="chevron-right"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListItem
        role="link"
        icon="description"
        title={t('legal.links.terms')}
        trailingIcon="open-in-new"
        onPress={() => openDocument('terms')}
      />
      <ListItem
        role="link"
        icon="help"
        title={t('legal.links.support')}
        trailingIcon="open-in-new"
        onPress={() => openDocument('support')}
      />
    </ListSection>
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();

  return (
    <Screen
      isGrouped
      hasBottomInset={false}
      header={<TabRootAppBar title={t('common.tabs.settings')} />}
    >
      <ScrollView contentContainerClassName="gap-5 px-4 pb-5 pt-2">
        <GeneralSection />
        <AboutSection />
        <AccountSection />
        <View className="flex-row items-center justify-center gap-1.5">
          <Logo size={18} />
          <AppText variant="bodySmall" color="textMuted">
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </AppText>
        </View>
      </ScrollView>
    </Screen>
  );
}
