import { useServerEvent } from '@engawa/core/realtime/useServerEvent';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCallContext, useVisibleCall } from '@/calls/CallContext';
import { useCallFeedback } from '@/calls/useCallFeedback';
import { PermissionSheet } from '@/components/modals/PermissionSheet';

import { CallOverlay } from './CallOverlay';
import { OngoingCallBanner } from './OngoingCallBanner';

/** Shows the call over `children`, or in a banner above them while it is minimized. */
export function CallHost({ children }: { children: ReactNode }) {
  const { microphonePermission } = useCallContext();
  const call = useVisibleCall();
  const insets = useSafeAreaInsets();
  const insetsBelowBanner = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  useCallFeedback(call);
  // An open sheet would stay beneath the incoming call, where Answer could not show it.
  useServerEvent('call:invite', microphonePermission.sheetProps.onClose);

  return (
    <View className="flex-1">
      {call?.isMinimized && <OngoingCallBanner call={call} />}
      <SafeAreaInsetsContext value={call?.isMinimized ? insetsBelowBanner : insets}>
        {children}
      </SafeAreaInsetsContext>
      {call && !call.isMinimized && <CallOverlay call={call} />}
      <PermissionSheet {...microphonePermission.sheetProps} />
    </View>
  );
}
