import type { ViewProps } from 'react-native';
import Animated, { FadeIn, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

import { DURATIONS_MS, EASE_OUT } from '@/theme/motion';

interface FadeInViewProps extends Omit<ViewProps, 'className'> {
  durationMs?: number;
}

export function FadeInView({ durationMs = DURATIONS_MS.enter, ...viewProps }: FadeInViewProps) {
  const isMotionReduced = useReducedMotion();
  const animation = FadeIn.duration(isMotionReduced ? DURATIONS_MS.reducedMotion : durationMs)
    .easing(EASE_OUT)
    .reduceMotion(ReduceMotion.Never);

  return <Animated.View entering={animation} {...viewProps} />;
}
