import { useLanguage } from '@engawa/core/i18n/useLanguage';
import type { ColorToken } from '@engawa/core/theme/colors';
import { TYPE_SCALE, type TypeVariant } from '@engawa/core/theme/typography';
import { Text, type TextProps } from 'react-native';

import { useThemeColors } from '@/theme/useThemeColors';

const FONT_WEIGHTS = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;
/** A larger headline would break inside its words. */
const MAX_HEADLINE_SCALE = 1.5;

interface AppTextProps extends TextProps {
  variant?: TypeVariant;
  color?: ColorToken;
  weight?: keyof typeof FONT_WEIGHTS;
}

/** Size, colour and weight come from the props, which override `className`. */
export function AppText({
  variant = 'bodyLarge',
  color = 'textPrimary',
  weight,
  style,
  ...textProps
}: AppTextProps) {
  const language = useLanguage();
  const colors = useThemeColors();
  const typeStyle = TYPE_SCALE[variant];
  const fontWeight = weight ? FONT_WEIGHTS[weight] : typeStyle.fontWeight;

  return (
    <Text
      lang={language}
      accessibilityLanguage={language}
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={variant.startsWith('headline') ? MAX_HEADLINE_SCALE : undefined}
      style={[{ ...typeStyle, fontWeight, color: colors[color] }, style]}
      {...textProps}
    />
  );
}
