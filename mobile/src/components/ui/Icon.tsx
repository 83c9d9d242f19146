import type { ColorToken } from '@engawa/core/theme/colors';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';

import { useThemeColors } from '@/theme/useThemeColors';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the adjacent text or the enclosing button carries the label. */
export function Icon({ name, size = 24, color = 'textMuted' }: IconProps) {
  const colors = useThemeColors();
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
