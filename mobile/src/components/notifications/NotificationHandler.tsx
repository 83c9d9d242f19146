import { useGetCurrentUserQuery } from '@engawa/core/api/generated';

import { PermissionSheet } from '@/components/modals/PermissionSheet';
import { usePermission } from '@/hooks/usePermission';

import { NotificationPrompt } from './NotificationPrompt';
import { useBadgeCount } from './useBadgeCount';
import { useNotificationDelivery } from './useNotificationDelivery';
import { useNotificationDismissal } from './useNotificationDismissal';
import { useNotificationTaps } from './useNotificationTaps';
import { getRouteGroupId } from './useRootNavigation';
import { useVisibleRoute } from './useVisibleRoute';

/** Render it after the navigator, which must be mounted for the tap that launched the app. */
export function NotificationHandler() {
  const { data: user } = useGetCurrentUserQuery();
  const { status, requestPermission, sheetProps } = usePermission('notifications');
  const route = useVisibleRoute();
  const groupId = getRouteGroupId(route);
  const isSwitchedOn = user?.notificationsEnabled === true;
  const needsPermission = isSwitchedOn && status !== null && status !== 'granted';

  useNotificationDelivery(isSwitchedOn && status === 'granted', groupId);
  useNotificationDismissal(groupId);
  useNotificationTaps();
  useBadgeCount(user?.notificationsEnabled === false);

  return (
    <>
      {needsPermission && route?.name === 'Chat' && groupId !== undefined && (
        <NotificationPrompt groupId={groupId} onAccept={requestPermission} />
      )}
      <PermissionSheet {...sheetProps} />
    </>
  );
}
