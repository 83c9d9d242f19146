import { getCollapseKey } from '@engawa/core/notifications/groupNotifications';
import { useGroupNotifications } from '@engawa/core/notifications/useGroupNotifications';

import { getNotificationStatus, showBrowserNotification } from '@/services/browserNotifications';

/** Shows the group's notifications while the tab lacks the focus. */
export function useBrowserNotifications(groupId: string): void {
  useGroupNotifications((notification) => {
    if (!document.hasFocus() && getNotificationStatus(groupId) === 'on') {
      showBrowserNotification(notification.title, notification.body, getCollapseKey(notification));
    }
  });
}
