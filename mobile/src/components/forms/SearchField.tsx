import { TYPE_SCALE } from '@engawa/core/theme/typography';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { useThemeColors } from '@/theme/useThemeColors';

const { fontSize } = TYPE_SCALE.bodyLarge;
const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  minHeight: 44,
  paddingHorizontal: 8,
  paddingVertical: 0,
  fontSize,
};

interface SearchFieldProps {
  label: string;
  clearLabel: string;
  autoFocus?: boolean;
  className: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({
  label,
  clearLabel,
  autoFocus,
  className,
  value,
  onChangeText,
}: SearchFieldProps) {
  const colors = useThemeColors();

  return (
    <View className={`flex-row items-center rounded-full bg-neutralContainer pl-3 ${className}`}>
      <Icon name="search" size={20} />
      <TextInput
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        role="searchbox"
        returnKeyType="search"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primaryForeground}
        value={value}
        style={[INPUT_STYLE, { color: colors.textPrimary }]}
        onChangeText={onChangeText}
      />
      {value !== '' && (
        <IconButton
          icon="cancel"
          label={clearLabel}
          iconSize={20}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}
