import { useEffect, useRef } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, EASE_OUT } from '@/theme/motion';

const START_SCALE = 0.9;

interface SelectionScaleViewProps extends Omit<ViewProps, 'className'> {
  isSelected: boolean;
}

/** Scales its content up to full size each time `isSelected` changes to true. */
export function SelectionScaleView({ isSelected, style, ...viewProps }: SelectionScaleViewProps) {
  const scale = useSharedValue(1);
  const wasSelected = useRef(isSelected);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    if (isSelected && !wasSelected.current) {
      scale.set(START_SCALE);
      scale.set(withTiming(1, { duration: DURATIONS_MS.selection, easing: EASE_OUT }));
    }
    wasSelected.current = isSelected;
  }, [isSelected, scale]);

  return <Animated.View style={[style, scaleStyle]} {...viewProps} />;
}
