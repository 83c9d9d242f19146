import { selectIsOffline } from '@engawa/core/realtime/connectionSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { selectHasStorageFailed } from '@engawa/core/store/storageSlice';
import { useTranslation } from 'react-i18next';

import { MeetingBanner } from '@/components/meetings/MeetingBanner';
import { InlineAlert } from '@/components/ui/InlineAlert';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { useMediaQuery } from '@/hooks/useMediaQuery';

export function ChatBanners({ groupId }: { groupId: string }) {
  const { t } = useTranslation();
  const isOffline = useAppSelector(selectIsOffline);
  const hasStorageFailed = useAppSelector(selectHasStorageFailed);
  const hasGroupPane = useMediaQuery('tablet');
  return (
    <div className="shrink-0">
      <OfflineBanner isVisible={isOffline} />
      {hasStorageFailed && (
        <InlineAlert message={t('webChat.storageFailed')} className="!rounded-none" />
      )}
      {!hasGroupPane && <MeetingBanner groupId={groupId} />}
    </div>
  );
}
