import { type AppErrorCode, toAppError } from '@engawa/core/api/errors';
import type { CallData } from '@engawa/core/api/generated';

import type { CallDependencies } from './CallDependencies';
import { CallMedia } from './CallMedia';
import {
  type CallFailure,
  type CallViewState,
  type FinalPhase,
  getFinalPhase,
  isActivePhase,
  isIncomingRing,
} from './callState';
import type { Signal } from './Negotiation';
import { Ringer } from './Ringer';

const PHASE_BY_ERROR_CODE: Partial<Record<AppErrorCode, FinalPhase>> = {
  call_in_progress: 'answeredElsewhere',
  call_ended: 'ended',
  call_not_found: 'ended',
  membership_required: 'ended',
};

/** One call on this device. Every path that ends it goes through `finishCall`. */
export class CallSession {
  state: CallViewState;
  /** The highest version received. Null until the server acknowledges an outgoing call. */
  call: CallData | null = null;
  readonly media: CallMedia;
  private readonly dependencies: CallDependencies;
  private readonly onChange: () => void;
  private readonly ringer: Ringer;
  private isAnswered = false;

  constructor(dependencies: CallDependencies, state: CallViewState, onChange: () => void) {
    this.dependencies = dependencies;
    this.state = state;
    this.onChange = onChange;
    this.ringer = new Ringer(dependencies.services.callAudio);
    this.media = new CallMedia(dependencies, {
      onSignal: (signal) => this.sendSignal(signal),
      onConnectionChange: (isConnected) => this.handleConnectionChange(isConnected),
      onFailure: (failure) => this.finishCall('failed', failure),
    });
  }

  get isActive(): boolean {
    return isActivePhase(this.state.phase);
  }

  async placeCall(): Promise<void> {
    if (await this.media.openMedia()) {
      await this.dependencies.connection
        .emitEvent('call:invite', { calleeProfileId: this.state.peer.id })
        .then((call) => this.applyUpdate(call))
        .catch((error: unknown) => this.finishCall('failed', toAppError(error)));
    }
  }

  async answerCall(): Promise<void> {
    if (this.state.phase !== 'incoming') {
      return;
    }
    this.ringer.stopSound();
    this.updateState({ phase: 'connecting' });
    this.isAnswered = await this.media.openMedia();
    await this.confirmCall();
  }

  /** Sends the answer until the server has it, and a heartbeat otherwise. */
  async confirmCall(): Promise<void> {
    if (!this.call || !this.isActive) {
      return;
    }
    const { connection } = this.dependencies;
    const name = this.isAnswered && isIncomingRing(this.call) ? 'call:answer' : 'call:heartbeat';
    try {
      this.applyUpdate(await connection.emitEvent(name, { callId: this.call.id }));
    } catch (error) {
      const finalPhase = PHASE_BY_ERROR_CODE[toAppError(error).code];
      if (finalPhase) {
        this.finishCall(finalPhase);
      }
    }
  }

  /** Declines, cancels or hangs up. */
  endCall(): void {
    this.finishCall(this.call?.state === 'connected' ? 'ended' : 'closed');
  }

  dismissResult(): void {
    this.updateState({ phase: 'closed' });
  }

  setMuted(isMuted: boolean): void {
    this.media.setMuted(isMuted);
    this.updateState({ isMuted });
  }

  setSpeaker(isSpeakerOn: boolean): void {
    this.dependencies.services.callAudio.setSpeaker(isSpeakerOn);
    this.updateState({ isSpeakerOn });
  }

  setMinimized(isMinimized: boolean): void {
    this.updateState({ isMinimized });
  }

  applyUpdate(call: CallData): void {
    const isNewer = !this.call || call.version > this.call.version;
    if (isNewer) {
      this.call = call;
    }
    if (!this.isActive) {
      this.sendEnd();
    } else if (isNewer) {
      this.enterServerState(call);
    }
  }

  private enterServerState(call: CallData): void {
    const finalPhase = getFinalPhase(call);
    if (finalPhase) {
      this.finishCall(finalPhase);
    } else if (call.state === 'ringing') {
      const timeoutPhase = call.isOutgoing ? 'noAnswer' : 'closed';
      this.ringer.startRinging(call, () => this.finishCall(timeoutPhase));
      this.updateState({ phase: call.isOutgoing ? 'ringing' : 'incoming' });
    } else {
      this.ringer.stopRinging();
      this.updateState({ phase: this.state.connectedAtMs ? this.state.phase : 'connecting' });
      this.media.negotiation?.startConnecting(call.isOutgoing);
    }
  }

  private handleConnectionChange(isConnected: boolean): void {
    const { connectedAtMs } = this.state;
    if (isConnected) {
      this.updateState({ phase: 'connected', connectedAtMs: connectedAtMs ?? Date.now() });
    } else if (connectedAtMs) {
      this.updateState({ phase: 'reconnecting' });
    }
  }

  private finishCall(phase: FinalPhase, failure?: CallFailure): void {
    if (this.isActive) {
      this.ringer.stopRinging();
      this.media.closeMedia();
      this.updateState({ phase, failure, endedAtMs: Date.now() });
      this.sendEnd();
    }
  }

  /** If the request is lost, the server reports the call again after the socket reconnects. */
  private sendEnd(): void {
    if (!this.call || getFinalPhase(this.call)) {
      return;
    }
    const { connection } = this.dependencies;
    const callId = this.call.id;
    const request = isIncomingRing(this.call)
      ? connection.emitEvent('call:decline', { callId })
      : connection.emitEvent('call:end', { callId, isFailed: this.state.failure !== undefined });
    request.catch(() => {});
  }

  private sendSignal(signal: Signal): void {
    if (this.call) {
      const payload = { callId: this.call.id, ...signal };
      // `Negotiation` recovers from a lost signal.
      this.dependencies.connection.emitEvent('call:signal', payload).catch(() => {});
    }
  }

  private updateState(changes: Partial<CallViewState>): void {
    this.state = { ...this.state, ...changes };
    this.onChange();
  }
}
