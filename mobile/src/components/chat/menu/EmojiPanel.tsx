import type { ThemeColors } from '@engawa/core/theme/colors';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmojiKeyboard, emojisByCategory } from 'rn-emoji-keyboard';

import { ScrimOverlay } from '@/components/modals/ScrimOverlay';
import { useThemeColors } from '@/theme/useThemeColors';

import { type EmojiCategory, EmojiCategoryTabs } from './EmojiCategoryTabs';

const KEYBOARD_STYLES = {
  container: { shadowOpacity: 0, elevation: 0 },
  // The library's own tabs are 28 points wide and take no accessibility label.
  category: { container: { display: 'none' } },
  // Large text would clip an emoji to its cell, and only the selected ones take a style.
  emoji: { selected: { marginHorizontal: -28, backgroundColor: 'transparent' } },
} as const;
const EMOJI_NAMES = emojisByCategory.flatMap(({ data }) => data.map(({ name }) => name));

// The library has no Chinese translation of its own.
function buildCategoryNames(t: TFunction) {
  return {
    recently_used: t('chat.emoji.recently_used'),
    smileys_emotion: t('chat.emoji.smileys_emotion'),
    people_body: t('chat.emoji.people_body'),
    animals_nature: t('chat.emoji.animals_nature'),
    food_drink: t('chat.emoji.food_drink'),
    travel_places: t('chat.emoji.travel_places'),
    activities: t('chat.emoji.activities'),
    objects: t('chat.emoji.objects'),
    symbols: t('chat.emoji.symbols'),
    flags: t('chat.emoji.flags'),
    search: t('chat.emoji.search'),
  };
}

function buildKeyboardTheme(colors: ThemeColors) {
  return {
    container: colors.backgroundElevated,
    header: colors.textMuted,
    skinTonesContainer: colors.neutralContainer,
  };
}

interface EmojiPanelProps {
  isOpen: boolean;
  onSelect: (emoji: string) => void;
  onClose: () => void;
}

/** Not a `ModalSheet`, whose drag gesture would take the scrolling of the keyboard's own lists. */
export function EmojiPanel({ isOpen, onSelect, onClose }: EmojiPanelProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const [category, setCategory] = useState<EmojiCategory>('smileys_emotion');

  return (
    <ScrimOverlay isOpen={isOpen} onClose={onClose}>
      <View
        className="absolute inset-x-0 bottom-0 h-1/2 overflow-hidden rounded-t-sheet bg-backgroundElevated pt-2"
        style={{ paddingBottom: insets.bottom }}
      >
        <EmojiKeyboard
          key={category}
          disableSafeArea
          enableCategoryChangeGesture={false}
          emojisByCategory={emojisByCategory.filter(({ title }) => title === category)}
          selectedEmojis={EMOJI_NAMES}
          categoryPosition="bottom"
          translation={buildCategoryNames(t)}
          theme={buildKeyboardTheme(colors)}
          styles={KEYBOARD_STYLES}
          onEmojiSelected={({ emoji }) => {
            onClose();
            onSelect(emoji);
          }}
        />
        <EmojiCategoryTabs selectedCategory={category} onSelect={setCategory} />
      </View>
    </ScrimOverlay>
  );
}
