import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSnackbarOffset } from '@/hooks/useSnackbar';

import { getBackgroundClassName, Screen, type ScreenProps } from './Screen';

/** Space below the caret for the field's padding and a two-line error. */
const CARET_MARGIN = 64;

interface FormScreenProps extends Omit<ScreenProps, 'hasBottomInset'> {
  /** The buttons and their alert, which stay above the keyboard. */
  footer: ReactNode;
}

export function FormScreen({ header, isGrouped = false, footer, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  useSnackbarOffset(footerHeight);

  return (
    <Screen header={header} isGrouped={isGrouped}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-4 p-4">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View
          className={`gap-2 px-4 py-3 ${getBackgroundClassName(isGrouped)}`}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </View>
      </KeyboardStickyView>
    </Screen>
  );
}
