import { NATIVE_LANGUAGE_NAMES } from '@engawa/core/i18n/languages';
import { useLanguage } from '@engawa/core/i18n/useLanguage';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { useAppNavigation } from '@/navigation/types';

export function SignInBrandRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const languageName = NATIVE_LANGUAGE_NAMES[useLanguage()];

  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5">
      <Logo size={32} />
      <AppText variant="headlineSmall" className="grow">
        {t('common.appName')}
      </AppText>
      <AppPressable
        aria-label={t('signIn.welcome.language', { language: languageName })}
        className="min-h-11 flex-row items-center gap-1"
        onPress={() => navigation.navigate('Language')}
      >
        <Icon name="language" size={18} />
        <AppText variant="labelMedium" color="textMuted">
          {languageName}
        </AppText>
        <Icon name="expand-more" size={18} />
      </AppPressable>
    </View>
  );
}
