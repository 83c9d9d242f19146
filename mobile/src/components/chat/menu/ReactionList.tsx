import type { MessageData } from '@engawa/core/api/generated';
import { selectProfiles } from '@engawa/core/chat/chatsSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';

import { SheetProfileList } from './SheetProfileList';

/** Lists each person who reacted to `message`, with all their emoji. */
export function ReactionList({ message: { groupId, reactions } }: { message: MessageData }) {
  const { t } = useTranslation();
  const profiles = useAppSelector((state) => selectProfiles(state, groupId));
  const profileIds = new Set(reactions.flatMap((reaction) => reaction.profileIds));
  const items = [...profileIds].flatMap((profileId) => {
    const profile = profiles?.[profileId];
    const emojis = reactions
      .filter((reaction) => reaction.profileIds.includes(profileId))
      .map((reaction) => reaction.emoji);
    return profile ? [{ profile, emojis }] : [];
  });

  return (
    <SheetProfileList
      items={items}
      header={
        <AppText role="heading" variant="headlineSmall" className="pb-2 pt-1">
          {t('chat.reactions.title')}
        </AppText>
      }
      renderDetail={({ emojis }) => (
        <AppText variant="headlineSmall" weight="regular" className="max-w-full">
          {emojis.join(' ')}
        </AppText>
      )}
    />
  );
}
