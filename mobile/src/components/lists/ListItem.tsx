import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';

export interface ListItemProps extends Omit<ViewProps, 'children' | 'className' | 'style'> {
  title: string;
  description?: string;
  value?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isEmphasized?: boolean;
  isDestructive?: boolean;
  /** False inside a container that has its own horizontal padding, such as a sheet. */
  hasPadding?: boolean;
  minHeight?: number;
  disabled?: boolean;
  onPress?: () => unknown;
}

export function ListItem({
  title,
  description,
  value,
  icon,
  trailingIcon,
  leading,
  trailing,
  isEmphasized = false,
  isDestructive = false,
  hasPadding = true,
  minHeight = 52,
  disabled,
  onPress,
  ...viewProps
}: ListItemProps) {
  const titleColor = isDestructive ? 'errorForeground' : 'textPrimary';
  const content = (
    <View
      className={`flex-row items-center gap-3 py-2 ${hasPadding ? 'px-4' : ''}`}
      style={{ minHeight }}
    >
      {icon && (
        <Icon name={icon} size={22} color={isDestructive ? 'errorForeground' : 'textMuted'} />
      )}
      {leading}
      {/* The value wraps below the title when both do not fit on one line. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <AppText
            variant={isEmphasized ? 'titleMedium' : 'bodyLarge'}
            color={disabled ? 'textMuted' : titleColor}
          >
            {title}
          </AppText>
          {description ? (
            <AppText variant="bodySmall" color="textMuted">
              {description}
            </AppText>
          ) : null}
        </View>
        {value ? (
          <AppText variant="bodyMedium" color="textMuted" className="max-w-full">
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {trailingIcon && (
        <View className="-ml-2">
          <Icon name={trailingIcon} size={20} />
        </View>
      )}
    </View>
  );

  if (!onPress) {
    return <View {...viewProps}>{content}</View>;
  }
  return (
    <AppPressable disabled={disabled} onPress={onPress} {...viewProps}>
      {content}
    </AppPressable>
  );
}
