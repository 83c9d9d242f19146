import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useThemeColors } from '@/theme/useThemeColors';

const MAX_SIZE = 260;
const MIN_SIDE_MARGIN = 56;
const CORNER_MASK_PATH =
  'M0 0H24A24 24 0 0 0 0 24ZM260 0V24A24 24 0 0 0 236 0Z' +
  'M260 260H236A24 24 0 0 0 260 236ZM0 260V236A24 24 0 0 0 24 260Z';
const CORNER_MARKS_PATH =
  'M2 44V24A22 22 0 0 1 24 2H44M216 2H236A22 22 0 0 1 258 24V44' +
  'M258 216V236A22 22 0 0 1 236 258H216M44 258H24A22 22 0 0 1 2 236V216';

/** A dimmed full-width row with a transparent square in its centre. */
export function Viewfinder({ children }: { children?: ReactNode }) {
  const colors = useThemeColors();
  const size = Math.min(MAX_SIZE, useWindowDimensions().width - 2 * MIN_SIDE_MARGIN);

  return (
    <View className="flex-row">
      <View className="flex-1 bg-mediaOverlay" />
      <View style={{ width: size, height: size }}>
        <Svg width={size} height={size} viewBox="0 0 260 260" style={StyleSheet.absoluteFill}>
          <Path d={CORNER_MASK_PATH} fill={colors.mediaOverlay} />
          <Path
            d={CORNER_MARKS_PATH}
            fill="none"
            stroke={colors.textOnFill}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
        <View className="flex-1 items-center justify-center gap-4 p-4">{children}</View>
      </View>
      <View className="flex-1 bg-mediaOverlay" />
    </View>
  );
}
