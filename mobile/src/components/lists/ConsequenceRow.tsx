import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

/** One effect of an action that the user is about to confirm. */
export function ConsequenceRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View className="flex-row gap-3">
      <Icon name={icon} size={20} />
      <AppText variant="bodyMedium" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
