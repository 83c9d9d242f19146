import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import type { ScrollTarget } from '@/hooks/chat/useScrollTarget';
import { EASE_OUT } from '@/theme/motion';
import { useThemeColors } from '@/theme/useThemeColors';

/** The time in which the list scrolls to the row. */
const FADE_DELAY_MS = 700;
// The fade identifies the message, so it also plays with reduced motion.
const FADE_CONFIG = { duration: 1200, easing: EASE_OUT, reduceMotion: ReduceMotion.Never };

/** Appears and fades once for each `target`. */
export function RowHighlight({ target }: { target: ScrollTarget }) {
  const backgroundColor = useThemeColors().primaryContainer;
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(1);
    opacity.set(withDelay(FADE_DELAY_MS, withTiming(0, FADE_CONFIG), ReduceMotion.Never));
  }, [opacity, target]);

  return <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor }, fadeStyle]} />;
}
