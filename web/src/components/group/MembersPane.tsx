import type { GroupData } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import { MemberList } from '@/components/members/MemberList';

import { MembersHeading } from './MembersHeading';

export default function MembersPane({ group }: { group: GroupData }) {
  const { t } = useTranslation();
  return (
    <aside aria-label={t('members.title')} className="flex h-full flex-col">
      <div className="flex min-h-16 items-center border-b bg-backgroundBar px-4">
        <MembersHeading memberCount={group.memberCount} />
      </div>
      <div className="grow overflow-y-auto px-4 py-2">
        <MemberList groupId={group.id} />
      </div>
    </aside>
  );
}
