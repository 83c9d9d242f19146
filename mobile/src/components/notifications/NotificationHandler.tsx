import { useGetCurrentUserQuery } from '@engawa/core/api/generated';

import { PermissionSheet } from '@/components/modals/PermissionSheet';
import { useBadgeCount } from '@/hooks/notifications/useBadgeCount';
import { useCreatorRoleSnackbar } from '@/hooks/notifications/useCreatorRoleSnackbar';
import { useNotificationDelivery } from '@/hooks/notifications/useNotificationDelivery';
import { useNotificationDismissal } from '@/hooks/notifications/useNotificationDismissal';
import { useNotificationTaps } from '@/hooks/notifications/useNotificationTaps';
import { usePermission } from '@/hooks/usePermission';
import { getRouteGroupId } from '@/navigation/useRootNavigation';
import { useVisibleRoute } from '@/navigation/useVisibleRoute';

import { NotificationPrompt } from './NotificationPrompt';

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
  useCreatorRoleSnackbar();

  return (
    <>
      {needsPermission && route?.name === 'Chat' && groupId !== undefined && (
        <NotificationPrompt groupId={groupId} onAccept={requestPermission} />
      )}
      <PermissionSheet {...sheetProps} />
    </>
  );
}
