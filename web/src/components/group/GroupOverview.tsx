import type { GroupData } from '@engawa/core/api/generated';
import type { ReactNode } from 'react';

import { GroupCover } from '@/components/avatars/GroupCover';
import { GroupMediaRow } from '@/components/media/GroupMediaRow';
import { Card } from '@/components/ui/Card';
import { UserText } from '@/components/ui/UserText';

/** `children` are placed between the cover and the link to the group's photos. */
export function GroupOverview({ group, children }: { group: GroupData; children?: ReactNode }) {
  return (
    <div className="flex flex-col gap-4">
      <GroupCover name={group.name} description={group.description} minHeight={96}>
        <UserText className="text-headlineSmall tracking-tight">{group.name}</UserText>
      </GroupCover>
      {children}
      <Card>
        <GroupMediaRow groupId={group.id} />
      </Card>
    </div>
  );
}
