import type { GroupData } from '@engawa/core/api/generated';
import { useChat } from '@engawa/core/chat/useChat';
import { usePagingRetry } from '@engawa/core/chat/usePagingRetry';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { AttachmentAlert } from '@/components/media/AttachmentAlert';
import { useFocusSequence } from '@/hooks/chat/useFocusSequence';
import { useMessageActions } from '@/hooks/chat/useMessageActions';
import { useScrollTarget } from '@/hooks/chat/useScrollTarget';

import { MessageInputBar } from './composer/MessageInputBar';
import { EmptyChat } from './EmptyChat';
import { MessageList } from './list/MessageList';
import { MessageModals } from './menu/MessageModals';

const FILL_STYLE = { flex: 1 };

export function Conversation({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const chat = useChat(group);
  const { scrollTarget, showPage } = useScrollTarget(chat.loadPage);
  const { actions, modal, inputRef, editedMessage, setEditedMessage } = useMessageActions(showPage);
  usePagingRetry(chat.paging, showPage);
  useFocusSequence(chat.isPositioned, actions.jumpToMessage);

  function renderMessages() {
    if (!chat.isPositioned) {
      return <ListSkeleton />;
    }
    if (chat.rows.length === 0) {
      return <EmptyChat group={group} />;
    }
    // A new key mounts the list at its scroll target, where the old list would follow to the end.
    return (
      <MessageList
        key={`${chat.windowKey}:${chat.isCatchingUp}`}
        group={group}
        chat={chat}
        scrollTarget={scrollTarget}
        editedMessageId={editedMessage?.id}
        actions={actions}
        showPage={showPage}
      />
    );
  }

  // The keyboard resizes the list. FlashList ignores the content inset that KeyboardChatScrollView
  // would set, and would report the rows behind the keyboard as read.
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={FILL_STYLE}
    >
      <View className="flex-1">{renderMessages()}</View>
      <AttachmentAlert groupId={group.id} />
      <View
        className="border-t border-separatorLine bg-backgroundBar"
        style={{ paddingBottom: insets.bottom }}
      >
        {group.isReadOnly ? (
          <InlineAlert tone="neutral" icon="lock" message={t('chat.readOnly')} className="m-3" />
        ) : (
          <MessageInputBar
            groupId={group.id}
            inputRef={inputRef}
            editedMessage={editedMessage}
            setEditedMessage={setEditedMessage}
            onSend={() => showPage('latest')}
          />
        )}
      </View>
      <MessageModals group={group} rows={chat.rows} modal={modal} actions={actions} />
    </KeyboardAvoidingView>
  );
}
