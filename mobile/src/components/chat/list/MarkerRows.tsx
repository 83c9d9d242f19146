import { getUnreadLabel } from '@engawa/core/chat/unreadLabel';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

import { PlaceholderBubble } from '../message/PlaceholderBubble';

export function DateSeparator({ createdAt }: { createdAt: string }) {
  const { formatDateSeparator } = useDateFormats();

  return (
    <View className="mt-3 self-center rounded-full bg-neutralContainer px-3 py-1">
      <AppText role="heading" variant="bodySmall" weight="semibold" color="textMuted">
        {formatDateSeparator(createdAt)}
      </AppText>
    </View>
  );
}

export function UnreadDivider({ count }: { count: number }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-2.5 px-3 pt-2.5">
      <View className="h-px flex-1 bg-outgoingOutline" />
      <AppText role="heading" variant="bodySmall" weight="semibold" color="primaryForeground">
        {getUnreadLabel(t, count)}
      </AppText>
      <View className="h-px flex-1 bg-outgoingOutline" />
    </View>
  );
}

export function BlockedMessages({ count }: { count: number }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-2 px-3 pb-0.5 pt-2">
      <View className="h-8 w-8 items-center justify-center rounded-full bg-neutralContainer">
        <Icon name="block" size={18} />
      </View>
      <PlaceholderBubble text={t('chat.message.blocked', { count })} />
    </View>
  );
}
