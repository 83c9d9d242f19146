import { useWindowDimensions, View } from 'react-native';

import { AppPressable, getHitSlop } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { FadeInView } from '@/components/ui/FadeInView';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { DURATIONS_MS } from '@/theme/motion';
import { type Tone, TONE_COLORS } from '@/theme/tones';
import { useThemeColors } from '@/theme/useThemeColors';

const ACTION_HEIGHT = 40;
/** With less room for the text, the action moves below it. */
const MIN_TEXT_WIDTH = 160;
const MAX_RESERVED_WIDTH_RATIO = 0.6;

interface InlineAlertProps {
  title?: string;
  message: string;
  /** Only the `error` tone is announced to screen readers. */
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
  className?: string;
}

export function InlineAlert({
  title,
  message,
  tone = 'error',
  icon,
  action,
  className = '',
}: InlineAlertProps) {
  const colors = useThemeColors();
  const { fontScale, width } = useWindowDimensions();
  const minTextWidth = Math.min(MIN_TEXT_WIDTH * fontScale, width * MAX_RESERVED_WIDTH_RATIO);
  const { container, foreground } = TONE_COLORS[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? [title, message].filter(Boolean).join('\n') : undefined);

  return (
    <FadeInView durationMs={DURATIONS_MS.error}>
      <View
        className={`flex-row flex-wrap justify-end gap-2.5 rounded-field px-3.5 py-3 ${action ? 'items-center' : 'items-start'} ${className}`}
        style={{ backgroundColor: colors[container] }}
      >
        <Icon name={icon ?? (isError ? 'error' : 'info')} size={20} color={foreground} />
        <View
          accessible
          role={isError ? 'alert' : undefined}
          className="flex-1"
          style={action && { minWidth: minTextWidth }}
        >
          {title ? (
            <AppText
              variant="bodyMedium"
              weight="semibold"
              color={tone === 'neutral' ? 'textPrimary' : foreground}
            >
              {title}
            </AppText>
          ) : null}
          <AppText variant="bodyMedium" color={foreground}>
            {message}
          </AppText>
        </View>
        {action && (
          <AppPressable
            hitSlop={getHitSlop(ACTION_HEIGHT)}
            className="max-w-full justify-center rounded-full bg-backgroundElevated px-4"
            style={{ minHeight: ACTION_HEIGHT }}
            onPress={action.onPress}
          >
            <AppText variant="bodyMedium" weight="semibold" color={foreground}>
              {action.label}
            </AppText>
          </AppPressable>
        )}
      </View>
    </FadeInView>
  );
}
