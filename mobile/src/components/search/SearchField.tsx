import { TYPE_SCALE } from '@engawa/core/theme/typography';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useThemeColors } from '@/theme/useThemeColors';

const { fontSize } = TYPE_SCALE.bodyLarge;
const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 40,
  paddingHorizontal: 8,
  paddingVertical: 0,
  fontSize,
};

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();

  return (
    <View className="ml-1 mr-3 flex-row items-center rounded-full bg-neutralContainer pl-3">
      <Icon name="search" size={20} />
      <TextInput
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        role="searchbox"
        returnKeyType="search"
        aria-label={t('search.placeholder')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primaryForeground}
        value={value}
        style={[INPUT_STYLE, { color: colors.textPrimary }]}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon="cancel"
          label={t('search.clear')}
          size={40}
          iconSize={20}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
