import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  useBottomSheet,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppPressable } from '@/components/ui/AppPressable';
import { DURATIONS_MS, EASE_OUT } from '@/theme/motion';
import { useThemeColors } from '@/theme/useThemeColors';

import { IsInSheetContext } from './IsInSheetContext';

const MAX_HEIGHT_RATIO = 0.9;
const ENTER_ANIMATION = { duration: DURATIONS_MS.enter, easing: EASE_OUT };
const EXIT_ANIMATION = { duration: DURATIONS_MS.exit, easing: EASE_OUT };

// The library's own backdrop, background and handle have English accessibility labels.
function SheetBackdrop({ style, ...backdropProps }: BottomSheetBackdropProps) {
  const colors = useThemeColors();

  return (
    <View aria-hidden className="absolute inset-0">
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        style={[style, { backgroundColor: colors.scrim }]}
      />
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return (
    <View pointerEvents="none" className="rounded-t-sheet bg-backgroundElevated" style={style} />
  );
}

function SheetHandle() {
  const { t } = useTranslation();
  const sheet = useBottomSheet();

  return (
    <AppPressable
      aria-label={t('common.close')}
      className="items-center pb-3 pt-2"
      onPress={() => sheet.close()}
    >
      <View className="h-1 w-10 rounded-full bg-controlOutline opacity-50" />
    </AppPressable>
  );
}

interface SheetPanelProps {
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** Slides in when it mounts and out when `isOpen` becomes false. */
export function SheetPanel({ isOpen, onClose, children }: SheetPanelProps) {
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.expand();
    } else {
      sheetRef.current?.close(EXIT_ANIMATION);
    }
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      animationConfigs={ENTER_ANIMATION}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      enablePanDownToClose
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      topInset={insets.top}
      onClose={isOpen ? onClose : undefined}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </BottomSheet>
  );
}
