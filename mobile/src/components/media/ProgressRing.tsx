import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useThemeColors } from '@/theme/useThemeColors';

const RING = { cx: 22, cy: 22, r: 18, fill: 'none', strokeWidth: 2.5 };
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

/** Fills its square parent. `fraction` is from 0 to 1. */
export function ProgressRing({ fraction }: { fraction: number }) {
  const color = useThemeColors().textOnFill;

  return (
    <Svg viewBox="0 0 44 44" style={StyleSheet.absoluteFill}>
      <Circle {...RING} stroke={color} opacity={0.3} />
      <Circle
        {...RING}
        stroke={color}
        strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
        transform="rotate(-90 22 22)"
      />
    </Svg>
  );
}
