import type { InvitePreview } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';
import { MdAccountCircle } from 'react-icons/md';

import { PageLayout } from '@/components/layout/PageLayout';
import { LinkButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { UserText } from '@/components/ui/UserText';
import { getGroupPath } from '@/utils/paths';

import { InviteCover } from './InviteCover';

interface ReturningGuestViewProps {
  invite: InvitePreview;
  groupId: string;
  displayName: string;
}

export function ReturningGuestView({ invite, groupId, displayName }: ReturningGuestViewProps) {
  const { t } = useTranslation();
  return (
    <PageLayout title={invite.groupName}>
      <InviteCover invite={invite} caption={t('join.returning.caption')} />
      <Card className="mb-4 mt-6">
        <ListItem
          leading={<MdAccountCircle aria-hidden size={40} className="text-primaryForeground" />}
          title={<UserText>{displayName}</UserText>}
          description={t('join.returning.identity')}
          className="py-3"
        />
      </Card>
      <LinkButton to={getGroupPath(groupId)} label={t('join.returning.openChat')} />
    </PageLayout>
  );
}
