import type { MediaViewerState } from '@engawa/core/media/useMediaViewer';
import { useTranslation } from 'react-i18next';
import { MdClose, MdDownload } from 'react-icons/md';

import { ProfileAvatar } from '@/components/avatars/ProfileAvatar';
import { closeEnclosingDialog } from '@/components/ui/Dialog';
import { UserText } from '@/components/ui/UserText';

const CONTROL_CLASSES =
  'pressable flex size-11 shrink-0 items-center justify-center rounded-full hover:bg-translucentControl';

export function ViewerHeader({ viewer }: { viewer: MediaViewerState }) {
  const { t } = useTranslation();
  const { item, sender } = viewer;

  return (
    <div className="flex min-h-14 items-center gap-2.5 px-1.5">
      <button
        type="button"
        aria-label={t('common.close')}
        className={CONTROL_CLASSES}
        onClick={closeEnclosingDialog}
      >
        <MdClose aria-hidden size={24} />
      </button>
      <ProfileAvatar
        profileId={sender.id}
        name={sender.displayName}
        avatarUrl={sender.avatarUrl}
        size={32}
      />
      <div className="min-w-0 grow">
        <p className="truncate text-titleMedium">
          <UserText>{sender.displayName}</UserText>
        </p>
        <p className="text-bodySmall opacity-75">{viewer.timeText}</p>
      </div>
      {viewer.positionText && <p className="shrink-0 text-bodyMedium">{viewer.positionText}</p>}
      {item.status === 'ready' && (
        <a
          download
          href={`${item.url}?download=true`}
          aria-label={t('media.viewer.download')}
          title={t('media.viewer.download')}
          className={CONTROL_CLASSES}
        >
          <MdDownload aria-hidden size={24} />
        </a>
      )}
    </div>
  );
}
