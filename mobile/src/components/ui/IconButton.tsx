import type { ColorToken } from '@engawa/core/theme/colors';

import { useThemeColors } from '@/theme/useThemeColors';

import { AppPressable, type AppPressableProps, getHitSlop } from './AppPressable';
import { Icon, type IconName } from './Icon';

interface IconButtonProps extends Omit<AppPressableProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  color?: ColorToken;
  background?: ColorToken;
  size?: number;
  iconSize?: number;
}

export function IconButton({
  icon,
  label,
  color,
  background,
  size = 44,
  iconSize,
  className = '',
  ...pressableProps
}: IconButtonProps) {
  const colors = useThemeColors();

  return (
    <AppPressable
      aria-label={label}
      hitSlop={getHitSlop(size)}
      className={`items-center justify-center rounded-full ${className}`}
      style={{ width: size, height: size, backgroundColor: background && colors[background] }}
      {...pressableProps}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </AppPressable>
  );
}
