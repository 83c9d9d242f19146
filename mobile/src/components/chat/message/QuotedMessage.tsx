import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

interface QuotedMessageProps {
  title?: string;
  text: string;
  /** Sets the background. */
  className: string;
}

export function QuotedMessage({ title, text, className }: QuotedMessageProps) {
  return (
    <View className={`flex-row overflow-hidden rounded-quote ${className}`}>
      <View className="w-[3px] bg-primaryForeground" />
      <View className="shrink px-2.5 py-1">
        {title ? (
          <AppText variant="labelMedium" color="primaryForeground" numberOfLines={1}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="labelMedium" weight="regular" color="textMuted" numberOfLines={1}>
          {text}
        </AppText>
      </View>
    </View>
  );
}
