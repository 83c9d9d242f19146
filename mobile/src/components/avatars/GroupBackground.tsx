import { getGroupIdentity, PATTERN_OPACITY, PATTERN_TILE_SIZE } from '@engawa/core/theme/identity';
import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Path, Pattern, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useThemeColors } from '@/theme/useThemeColors';

interface GroupBackgroundProps {
  name: string;
  tileSize?: number;
  isCenterFaded?: boolean;
}

/** Fills its parent with the colour and pattern that the group's name selects. */
export function GroupBackground({
  name,
  tileSize = PATTERN_TILE_SIZE,
  isCenterFaded = false,
}: GroupBackgroundProps) {
  const { textOnFill } = useThemeColors();
  const patternId = useId();
  const gradientId = useId();
  const { color, pattern } = getGroupIdentity(name);

  return (
    <View className="absolute inset-0" style={{ backgroundColor: color.strong }}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} patternUnits="userSpaceOnUse" width={tileSize} height={tileSize}>
            <Path
              d={pattern.path}
              transform={`scale(${tileSize / PATTERN_TILE_SIZE})`}
              fill={pattern.paint === 'fill' ? textOnFill : 'none'}
              stroke={pattern.paint === 'stroke' ? textOnFill : 'none'}
              strokeWidth={pattern.strokeWidth}
            />
          </Pattern>
          <RadialGradient id={gradientId}>
            <Stop offset={0.5} stopColor={color.strong} stopOpacity={1} />
            <Stop offset={1} stopColor={color.strong} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} opacity={PATTERN_OPACITY} />
        {isCenterFaded && <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />}
      </Svg>
    </View>
  );
}
