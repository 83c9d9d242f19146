import type { GroupData } from '@engawa/core/api/generated';
import { useTranslation } from 'react-i18next';
import { MdChevronRight } from 'react-icons/md';

import { GroupIcon } from '@/components/avatars/GroupIcon';
import { Card } from '@/components/ui/Card';
import { ListItem } from '@/components/ui/ListItem';
import { RichText } from '@/components/ui/RichText';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { UnreadBadge } from '@/components/ui/UnreadBadge';
import { UserText } from '@/components/ui/UserText';
import { getGroupPath } from '@/utils/paths';

const SKELETON_ROW_COUNT = 3;

export function GroupList({ groups }: { groups: GroupData[] }) {
  const { t } = useTranslation();
  return (
    <Card>
      {groups.map(({ id, name, currentProfile, unreadCount }) => (
        <ListItem
          key={id}
          to={getGroupPath(id)}
          leading={<GroupIcon name={name} size={52} />}
          title={<UserText>{name}</UserText>}
          description={
            <RichText
              markup={t('join.home.joinedAs')}
              components={{ name: <UserText>{currentProfile.displayName}</UserText> }}
            />
          }
          trailing={<UnreadBadge count={unreadCount} />}
          trailingIcon={MdChevronRight}
          className="py-3"
        />
      ))}
    </Card>
  );
}

export function GroupListSkeleton({ isPaused }: { isPaused: boolean }) {
  return (
    <Skeleton isPaused={isPaused} className="mt-6 flex flex-col gap-6">
      <SkeletonBlock className="h-7 w-44 rounded-full" />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <div key={index} className="flex items-center gap-3">
          <SkeletonBlock className="size-[52px] rounded-card" />
          <div className="flex grow flex-col gap-2.5">
            <SkeletonBlock className="h-3.5 w-2/5 rounded-full" />
            <SkeletonBlock className="h-3 w-3/5 rounded-full" />
          </div>
        </div>
      ))}
    </Skeleton>
  );
}
