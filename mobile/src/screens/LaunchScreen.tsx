import { View } from 'react-native';

import { Logo } from '@/components/ui/Logo';

/** Has the same layout as the native splash screen, which it continues. */
export function LaunchScreen() {
  return (
    <View className="flex-1 items-center justify-center bg-backgroundBase">
      <Logo size={112} />
    </View>
  );
}
