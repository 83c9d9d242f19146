import { getProfileName } from '@engawa/core/profiles/names';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { VisibleCall } from '@/calls/CallController';
import { isActivePhase } from '@/calls/callState';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { FadeInView } from '@/components/ui/FadeInView';
import { Icon } from '@/components/ui/Icon';

import { CallDuration } from './CallDuration';

const TEXT_PROPS = { variant: 'labelMedium', color: 'textOnFill', numberOfLines: 1 } as const;

export function OngoingCallBanner({ call }: { call: VisibleCall }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const name = getProfileName(t, call.peer);
  const status = t(`calls.status.${call.phase}`);
  const isActive = isActivePhase(call.phase);
  const isConnected = call.phase === 'connected';

  return (
    <View className={isActive ? 'bg-positiveFill' : 'bg-inverseContainer'}>
      <StatusBar style="light" />
      <FadeInView>
        <AppPressable
          aria-label={t('calls.banner.return', { name })}
          accessibilityHint={status}
          style={{ paddingTop: insets.top }}
          onPress={() => call.session.setMinimized(false)}
        >
          <View className="min-h-11 flex-row items-center gap-2 pl-4 pr-2">
            <Icon name={call.isMuted ? 'mic-off' : 'call'} size={16} color="textOnFill" />
            <View className="flex-1 flex-row gap-2">
              <AppText {...TEXT_PROPS} className="shrink">
                {isConnected ? t('calls.banner.connected', { name }) : name}
              </AppText>
              {isConnected ? (
                <CallDuration {...TEXT_PROPS} weight="regular" call={call} />
              ) : (
                <AppText {...TEXT_PROPS} weight="regular" className="shrink">
                  {status}
                </AppText>
              )}
            </View>
            <View className="flex-row items-center">
              <AppText {...TEXT_PROPS}>{t('calls.banner.action')}</AppText>
              <Icon name="chevron-right" size={20} color="textOnFill" />
            </View>
          </View>
        </AppPressable>
      </FadeInView>
    </View>
  );
}
