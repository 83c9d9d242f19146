import { StyleSheet } from 'react-native';

import type { VisibleCall } from '@/calls/CallController';
import { isActivePhase } from '@/calls/callState';
import { Overlay } from '@/components/modals/Overlay';
import { FadeInView } from '@/components/ui/FadeInView';

import { VoiceCallView } from './VoiceCallView';

export function CallOverlay({ call }: { call: VisibleCall }) {
  /** The back button never ends a call, and an incoming call stays until it is answered. */
  function leaveCallView() {
    if (!isActivePhase(call.phase)) {
      call.session.dismissResult();
    } else if (call.phase !== 'incoming') {
      call.session.setMinimized(true);
    }
  }

  return (
    <Overlay isOpen onClose={leaveCallView}>
      <FadeInView style={StyleSheet.absoluteFill}>
        <VoiceCallView call={call} />
      </FadeInView>
    </Overlay>
  );
}
