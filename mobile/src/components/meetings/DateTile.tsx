import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

export function DateTile({ date, isPast = false }: { date: string; isPast?: boolean }) {
  const { month, day } = useDateFormats().formatDateTile(date);
  const color = isPast ? 'textMuted' : 'meetingForeground';

  return (
    <View
      className={`min-h-[52px] min-w-12 items-center justify-center rounded-field px-1 pt-1 ${isPast ? 'bg-neutralContainer' : 'bg-meetingContainer'}`}
    >
      <AppText variant="labelSmall" weight="bold" color={color}>
        {month}
      </AppText>
      <AppText variant="headlineSmall" color={color} className="-mt-0.5">
        {day}
      </AppText>
    </View>
  );
}
