import { selectClockOffset } from '@engawa/core/groups/groupsSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { type ReactNode, useEffectEvent, useLayoutEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { EASE_OUT } from '@/theme/motion';

const MAX_AGE_MS = 1500;
const RISE_DISTANCE = 8;
const TIMING_CONFIG = { duration: 180, easing: EASE_OUT };

interface ArrivalAnimationProps {
  rowKey: string;
  createdAt: string;
  children: ReactNode;
}

/** Fades in a message that was just sent. A recycled row does not mount, so `entering` would not. */
export function ArrivalAnimation({ rowKey, createdAt, children }: ArrivalAnimationProps) {
  const clockOffsetMs = useAppSelector(selectClockOffset);
  const progress = useSharedValue(1);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  const animateIfNew = useEffectEvent(() => {
    if (Date.now() + clockOffsetMs - Date.parse(createdAt) < MAX_AGE_MS) {
      progress.set(0);
      progress.set(withTiming(1, TIMING_CONFIG));
    }
  });
  useLayoutEffect(() => animateIfNew(), [rowKey]);

  return <Animated.View style={style}>{children}</Animated.View>;
}
