import { Composite, CompositeItem } from '@floating-ui/react';
import { useTranslation } from 'react-i18next';
import {
  MdEmojiEmotions,
  MdEmojiEvents,
  MdEmojiFlags,
  MdEmojiFoodBeverage,
  MdEmojiObjects,
  MdEmojiPeople,
  MdEmojiSymbols,
  MdDirectionsCar,
  MdPets,
} from 'react-icons/md';

import { EMOJI_CATEGORIES } from '@/services/emojiData';

const CATEGORY_ICONS = {
  smileys_emotion: MdEmojiEmotions,
  people_body: MdEmojiPeople,
  animals_nature: MdPets,
  food_drink: MdEmojiFoodBeverage,
  travel_places: MdDirectionsCar,
  activities: MdEmojiEvents,
  objects: MdEmojiObjects,
  symbols: MdEmojiSymbols,
  flags: MdEmojiFlags,
};

interface EmojiCategoryBarProps {
  /** Receives the category's offset in `EMOJI_CATEGORIES`. */
  onSelect: (offset: number) => void;
}

export function EmojiCategoryBar({ onSelect }: EmojiCategoryBarProps) {
  const { t } = useTranslation();
  return (
    <Composite
      role="toolbar"
      orientation="horizontal"
      aria-label={t('webChat.emoji.categories')}
      className="-mb-3 flex border-t pt-1"
    >
      {EMOJI_CATEGORIES.map(([, name], offset) => {
        const Icon = CATEGORY_ICONS[name];
        const label = t(`chat.emoji.${name}`);
        return (
          <CompositeItem
            key={name}
            render={<button type="button" />}
            aria-label={label}
            title={label}
            className="pressable h-11 min-w-0 flex-1 rounded-field text-textMuted hover:bg-neutralContainer focus-visible:-outline-offset-2"
            onClick={() => onSelect(offset)}
          >
            <Icon aria-hidden size={22} className="mx-auto" />
          </CompositeItem>
        );
      })}
    </Composite>
  );
}
