import type { AttachmentData } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';
import { MdClose } from 'react-icons/md';

import { closeEnclosingDialog, Dialog } from '@/components/ui/Dialog';
import { ErrorAlert } from '@/components/ui/ErrorAlert';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useMediaBlob } from '@/hooks/operator/useMediaBlob';

const MEDIA_CLASSES = 'max-h-[70dvh] w-full rounded-card bg-neutralContainer object-contain';

interface AttachmentViewerProps {
  attachment: AttachmentData;
  label: string;
  onClose: () => void;
}

export function AttachmentViewer({ attachment, label, onClose }: AttachmentViewerProps) {
  const { t } = useTranslation();
  const { isLoaded, attachBlob, error, refetch } = useMediaBlob(attachment.url);
  const isVideo = attachment.kind === 'video';
  return (
    <Dialog
      aria-label={label}
      className="w-[880px] rounded-sheet bg-backgroundElevated"
      onClose={onClose}
    >
      <div className="flex items-center justify-between p-3 ps-5">
        <h2 className="text-titleLarge">{label}</h2>
        <IconButton icon={MdClose} label={t('common.close')} onClick={closeEnclosingDialog} />
      </div>
      <div className="px-3 pb-3">
        {isLoaded && isVideo && (
          <video ref={attachBlob} controls playsInline className={MEDIA_CLASSES} />
        )}
        {isLoaded && !isVideo && <img ref={attachBlob} alt={label} className={MEDIA_CLASSES} />}
        {error && <ErrorAlert error={error} onRetry={refetch} />}
        {!isLoaded && !error && (
          <Skeleton>
            <SkeletonBlock className="aspect-video rounded-card" />
          </Skeleton>
        )}
      </div>
    </Dialog>
  );
}
