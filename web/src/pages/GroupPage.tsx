import { useGroup } from '@engawa/core/groups/useGroup';
import { useMemo, useSyncExternalStore } from 'react';
import { Provider } from 'react-redux';
import { useParams } from 'wouter';

import { ChatLayout } from '@/components/chat/ChatLayout';
import { ChatSkeleton } from '@/components/group/ChatSkeleton';
import { SessionEndNotice } from '@/components/group/SessionEndNotice';
import { useBrowserEvents } from '@/hooks/useBrowserEvents';
import { GuestSessionContext } from '@/hooks/useGuestSession';
import { GuestSessionController } from '@/services/GuestSessionController';

function GroupView({ groupId }: { groupId: string }) {
  const { group, isLoaded, syncError, retrySync } = useGroup(groupId);
  useBrowserEvents();
  return group && isLoaded ? (
    <ChatLayout group={group} />
  ) : (
    <ChatSkeleton error={syncError} onRetry={retrySync} />
  );
}

export default function GroupPage() {
  const groupId = useParams<{ groupId: string }>().groupId.toLowerCase();
  const session = useMemo(() => new GuestSessionController(groupId), [groupId]);
  const state = useSyncExternalStore(session.startSession, session.getState);

  switch (state.status) {
    case 'loading':
      return <ChatSkeleton error={state.error} onRetry={session.retrySession} />;
    case 'ended':
      return (
        <GuestSessionContext value={session}>
          <SessionEndNotice groupId={groupId} reason={state.reason} />
        </GuestSessionContext>
      );
    case 'ready':
      return (
        <GuestSessionContext key={state.profileId} value={session}>
          <Provider store={state.client.store}>
            <GroupView groupId={groupId} />
          </Provider>
        </GuestSessionContext>
      );
  }
}
