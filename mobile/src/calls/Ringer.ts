import type { CallData } from '@engawa/core/api/generated';

import type { CallAudio } from '@/services/call/types';

/** The server ends the ring. The device's own timeout is later, for when it is offline. */
const TIMEOUT_MARGIN_MS = 2000;

/** Plays the ringtone of an incoming call or the ringback tone of an outgoing call. */
export class Ringer {
  private readonly audio: CallAudio;
  private stopPlayback?: () => void;
  private timeoutTimer?: ReturnType<typeof setTimeout>;

  constructor(audio: CallAudio) {
    this.audio = audio;
  }

  startRinging({ isOutgoing, startedAt, ringExpiresAt }: CallData, onTimeout: () => void): void {
    const durationMs = Date.parse(ringExpiresAt ?? startedAt) - Date.parse(startedAt);
    this.timeoutTimer = setTimeout(onTimeout, durationMs + TIMEOUT_MARGIN_MS);
    if (isOutgoing) {
      this.audio.startRingback();
      this.stopPlayback = this.audio.stopRingback;
    } else {
      this.audio.startRingtone(Math.ceil(durationMs / 1000));
      this.stopPlayback = this.audio.stopRingtone;
    }
  }

  /** Leaves the timeout running. */
  stopSound(): void {
    this.stopPlayback?.();
    this.stopPlayback = undefined;
  }

  stopRinging(): void {
    this.stopSound();
    clearTimeout(this.timeoutTimer);
  }
}
