import { formatUnreadCount } from '@engawa/core/groups/unreadCount';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function UnreadBadge({ count }: { count: number }) {
  return (
    <View className="min-h-[22px] min-w-[22px] items-center justify-center rounded-full bg-primaryFill px-1.5">
      <AppText variant="bodySmall" weight="bold" color="textOnFill">
        {formatUnreadCount(count)}
      </AppText>
    </View>
  );
}
