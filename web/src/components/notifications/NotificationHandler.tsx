import { selectGroup } from '@engawa/core/groups/groupsSlice';
import { getCollapseKey } from '@engawa/core/notifications/groupNotifications';
import { useGroupNotifications } from '@engawa/core/notifications/useGroupNotifications';
import { useAppSelector } from '@engawa/core/store/hooks';

import { getNotificationStatus, showBrowserNotification } from './browserNotifications';

const MAX_TITLE_COUNT = 99;

function formatTabTitle(groupName: string, unreadCount: number): string {
  const countText = unreadCount > MAX_TITLE_COUNT ? `${MAX_TITLE_COUNT}+` : unreadCount;
  return unreadCount > 0 ? `(${countText}) ${groupName}` : groupName;
}

/** Sets the tab's title, and shows browser notifications while the tab lacks the focus. */
export function NotificationHandler({ groupId }: { groupId: string }) {
  const group = useAppSelector((state) => selectGroup(state, groupId));

  useGroupNotifications((notification) => {
    if (!document.hasFocus() && getNotificationStatus(groupId) === 'on') {
      showBrowserNotification(notification.title, notification.body, getCollapseKey(notification));
    }
  });

  return group && <title translate="no">{formatTabTitle(group.name, group.unreadCount)}</title>;
}
