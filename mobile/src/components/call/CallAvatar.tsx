import type { ProfileData } from '@engawa/core/api/generated';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';

const RING_INDEXES = [0, 1, 2];
const RING_LOOP_MS = 1200;
const RING_START_OPACITY = 0.11;
/** The diameter at which a ring has faded out, relative to the avatar. */
const RING_END_RATIO = 2.1;
const REDUCED_MOTION_PROGRESS = 0.6;

/** In each loop, a ring expands to where the next ring starts. */
function ExpandingRing({ index }: { index: number }) {
  const isMotionReduced = useReducedMotion();
  const loopProgress = useSharedValue(isMotionReduced ? REDUCED_MOTION_PROGRESS : 0);
  const ringStyle = useAnimatedStyle(() => {
    const expansion = (index + loopProgress.get()) / RING_INDEXES.length;
    return {
      opacity: RING_START_OPACITY * (1 - expansion ** 2),
      transform: [{ scale: interpolate(expansion, [0, 1], [1 / RING_END_RATIO, 1]) }],
    };
  });

  useEffect(() => {
    if (!isMotionReduced) {
      const timing = { duration: RING_LOOP_MS, easing: Easing.linear };
      loopProgress.set(withRepeat(withTiming(1, timing), -1));
    }
    return () => cancelAnimation(loopProgress);
  }, [isMotionReduced, loopProgress]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, ringStyle]}>
      <View className="flex-1 rounded-full bg-textOnFill" />
    </Animated.View>
  );
}

interface CallAvatarProps {
  profile: ProfileData;
  size: number;
  isRinging: boolean;
}

export function CallAvatar({ profile, size, isRinging }: CallAvatarProps) {
  const outerSize = size * RING_END_RATIO;

  return (
    <View className="items-center justify-center" style={{ width: outerSize, height: outerSize }}>
      {isRinging && RING_INDEXES.map((index) => <ExpandingRing key={index} index={index} />)}
      <View className="rounded-full bg-textOnFill p-[3px]">
        <ProfileAvatar profile={profile} size={size} />
      </View>
    </View>
  );
}
