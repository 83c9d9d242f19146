import { useLeaveGroupMutation, type GroupData } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import { NAME_TAG, TextWithName } from '@/components/ui/TextWithName';
import { useGuestSession } from '@/hooks/useGuestSession';

import { ActionDialog } from './ActionDialog';

export function LeaveDialog({ group, onClose }: { group: GroupData; onClose: () => void }) {
  const { t } = useTranslation();
  const { eraseLocalData } = useGuestSession();
  const [leaveGroup] = useLeaveGroupMutation();

  async function endMembership() {
    await leaveGroup({ groupId: group.id }).unwrap();
    await eraseLocalData('left');
  }

  return (
    <ActionDialog
      title={
        <TextWithName
          markup={t('groups.leave.title', { groupName: NAME_TAG.name })}
          name={group.name}
        />
      }
      message={t('groups.leave.message')}
      confirmLabel={t('groups.leave.action')}
      action={endMembership}
      onClose={onClose}
    />
  );
}
