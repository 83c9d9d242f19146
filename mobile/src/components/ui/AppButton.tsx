import type { ColorToken } from '@engawa/core/theme/colors';
import { View } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

import { AppPressable, type AppPressableProps, getHitSlop } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';

interface ButtonColors {
  foreground: ColorToken;
  background?: ColorToken;
}

const VARIANT_COLORS = {
  filled: { foreground: 'textOnFill', background: 'primaryFill' },
  tonal: { foreground: 'primaryForeground', background: 'primaryContainer' },
  neutral: { foreground: 'textPrimary', background: 'neutralContainer' },
  translucent: { foreground: 'textOnFill', background: 'translucentControl' },
  destructive: { foreground: 'textOnFill', background: 'errorFill' },
  text: { foreground: 'primaryForeground' },
  destructiveText: { foreground: 'errorForeground' },
} satisfies Record<string, ButtonColors>;

const HEIGHTS = { regular: 52, textOnly: 48, compact: 40 };

type ButtonVariant = keyof typeof VARIANT_COLORS;

interface AppButtonProps extends Omit<AppPressableProps, 'children' | 'style'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isPending?: boolean;
  disabled?: boolean;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const buttonColors: ButtonColors = VARIANT_COLORS[variant];
  return isDisabled
    ? { foreground: 'textMuted', background: buttonColors.background && 'neutralContainer' }
    : buttonColors;
}

export function AppButton({
  label,
  variant = 'filled',
  icon,
  isCompact = false,
  isPending = false,
  disabled = false,
  className = '',
  ...pressableProps
}: AppButtonProps) {
  const colors = useThemeColors();
  const { foreground, background } = getButtonColors(variant, disabled);
  const fullHeight = background ? HEIGHTS.regular : HEIGHTS.textOnly;
  const minHeight = isCompact ? HEIGHTS.compact : fullHeight;

  return (
    <AppPressable
      aria-label={label}
      aria-busy={isPending}
      disabled={disabled || isPending}
      hitSlop={getHitSlop(minHeight)}
      className={`justify-center rounded-full py-2 ${isCompact ? 'px-4' : 'px-5'} ${className}`}
      style={{ minHeight, backgroundColor: background && colors[background] }}
      {...pressableProps}
    >
      {/* The label stays in the layout while pending, so that the button keeps its size. */}
      <View
        className="flex-row items-center justify-center gap-2"
        style={{ opacity: isPending ? 0 : 1 }}
      >
        {icon && <Icon name={icon} size={20} color={foreground} />}
        <AppText
          variant={isCompact ? 'bodyMedium' : 'bodyLarge'}
          weight="semibold"
          color={foreground}
          className="shrink text-center"
        >
          {label}
        </AppText>
      </View>
      {isPending && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner color={foreground} />
        </View>
      )}
    </AppPressable>
  );
}
