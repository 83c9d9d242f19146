import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { TabList } from '@/components/navigation/TabList';
import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';

const TABS = [
  { category: 'smileys_emotion', icon: 'mood' },
  { category: 'people_body', icon: 'emoji-people' },
  { category: 'animals_nature', icon: 'pets' },
  { category: 'food_drink', icon: 'restaurant' },
  { category: 'travel_places', icon: 'directions-car' },
  { category: 'activities', icon: 'sports-soccer' },
  { category: 'objects', icon: 'emoji-objects' },
  { category: 'symbols', icon: 'emoji-symbols' },
  { category: 'flags', icon: 'flag' },
] as const;

export type EmojiCategory = (typeof TABS)[number]['category'];

interface EmojiCategoryTabsProps {
  selectedCategory: EmojiCategory;
  onSelect: (category: EmojiCategory) => void;
}

export function EmojiCategoryTabs({ selectedCategory, onSelect }: EmojiCategoryTabsProps) {
  const { t } = useTranslation();

  function renderTab({ category, icon }: (typeof TABS)[number]) {
    const isSelected = category === selectedCategory;
    return (
      <AppPressable
        key={category}
        role="tab"
        aria-label={t(`chat.emoji.${category}`)}
        aria-selected={isSelected}
        className="h-12 w-11 grow items-center justify-center"
        onPress={() => onSelect(category)}
      >
        <View
          className={`rounded-full p-1.5 ${isSelected ? 'bg-primaryContainer' : 'bg-backgroundElevated'}`}
        >
          <Icon name={icon} size={22} color={isSelected ? 'primaryForeground' : 'textMuted'} />
        </View>
      </AppPressable>
    );
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0 border-t border-separatorLine"
      contentContainerClassName="grow"
    >
      <TabList className="grow flex-row">{TABS.map(renderTab)}</TabList>
    </ScrollView>
  );
}
