import { useComposer, type ComposerOptions } from '@engawa/core/chat/useComposer';
import { TEXT_FIELDS } from '@engawa/core/text/fields';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { MdCheck, MdSend } from 'react-icons/md';

import { AttachButton } from '@/components/media/AttachButton';
import { DraftAttachments } from '@/components/media/DraftAttachments';
import { IconButton } from '@/components/ui/IconButton';
import { focusMessageField } from '@/utils/messageField';

import { EditStrip, ReplyStrip } from './ComposerStrip';
import { MessageField } from './MessageField';

const { maxLength } = TEXT_FIELDS.messageBody;

export function MessageInputBar({ onSend, ...options }: ComposerOptions & { onSend: () => void }) {
  const { t } = useTranslation();
  const stripId = useId();
  const feedbackId = useId();
  const composer = useComposer(options);
  const { groupId, editedMessage } = options;
  const { characterCount, errorText, replyTo } = composer;

  function submitMessage() {
    if (!composer.canSubmit) return;
    composer.submitMessage();
    if (composer.body) focusMessageField();
    if (!editedMessage) onSend();
  }

  return (
    <div className="shrink-0 border-t bg-backgroundBar">
      <div id={stripId}>
        {editedMessage && <EditStrip message={editedMessage} onCancel={composer.cancelEdit} />}
        {replyTo && (
          <ReplyStrip groupId={groupId} quote={replyTo} onCancel={composer.cancelReply} />
        )}
      </div>
      {!editedMessage && <DraftAttachments groupId={groupId} />}
      <div id={feedbackId} className="flex gap-3 px-4 pt-2 text-bodySmall empty:hidden tablet:px-6">
        {errorText && (
          <p role="alert" className="text-errorForeground">
            {errorText}
          </p>
        )}
        {characterCount !== null && (
          <span
            role="img"
            aria-label={t('common.characterCounter', { length: characterCount, maxLength })}
            className="ms-auto shrink-0 tabular-nums text-textMuted"
          >
            {`${characterCount}/${maxLength}`}
          </span>
        )}
      </div>
      <div className="flex items-end gap-2 px-2 py-1.5 tablet:py-4 tablet:pe-6 tablet:ps-4">
        {!editedMessage && <AttachButton groupId={groupId} />}
        <MessageField
          value={composer.body}
          isInvalid={Boolean(errorText)}
          describedBy={`${stripId} ${feedbackId}`}
          onChange={composer.setBody}
          onSubmit={submitMessage}
          onCancel={editedMessage ? composer.cancelEdit : composer.cancelReply}
        />
        <IconButton
          variant="filled"
          icon={editedMessage ? MdCheck : MdSend}
          label={editedMessage ? t('chat.composer.saveEdit') : t('chat.composer.send')}
          disabled={!composer.canSubmit}
          // Taking the focus would close the on-screen keyboard.
          onMouseDown={(event) => event.preventDefault()}
          onClick={submitMessage}
        />
      </div>
    </div>
  );
}
