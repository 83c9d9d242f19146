import type { OwnProfileData } from '@engawa/core/api/generated';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useAppNavigation } from '@/navigation/types';

export type GroupTarget = Pick<OwnProfileData, 'groupId' | 'isMember'>;

/**
 * Returns a function that replaces this screen with the group's chat or profile setup. It waits
 * for focus, because `replace` acts on whichever screen is on top.
 */
export function useGroupRedirect(): (target: GroupTarget) => void {
  const navigation = useAppNavigation();
  const [target, setTarget] = useState<GroupTarget>();

  useFocusEffect(
    useCallback(() => {
      if (target) {
        navigation.replace(target.isMember ? 'Chat' : 'ProfileSetup', { groupId: target.groupId });
      }
    }, [navigation, target]),
  );

  return setTarget;
}
