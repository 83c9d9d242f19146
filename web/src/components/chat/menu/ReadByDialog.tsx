import { getMessagePreview } from '@engawa/core/chat/messagePreview';
import type { MessageRow } from '@engawa/core/chat/rows';
import { useReadBy, type Reader } from '@engawa/core/chat/useReadBy';
import { useDateFormats } from '@engawa/core/i18n/useDateFormats';
import { getProfileName } from '@engawa/core/profiles/names';
import { useTranslation } from 'react-i18next';
import { MdDoneAll } from 'react-icons/md';

import { EmptyStateView } from '@/components/ui/EmptyStateView';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { Modal } from '@/components/ui/Modal';
import { ProfileListSkeleton } from '@/components/ui/ProfileListSkeleton';

import { QuotedMessage } from '../message/QuotedMessage';
import { ProfileListItem } from './ProfileListItem';

function ReaderList({ readers }: { readers: Reader[] }) {
  const { t } = useTranslation();
  const { formatDayTime } = useDateFormats();
  if (readers.length === 0) {
    return (
      <EmptyStateView
        icon={MdDoneAll}
        titleElement="h3"
        title={t('chat.readBy.emptyTitle')}
        description={t('chat.readBy.emptyMessage')}
      />
    );
  }
  return (
    <ul tabIndex={0} aria-label={t('chat.readBy.title')} className="rounded-sm">
      {readers.map(({ profile, readAt }) => (
        <ProfileListItem key={profile.id} profile={profile}>
          <time dateTime={readAt} className="text-bodyMedium text-textMuted">
            {formatDayTime(readAt)}
          </time>
        </ProfileListItem>
      ))}
    </ul>
  );
}

export function ReadByDialog({ row, onClose }: { row: MessageRow; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormats();
  const { readers, recipientCount, error, retryLoad } = useReadBy(row.message);
  const senderName = row.isOwn ? t('common.you') : getProfileName(t, row.sender);
  return (
    <Modal
      title={t('chat.readBy.title')}
      description={
        readers && t('chat.readBy.summary', { readCount: readers.length, count: recipientCount })
      }
      onClose={onClose}
    >
      <QuotedMessage
        title={`${senderName} · ${formatTime(row.message.createdAt)}`}
        text={getMessagePreview(t, row.message)}
        className="mb-2 bg-neutralContainer"
      />
      {error && <ErrorAlert error={error} onRetry={retryLoad} />}
      {readers ? (
        <ReaderList readers={readers} />
      ) : (
        <ProfileListSkeleton isPaused={Boolean(error)} />
      )}
    </Modal>
  );
}
