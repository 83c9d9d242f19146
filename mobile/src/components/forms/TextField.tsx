import { TYPE_SCALE } from '@engawa/core/theme/typography';
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type RefCallback, useContext, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { IsInSheetContext } from '@/components/modals/IsInSheetContext';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useThemeColors } from '@/theme/useThemeColors';

import { CharacterCounter, type CharacterCounterProps } from './CharacterCounter';
import { FieldLabel } from './FieldLabel';
import { FieldMessage } from './FieldMessage';
import { FieldOutline } from './FieldOutline';

const { fontSize, lineHeight } = TYPE_SCALE.bodyLarge;

// iOS misaligns the text of a single-line input that has a line height.
const INPUT_STYLE = { flex: 1, minHeight: 52, paddingHorizontal: 0, paddingVertical: 14, fontSize };
const MULTILINE_STYLE = {
  minHeight: 102,
  maxHeight: 204,
  lineHeight,
  textAlignVertical: 'top',
} as const;

// The native `maxLength` counts UTF-16 code units and silently truncates pasted text.
export interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'style' | 'className'> {
  label: string;
  isOptional?: boolean;
  counter?: CharacterCounterProps;
  hint?: string;
  error?: string;
  icon?: IconName;
  ref?: RefCallback<Pick<TextInput, 'focus'> | undefined>;
}

export function TextField({
  label,
  isOptional,
  counter,
  hint,
  error,
  icon,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <View>
      <FieldLabel
        label={label}
        isOptional={isOptional}
        trailing={counter && <CharacterCounter {...counter} />}
      />
      <FieldOutline isFocused={isFocused} isInvalid={Boolean(error)}>
        {icon && <Icon name={icon} size={22} />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primaryForeground}
          style={[
            INPUT_STYLE,
            inputProps.multiline && MULTILINE_STYLE,
            { color: colors.textPrimary },
          ]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {error ? <Icon name="error" size={22} color="errorForeground" /> : null}
      </FieldOutline>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
