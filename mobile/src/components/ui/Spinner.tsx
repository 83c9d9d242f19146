import type { ColorToken } from '@engawa/core/theme/colors';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import { useThemeColors } from '@/theme/useThemeColors';

interface SpinnerProps {
  size?: number;
  color?: ColorToken;
}

export function Spinner({ size = 20, color = 'primaryForeground' }: SpinnerProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return <ActivityIndicator aria-label={t('common.loading')} size={size} color={colors[color]} />;
}
