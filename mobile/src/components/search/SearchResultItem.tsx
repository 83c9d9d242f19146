import type { MessageData } from '@engawa/core/api/generated';
import { selectProfile } from '@engawa/core/chat/chatsSlice';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { getProfileName } from '@engawa/core/profiles/names';
import { useAppSelector } from '@engawa/core/store/hooks';
import { getSearchSnippet } from '@engawa/core/text/searchHighlights';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { useAppNavigation } from '@/navigation/types';

interface SearchResultItemProps {
  message: MessageData;
  query: string;
  isOwn: boolean;
}

export function SearchResultItem({ message, query, isOwn }: SearchResultItemProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatListTimestamp } = useDateFormats();
  const { groupId, senderProfileId, sequence } = message;
  const sender = useAppSelector((state) => selectProfile(state, groupId, senderProfileId));

  return (
    <AppPressable
      className="flex-row gap-3 pl-4 pt-3"
      onPress={() => navigation.popTo('Chat', { groupId, focusSequence: sequence })}
    >
      <ProfileAvatar profile={sender ?? { id: senderProfileId, displayName: null }} size={40} />
      <View className="flex-1 gap-0.5 border-b border-separatorLine pb-3 pr-4">
        <View className="flex-row items-center gap-2">
          <AppText variant="titleMedium" numberOfLines={1} className="flex-1">
            {isOwn ? t('common.you') : getProfileName(t, sender)}
          </AppText>
          <AppText variant="bodySmall" color="textMuted">
            {formatListTimestamp(message.createdAt)}
          </AppText>
        </View>
        <AppText variant="bodyMedium" color="textMuted" numberOfLines={2}>
          {getSearchSnippet(message.body, query).map(({ text, isMatch }, index) =>
            isMatch ? (
              <AppText
                key={index}
                variant="bodyMedium"
                weight="semibold"
                className="bg-searchHighlight"
              >
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      </View>
    </AppPressable>
  );
}
