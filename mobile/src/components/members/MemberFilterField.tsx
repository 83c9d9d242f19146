import { TYPE_SCALE } from '@engawa/core/theme/typography';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useThemeColors } from '@/theme/useThemeColors';

interface MemberFilterFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function MemberFilterField({ query, onChange }: MemberFilterFieldProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();

  return (
    <View className="mx-4 mb-1 mt-3 flex-row items-center gap-2 rounded-full bg-neutralContainer pl-3">
      <Icon name="search" size={20} />
      <TextInput
        aria-label={t('members.filter.label')}
        placeholder={t('members.filter.label')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primaryForeground}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 p-0"
        style={{ color: colors.textPrimary, fontSize: TYPE_SCALE.bodyLarge.fontSize }}
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <IconButton
          icon="cancel"
          iconSize={20}
          label={t('members.filter.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
