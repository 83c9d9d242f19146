import { selectIsForeground } from '@engawa/core/realtime/connectionSlice';
import { useAppSelector } from '@engawa/core/store/hooks';
import type { Route } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useRootNavigation } from './useRootNavigation';

/** Returns the focused route while the app is in the foreground. */
export function useVisibleRoute(): Route<string> | undefined {
  const navigation = useRootNavigation();
  const isForeground = useAppSelector(selectIsForeground);
  const [route, setRoute] = useState<Route<string>>();

  useEffect(
    () => navigation.addListener('state', () => setRoute(navigation.getCurrentRoute())),
    [navigation],
  );

  return isForeground ? route : undefined;
}
