import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAccount } from '@/account/AccountContext';
import { useSignIn } from '@/account/useSignIn';
import { InlineAlert } from '@/components/feedback/InlineAlert';
import { LegalConsent } from '@/components/signIn/LegalConsent';
import { SignInBrandRow } from '@/components/signIn/SignInBrandRow';
import { SignInIllustration } from '@/components/signIn/SignInIllustration';
import { SignInNotice } from '@/components/signIn/SignInNotice';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { usePendingLink } from '@/links/PendingLinkContext';

const SHORT_SCREEN_HEIGHT = 700;

export function SignInScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const isFocused = useIsFocused();
  const { state } = useAccount();
  const { pendingLink } = usePendingLink();
  const { isPending, errorText, startSignIn } = useSignIn();
  const noticeKind = pendingLink?.kind ?? (state.status === 'signedOut' ? state.reason : undefined);

  return (
    <View className="flex-1 bg-backgroundBase" style={{ paddingBottom: insets.bottom }}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView bounces={false} contentContainerClassName="grow">
        <SignInIllustration />
        <View className="grow justify-between gap-4 px-6 py-4">
          <View className="gap-2.5">
            <SignInBrandRow />
            <AppText role="heading" variant={isShortScreen ? 'headlineSmall' : 'headlineLarge'}>
              {t('signIn.welcome.title')}
            </AppText>
            {!errorText && !noticeKind && (
              <AppText color="textMuted">{t('signIn.welcome.description')}</AppText>
            )}
          </View>
          <View className="gap-3">
            {errorText ? (
              <InlineAlert title={t('signIn.welcome.failed')} message={errorText} />
            ) : (
              noticeKind && <SignInNotice kind={noticeKind} />
            )}
            <AppButton
              icon={errorText ? 'refresh' : undefined}
              label={errorText ? t('signIn.welcome.retry') : t('signIn.welcome.submit')}
              isPending={isPending}
              onPress={startSignIn}
            />
            <LegalConsent />
          </View>
        </View>
      </ScrollView>
      <View
        className="absolute inset-x-0 top-0 bg-signInStatusBar"
        style={{ height: insets.top }}
      />
    </View>
  );
}
