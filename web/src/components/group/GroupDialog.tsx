import type { GroupData } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import { MemberList } from '@/components/members/MemberList';
import { LinkButton } from '@/components/ui/Button';
import { Modal } from '@/components/ui/Modal';
import { useMediaQuery } from '@/hooks/useMediaQuery';

import { GroupOverview } from './GroupOverview';
import { MembersHeading } from './MembersHeading';

/** Shows the content of the side panes for which the window is too narrow. */
export default function GroupDialog({ group, onClose }: { group: GroupData; onClose: () => void }) {
  const { t } = useTranslation();
  const hasGroupPane = useMediaQuery('tablet');
  return (
    <Modal title={hasGroupPane ? t('members.title') : t('webChat.groupInfo')} onClose={onClose}>
      {!hasGroupPane && (
        <div className="mb-1 flex flex-col gap-5">
          <GroupOverview group={group} />
          <MembersHeading memberCount={group.memberCount} />
        </div>
      )}
      <MemberList groupId={group.id} />
      {!hasGroupPane && (
        <LinkButton
          to="/"
          variant="text"
          label={t('common.membershipEnd.action')}
          className="mt-2 w-full"
        />
      )}
    </Modal>
  );
}
