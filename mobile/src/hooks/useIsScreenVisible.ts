import { useIsFocused } from '@react-navigation/native';

import { useVisibleCall } from '@/calls/CallContext';

/** The call view is an overlay, so the screen that it covers keeps the navigation focus. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const call = useVisibleCall();
  return isFocused && (call === null || call.isMinimized);
}
