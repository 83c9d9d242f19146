import { formatVideoDuration } from '@engawa/core/i18n/durations';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function DurationBadge({ seconds }: { seconds: number | null }) {
  if (seconds === null) {
    return null;
  }
  return (
    <View className="absolute bottom-1.5 left-1.5 rounded-badge bg-mediaOverlay px-1.5">
      <AppText
        variant="labelSmall"
        weight="semibold"
        color="textOnFill"
        maxFontSizeMultiplier={1.5}
      >
        {formatVideoDuration(Math.round(seconds))}
      </AppText>
    </View>
  );
}
