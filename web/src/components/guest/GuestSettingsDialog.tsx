import { selectGroup } from '@engawa/core/groups/groupsSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import type { Dispatch, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockedMemberList } from '@/components/moderation/BlockedMemberList';
import { TransferDialog } from '@/components/transfers/TransferDialog';
import { Modal } from '@/components/ui/Modal';

import { DeleteDataDialog } from './DeleteDataDialog';
import { LeaveDialog } from './LeaveDialog';
import { LinkedBrowsersDialog } from './LinkedBrowsersDialog';
import { PrivacyDialog } from './PrivacyDialog';
import { ProfileDialog } from './ProfileDialog';
import { SettingsMenu, type SettingsView } from './SettingsMenu';

interface GuestSettingsDialogProps {
  groupId: string;
  /** Any view but `menu` is a second dialog above the menu. */
  view: SettingsView;
  onViewChange: Dispatch<SetStateAction<SettingsView | undefined>>;
  onClose: () => void;
}

export default function GuestSettingsDialog({
  groupId,
  view,
  onViewChange,
  onClose,
}: GuestSettingsDialogProps) {
  const { t } = useTranslation();
  const group = useAppSelector((state) => selectGroup(state, groupId));
  // Another view can be selected while the previous one is still in its exit transition.
  const showMenu = () => onViewChange((latestView) => (latestView === view ? 'menu' : latestView));
  if (!group) return null;

  return (
    <>
      <Modal title={t('common.tabs.settings')} onClose={onClose}>
        <SettingsMenu profile={group.currentProfile} onSelect={onViewChange} />
      </Modal>
      {view === 'profile' && <ProfileDialog profile={group.currentProfile} onClose={showMenu} />}
      {view === 'transfer' && <TransferDialog onClose={showMenu} />}
      {view === 'browsers' && <LinkedBrowsersDialog onClose={showMenu} />}
      {view === 'blocked' && (
        <Modal title={t('moderation.blocked.memberTitle')} onClose={showMenu}>
          <BlockedMemberList />
        </Modal>
      )}
      {view === 'privacy' && <PrivacyDialog onClose={showMenu} />}
      {view === 'leave' && <LeaveDialog group={group} onClose={showMenu} />}
      {view === 'deletion' && <DeleteDataDialog groupId={groupId} onClose={showMenu} />}
    </>
  );
}
