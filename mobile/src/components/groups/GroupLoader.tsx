import type { GroupData } from '@engawa/core/api/generated';
import { useGroup } from '@engawa/core/groups/useGroup';
import { useErrorText } from '@engawa/core/i18n/errorText';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '@/components/feedback/InlineAlert';
import { ListSkeleton } from '@/components/feedback/ListSkeleton';
import { Screen } from '@/components/layout/Screen';
import { TopAppBar } from '@/components/navigation/TopAppBar';

import { MembershipEndedView } from './MembershipEndedView';

interface GroupLoaderProps {
  groupId: string;
  children: (group: GroupData) => ReactNode;
}

/** Renders a group's screen once the group is cached, or else its loading, failed or ended state. */
export function GroupLoader({ groupId, children }: GroupLoaderProps) {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  const { group, isLoaded, syncError, endReason, retrySync } = useGroup(groupId);

  if (group && isLoaded) {
    return children(group);
  }
  if (endReason) {
    return <MembershipEndedView reason={endReason} />;
  }
  return (
    <Screen header={<TopAppBar title={group?.name ?? ''} />}>
      {syncError && (
        <InlineAlert
          className="m-4"
          icon="cloud-off"
          title={t('common.groupLoadFailed')}
          message={getErrorText(syncError)}
          action={{ label: t('common.retry'), onPress: retrySync }}
        />
      )}
      <ListSkeleton avatarShape="circle" isStopped={syncError !== null} />
    </Screen>
  );
}
