import type { GroupData } from '@engawa/core/api/generated';
import { lazy, useEffect } from 'react';

import { LazyBoundary } from '@/components/ui/LazyBoundary';
import { useBrowserNotifications } from '@/hooks/useBrowserNotifications';
import { useMediaQuery } from '@/hooks/useMediaQuery';
import { registerServiceWorker } from '@/services/serviceWorker';
import { fitToVisualViewport } from '@/utils/visualViewport';

import { ChatPane } from './ChatPane';
import { ChatTitle } from './ChatTitle';

const GroupPane = lazy(() => import('@/components/group/GroupPane'));
const MembersPane = lazy(() => import('@/components/group/MembersPane'));

export function ChatLayout({ group }: { group: GroupData }) {
  const hasGroupPane = useMediaQuery('tablet');
  const hasMembersPane = useMediaQuery('desktop');
  useBrowserNotifications(group.id);
  useEffect(() => registerServiceWorker(), []);
  return (
    <div ref={fitToVisualViewport} className="fixed inset-0 flex">
      <ChatTitle group={group} />
      {hasGroupPane && (
        <div className="w-[340px] shrink-0 border-e bg-backgroundGrouped">
          <LazyBoundary>
            <GroupPane group={group} />
          </LazyBoundary>
        </div>
      )}
      <ChatPane group={group} />
      {hasMembersPane && (
        <div className="w-[264px] shrink-0 border-s">
          <LazyBoundary>
            <MembersPane group={group} />
          </LazyBoundary>
        </div>
      )}
    </div>
  );
}
