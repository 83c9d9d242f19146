import type { CallData } from '@engawa/core/api/generated';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { useCallActions } from '@/calls/useCallActions';
import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { AppButton } from '@/components/ui/AppButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

/** In a narrower window, or with larger text, the button's label would displace the name. */
const BUTTON_LABEL_MIN_WIDTH = 360;

export function MissedCallRow({ call, onDismiss }: { call: CallData; onDismiss: () => unknown }) {
  const { t } = useTranslation();
  const { formatListTimestamp } = useDateFormats();
  const { width, fontScale } = useWindowDimensions();
  const { startCall } = useCallActions();
  const name = getProfileName(t, call.peer);
  const time = formatListTimestamp(call.startedAt);
  const callBackLabel = t('calls.missed.callBackLabel', { name });

  return (
    <View className="min-h-14 flex-row items-center py-1 pl-3">
      <ProfileAvatar profile={call.peer} size={40} />
      <View accessible className="ml-3 mr-2 flex-1">
        <AppText variant="titleMedium" numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="bodySmall" color="textMuted" numberOfLines={1}>
          {t('calls.missed.detail', { time, groupName: call.groupName })}
        </AppText>
      </View>
      {width / fontScale >= BUTTON_LABEL_MIN_WIDTH ? (
        <AppButton
          isCompact
          variant="tonal"
          label={t('calls.missed.callBack')}
          aria-label={callBackLabel}
          onPress={() => startCall(call)}
        />
      ) : (
        <IconButton
          icon="call"
          size={40}
          iconSize={20}
          color="primaryForeground"
          background="primaryContainer"
          label={callBackLabel}
          onPress={() => startCall(call)}
        />
      )}
      <IconButton
        icon="close"
        iconSize={20}
        label={t('calls.missed.dismiss', { name })}
        onPress={onDismiss}
      />
    </View>
  );
}
