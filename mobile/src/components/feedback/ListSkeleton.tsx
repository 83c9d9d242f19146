import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const APPEARANCE_DELAY_MS = 200;
const PULSE_DURATION_MS = 900;
const ROW_WIDTHS = [
  ['50%', '86%'],
  ['62%', '74%'],
  ['40%', '94%'],
  ['56%', '66%'],
  ['46%', '82%'],
  ['58%', '78%'],
  ['42%', '70%'],
] as const;

interface ListSkeletonProps {
  avatarShape?: 'circle' | 'square';
  /** True after loading has failed: the rows stay without the animation. */
  isStopped?: boolean;
}

/** Appears after a delay, so that a fast response causes no flicker. */
export function ListSkeleton({ avatarShape = 'circle', isStopped = false }: ListSkeletonProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const isPulsing = !useReducedMotion() && isVisible && !isStopped;
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const avatarClassName =
    avatarShape === 'circle' ? 'h-10 w-10 rounded-full' : 'h-[52px] w-[52px] rounded-card';

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    opacity.set(
      isPulsing ? withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true) : 1,
    );
  }, [isPulsing, opacity]);

  return (
    <View className="flex-auto overflow-hidden">
      {isVisible && (
        <Animated.View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          aria-hidden={isStopped}
          style={pulseStyle}
        >
          {ROW_WIDTHS.map(([titleWidth, textWidth], index) => (
            <View
              key={titleWidth}
              className="flex-row items-center gap-3 px-4 py-3"
              style={{ opacity: 1 - index / ROW_WIDTHS.length }}
            >
              <View className={`bg-separatorLine ${avatarClassName}`} />
              <View className="flex-1 gap-2.5">
                <View
                  className="h-3.5 rounded-full bg-separatorLine"
                  style={{ width: titleWidth }}
                />
                <View
                  className="h-3 rounded-full bg-separatorLine opacity-70"
                  style={{ width: textWidth }}
                />
              </View>
              <View className="mb-6 h-2.5 w-10 rounded-full bg-separatorLine" />
            </View>
          ))}
        </Animated.View>
      )}
    </View>
  );
}
