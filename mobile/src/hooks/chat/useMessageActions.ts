import type { MessageData } from '@engawa/core/api/generated';
import type { MenuAction } from '@engawa/core/chat/menuActions';
import { deleteMessage, toggleReaction } from '@engawa/core/chat/messageChanges';
import { buildQuote, type PageRequest } from '@engawa/core/chat/messageWindow';
import type { MessageRow } from '@engawa/core/chat/rows';
import { updateDraft } from '@engawa/core/drafts/draftsSlice';
import { useErrorText } from '@engawa/core/i18n/errorText';
import type { ModerationRequest } from '@engawa/core/moderation/moderationRequest';
import { useAppDispatch } from '@engawa/core/store/hooks';
import { setStringAsync } from 'expo-clipboard';
import { useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, type View } from 'react-native';

import { useLinkOpener } from '@/hooks/useLinkOpener';
import { useSnackbar } from '@/hooks/useSnackbar';
import { playHaptic } from '@/utils/haptics';

/** A modal holds the key of its row, so that it shows the row's current content. */
export type MessageModal =
  | { type: 'menu'; rowKey: string; anchor: View | null }
  | { type: 'emoji' | 'readBy' | 'reactions' | 'delete' | 'discard'; rowKey: string }
  | { type: 'moderation'; rowKey: string; request: ModerationRequest };

export interface MessageActions {
  setModal: (modal: MessageModal | null) => void;
  runMenuAction: (action: MenuAction, row: MessageRow) => void;
  toggleReaction: (message: MessageData, emoji: string) => void;
  deleteMessage: (message: MessageData) => void;
  jumpToMessage: (sequence: number) => void;
  openLink: (url: string) => void;
}

/** `actions` keeps its identity, so that memoized rows do not render when a modal opens. */
export function useMessageActions(showPage: (request: PageRequest) => void) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const openLink = useLinkOpener();
  const inputRef = useRef<TextInput>(null);
  const [modal, setModal] = useState<MessageModal | null>(null);
  const [editedMessage, setEditedMessage] = useState<MessageData | null>(null);

  const actions = useMemo((): MessageActions => {
    function showError(error: unknown) {
      playHaptic('error');
      showSnackbar({ message: getErrorText(error), icon: 'error' });
    }

    function runMenuAction(action: MenuAction, { key: rowKey, message, sender }: MessageRow) {
      setModal(null);
      switch (action) {
        case 'reply':
          setEditedMessage(null);
          dispatch(updateDraft({ groupId: message.groupId, replyTo: buildQuote(message) }));
          inputRef.current?.focus();
          break;
        case 'edit':
          setEditedMessage(message);
          inputRef.current?.focus();
          break;
        case 'copy':
          setStringAsync(message.body).then(
            () => showSnackbar({ message: t('chat.message.copied'), icon: 'check' }),
            showError,
          );
          break;
        case 'readBy':
        case 'reactions':
        case 'delete':
          setModal({ type: action, rowKey });
          break;
        default:
          if (sender) {
            setModal({ type: 'moderation', rowKey, request: { action, profile: sender, message } });
          }
      }
    }

    return {
      setModal,
      runMenuAction,
      toggleReaction: (message, emoji) => {
        playHaptic('selection');
        dispatch(toggleReaction(message, emoji)).catch(showError);
      },
      deleteMessage: (message) => void dispatch(deleteMessage(message.id)).catch(showError),
      jumpToMessage: (sequence) => showPage({ aroundSequence: sequence }),
      openLink,
    };
  }, [dispatch, getErrorText, openLink, showPage, showSnackbar, t]);

  return { actions, modal, inputRef, editedMessage, setEditedMessage };
}
