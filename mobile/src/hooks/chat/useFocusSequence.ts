import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { type StackScreenProps, useAppNavigation } from '@/navigation/types';

/** Once `isReady`, jumps to the route's `focusSequence` and clears it so that it can repeat. */
export function useFocusSequence(isReady: boolean, jumpToMessage: (sequence: number) => void) {
  const navigation = useAppNavigation();
  const { focusSequence } = useRoute<StackScreenProps<'Chat'>['route']>().params;

  useEffect(() => {
    if (isReady && focusSequence !== undefined) {
      jumpToMessage(focusSequence);
      navigation.setParams({ focusSequence: undefined });
    }
  }, [focusSequence, isReady, jumpToMessage, navigation]);
}
