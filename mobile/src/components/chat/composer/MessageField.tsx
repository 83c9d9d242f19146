import { TYPE_SCALE } from '@engawa/core/theme/typography';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { useTextInsertion } from '@/hooks/chat/useTextInsertion';
import { useThemeColors } from '@/theme/useThemeColors';

import { EmojiPanel } from '../menu/EmojiPanel';

const { fontSize, lineHeight } = TYPE_SCALE.bodyLarge;
const MAX_LINE_COUNT = 5;
const VERTICAL_PADDING = 9;
const INPUT_STYLE = {
  flex: 1,
  minHeight: 40,
  paddingHorizontal: 0,
  paddingTop: VERTICAL_PADDING,
  paddingBottom: VERTICAL_PADDING,
  fontSize,
  lineHeight,
};

interface MessageFieldProps {
  inputRef: RefObject<TextInput | null>;
  value: string;
  onChangeText: (text: string) => void;
}

export function MessageField({ inputRef, value, onChangeText }: MessageFieldProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const [isEmojiPanelOpen, setIsEmojiPanelOpen] = useState(false);
  const { changeText, insertText, recordSelection } = useTextInsertion(value, onChangeText);
  const linesHeight = MAX_LINE_COUNT * lineHeight * fontScale + 2 * VERTICAL_PADDING;
  const maxHeight = Math.min(linesHeight, windowHeight / 4);

  function insertEmoji(emoji: string) {
    insertText(emoji);
    inputRef.current?.focus();
  }

  return (
    <View className="flex-1 flex-row items-end rounded-[20px] bg-neutralContainer pl-4">
      <TextInput
        ref={inputRef}
        multiline
        aria-label={t('chat.composer.placeholder')}
        placeholder={t('chat.composer.placeholder')}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primaryForeground}
        value={value}
        style={[INPUT_STYLE, { maxHeight, color: colors.textPrimary }]}
        onChangeText={changeText}
        onSelectionChange={recordSelection}
      />
      <IconButton
        icon="mood"
        label={t('chat.composer.insertEmoji')}
        size={40}
        iconSize={22}
        onPress={() => setIsEmojiPanelOpen(true)}
      />
      <EmojiPanel
        isOpen={isEmojiPanelOpen}
        onSelect={insertEmoji}
        onClose={() => setIsEmojiPanelOpen(false)}
      />
    </View>
  );
}
