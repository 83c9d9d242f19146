import { getProfileName } from '@engawa/core/profiles/names';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { VisibleCall } from '@/calls/CallController';
import { type CallPhase, isActivePhase } from '@/calls/callState';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';

import { CallAvatar } from './CallAvatar';
import { CallBackground } from './CallBackground';
import { CallControls } from './CallControls';
import { CallStatus } from './CallStatus';

const COMPACT_MAX_HEIGHT = 760;
const RINGING_PHASES: CallPhase[] = ['calling', 'ringing', 'incoming'];

function CallHeader({ call }: { call: VisibleCall }) {
  const { t } = useTranslation();

  return (
    <View className="min-h-14 flex-row items-center justify-center gap-2 px-14">
      {isActivePhase(call.phase) && call.phase !== 'incoming' && (
        <IconButton
          icon="expand-more"
          iconSize={28}
          label={t('calls.controls.minimize')}
          color="textOnFill"
          className="absolute left-1 top-1.5"
          onPress={() => call.session.setMinimized(true)}
        />
      )}
      <Icon name="groups" size={20} color="callStatusText" />
      <AppText
        variant="bodyMedium"
        weight="semibold"
        color="textOnFill"
        numberOfLines={1}
        className="shrink"
      >
        {call.groupName}
      </AppText>
    </View>
  );
}

export function VoiceCallView({ call }: { call: VisibleCall }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_MAX_HEIGHT;

  return (
    <View
      className="flex-1 bg-callEndedBackground"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      {isActivePhase(call.phase) && <CallBackground />}
      <CallHeader call={call} />
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerClassName="grow items-center justify-center px-5"
      >
        <CallAvatar
          profile={call.peer}
          size={isCompact ? 104 : 140}
          isRinging={RINGING_PHASES.includes(call.phase)}
        />
        {/* The minimum height keeps the avatar still when a hint appears. */}
        <View className={`gap-2 self-stretch ${isCompact ? 'min-h-36' : 'min-h-44 pt-3'}`}>
          <AppText
            role="heading"
            variant="headlineLarge"
            color="textOnFill"
            numberOfLines={2}
            className="text-center"
          >
            {getProfileName(t, call.peer)}
          </AppText>
          <CallStatus call={call} />
        </View>
      </ScrollView>
      <View className={`pt-2 ${isCompact ? 'px-2 pb-4' : 'px-7 pb-10'}`}>
        <CallControls call={call} />
      </View>
    </View>
  );
}
