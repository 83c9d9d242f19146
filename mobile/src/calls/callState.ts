import type { AppError } from '@engawa/core/api/errors';
import type { CallData } from '@engawa/core/api/generated';

const ACTIVE_PHASES = [
  'calling',
  'ringing',
  'incoming',
  'connecting',
  'connected',
  'reconnecting',
] as const;

/** `closed` is a finished call with nothing left to show. */
export type FinalPhase =
  'ended' | 'declined' | 'busy' | 'noAnswer' | 'failed' | 'answeredElsewhere' | 'closed';

export type CallPhase = (typeof ACTIVE_PHASES)[number] | FinalPhase;

/** The microphone did not open, the audio did not connect, or a request failed. */
export type CallFailure = 'microphone' | 'audio' | AppError;

export type CallTarget = Pick<CallData, 'peer' | 'groupName'>;

export interface CallViewState extends CallTarget {
  phase: CallPhase;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isMinimized: boolean;
  /** When the audio first connected, by the device's clock. */
  connectedAtMs?: number;
  endedAtMs?: number;
  failure?: CallFailure;
}

export function isActivePhase(phase: CallPhase): boolean {
  return ACTIVE_PHASES.some((activePhase) => activePhase === phase);
}

export function canCallAgain(phase: CallPhase): boolean {
  return phase === 'declined' || phase === 'busy' || phase === 'noAnswer' || phase === 'failed';
}

export function isIncomingRing(call: CallData): boolean {
  return call.state === 'ringing' && !call.isOutgoing;
}

/** Returns null while the call is ringing or connected on this device. */
export function getFinalPhase(call: CallData): FinalPhase | null {
  if (call.isOnAnotherDevice) {
    return 'answeredElsewhere';
  }
  switch (call.state) {
    case 'ringing':
    case 'connected':
      return null;
    case 'missed':
      return call.isOutgoing ? 'noAnswer' : 'closed';
    case 'declined':
      if (!call.isOutgoing) {
        return 'closed';
      }
      return call.isBusy ? 'busy' : 'declined';
    case 'ended':
    case 'failed':
      return call.state;
  }
}
