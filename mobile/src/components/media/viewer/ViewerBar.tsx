import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const MIN_BOTTOM_PADDING = 8;

interface ViewerBarProps {
  edge: 'top' | 'bottom';
  /** A hidden bar stays mounted, so that its controls keep their state. */
  isVisible: boolean;
  children: ReactNode;
}

export function ViewerBar({ edge, isVisible, children }: ViewerBarProps) {
  const insets = useSafeAreaInsets();
  const edgeStyle =
    edge === 'top'
      ? { top: 0, paddingTop: insets.top }
      : { bottom: 0, paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) };

  return (
    <View
      className="absolute left-0 right-0"
      style={[edgeStyle, { display: isVisible ? 'flex' : 'none' }]}
    >
      <View className="absolute inset-0 bg-mediaBackground opacity-70" />
      {children}
    </View>
  );
}
