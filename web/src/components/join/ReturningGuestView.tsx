import type { InvitePreview } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';

import { PageLayout } from '@/components/layout/PageLayout';
import { LinkButton } from '@/components/ui/Button';
import { getGroupPath } from '@/utils/paths';

import { GuestIdentityCard } from './GuestIdentityCard';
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
      <GuestIdentityCard displayName={displayName} caption={t('join.returning.identity')} />
      <LinkButton to={getGroupPath(groupId)} label={t('join.returning.openChat')} />
    </PageLayout>
  );
}
