import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';

export function TabRootAppBar({ title, actions }: { title: string; actions?: ReactNode }) {
  const insets = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: insets.top }}>
      <View className="min-h-14 flex-row items-center gap-1.5 px-4">
        <AppText
          role="heading"
          variant="headlineLarge"

          className="flex-1"
        >
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
}
