import type { GroupData } from '@engawa/core/api/generated';
import { lazy, useEffect } from 'react';

import { NotificationHandler } from '@/components/notifications/NotificationHandler';
import { useMediaQuery } from '@/hooks/useMediaQuery';
import { registerServiceWorker } from '@/services/serviceWorker';
import { fitToVisualViewport } from '@/utils/visualViewport';

import { ChatPane } from './ChatPane';
import { LazyDialogBoundary } from './LazyDialogBoundary';

const GroupPane = lazy(() => import('@/components/group/GroupPane'));
const MembersPane = lazy(() => import('@/components/group/MembersPane'));

export function ChatLayout({ group }: { group: GroupData }) {
  const hasGroupPane = useMediaQuery('tablet');
  const hasMembersPane = useMediaQuery('desktop');
  useEffect(() => registerServiceWorker(), []);
  return (
    <div ref={fitToVisualViewport} className="fixed inset-0 flex">
      <NotificationHandler groupId={group.id} />
      {hasGroupPane && (
        <div className="w-[340px] shrink-0 border-e bg-backgroundGrouped">
          <LazyDialogBoundary>
            <GroupPane group={group} />
          </LazyDialogBoundary>
        </div>
      )}
      <ChatPane group={group} />
      {hasMembersPane && (
        <div className="w-[264px] shrink-0 border-s">
          <LazyDialogBoundary>
            <MembersPane group={group} />
          </LazyDialogBoundary>
        </div>
      )}
    </div>
  );
}
