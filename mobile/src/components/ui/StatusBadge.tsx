import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/theme/tones';
import { useThemeColors } from '@/theme/useThemeColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusBadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function StatusBadge({ label, tone = 'neutral', icon, className = '' }: StatusBadgeProps) {
  const colors = useThemeColors();
  const { container, foreground } = TONE_COLORS[tone];

  return (
    <View
      className={`min-h-[22px] max-w-full flex-row items-center gap-1 rounded-badge px-2 py-0.5 ${className}`}
      style={{ backgroundColor: colors[container] }}
    >
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="bodySmall" weight="semibold" color={foreground} className="shrink">
        {label}
      </AppText>
    </View>
  );
}
