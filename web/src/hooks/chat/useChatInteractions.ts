import type { GroupData, MessageData } from '@engawa/core/api/generated';
import { deleteMessage, toggleReaction } from '@engawa/core/chat/messageChanges';
import { buildQuote } from '@engawa/core/chat/messageWindow';
import { updateDraft } from '@engawa/core/drafts/draftsSlice';
import { useErrorText } from '@engawa/core/i18n/errorText';
import { useAppDispatch } from '@engawa/core/store/hooks';
import { useMemo, useState } from 'react';

import { useSnackbar } from '@/components/ui/Snackbar';
import { focusMessageField } from '@/utils/messageField';

import type { DialogRequest, MenuRequest, MessageActions } from './useMessageActions';

/** Holds the open menu, the open dialog and the edited message, with the actions that set them. */
export function useChatInteractions(group: GroupData, jumpToMessage: (sequence: number) => void) {
  const dispatch = useAppDispatch();
  const getErrorText = useErrorText();
  const { showSnackbar } = useSnackbar();
  const [menuRequest, setMenuRequest] = useState<MenuRequest | null>(null);
  const [dialogRequest, setDialogRequest] = useState<DialogRequest | null>(null);
  const [editedMessage, setEditedMessage] = useState<MessageData | null>(null);
  const { isReadOnly } = group;
  const ownProfileId = group.currentProfile.id;

  const actions = useMemo((): MessageActions => {
    const showError = (error: unknown) =>
      showSnackbar({ message: getErrorText(error), isError: true });
    return {
      openMenu: (request) => setMenuRequest(request.row.message.deletedAt ? null : request),
      openDialog: setDialogRequest,
      startReply: (message) => {
        setEditedMessage(null);
        dispatch(updateDraft({ groupId: message.groupId, replyTo: buildQuote(message) }));
        focusMessageField();
      },
      startEdit: (message) => {
        setEditedMessage(message);
        focusMessageField();
      },
      toggleReaction: (message, emoji) =>
        void dispatch(toggleReaction(message, emoji)).catch(showError),
      deleteMessage: (message) => void dispatch(deleteMessage(message.id)).catch(showError),
      jumpToMessage,
      isReadOnly,
      ownProfileId,
    };
  }, [dispatch, getErrorText, isReadOnly, jumpToMessage, ownProfileId, showSnackbar]);

  return {
    actions,
    editing: { editedMessage, setEditedMessage },
    overlays: {
      menuRequest,
      dialogRequest,
      onCloseMenu: () => setMenuRequest(null),
      onCloseDialog: () => setDialogRequest(null),
    },
  };
}
