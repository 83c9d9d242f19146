import { NavigationContainerRefContext } from '@react-navigation/native';
import { use } from 'react';

/** Navigation for a component that is outside every screen. */
export function useRootNavigation() {
  const navigation = use(NavigationContainerRefContext);
  if (!navigation) {
    throw new Error('NavigationContainerRefContext is undefined: render inside NavigationRoot');
  }
  return navigation;
}

export function getRouteGroupId(route: { params?: object } | undefined): string | undefined {
  return route?.params && 'groupId' in route.params ? String(route.params.groupId) : undefined;
}
