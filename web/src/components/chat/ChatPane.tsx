import type { GroupData } from '@engawa/core/api/generated';

import { MessageListSkeleton } from '@/components/group/ChatSkeleton';
import { AttachmentAlert } from '@/components/media/AttachmentAlert';
import { AttachmentDropZone } from '@/components/media/AttachmentDropZone';
import { MediaViewerProvider } from '@/components/media/MediaViewerProvider';
import { useChatInteractions } from '@/hooks/chat/useChatInteractions';
import { useChatNavigation } from '@/hooks/chat/useChatNavigation';
import { MessageActionsContext } from '@/hooks/chat/useMessageActions';

import { ChatBanners } from './ChatBanners';
import { EmptyChat, ReadOnlyNotice } from './ChatNotices';
import { ChatTopBar } from './ChatTopBar';
import { MessageInputBar } from './composer/MessageInputBar';
import { MessageAnnouncer } from './list/MessageAnnouncer';
import { MessageList } from './list/MessageList';
import { MessageOverlays } from './menu/MessageOverlays';

export function ChatPane({ group }: { group: GroupData }) {
  const chat = useChatNavigation(group);
  const { actions, editing, overlays } = useChatInteractions(group, chat.jumpToMessage);

  function renderMessages() {
    if (!chat.isPositioned) return <MessageListSkeleton />;
    if (chat.rows.length === 0) return <EmptyChat isReadOnly={group.isReadOnly} />;
    return <MessageList group={group} chat={chat} editedMessageId={editing.editedMessage?.id} />;
  }

  return (
    <MessageActionsContext value={actions}>
      <main className="flex min-w-0 flex-1 flex-col">
        <ChatTopBar group={group} />
        <ChatBanners groupId={group.id} />
        <AttachmentDropZone
          groupId={group.id}
          isDisabled={group.isReadOnly}
          className="flex min-h-0 flex-1 flex-col"
        >
          <div className="min-h-0 flex-1 overflow-hidden">
            <MediaViewerProvider groupId={group.id}>{renderMessages()}</MediaViewerProvider>
          </div>
          <AttachmentAlert groupId={group.id} />
          {group.isReadOnly ? (
            <ReadOnlyNotice />
          ) : (
            <MessageInputBar
              groupId={group.id}
              {...editing}
              onSend={() => chat.showPage('latest')}
            />
          )}
        </AttachmentDropZone>
        <MessageAnnouncer group={group} />
        <MessageOverlays group={group} rows={chat.rows} {...overlays} />
      </main>
    </MessageActionsContext>
  );
}
