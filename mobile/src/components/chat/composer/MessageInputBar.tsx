import { LIMITS } from '@engawa/core/api/limits.generated';
import { selectProfile } from '@engawa/core/chat/chatsSlice';
import { getMessagePreview } from '@engawa/core/chat/messagePreview';
import { type ComposerOptions, useComposer } from '@engawa/core/chat/useComposer';
import { getProfileName } from '@engawa/core/profiles/names';
import { useAppSelector } from '@engawa/core/store/hooks';
import { type RefObject, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { CharacterCounter } from '@/components/forms/CharacterCounter';
import { FieldMessage } from '@/components/forms/FieldMessage';
import { AttachButton } from '@/components/media/AttachButton';
import { DraftAttachments } from '@/components/media/DraftAttachments';
import { AlertDialog } from '@/components/modals/AlertDialog';
import { IconButton } from '@/components/ui/IconButton';
import { useDiscardPrompt } from '@/hooks/useDiscardPrompt';
import { useSnackbarOffset } from '@/hooks/useSnackbar';
import { playHaptic } from '@/utils/haptics';

import { ComposerStrip } from './ComposerStrip';
import { MessageField } from './MessageField';

interface MessageInputBarProps extends ComposerOptions {
  inputRef: RefObject<TextInput | null>;
  /** Called for a new message, and not for an edit. */
  onSend: () => void;
}

export function MessageInputBar({ inputRef, onSend, ...options }: MessageInputBarProps) {
  const { t } = useTranslation();
  const { groupId, editedMessage } = options;
  const composer = useComposer(options);
  const { replyTo, canSubmit, characterCount, errorText } = composer;
  const quotedSender = useAppSelector(
    (state) => replyTo && selectProfile(state, groupId, replyTo.senderProfileId),
  );
  // A draft is stored, but an edit is not.
  const discardPrompt = useDiscardPrompt(
    editedMessage !== null && composer.body !== editedMessage.body,
  );
  const [height, setHeight] = useState(0);
  useSnackbarOffset(height);

  function submitMessage() {
    playHaptic('light');
    composer.submitMessage();
    if (!editedMessage) {
      onSend();
    }
  }

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {editedMessage && (
        <ComposerStrip
          icon="edit"
          title={t('chat.composer.editing')}
          text={getMessagePreview(t, editedMessage)}
          cancelLabel={t('chat.composer.cancelEdit')}
          onCancel={composer.cancelEdit}
        />
      )}
      {replyTo && (
        <ComposerStrip
          icon="reply"
          title={t('chat.composer.replyingTo', { name: getProfileName(t, quotedSender) })}
          text={getMessagePreview(t, replyTo)}
          cancelLabel={t('chat.composer.cancelReply')}
          onCancel={composer.cancelReply}
        />
      )}
      {!editedMessage && <DraftAttachments groupId={groupId} />}
      {(errorText !== undefined || characterCount !== null) && (
        <View className="min-h-6 flex-row items-end gap-3 px-4">
          <View className="flex-1">
            <FieldMessage error={errorText} />
          </View>
          {characterCount !== null && (
            <CharacterCounter length={characterCount} maxLength={LIMITS.messageBodyLength} />
          )}
        </View>
      )}
      <View className="flex-row items-end gap-2 px-3 py-1.5">
        {!editedMessage && (
          <View className="-ml-2 -mr-1.5 h-10 justify-center">
            <AttachButton groupId={groupId} />
          </View>
        )}
        <MessageField inputRef={inputRef} value={composer.body} onChangeText={composer.setBody} />
        <IconButton
          icon={editedMessage ? 'check' : 'send'}
          label={editedMessage ? t('chat.composer.saveEdit') : t('chat.composer.send')}
          size={40}
          iconSize={22}
          color={canSubmit ? 'textOnFill' : 'textMuted'}
          background={canSubmit ? 'primaryFill' : 'neutralContainer'}
          disabled={!canSubmit}
          onPress={submitMessage}
        />
      </View>
      <AlertDialog {...discardPrompt.dialogProps} />
    </View>
  );
}
