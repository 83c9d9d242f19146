import type { MessageData } from '@engawa/core/api/generated';
import { hasReacted } from '@engawa/core/chat/messageChanges';
import { QUICK_REACTIONS } from '@engawa/core/chat/quickReactions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

const EMOJI_STYLE = { fontSize: 26, lineHeight: 34 };

interface QuickReactionBarProps {
  message: MessageData;
  ownProfileId: string;
  onSelect: (emoji: string) => void;
  onShowMore: () => void;
}

export function QuickReactionBar({
  message,
  ownProfileId,
  onSelect,
  onShowMore,
}: QuickReactionBarProps) {
  const { t } = useTranslation();

  return (
    <View className="h-14 w-80 shrink flex-row items-center rounded-full bg-backgroundElevated pl-1.5 pr-2.5">
      {QUICK_REACTIONS.map((emoji) => {
        const isSelected = hasReacted(message, emoji, ownProfileId);
        return (
          <AppPressable
            key={emoji}
            aria-label={t('chat.reactions.reactWith', { emoji })}
            aria-selected={isSelected}
            className={`h-11 flex-1 items-center justify-center rounded-full ${isSelected ? 'bg-primaryContainer' : 'bg-backgroundElevated'}`}
            onPress={() => onSelect(emoji)}
          >
            <AppText allowFontScaling={false} style={EMOJI_STYLE}>
              {emoji}
            </AppText>
          </AppPressable>
        );
      })}
      <IconButton
        icon="add"
        label={t('chat.reactions.more')}
        size={36}
        background="neutralContainer"
        className="ml-1"
        onPress={onShowMore}
      />
    </View>
  );
}
