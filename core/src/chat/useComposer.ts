import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageData } from '../api/generated';
import { selectDraft, updateDraft } from '../drafts/draftsSlice';
import { useErrorText } from '../i18n/errorText';
import { selectPreparingCount } from '../media/attachmentsSlice';
import { sendDraft } from '../outbox/sendDraft';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { countCodePoints, isBlank } from '../text/characters';
import { getFieldRules } from '../text/fields';
import { editMessage } from './messageChanges';
import { buildQuote } from './messageWindow';
import { selectMessage } from './selectMessage';

const COUNTER_THRESHOLD = 3800;

export interface ComposerOptions {
  groupId: string;
  /** The message being edited. The draft is kept meanwhile. */
  editedMessage: MessageData | null;
  setEditedMessage: (message: MessageData | null) => void;
}

interface EditState {
  message: MessageData;
  body: string;
  error?: unknown;
}

/** Call it in the input bar itself, so that typing renders nothing else. */
export function useComposer({ groupId, editedMessage, setEditedMessage }: ComposerOptions) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const dispatch = useAppDispatch();
  const draft = useAppSelector((state) => selectDraft(state, groupId));
  const isPreparingMedia = useAppSelector((state) => selectPreparingCount(state, groupId) > 0);
  const quotedMessage = useAppSelector(
    (state) => draft.replyTo && selectMessage(state, groupId, draft.replyTo.id),
  );
  const [lastEdit, setLastEdit] = useState<EditState | null>(null);

  const edit = lastEdit?.message === editedMessage ? lastEdit : null;
  const body = (edit ?? editedMessage ?? draft).body;
  const characterCount = countCodePoints(body);
  const validationText = getFieldRules(t, 'messageBody').validate(body);
  const hasContent = !isBlank(body) || (editedMessage ?? draft).attachments.length > 0;
  const canSubmit = hasContent && !validationText && (editedMessage !== null || !isPreparingMedia);
  // The original can be edited or deleted while the reply is being written.
  const quote = quotedMessage ? buildQuote(quotedMessage) : draft.replyTo;

  const setBody = (text: string) => {
    if (editedMessage) {
      setLastEdit({ message: editedMessage, body: text });
    } else {
      dispatch(updateDraft({ groupId, body: text }));
    }
  };

  /** A refused edit opens again with its text and the reason. */
  const saveEdit = (message: MessageData) => {
    setEditedMessage(null);
    if (body !== message.body) {
      dispatch(editMessage(message.id, body)).catch((error: unknown) => {
        setLastEdit({ message, body, error });
        setEditedMessage(message);
      });
    }
  };

  const submitMessage = () => {
    if (canSubmit && editedMessage) {
      saveEdit(editedMessage);
    } else if (canSubmit) {
      dispatch(sendDraft(groupId));
    }
  };

  const cancelEdit = () => {
    setLastEdit(null);
    setEditedMessage(null);
  };

  return {
    body,
    replyTo: editedMessage ? null : quote,
    /** Null while the text is far from the limit. */
    characterCount: characterCount >= COUNTER_THRESHOLD ? characterCount : null,
    errorText: validationText ?? (edit?.error ? getErrorText(edit.error) : undefined),
    canSubmit,
    setBody,
    submitMessage,
    cancelEdit,
    cancelReply: () => void dispatch(updateDraft({ groupId, replyTo: null })),
  };
}
