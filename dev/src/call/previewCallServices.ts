import type { CallServices } from '@/services/call/types';

import { browserWebRtc } from './browserWebRtc';

const noop = () => {};

/** A browser has no ringer, audio routes or foreground service. */
export const previewCallServices: CallServices = {
  callAudio: {
    startRingtone: noop,
    stopRingtone: noop,
    startSession: noop,
    stopSession: noop,
    startRingback: noop,
    stopRingback: noop,
    setSpeaker: noop,
  },
  foregroundService: { startService: () => Promise.resolve() },
  webRtc: browserWebRtc,
};
