import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Spinner } from '@/components/ui/Spinner';

export function LinkProgress({ message }: { message: string }) {
  return (
    <View className="flex-1 items-center justify-center gap-4 p-8">
      <Spinner size={32} />
      <AppText color="textMuted" className="text-center">
        {message}
      </AppText>
    </View>
  );
}
