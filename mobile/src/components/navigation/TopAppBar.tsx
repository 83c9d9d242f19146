import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

interface TopAppBarProps {
  /** Text, or an element such as a search field. */
  title: ReactNode;
  navigationIcon?: 'arrow-back' | 'close';
  /** Defaults to leaving the screen. */
  onNavigate?: () => unknown;
  actions?: ReactNode;
}

export function TopAppBar({
  title,
  navigationIcon = 'arrow-back',
  onNavigate,
  actions,
}: TopAppBarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="border-b border-separatorLine bg-backgroundBar"
      style={{ paddingTop: insets.top }}
    >
      <View className="min-h-14 flex-row items-center px-1">
        <IconButton
          icon={navigationIcon}
          label={navigationIcon === 'close' ? t('common.close') : t('common.back')}
          color="textPrimary"
          onPress={onNavigate ?? (() => navigation.goBack())}
        />
        <View className="flex-1">
          {typeof title === 'string' ? (
            <AppText role="heading" variant="titleLarge" numberOfLines={2} className="p-1">
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}
