import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

/** Stands in for deleted or blocked content. */
export function PlaceholderBubble({ text, icon }: { text: string; icon?: IconName }) {
  return (
    <View className="shrink flex-row items-center gap-1.5 rounded-message border border-separatorLine px-3 py-[7px]">
      {icon && <Icon name={icon} size={16} />}
      <AppText variant="bodyMedium" color="textMuted" className="shrink">
        {text}
      </AppText>
    </View>
  );
}
