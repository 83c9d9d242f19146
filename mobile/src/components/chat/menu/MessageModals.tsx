import type { GroupData } from '@engawa/core/api/generated';
import type { ChatRow } from '@engawa/core/chat/rows';
import { removeOutboxEntry } from '@engawa/core/outbox/outboxSlice';
import { useAppDispatch } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { AlertDialog } from '@/components/modals/AlertDialog';
import { ModalSheet } from '@/components/modals/ModalSheet';
import { ScrimOverlay } from '@/components/modals/ScrimOverlay';
import { ModerationFlow } from '@/components/moderation/ModerationFlow';
import type { MessageActions, MessageModal } from '@/hooks/chat/useMessageActions';

import { EmojiPanel } from './EmojiPanel';
import { MessageContextMenu } from './MessageContextMenu';
import { ReactionList } from './ReactionList';
import { ReadByList } from './ReadByList';

interface MessageModalsProps {
  group: GroupData;
  rows: ChatRow[];
  modal: MessageModal | null;
  actions: MessageActions;
}

/** The message menu and what it opens. A modal closes if its message is deleted meanwhile. */
export function MessageModals({ group, rows, modal, actions }: MessageModalsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedRow = modal && rows.find(({ key }) => key === modal.rowKey);
  const row =
    selectedRow?.type === 'message' && !selectedRow.message.deletedAt ? selectedRow : null;
  const entry = selectedRow?.type === 'outbox' ? selectedRow.entry : null;
  const openType = row || entry ? modal?.type : undefined;
  const closeModal = () => actions.setModal(null);

  return (
    <>
      <ScrimOverlay hidesScreen isOpen={openType === 'menu'} onClose={closeModal}>
        {row && modal?.type === 'menu' && (
          <MessageContextMenu group={group} row={row} anchor={modal.anchor} actions={actions} />
        )}
      </ScrimOverlay>
      <EmojiPanel
        isOpen={openType === 'emoji'}
        onSelect={(emoji) => row && actions.toggleReaction(row.message, emoji)}
        onClose={closeModal}
      />
      <ModalSheet hasList isOpen={openType === 'readBy'} onClose={closeModal}>
        {row && <ReadByList key={row.key} row={row} />}
      </ModalSheet>
      <ModalSheet hasList isOpen={openType === 'reactions'} onClose={closeModal}>
        {row && <ReactionList message={row.message} />}
      </ModalSheet>
      <AlertDialog
        isDestructive
        isOpen={openType === 'delete'}
        title={t('chat.deleteDialog.title')}
        message={t('chat.deleteDialog.message')}
        confirmLabel={t('chat.menu.delete')}
        onConfirm={() => {
          closeModal();
          if (row) actions.deleteMessage(row.message);
        }}
        onClose={closeModal}
      />
      <AlertDialog
        isDestructive
        isOpen={openType === 'discard'}
        title={t('chat.outbox.discardTitle')}
        message={t('chat.outbox.discardMessage')}
        confirmLabel={t('chat.outbox.discardConfirm')}
        onConfirm={() => {
          closeModal();
          if (entry) dispatch(removeOutboxEntry(entry.clientId));
        }}
        onClose={closeModal}
      />
      <ModerationFlow
        request={modal?.type === 'moderation' ? modal.request : null}
        onClose={closeModal}
      />
    </>
  );
}
