import { useEffect } from 'react';

import { useAppNavigation } from '@/navigation/types';

import { LINK_SCREENS } from './linkScreens';
import { usePendingLink } from './PendingLinkContext';

/** Opens the screen of each pending link. Call it in a parent of the signed-in navigator. */
export function usePendingLinkNavigation(): void {
  const navigation = useAppNavigation();
  const { pendingLink, clearPendingLink } = usePendingLink();

  useEffect(() => {
    if (pendingLink) {
      navigation.navigate(LINK_SCREENS[pendingLink.kind], { token: pendingLink.token });
      clearPendingLink();
    }
  }, [clearPendingLink, navigation, pendingLink]);
}
