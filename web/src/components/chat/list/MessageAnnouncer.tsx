import type { GroupData, MessageData } from '@engawa/core/api/generated';
import { selectBlockedIds } from '@engawa/core/blocks/blocksSlice';
import { selectProfile } from '@engawa/core/chat/chatsSlice';
import { getMessagePreview } from '@engawa/core/chat/messagePreview';
import { getProfileName } from '@engawa/core/profiles/names';
import { useServerEvent } from '@engawa/core/realtime/useServerEvent';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { UserText } from '@/components/ui/UserText';

const ANNOUNCEMENT_DURATION_MS = 3000;

/** The list cannot be the live region: virtualization adds old rows to it during a scroll. */
export function MessageAnnouncer({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const blockedIds = useAppSelector(selectBlockedIds);
  const [message, setMessage] = useState<MessageData | null>(null);
  const sender = useAppSelector(
    (state) => message && selectProfile(state, group.id, message.senderProfileId),
  );

  useServerEvent('message:new', (newMessage) => {
    const senderId = newMessage.senderProfileId;
    if (senderId !== group.currentProfile.id && !blockedIds.has(senderId)) setMessage(newMessage);
  });

  useEffect(() => {
    const timer = setTimeout(() => setMessage(null), ANNOUNCEMENT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <div role="log" aria-live="polite" className="sr-only">
      {message && (
        <UserText
          key={message.id}
        >{`${getProfileName(t, sender)}: ${getMessagePreview(t, message)}`}</UserText>
      )}
    </div>
  );
}
