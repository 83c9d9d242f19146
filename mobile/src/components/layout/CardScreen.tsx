import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, type ScreenProps } from './Screen';

interface CardScreenProps extends Pick<ScreenProps, 'header' | 'children'> {
  contentClassName: string;
}

/** A screen of cards, which scroll behind the home indicator and end above it. */
export function CardScreen({ header, contentClassName, children }: CardScreenProps) {
  const insets = useSafeAreaInsets();

  return (
    <Screen isGrouped hasBottomInset={false} header={header}>
      <ScrollView contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View className={contentClassName}>{children}</View>
      </ScrollView>
    </Screen>
  );
}
