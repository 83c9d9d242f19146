import { lazy } from 'react';
import { useTranslation } from 'react-i18next';

import { ModerationFlow } from '@/components/moderation/ModerationFlow';
import { AlertDialog } from '@/components/ui/AlertDialog';
import { useMessageActions, type DialogRequest } from '@/hooks/chat/useMessageActions';

import { ReactionsDialog } from './ReactionsDialog';
import { ReadByDialog } from './ReadByDialog';

const EmojiDialog = lazy(() => import('../emoji/EmojiDialog'));

export default function MessageDialog({
  type,
  row,
  onClose,
}: DialogRequest & { onClose: () => void }) {
  const { t } = useTranslation();
  const { toggleReaction, deleteMessage } = useMessageActions();
  const { message, sender } = row;

  switch (type) {
    case 'readBy':
      return <ReadByDialog row={row} onClose={onClose} />;
    case 'reactions':
      return <ReactionsDialog message={message} onClose={onClose} />;
    case 'emoji':
      return <EmojiDialog onSelect={(emoji) => toggleReaction(message, emoji)} onClose={onClose} />;
    case 'delete':
      return (
        <AlertDialog
          isDestructive
          title={t('chat.deleteDialog.title')}
          message={t('chat.deleteDialog.message')}
          confirmLabel={t('chat.menu.delete')}
          onConfirm={() => {
            onClose();
            deleteMessage(message);
          }}
          onClose={onClose}
        />
      );
    default:
      return (
        <ModerationFlow
          request={sender ? { action: type, profile: sender, message } : null}
          onClose={onClose}
        />
      );
  }
}
