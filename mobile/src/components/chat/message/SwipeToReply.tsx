import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '@/components/ui/Icon';
import { playHaptic } from '@/utils/haptics';

const ACTIVATION_DISTANCE = 12;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 80;
const MIN_ICON_SCALE = 0.6;
const ICON_STYLE = { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' } as const;

interface SwipeToReplyProps {
  /** An own message is swiped to the left, any other to the right. */
  isOwn: boolean;
  /** Undefined disables the gesture. */
  onReply?: () => void;
  children: ReactNode;
}

export function SwipeToReply({ isOwn, onReply, children }: SwipeToReplyProps) {
  const direction = isOwn ? -1 : 1;
  const distance = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId('swipeToReply')
    .enabled(onReply !== undefined)
    .activeOffsetX(direction * ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const nextDistance = Math.min(Math.max(translationX * direction, 0), MAX_DISTANCE);
      if (distance.get() < REPLY_DISTANCE && nextDistance >= REPLY_DISTANCE) {
        scheduleOnRN(playHaptic, 'light');
      }
      distance.set(nextDistance);
    })
    .onEnd((_, isCompleted) => {
      if (onReply && isCompleted && distance.get() >= REPLY_DISTANCE) {
        scheduleOnRN(onReply);
      }
      distance.set(withSpring(0));
    });

  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: distance.get() * direction }],
  }));
  const iconStyle = useAnimatedStyle(() => {
    const progress = Math.min(distance.get() / REPLY_DISTANCE, 1);
    const scale = MIN_ICON_SCALE + (1 - MIN_ICON_SCALE) * progress;
    return { opacity: progress, transform: [{ scale }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <Animated.View style={[ICON_STYLE, isOwn ? { right: 16 } : { left: 16 }, iconStyle]}>
          <Icon name="reply" color="primaryForeground" />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
