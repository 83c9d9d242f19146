import type { ColorToken } from '@engawa/core/theme/colors';
import { View } from 'react-native';

import { AppPressable, type AppPressableProps } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useThemeColors } from '@/theme/useThemeColors';

const VARIANT_COLORS = {
  translucent: { foreground: 'textOnFill', background: 'translucentControl' },
  selected: { foreground: 'callGradientStart', background: 'textOnFill' },
  positive: { foreground: 'textOnFill', background: 'positiveFill' },
  destructive: { foreground: 'textOnFill', background: 'errorFill' },
} satisfies Record<string, { foreground: ColorToken; background: ColorToken }>;

interface CallControlProps extends Omit<AppPressableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof VARIANT_COLORS;
}

export function CallControl({
  icon,
  label,
  variant = 'translucent',
  ...pressableProps
}: CallControlProps) {
  const colors = useThemeColors();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <AppPressable aria-label={label} className="w-1/3 items-center gap-2" {...pressableProps}>
      <View
        className="h-[72px] w-[72px] items-center justify-center rounded-full"
        style={{ backgroundColor: colors[background] }}
      >
        <Icon name={icon} size={30} color={foreground} />
      </View>
      <AppText variant="bodyMedium" weight="medium" color="textOnFill" className="text-center">
        {label}
      </AppText>
    </AppPressable>
  );
}
