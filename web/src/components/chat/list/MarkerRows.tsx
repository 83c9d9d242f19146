import { getUnreadLabel } from '@engawa/core/chat/unreadLabel';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { useTranslation } from 'react-i18next';
import { MdBlock } from 'react-icons/md';

export function DateSeparator({ createdAt }: { createdAt: string }) {
  const { formatDateSeparator } = useDateFormats();
  return (
    <div className="flex justify-center pt-3">
      <h2 className="rounded-full bg-neutralContainer px-3 py-1 text-bodySmall font-semibold text-textMuted">
        {formatDateSeparator(createdAt)}
      </h2>
    </div>
  );
}

export function UnreadDivider({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <div className="flex items-center gap-2.5 px-3 pt-3 tablet:px-6">
      <div className="h-px grow bg-outgoingOutline" />
      <h2 className="text-bodySmall font-semibold text-primaryForeground">
        {getUnreadLabel(t, count)}
      </h2>
      <div className="h-px grow bg-outgoingOutline" />
    </div>
  );
}

export function BlockedMessages({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <div className="flex items-center gap-2 px-3 pb-0.5 pt-2.5 text-bodyMedium text-textMuted tablet:px-6">
      <span className="flex size-8 shrink-0 items-center justify-center rounded-full bg-neutralContainer">
        <MdBlock aria-hidden size={18} />
      </span>
      <p className="rounded-message border px-3 py-1.5">{t('chat.message.blocked', { count })}</p>
    </div>
  );
}
