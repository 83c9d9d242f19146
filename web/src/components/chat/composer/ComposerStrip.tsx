import type { MessageData, QuoteData } from '@engawa/core/api/generated';
import { selectBlockedIds } from '@engawa/core/blocks/blocksSlice';
import { selectProfile } from '@engawa/core/chat/chatsSlice';
import { getMessagePreview } from '@engawa/core/chat/messagePreview';
import { getProfileName } from '@engawa/core/profiles/names';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { MdClose, MdEdit, MdReply } from 'react-icons/md';

import { IconButton } from '@/components/ui/IconButton';
import { UserText } from '@/components/ui/UserText';
import { focusMessageField } from '@/utils/messageField';

interface ComposerStripProps {
  icon: IconType;
  title: string;
  text: string;
  cancelLabel: string;
  onCancel: () => void;
}

function ComposerStrip({ icon: Icon, title, text, cancelLabel, onCancel }: ComposerStripProps) {
  return (
    <div className="flex min-h-[50px] animate-fade items-center gap-2 px-2 pt-1.5 tablet:-mb-2 tablet:pe-6 tablet:ps-4">
      <Icon aria-hidden size={22} className="w-10 text-primaryForeground" />
      <div className="flex min-w-0 grow flex-col text-left">
        <UserText dir="ltr" className="truncate text-labelMedium text-primaryForeground">
          {title}
        </UserText>
        <UserText className="truncate text-bodyMedium text-textMuted">{text}</UserText>
      </div>
      <IconButton
        icon={MdClose}
        label={cancelLabel}
        onClick={() => {
          onCancel();
          focusMessageField();
        }}
      />
    </div>
  );
}

interface ReplyStripProps {
  groupId: string;
  quote: QuoteData;
  onCancel: () => void;
}

export function ReplyStrip({ groupId, quote, onCancel }: ReplyStripProps) {
  const { t } = useTranslation();
  const sender = useAppSelector((state) => selectProfile(state, groupId, quote.senderProfileId));
  const isBlocked = useAppSelector(selectBlockedIds).has(quote.senderProfileId);
  return (
    <ComposerStrip
      icon={MdReply}
      title={t('chat.composer.replyingTo', { name: getProfileName(t, sender) })}
      text={isBlocked ? t('chat.quote.blocked') : getMessagePreview(t, quote)}
      cancelLabel={t('chat.composer.cancelReply')}
      onCancel={onCancel}
    />
  );
}

export function EditStrip({ message, onCancel }: { message: MessageData; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <ComposerStrip
      icon={MdEdit}
      title={t('chat.composer.editing')}
      text={getMessagePreview(t, message)}
      cancelLabel={t('chat.composer.cancelEdit')}
      onCancel={onCancel}
    />
  );
}
