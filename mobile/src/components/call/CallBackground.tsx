import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useThemeColors } from '@/theme/useThemeColors';

export function CallBackground() {
  const colors = useThemeColors();

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id="callGradient" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0.2} stopColor={colors.callGradientStart} />
            <Stop offset={0.8} stopColor={colors.callGradientEnd} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#callGradient)" />
      </Svg>
    </View>
  );
}
