import { useTranslation } from 'react-i18next';

import { useGuestSession } from '@/hooks/useGuestSession';
import { deleteGuestData } from '@/services/guestApi';

import { ActionDialog } from './ActionDialog';

export function DeleteDataDialog({ groupId, onClose }: { groupId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { eraseLocalData } = useGuestSession();
  return (
    <ActionDialog
      title={t('guest.deletion.title')}
      message={t('guest.deletion.message')}
      confirmLabel={t('guest.deletion.action')}
      action={() => deleteGuestData(groupId).then(() => eraseLocalData('data_deleted'))}
      onClose={onClose}
    />
  );
}
