import { selectGroup } from '@engawa/core/groups/groupsSlice';
import { selectIsOffline } from '@engawa/core/realtime/connectionSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useEffect } from 'react';

import { ChatTopBar } from '@/components/chat/ChatTopBar';
import { Conversation } from '@/components/chat/Conversation';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { GroupLoader } from '@/components/groups/GroupLoader';
import { Screen } from '@/components/layout/Screen';
import { MeetingBanner } from '@/components/meetings/MeetingBanner';
import type { StackScreenProps } from '@/navigation/types';

export function ChatScreen({ navigation, route }: StackScreenProps<'Chat'>) {
  const { groupId } = route.params;
  const isOffline = useAppSelector(selectIsOffline);
  const isProfileIncomplete = useAppSelector(
    (state) => selectGroup(state, groupId)?.currentProfile.displayName === null,
  );

  useEffect(() => {
    if (isProfileIncomplete) {
      navigation.replace('ProfileSetup', { groupId });
    }
  }, [groupId, isProfileIncomplete, navigation]);

  if (isProfileIncomplete) {
    return null;
  }
  return (
    <GroupLoader key={groupId} groupId={groupId}>
      {(group) => (
        <Screen header={<ChatTopBar group={group} />} hasBottomInset={false}>
          {isOffline && <OfflineBanner />}
          <MeetingBanner groupId={groupId} />
          <Conversation group={group} />
        </Screen>
      )}
    </GroupLoader>
  );
}
