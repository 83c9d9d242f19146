import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

const MIN_TARGET_SIZE = 44;
const LONG_PRESS_DELAY_MS = 300;

export interface AppPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** NativeWind's native runtime drops the function form. */
  style?: StyleProp<ViewStyle>;
  /** The result is ignored, so an asynchronous handler must handle its own errors. */
  onPress?: () => unknown;
}

/** Returns the `hitSlop` that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size: number): number {
  return Math.max(0, (MIN_TARGET_SIZE - size) / 2);
}

export function AppPressable({ className = '', onPress, ...pressableProps }: AppPressableProps) {
  return (
    <Pressable
      role="button"
      delayLongPress={LONG_PRESS_DELAY_MS}
      className={`active:opacity-70 ${className}`}
      onPress={() => onPress?.()}
      {...pressableProps}
    />
  );
}
