import { useTranslation } from 'react-i18next';

import { Modal } from '@/components/ui/Modal';

import { GroupMediaList } from './GroupMediaList';
import { MediaViewerProvider } from './MediaViewerProvider';

export default function GroupMediaDialog({
  groupId,
  onClose,
}: {
  groupId: string;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <MediaViewerProvider groupId={groupId}>
      <Modal title={t('media.list.title')} onClose={onClose}>
        <GroupMediaList groupId={groupId} />
      </Modal>
    </MediaViewerProvider>
  );
}
