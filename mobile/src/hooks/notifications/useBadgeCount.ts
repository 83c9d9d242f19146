import { selectGroups } from '@engawa/core/groups/groupsSlice';
import { countUnmutedUnread } from '@engawa/core/notifications/groupNotifications';
import { selectIsForeground } from '@engawa/core/realtime/connectionSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';

export function useBadgeCount(isSwitchedOff: boolean): void {
  const { notifications, crashReporter } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const unreadCount = useAppSelector((state) => countUnmutedUnread(selectGroups(state)));
  const badgeCount = isSwitchedOff ? 0 : unreadCount;

  // `isForeground` is a dependency because a push in the background overwrites the badge.
  useEffect(() => {
    notifications.setBadgeCount(badgeCount).catch(crashReporter.reportError);
  }, [badgeCount, crashReporter, isForeground, notifications]);
}
