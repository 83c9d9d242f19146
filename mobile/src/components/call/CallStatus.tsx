import { getErrorText } from '@engawa/core/i18n/errorText';
import { getProfileName } from '@engawa/core/profiles/names';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VisibleCall } from '@/calls/CallController';
import { type CallPhase, isActivePhase } from '@/calls/callState';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

import { CallDuration } from './CallDuration';

const PHASE_ICONS: Partial<Record<CallPhase, IconName>> = {
  reconnecting: 'sync',
  ended: 'call-end',
  declined: 'call-end',
  busy: 'phone-paused',
  noAnswer: 'phone-missed',
  failed: 'error-outline',
  answeredElsewhere: 'devices',
};

function getResultDetail(t: TFunction, call: VisibleCall): string | null {
  const { phase, peer, failure = 'audio' } = call;
  if (phase === 'failed') {
    return typeof failure === 'string' ? t(`calls.failure.${failure}`) : getErrorText(t, failure);
  }
  return phase === 'busy' ? t('calls.busyHint', { name: getProfileName(t, peer) }) : null;
}

export function CallStatus({ call }: { call: VisibleCall }) {
  const { t } = useTranslation();
  const icon = PHASE_ICONS[call.phase];
  const detail = getResultDetail(t, call);

  return (
    <View className="items-center gap-2">
      {call.phase === 'connected' ? (
        <CallDuration call={call} variant="headlineSmall" weight="regular" color="textOnFill" />
      ) : (
        <>
          <View className="flex-row items-center gap-2">
            {icon && <Icon name={icon} size={20} color="textOnFill" />}
            <AppText color={icon ? 'textOnFill' : 'callStatusText'} className="shrink text-center">
              {t(`calls.status.${call.phase}`)}
            </AppText>
          </View>
          <CallDuration call={call} color="callStatusText" />
        </>
      )}
      {detail && (
        <AppText variant="bodyMedium" color="callStatusText" className="max-w-72 text-center">
          {detail}
        </AppText>
      )}
      {call.isMuted && isActivePhase(call.phase) && (
        <View className="mt-2 min-h-8 max-w-full flex-row items-center gap-1.5 rounded-card bg-translucentControl px-3.5 py-1">
          <Icon name="mic-off" size={16} color="textOnFill" />
          <AppText variant="labelMedium" color="textOnFill" className="shrink">
            {t('calls.mutedHint', { name: getProfileName(t, call.peer) })}
          </AppText>
        </View>
      )}
    </View>
  );
}
