import type { CallServices } from '@/services/call/types';

import { browserWebRtc } from './browserWebRtc';

const ignoreCommand = () => {};

/** A browser has no ringer, audio routes or foreground service. */
export const previewCallServices: CallServices = {
  callAudio: {
    requestHeadsetAccess: () => Promise.resolve(),
    startRingtone: ignoreCommand,
    stopRingtone: ignoreCommand,
    startSession: ignoreCommand,
    stopSession: ignoreCommand,
    startRingback: ignoreCommand,
    stopRingback: ignoreCommand,
    setSpeaker: ignoreCommand,
  },
  foregroundService: { startService: () => Promise.resolve() },
  webRtc: browserWebRtc,
};
