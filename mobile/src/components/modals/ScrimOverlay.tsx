import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { usePresence } from '@/hooks/usePresence';
import { DURATIONS_MS, EASE_OUT } from '@/theme/motion';

import { Overlay } from './Overlay';

const ENTER_DURATION_MS = 200;

interface ScrimOverlayProps {
  isOpen: boolean;
  /** Fades the screen's content further, so that it does not compete with the children. */
  hidesScreen?: boolean;
  onClose: () => void;
  children: ReactNode;
}

function FadingScrim({ isOpen, hidesScreen, onClose, children }: ScrimOverlayProps) {
  const { t } = useTranslation();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const duration = isOpen ? ENTER_DURATION_MS : DURATIONS_MS.exit;
    opacity.set(withTiming(isOpen ? 1 : 0, { duration, easing: EASE_OUT }));
  }, [isOpen, opacity]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      {hidesScreen && <View className="absolute inset-0 bg-backgroundBase opacity-80" />}
      <Pressable
        role="button"
        aria-label={t('common.close')}
        className="absolute inset-0 bg-scrim"
        onPress={onClose}
      />
      {children}
    </Animated.View>
  );
}

/** A modal whose children position themselves over a scrim. */
export function ScrimOverlay(props: ScrimOverlayProps) {
  const { isOpen, onClose } = props;
  const openProps = usePresence(props);

  return (
    openProps && (
      <Overlay isOpen={isOpen} onClose={onClose}>
        <FadingScrim {...openProps} isOpen={isOpen} />
      </Overlay>
    )
  );
}
