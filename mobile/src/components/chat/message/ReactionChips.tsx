import type { MessageRow } from '@engawa/core/chat/rows';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { SelectionScaleView } from '@/components/ui/SelectionScaleView';
import type { MessageActions } from '@/hooks/chat/useMessageActions';

const HIT_SLOP = { top: 4, bottom: 14, left: 2, right: 2 };

interface ReactionChipsProps {
  row: MessageRow;
  ownProfileId: string;
  isReadOnly: boolean;
  actions: MessageActions;
}

export function ReactionChips({ row, ownProfileId, isReadOnly, actions }: ReactionChipsProps) {
  const { t } = useTranslation();
  const { message, isOwn } = row;
  const showReactions = () => actions.runMenuAction('reactions', row);

  return (
    <View className={`mt-1 flex-row flex-wrap gap-1 ${isOwn ? 'justify-end pl-10' : 'pr-10'}`}>
      {message.reactions.map(({ emoji, profileIds }) => {
        const isSelected = profileIds.includes(ownProfileId);
        return (
          <SelectionScaleView key={`${message.id}:${emoji}`} isSelected={isSelected}>
            <AppPressable
              aria-label={t('chat.reactions.chip', { emoji, count: profileIds.length })}
              aria-selected={isSelected}
              accessibilityActions={[{ name: 'longpress', label: t('chat.menu.reactions') }]}
              hitSlop={HIT_SLOP}
              className={`min-h-[26px] flex-row items-center gap-1 rounded-full border px-2 ${isSelected ? 'border-primaryForeground bg-primaryContainer' : 'border-separatorLine bg-backgroundBase'}`}
              onAccessibilityAction={showReactions}
              onLongPress={showReactions}
              onPress={isReadOnly ? showReactions : () => actions.toggleReaction(message, emoji)}
            >
              <AppText variant="bodyMedium">{emoji}</AppText>
              <AppText variant="labelMedium" color={isSelected ? 'primaryForeground' : 'textMuted'}>
                {profileIds.length}
              </AppText>
            </AppPressable>
          </SelectionScaleView>
        );
      })}
    </View>
  );
}
