import { useEffect } from 'react';

import { readAccount } from '@/account/accountStorage';
import { useServices } from '@/services/ServicesContext';

/** Dismisses a group's notifications when it is opened, and all of them on sign-out. */
export function useNotificationDismissal(visibleGroupId: string | undefined): void {
  const { notifications, secureStorage, crashReporter } = useServices();

  useEffect(() => {
    if (visibleGroupId) {
      notifications.dismissGroup(visibleGroupId).catch(crashReporter.reportError);
    }
  }, [crashReporter, notifications, visibleGroupId]);

  useEffect(() => {
    // The component also unmounts when Android destroys the activity of a signed-in user.
    async function dismissIfSignedOut() {
      if (!(await readAccount(secureStorage))) {
        await notifications.dismissAll();
        await notifications.setBadgeCount(0);
      }
    }
    return () => void dismissIfSignedOut().catch(crashReporter.reportError);
  }, [crashReporter, notifications, secureStorage]);
}
