import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface ScreenProps {
  /** A top bar, which covers the top inset itself. */
  header?: ReactNode;
  /** Selects the background for screens that consist of cards. */
  isGrouped?: boolean;
  /** False when a tab bar, an input bar or a list's own padding covers the bottom inset. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

export function getBackgroundClassName(isGrouped: boolean): string {
  return isGrouped ? 'bg-backgroundGrouped' : 'bg-backgroundBase';
}

export function Screen({
  header,
  isGrouped = false,
  hasBottomInset = true,
  children,
}: ScreenProps) {
  const insets = useSafeAreaInsets();

  return (
    <View
      className={`flex-1 ${getBackgroundClassName(isGrouped)}`}
      style={{
        paddingTop: header ? 0 : insets.top,
        paddingBottom: hasBottomInset ? insets.bottom : 0,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {header}
      {children}
    </View>
  );
}
