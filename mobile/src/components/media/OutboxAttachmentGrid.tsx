import { canCancelUpload, cancelUpload } from '@engawa/core/media/cancelUpload';
import { selectUploadFraction } from '@engawa/core/media/uploadProgress';
import type { OutboxEntry } from '@engawa/core/outbox/outboxSlice';
import { useAppDispatch, useAppSelector } from '@engawa/core/store/hooks';
import { useTranslation } from 'react-i18next';

import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';

import { LocalThumbnail } from './LocalThumbnail';
import { MediaGrid } from './MediaGrid';
import { ProgressRing } from './ProgressRing';

function CancelButton({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const fraction = useAppSelector((state) => selectUploadFraction(state, entry));

  return (
    <AppPressable
      aria-label={t('media.cancelUpload')}
      className="h-11 w-11 items-center justify-center rounded-full bg-mediaOverlay"
      onPress={() => dispatch(cancelUpload(entry))}
    >
      <ProgressRing fraction={fraction} />
      <Icon name="close" size={20} color="textOnFill" />
    </AppPressable>
  );
}

export function OutboxAttachmentGrid({ entry, width }: { entry: OutboxEntry; width: number }) {
  return (
    <MediaGrid
      items={entry.attachments}
      width={width}
      renderTile={({ item }) => <LocalThumbnail media={item} />}
    >
      {canCancelUpload(entry) && <CancelButton entry={entry} />}
    </MediaGrid>
  );
}
