import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { getRouteGroupId, useRootNavigation } from '@/navigation/useRootNavigation';
import { useServices } from '@/services/ServicesContext';

// A call needs no route: the app rings, or lists the missed call, once it is open.
const ROUTE_NAMES: Partial<Record<string, 'Chat' | 'Meeting'>> = {
  message: 'Chat',
  meeting: 'Meeting',
  meeting_reminder: 'Meeting',
};

/** Opens the notification's screen on top of the current one, so an unsaved form is kept. */
export function useNotificationTaps(): void {
  const { notifications } = useServices();
  const navigation = useRootNavigation();

  useEffect(
    () =>
      notifications.subscribeToTaps(({ kind, groupId }) => {
        const routeName = ROUTE_NAMES[kind];
        const route = navigation.getCurrentRoute();
        const isAlreadyOpen = route?.name === routeName && getRouteGroupId(route) === groupId;
        if (routeName && !isAlreadyOpen) {
          navigation.dispatch(StackActions.push(routeName, { groupId }));
        }
      }),
    [navigation, notifications],
  );
}
